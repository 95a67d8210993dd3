import { useNavigation } from '@react-navigation/native';

import { getCustomer, saveCustomer } from '../../api/customers';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSection } from '../../components/form/FormSection';
import { PickerField } from '../../components/form/PickerField';
import { CustomerFields, NEW_CUSTOMER } from '../../components/records/CustomerFields';
import { DealerPicker } from '../../components/sheet/DealerPicker';
import { useApiForm } from '../../hooks/useApiForm';

const convertToValues = ({ dealerId, dealerName, name, phone, email, city, updatedAt }) => ({
  dealer: { id: dealerId, name: dealerName },
  name,
  phone,
  email: email ?? '',
  city: city ?? '',
  updatedAt,
});

export function CustomerForm({ title, customer, initialDealer = null }) {
  const navigation = useNavigation();
  const showCustomer = (customerId) =>
    customer ? navigation.goBack() : navigation.replace('CustomerDetail', { customerId });

  const form = useApiForm({
    record: customer,
    getValues: (record) =>
      record ? convertToValues(record) : { ...NEW_CUSTOMER, dealer: initialDealer },
    buildRequest: ({ dealer, ...values }) =>
      saveCustomer(customer?.id, { ...values, dealerId: dealer?.id }),
    reloadRequest: customer && getCustomer(customer.id),
    successMessage: customer ? 'Customer saved' : 'Customer added',
    onSuccess: ({ id }) => showCustomer(id),
    onAlreadySaved: showCustomer,
  });

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={customer ? 'Save changes' : 'Create customer'}
    >
      <Card>
        <PickerField
          form={form}
          name="dealer"
          label="Dealer"
          hint={customer?.hasOrders ? 'Fixed once they have orders' : undefined}
          isDisabled={customer?.hasOrders}
          picker={DealerPicker}
        />
      </Card>
      <FormSection title="Contact">
        <CustomerFields form={form} />
      </FormSection>
    </FormScreen>
  );
}
