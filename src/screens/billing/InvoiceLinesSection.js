import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LineRow } from '../../components/records/LineRow';
import { TotalsRows } from '../../components/records/TotalsRows';
import { RowCard } from '../../components/RowCard';
import { Section } from '../../components/Section';

export function InvoiceLinesSection({ invoice: { lines, subtotal, taxTotal, amount } }) {
  return (
    <Section title="Lines">
      {lines.length > 0 ? (
        <RowCard>
          {lines.map(({ id, description, ...line }) => (
            <LineRow key={id} title={description} {...line} />
          ))}
          <TotalsRows subtotal={subtotal} taxTotal={taxTotal} total={amount} />
        </RowCard>
      ) : (
        <Card>
          <AppText color="textSecondary">
            This opening invoice came from your previous system, without its lines.
          </AppText>
        </Card>
      )}
    </Section>
  );
}
