import { QuantityField } from '../../components/form/QuantityField';

export function ReorderLevelField({ form }) {
  return (
    <QuantityField
      form={form}
      name="reorderLevel"
      label="Reorder level"
      hint="Low at or below this"
    />
  );
}
