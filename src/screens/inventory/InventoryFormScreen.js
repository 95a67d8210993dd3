import { useState } from 'react';

import { InventoryForm } from './InventoryForm';

/** "Add another" remounts the form with the last values, less the record that is to vary. */
export function InventoryFormScreen({ route }) {
  const { dealer = null, product = null } = route.params ?? {};
  const [initialValues, setInitialValues] = useState({
    dealer,
    product,
    qtyOnHand: 0,
    reorderLevel: 0,
  });
  const [addedItems, setAddedItems] = useState([]);
  const varyingFieldName = product && !dealer ? 'dealer' : 'product';

  function startNextItem(item, values) {
    setInitialValues({ ...values, [varyingFieldName]: null });
    setAddedItems([item, ...addedItems]);
  }

  return (
    <InventoryForm
      key={addedItems.length}
      initialValues={initialValues}
      addedItems={addedItems}
      onAddAnother={startNextItem}
    />
  );
}
