import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../constants/theme';
import { useIsOnline } from '../../context/ConnectivityContext';

/** A column's heading. The server sorts, so it needs a connection. */
export function SortButton({ field, label, width, sort, onPress }) {
  const isOnline = useIsOnline();
  const isDescending = sort === `-${field}`;
  const isSorted = isDescending || sort === field;
  const direction = isDescending ? 'descending' : 'ascending';

  return (
    <Touchable
      aria-label={isSorted ? `${label}, sorted ${direction}` : `Sort by ${label}`}
      disabled={!isOnline}
      onPress={() => onPress(field)}
      style={[styles.button, width && [styles.figure, { minWidth: width }]]}
    >
      <AppText variant="badge" color={isSorted ? 'text' : 'textSecondary'}>
        {label}
      </AppText>
      {isSorted && <Icon source={isDescending ? ArrowDown : ArrowUp} size="xs" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
  figure: { justifyContent: 'flex-end' },
});
