import { AppText } from './AppText';
import { Column } from './Column';

// A longer headline does not fit a card on the narrowest phone.
const MAX_HEADLINE_LENGTH = 13;

/** A figure under its label. A long figure shrinks rather than being cut off. */
export function Figure({ label, value, variant = 'figure', color, align, isFlexible }) {
  const isTooLong = variant === 'headline' && value.length > MAX_HEADLINE_LENGTH;
  return (
    <Column align={align} isFlexible={isFlexible}>
      {label && <AppText variant="secondary">{label}</AppText>}
      <AppText
        variant={isTooLong ? 'figure' : variant}
        color={color}
        isNumeric
        adjustsFontSizeToFit
        numberOfLines={1}
      >
        {value}
      </AppText>
    </Column>
  );
}
