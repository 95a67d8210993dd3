import { ScrollView, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

/** `tabs` is a list of labels. They scroll sideways when large text does not fit. */
export function TabBar({ tabs, selectedTab, onSelect }) {
  const styles = useStyles();
  const hasLargeText = useWindowDimensions().fontScale > 1;
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.bar}
    >
      {tabs.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === selectedTab}
          onPress={() => onSelect(tab)}
          style={[
            styles.tab,
            hasLargeText && styles.padded,
            tab === selectedTab && styles.selected,
          ]}
        >
          <AppText variant="title" color={tab === selectedTab ? 'link' : 'textSecondary'}>
            {tab}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexGrow: 1, paddingHorizontal: spacing.md },
  tab: {
    flexGrow: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: sizes.focusBorder,
    borderBottomColor: colors.card,
  },
  padded: { paddingHorizontal: spacing.md },
  selected: { borderBottomColor: colors.chartRed },
}));
