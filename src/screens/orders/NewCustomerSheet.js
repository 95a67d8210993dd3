import { saveCustomer } from '../../api/customers';
import { FormSheet } from '../../components/form/FormSheet';
import { CustomerFields, NEW_CUSTOMER } from '../../components/records/CustomerFields';
import { useApiForm } from '../../hooks/useApiForm';

const PHONE_PATTERN = /^[\d\s()+-]+$/;

/** `searchText`, which found no customer, becomes the name or the phone number. */
export function NewCustomerSheet({ dealer, searchText, onCreated, onClose }) {
  const searchedField = PHONE_PATTERN.test(searchText) ? 'phone' : 'name';
  const form = useApiForm({
    getValues: () => ({ ...NEW_CUSTOMER, [searchedField]: searchText }),
    buildRequest: (values) => saveCustomer(undefined, { ...values, dealerId: dealer.id }),
    successMessage: 'Customer added',
    onSuccess: onCreated,
    onAlreadySaved: (id) => onCreated({ id, name: form.getValues('name') }),
  });

  return (
    <FormSheet
      form={form}
      title="New customer"
      subtitle={dealer.name}
      submitLabel="Create customer"
      onClose={onClose}
    >
      <CustomerFields form={form} />
    </FormSheet>
  );
}
