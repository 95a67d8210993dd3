import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { OFFLINE_WRITE_MESSAGE } from '../../constants/messages';
import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../context/ConnectivityContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatUpdateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { Row } from '../Row';

/** Shown while offline, and while `query` shows cached data because its refetch failed. */
export function ConnectionBanner({ query }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline && !query?.isRefetchError) return null;

  const state = isOnline ? 'Could not refresh' : 'You’re offline';
  const updateTime = query?.data && `last updated ${formatUpdateTime(query.dataUpdatedAt)}`;

  return (
    <Row gap="md" role="alert" style={styles.banner}>
      <Icon source={isOnline ? CloudOff : WifiOff} color="onCharcoal" />
      <Column isFlexible>
        <AppText variant="label" color="onCharcoal">
          {joinDetails(state, updateTime)}
        </AppText>
        <AppText variant="secondary" color="onCharcoalSecondary">
          {isOnline ? 'Pull down to try again.' : OFFLINE_WRITE_MESSAGE}
        </AppText>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.charcoal,
  },
}));
