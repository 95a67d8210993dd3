import { useDrawerStatus } from '@react-navigation/drawer';
import LogOut from 'lucide-react-native/icons/log-out';
import { memo, useCallback, useDeferredValue } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getDashboard } from '../api/dashboard';
import { AppText } from '../components/AppText';
import { Column } from '../components/Column';
import { LogoTile } from '../components/LogoTile';
import { Row } from '../components/Row';
import { MODULES } from '../constants/modules';
import { sizes, spacing } from '../constants/theme';
import { useSession } from '../context/SessionContext';
import { createThemedStyles } from '../context/ThemeContext';
import { useApiQuery } from '../hooks/useApiQuery';
import { useNumberFormat } from '../hooks/useNumberFormat';
import { joinDetails } from '../utils/text';
import { DrawerItem } from './DrawerItem';
import { DRAWER_SCREENS } from './modules';

const getModuleCounts = (dashboard) => ({
  Inventory: dashboard.lowStockCount,
  Orders: dashboard.openOrderCount + dashboard.pendingBookingCount,
  Billing: dashboard.overdueInvoiceCount,
});

const DrawerMenu = memo(function DrawerMenu({ selectedName, isOpen, navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { admin, signOut } = useSession();
  const { formatNumber } = useNumberFormat();
  const { data: dashboard } = useApiQuery(getDashboard(), { isVisible: isOpen });
  const counts = dashboard ? getModuleCounts(dashboard) : {};
  const safePadding = { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.lg };

  const openModule = useCallback(
    (name) => {
      navigation.navigate(name);
      navigation.closeDrawer();
    },
    [navigation],
  );

  return (
    <ScrollView aria-hidden={!isOpen} contentContainerStyle={[styles.content, safePadding]}>
      <Row gap="md" style={styles.identity}>
        <LogoTile size={sizes.control} />
        <Column isFlexible>
          <AppText variant="header" color="onBrand">
            Spokeline
          </AppText>
          <AppText variant="secondary" color="onBrand" numberOfLines={2}>
            {joinDetails(admin.name, 'Administrator')}
          </AppText>
        </Column>
      </Row>
      <Column role="menu" style={styles.modules}>
        {Object.keys(DRAWER_SCREENS).map((name) => (
          <DrawerItem
            key={name}
            name={name}
            {...MODULES[name]}
            count={counts[name] ? formatNumber(counts[name]) : undefined}
            isSelected={name === selectedName}
            onPress={openModule}
          />
        ))}
      </Column>
      <DrawerItem title="Sign out" icon={LogOut} isOutlined onPress={signOut} />
    </ScrollView>
  );
});

/** The navigator renders this in every transition, so the menu is memoized and updates afterwards. */
export function DrawerContent({ state, navigation }) {
  const selectedName = useDeferredValue(state.routes[state.index].name);
  const isOpen = useDeferredValue(useDrawerStatus() === 'open');
  return <DrawerMenu selectedName={selectedName} isOpen={isOpen} navigation={navigation} />;
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.md },
  identity: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.brandOutline,
  },
  modules: { flexGrow: 1 },
}));
