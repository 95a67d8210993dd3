import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { Column } from './Column';
import { Row } from './Row';
import { RowCard } from './RowCard';
import { SkeletonBlock } from './SkeletonBlock';

const TITLE_WIDTHS = ['64%', '82%', '70%', '90%'];

export function SkeletonRows({ rowCount = 8, hasLeading }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            {hasLeading && <SkeletonBlock width={sizes.avatar} height={sizes.avatar} />}
            <Column gap="sm" isFlexible>
              <SkeletonBlock width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
              <SkeletonBlock width="45%" />
            </Column>
            <SkeletonBlock width={sizes.largeAvatar} />
          </Row>
        ))}
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({ row: { height: sizes.row, paddingHorizontal: spacing.lg } });
