import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { SkeletonRows } from '../../components/SkeletonRows';
import { sizes, spacing } from '../../constants/theme';

const tile = (
  <Column isFlexible>
    <SkeletonBlock height={sizes.figureTile} />
  </Column>
);

const tileRow = (
  <Row gap="md">
    {tile}
    {tile}
  </Row>
);

export function DashboardSkeleton() {
  return (
    <>
      <Card>
        <SkeletonBlock width="35%" />
        <SkeletonBlock width="55%" height={spacing.xxl} />
        <SkeletonBlock width="45%" />
        <SkeletonBlock height={sizes.salesChart - spacing.lg} />
      </Card>
      {tileRow}
      {tileRow}
      <SkeletonRows rowCount={3} hasLeading />
    </>
  );
}
