import { Card } from '../Card';
import { Section } from '../Section';

export function FormSection({ title, action, children }) {
  return (
    <Section title={title} action={action}>
      <Card gap="lg">{children}</Card>
    </Section>
  );
}
