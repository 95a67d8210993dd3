import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Tile } from '../../components/Tile';
import { MODULES } from '../../constants/modules';

export function GettingStartedCard() {
  const navigation = useNavigation();
  return (
    <Card>
      <Row gap="md">
        <Tile icon={MODULES.Dealers.icon} tone="red" />
        <Column isFlexible>
          <AppText variant="section" role="heading">
            Set up your network
          </AppText>
          <AppText variant="secondary">
            These figures fill in once you have dealers, products and orders.
          </AppText>
        </Column>
      </Row>
      <Button
        label="Add your first dealer"
        icon={Plus}
        needsConnection
        onPress={() => navigation.navigate('DealerForm')}
      />
    </Card>
  );
}
