import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useWindowDimensions } from 'react-native';

import { STACKED_ROW_FONT_SCALE } from '../constants/theme';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { RowFrame } from './RowFrame';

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
  ...props
}) {
  const isStacked = useWindowDimensions().fontScale >= STACKED_ROW_FONT_SCALE;
  const numberOfLines = isStacked && lineCount === 1 ? 2 : lineCount;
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
    <RowFrame {...props}>
      {leading}
      <Column isFlexible>
        <AppText variant="title" numberOfLines={numberOfLines}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        )}
        {footnote}
        {isStacked && valueColumn}
      </Column>
      {!isStacked && valueColumn}
      {hasChevron && <Icon source={ChevronRight} color="textSecondary" />}
    </RowFrame>
  );
}
