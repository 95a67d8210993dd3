import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Column } from '../../components/Column';
import { FieldFrame } from '../../components/form/FieldFrame';
import { PickerButton } from '../../components/form/PickerButton';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { DealerPicker } from '../../components/sheet/DealerPicker';
import { useField } from '../../hooks/useField';
import { useNumberFormat } from '../../hooks/useNumberFormat';

/** The value is a list of `{ id, name }`. */
export function ChosenDealersField({ form, name, label }) {
  const { value: dealers, error, viewRef, setValue } = useField(form, name);
  const { formatCount } = useNumberFormat();
  const [isOpen, setIsOpen] = useState(false);
  const selectedIds = dealers.map(({ id }) => id);

  function toggleDealer(dealer) {
    setValue(
      selectedIds.includes(dealer.id)
        ? dealers.filter(({ id }) => id !== dealer.id)
        : [...dealers, { id: dealer.id, name: dealer.name }],
    );
  }

  const renderDealer = (dealer) => (
    <Row key={dealer.id}>
      <Avatar name={dealer.name} size="smallAvatar" />
      <Column isFlexible>
        <AppText numberOfLines={1}>{dealer.name}</AppText>
      </Column>
      <IconButton
        icon={X}
        label={`Remove ${dealer.name}`}
        color="textSecondary"
        onPress={() => toggleDealer(dealer)}
      />
    </Row>
  );

  return (
    <FieldFrame ref={viewRef} label={label} error={error}>
      <PickerButton
        label={label}
        text={dealers.length > 0 && formatCount(dealers.length, 'dealer')}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {dealers.length > 0 && <View>{dealers.map(renderDealer)}</View>}
      {isOpen && (
        <DealerPicker
          title="Choose dealers"
          isMultiple
          selectedIds={selectedIds}
          onSelect={toggleDealer}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
