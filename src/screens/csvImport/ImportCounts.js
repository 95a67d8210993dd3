import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Figure } from '../../components/Figure';
import { Row } from '../../components/Row';
import { useNumberFormat } from '../../hooks/useNumberFormat';

export function ImportCounts({ report }) {
  const { formatNumber } = useNumberFormat();
  const figures = [
    { label: 'New', count: report.createdCount, color: 'green' },
    { label: 'Changed', count: report.updatedCount, color: 'blue' },
    { label: 'Unchanged', count: report.unchangedCount, color: 'text' },
    { label: report.dryRun ? 'Errors' : 'Skipped', count: report.errorCount, color: 'link' },
  ];

  return (
    <Card>
      <Row isSpread isWrapping>
        {figures.map(({ label, count, color }) => (
          <Column key={label} accessible aria-label={`${label}: ${formatNumber(count)}`}>
            <Figure
              label={label}
              value={formatNumber(count)}
              color={count > 0 ? color : 'textSecondary'}
            />
          </Column>
        ))}
      </Row>
    </Card>
  );
}
