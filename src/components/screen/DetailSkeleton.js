import { spacing } from '../../constants/theme';
import { Card } from '../Card';
import { SkeletonBlock } from '../SkeletonBlock';
import { SkeletonRows } from '../SkeletonRows';

export function DetailSkeleton() {
  return (
    <>
      <Card gap="lg">
        <SkeletonBlock width="30%" />
        <SkeletonBlock width="60%" height={spacing.xxl} />
        <SkeletonBlock />
      </Card>
      <SkeletonRows rowCount={4} hasLeading />
    </>
  );
}
