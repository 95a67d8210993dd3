import { useFormFields } from '../../hooks/useFormFields';
import { Button } from '../Button';
import { Sheet } from '../sheet/Sheet';
import { SheetBody } from '../sheet/SheetBody';
import { SheetHeader } from '../sheet/SheetHeader';

/** Edits a copy of `list.filters` with the form fields that `fields` renders. */
export function FilterSheet({ list, fields: Fields, onClose }) {
  const form = useFormFields(list.filters);

  function applyFilters(filters) {
    list.updateFilters(filters);
    onClose();
  }

  return (
    <Sheet label="Filter" onClose={onClose}>
      <SheetBody>
        <SheetHeader
          title="Filter"
          action={{ label: 'Reset', onPress: () => applyFilters(list.defaultFilters) }}
        />
        <Fields form={form} />
        <Button label="Show results" onPress={() => applyFilters(form.getValues())} />
      </SheetBody>
    </Sheet>
  );
}
