import { useNavigation } from '@react-navigation/native';

import { getBrand, saveBrand } from '../../api/catalog';
import { FormSheet } from '../../components/form/FormSheet';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useApiForm } from '../../hooks/useApiForm';
import { useNumberFormat } from '../../hooks/useNumberFormat';

/** Edits `brand`, or creates it if it has no `id`. */
export function BrandSheet({ brand, onClose }) {
  const navigation = useNavigation();
  const { formatCount } = useNumberFormat();
  const isNew = !brand.id;

  const form = useApiForm({
    record: brand,
    getValues: ({ name, active, updatedAt }) => ({ name, active, updatedAt }),
    buildRequest: (values) => saveBrand(brand.id, values),
    reloadRequest: isNew ? undefined : getBrand(brand.id),
    successMessage: isNew ? ({ name }) => `${name} added` : 'Brand saved',
    onSuccess: onClose,
    onAlreadySaved: onClose,
  });

  function openProducts() {
    // A sheet with unsaved input stays mounted, so that it reappears on return.
    if (!form.isDirty) onClose();
    navigation.push('ProductList', { brand });
  }

  return (
    <FormSheet
      form={form}
      title={isNew ? 'New brand' : 'Edit brand'}
      headerAction={
        !isNew && { label: formatCount(brand.productCount, 'product'), onPress: openProducts }
      }
      submitLabel={isNew ? 'Create brand' : 'Save changes'}
      onClose={onClose}
    >
      <TextField form={form} name="name" label="Name" kind="name" enterKeyHint="done" />
      <SwitchField
        form={form}
        name="active"
        label="Active"
        description="The products of an inactive brand are hidden from new orders."
      />
    </FormSheet>
  );
}
