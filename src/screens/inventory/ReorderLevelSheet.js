import { getInventoryItem, saveInventoryItem } from '../../api/inventory';
import { FormSheet } from '../../components/form/FormSheet';
import { useApiForm } from '../../hooks/useApiForm';
import { joinDetails } from '../../utils/text';
import { ReorderLevelField } from './ReorderLevelField';

export function ReorderLevelSheet({ item, onClose }) {
  const form = useApiForm({
    record: item,
    getValues: ({ reorderLevel, updatedAt }) => ({ reorderLevel, updatedAt }),
    buildRequest: (values) => saveInventoryItem(item.id, values),
    reloadRequest: getInventoryItem(item.id),
    successMessage: 'Reorder level saved',
    onSuccess: onClose,
    onAlreadySaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title="Change reorder level"
      subtitle={joinDetails(item.productName, item.dealerName)}
      submitLabel="Save reorder level"
      onClose={onClose}
    >
      <ReorderLevelField form={form} />
    </FormSheet>
  );
}
