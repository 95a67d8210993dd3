import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { KeyValueList } from '../../components/KeyValueList';
import { KeyValueRow } from '../../components/KeyValueRow';
import { callPhone, composeEmail } from '../../utils/contactLinks';
import { convertToDay, formatDay } from '../../utils/dates';

export function ProfileCard({ dealer: { email, phone, createdAt } }) {
  return (
    <Card gap="lg">
      <AppText variant="section" role="heading">
        Profile
      </AppText>
      <KeyValueList>
        <KeyValueRow label="Email" value={email} onPress={() => composeEmail(email)} />
        <KeyValueRow label="Phone" value={phone} onPress={() => callPhone(phone)} />
        <KeyValueRow label="Added" value={formatDay(convertToDay(new Date(createdAt)))} />
      </KeyValueList>
    </Card>
  );
}
