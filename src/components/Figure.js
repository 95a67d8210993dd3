import { AppText } from './AppText';
import { Column } from './Column';

/** A figure under its label. A long figure shrinks rather than being cut off. */
export function Figure({ label, value, variant = 'figure', color, align, isFlexible }) {
  return (
    <Column align={align} isFlexible={isFlexible}>
      {label && <AppText variant="secondary">{label}</AppText>}
      <AppText variant={variant} color={color} isNumeric adjustsFontSizeToFit numberOfLines={1}>
        {value}
      </AppText>
    </Column>
  );
}
