import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Notice } from '../../components/Notice';
import { Tile } from '../../components/Tile';
import { spacing } from '../../constants/theme';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { ImportCounts } from './ImportCounts';
import { NewBrandsNotice } from './NewBrandsNotice';
import { RowErrorList } from './RowErrorList';

export function ResultStep({ resource: { createdNote }, report }) {
  const { formatCount } = useNumberFormat();

  return (
    <>
      <Column gap="md" align="center" style={styles.heading}>
        <Tile icon={Check} tone="green" size="largeAvatar" isRound />
        <AppText variant="figure" align="center" role="heading">
          {formatCount(report.createdCount + report.updatedCount, 'row')} imported
        </AppText>
      </Column>
      <ImportCounts report={report} />
      <NewBrandsNotice report={report} />
      {createdNote && report.createdCount > 0 && (
        <Notice tone="blue" icon={Info} message={createdNote} />
      )}
      <RowErrorList title="Skipped rows" report={report} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
