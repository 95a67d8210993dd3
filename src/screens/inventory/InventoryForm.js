import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { saveInventoryItem } from '../../api/inventory';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { PickerField } from '../../components/form/PickerField';
import { QuantityField } from '../../components/form/QuantityField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { InventoryRow } from '../../components/records/InventoryRow';
import { InventoryTableHeader } from '../../components/records/InventoryTableHeader';
import { ProductPicker } from '../../components/records/ProductPicker';
import { RowCard } from '../../components/RowCard';
import { Section } from '../../components/Section';
import { DealerPicker } from '../../components/sheet/DealerPicker';
import { useApiForm } from '../../hooks/useApiForm';
import { ReorderLevelField } from './ReorderLevelField';

export function InventoryForm({ initialValues, addedItems, onAddAnother }) {
  const navigation = useNavigation();
  const openItem = (itemId) => navigation.replace('InventoryItem', { itemId });

  const form = useApiForm({
    getValues: () => initialValues,
    buildRequest: ({ dealer, product, ...quantities }) =>
      saveInventoryItem(null, { dealerId: dealer?.id, productId: product?.id, ...quantities }),
    successMessage: ({ productName, dealerName }) => `${productName} added to ${dealerName}`,
    onSuccess(item, intent) {
      if (intent === 'addAnother') onAddAnother(item, form.getValues());
      else if (addedItems.length > 0) navigation.goBack();
      else openItem(item.id);
    },
    onAlreadySaved: openItem,
  });
  const [dealer, product] = form.watch(['dealer', 'product']);
  const isBatchComplete = addedItems.length > 0 && !(dealer && product);

  const actions = (
    <ButtonRow>
      <SubmitButton
        form={form}
        label="Save and add another"
        variant="secondary"
        onPress={() => form.submitValues('addAnother')}
      />
      {isBatchComplete ? (
        <Button label="Done" onPress={() => navigation.goBack()} />
      ) : (
        <SubmitButton form={form} label="Save" />
      )}
    </ButtonRow>
  );

  return (
    <FormScreen title="Add stock" form={form} actions={actions}>
      <Card gap="lg">
        <PickerField form={form} name="dealer" label="Dealer" picker={DealerPicker} />
        <PickerField
          form={form}
          name="product"
          label="Product"
          picker={ProductPicker}
          filters={{ active: true, dealer }}
        />
        <QuantityField form={form} name="qtyOnHand" label="Quantity on hand" />
        <ReorderLevelField form={form} />
      </Card>
      {addedItems.length > 0 && (
        <Section title="Just added">
          <RowCard>
            {addedItems.map((item, index) => (
              <View key={item.id}>
                {index === 0 && <InventoryTableHeader />}
                <InventoryRow item={item} />
              </View>
            ))}
          </RowCard>
        </Section>
      )}
    </FormScreen>
  );
}
