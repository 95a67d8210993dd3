import { useNavigation } from '@react-navigation/native';

import { getProduct, saveProduct } from '../../api/catalog';
import { AmountField } from '../../components/form/AmountField';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSection } from '../../components/form/FormSection';
import { PickerField } from '../../components/form/PickerField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { RecordRow } from '../../components/RecordRow';
import { RowCard } from '../../components/RowCard';
import { Tile } from '../../components/Tile';
import { MODULES } from '../../constants/modules';
import { useApiForm } from '../../hooks/useApiForm';
import { BrandPicker } from './BrandPicker';
import { CategoryPicker } from './CategoryPicker';

const NEW_PRODUCT = {
  name: '',
  sku: '',
  brand: null,
  category: null,
  unitPrice: '',
  taxRatePct: '',
  active: true,
};

const convertToValues = (product) => ({
  ...product,
  brand: { id: product.brandId, name: product.brandName, active: product.brandActive },
});

export function ProductForm({ title, product, initialValues }) {
  const navigation = useNavigation();

  const form = useApiForm({
    record: product,
    getValues: (record) =>
      record ? convertToValues(record) : { ...NEW_PRODUCT, ...initialValues },
    buildRequest: ({ brand, ...values }) =>
      saveProduct(product?.id, { ...values, brandId: brand?.id }),
    reloadRequest: product && getProduct(product.id),
    successMessage: product ? 'Product saved' : ({ name }) => `${name} added`,
    onSuccess: () => navigation.goBack(),
    onAlreadySaved: () => navigation.goBack(),
  });
  const isBrandInactive = form.watch('brand')?.active === false;

  return (
    <FormScreen title={title} form={form} submitLabel={product ? 'Save changes' : 'Create product'}>
      {product && (
        <RowCard>
          <RecordRow
            leading={<Tile icon={MODULES.Inventory.icon} />}
            title="Stock"
            subtitle="What each dealer has on hand"
            hasChevron
            onPress={() =>
              navigation.push('InventoryList', { product: { id: product.id, name: product.name } })
            }
          />
        </RowCard>
      )}
      <FormSection title="Product">
        <TextField form={form} name="name" label="Name" kind="name" />
        <TextField form={form} name="sku" label="SKU" kind="code" />
        <PickerField
          form={form}
          name="brand"
          label="Brand"
          hint={isBrandInactive ? 'This brand is inactive' : undefined}
          picker={BrandPicker}
          filters={{ active: true }}
          canAdd
        />
        <PickerField form={form} name="category" label="Category" picker={CategoryPicker} canAdd />
      </FormSection>
      <FormSection title="Selling">
        <AmountField form={form} name="unitPrice" label="Unit price" hint="Before tax" />
        <AmountField form={form} name="taxRatePct" label="Tax rate" unit="%" />
        <SwitchField
          form={form}
          name="active"
          label="Active"
          description="An inactive product is hidden from new orders and kept in history."
        />
      </FormSection>
    </FormScreen>
  );
}
