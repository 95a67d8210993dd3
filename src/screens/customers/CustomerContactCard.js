import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { KeyValueRow } from '../../components/KeyValueRow';
import { Row } from '../../components/Row';
import { callPhone, composeEmail } from '../../utils/contactLinks';

export function CustomerContactCard({ customer: { name, city, phone, email } }) {
  return (
    <Card gap="lg">
      <Row gap="md">
        <Avatar name={name} size="largeAvatar" isRound />
        <Column isFlexible>
          <AppText variant="figure">{name}</AppText>
          {city && <AppText variant="secondary">{city}</AppText>}
        </Column>
      </Row>
      <Column gap="sm">
        <KeyValueRow label="Phone" value={phone} />
        <KeyValueRow label="Email" value={email ?? 'Not given'} />
      </Column>
      <ButtonRow>
        <Button
          label="Call"
          icon={Phone}
          variant="secondary"
          isCompact
          onPress={() => callPhone(phone)}
        />
        {email && (
          <Button
            label="Email"
            icon={Mail}
            variant="secondary"
            isCompact
            onPress={() => composeEmail(email)}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
