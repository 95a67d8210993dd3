import { sizes } from '../../constants/theme';
import { Card } from '../Card';
import { Column } from '../Column';
import { SkeletonBlock } from '../SkeletonBlock';

const LABEL_WIDTHS = ['30%', '20%', '35%', '25%'];

export function FormSkeleton() {
  return (
    <Card gap="xl" accessible role="progressbar" aria-label="Loading">
      {LABEL_WIDTHS.map((width) => (
        <Column key={width} gap="sm">
          <SkeletonBlock width={width} />
          <SkeletonBlock height={sizes.control} />
        </Column>
      ))}
    </Card>
  );
}
