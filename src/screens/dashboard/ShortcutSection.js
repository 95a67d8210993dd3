import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import Tags from 'lucide-react-native/icons/tags';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Tile } from '../../components/Tile';
import { Touchable } from '../../components/Touchable';
import { MODULES } from '../../constants/modules';
import { radii, sizes, spacing } from '../../constants/theme';

const MAX_COLUMN_COUNT = 4;

const { Dashboard, Activity, Settings, ...businessModules } = MODULES;

/** By route name. Twelve shortcuts fill every row of two, three or four columns. */
const SHORTCUTS = {
  ...businessModules,
  Orders: { ...MODULES.Orders, title: 'Orders' },
  PaymentList: { title: 'Payments', icon: Banknote },
  BrandList: { title: 'Brands', icon: Tags },
  Activity,
  Settings,
};

export function ShortcutSection() {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor((width - spacing.xxl) / (sizes.shortcut * fontScale));
  const columnStyle = { width: `${100 / Math.min(fittingCount || 1, MAX_COLUMN_COUNT)}%` };

  return (
    <Section title="Shortcuts">
      <Card style={styles.grid}>
        {Object.entries(SHORTCUTS).map(([routeName, { title, icon }]) => (
          <Touchable
            key={routeName}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.shortcut, columnStyle]}
          >
            <Tile icon={icon} />
            <AppText variant="badge" align="center">
              {title}
            </AppText>
          </Touchable>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.sm },
  shortcut: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
