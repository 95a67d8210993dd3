import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing, STACKED_ROW_FONT_SCALE } from '../constants/theme';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * The row of every list: `leading`, a title over a subtitle, then `value` over `trailing`.
 * The title is truncated before the value is. `footnote` is an element under the subtitle.
 */
export function RecordRow({
  leading,
  title,
  subtitle,
  footnote,
  value,
  trailing,
  hasChevron,
  lineCount = 1,
  onPress,
  style,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  const isStacked = useWindowDimensions().fontScale >= STACKED_ROW_FONT_SCALE;
  const valueColumn = Boolean(value || trailing) && (
    <Column align="flex-end">
      {Boolean(value) && (
        <AppText variant="title" isNumeric>
          {value}
        </AppText>
      )}
      {trailing}
    </Column>
  );

  return (
    <Container onPress={onPress} style={[styles.row, style]} {...props}>
      {leading}
      <Column isFlexible>
        <AppText variant="title" numberOfLines={lineCount}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" numberOfLines={lineCount}>
            {subtitle}
          </AppText>
        )}
        {footnote}
        {isStacked && valueColumn}
      </Column>
      {!isStacked && valueColumn}
      {hasChevron && <Icon source={ChevronRight} color="textSecondary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
