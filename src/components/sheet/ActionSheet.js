import { StyleSheet, View } from 'react-native';

import { OFFLINE_WRITE_MESSAGE } from '../../constants/messages';
import { opacities, spacing } from '../../constants/theme';
import { useIsOnline } from '../../context/ConnectivityContext';
import { RecordRow } from '../RecordRow';
import { Tile } from '../Tile';
import { Sheet } from './Sheet';
import { SheetBody } from './SheetBody';
import { SheetHeader } from './SheetHeader';

/** Each of `actions` is `{ label, description?, icon, tone?, needsConnection?, onPress }`. */
export function ActionSheet({ title, actions, onClose }) {
  const isOnline = useIsOnline();

  function renderAction({ label, description, icon, tone, needsConnection, onPress }) {
    const isDisabled = Boolean(needsConnection) && !isOnline;
    return (
      <RecordRow
        key={label}
        aria-label={label}
        leading={<Tile icon={icon} tone={tone} />}
        title={label}
        subtitle={isDisabled ? OFFLINE_WRITE_MESSAGE : description}
        lineCount={2}
        disabled={isDisabled}
        style={isDisabled && styles.disabled}
        onPress={() => {
          onClose();
          onPress();
        }}
      />
    );
  }

  return (
    <Sheet label={title} onClose={onClose}>
      <SheetBody>
        <SheetHeader title={title} />
        <View style={styles.actions}>{actions.map(renderAction)}</View>
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
  disabled: { opacity: opacities.dimmed },
});
