import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/form/FieldFrame';
import { ProductPicker } from '../../components/records/ProductPicker';
import { useField } from '../../hooks/useField';
import { ADD_PRODUCT_FIELD } from './orderFormValues';

export function AddProductField({ form, dealer, selectedIds, onAdd }) {
  const { error, viewRef } = useField(form, ADD_PRODUCT_FIELD);
  const [isOpen, setIsOpen] = useState(false);

  function addProduct(product) {
    form.clearErrors(ADD_PRODUCT_FIELD);
    onAdd(product);
  }

  return (
    <FieldFrame ref={viewRef} error={error}>
      <Button label="Add product" icon={Plus} variant="tinted" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ProductPicker
          filters={{ orderable: true, dealer }}
          selectedIds={selectedIds}
          onSelect={addProduct}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
