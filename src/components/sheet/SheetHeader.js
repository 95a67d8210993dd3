import { AppText } from '../AppText';
import { Column } from '../Column';
import { Row } from '../Row';
import { TextLink } from '../TextLink';

/** `action` holds the props of a TextLink. */
export function SheetHeader({ title, subtitle, action }) {
  return (
    <Row gap="lg">
      <Column isFlexible>
        <AppText variant="figure" role="heading" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle && <AppText variant="secondary">{subtitle}</AppText>}
      </Column>
      {action && <TextLink {...action} />}
    </Row>
  );
}
