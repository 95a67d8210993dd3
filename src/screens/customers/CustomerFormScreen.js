import { getCustomer } from '../../api/customers';
import { FormLoader } from '../../components/form/FormLoader';
import { CustomerForm } from './CustomerForm';

export function CustomerFormScreen({ route }) {
  const { customerId, dealer } = route.params ?? {};
  const title = customerId ? 'Edit customer' : 'New customer';

  return (
    <FormLoader title={title} request={customerId && getCustomer(customerId)}>
      {(customer) => <CustomerForm title={title} customer={customer} initialDealer={dealer} />}
    </FormLoader>
  );
}
