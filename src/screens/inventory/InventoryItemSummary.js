import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { KeyValueList } from '../../components/KeyValueList';
import { KeyValueRow } from '../../components/KeyValueRow';
import { Row } from '../../components/Row';
import { getStockWarning } from '../../utils/stockLevels';
import { StockFigures } from './StockFigures';

const IN_STOCK_BADGE = { label: 'In stock', tone: 'green' };

export function InventoryItemSummary({ item }) {
  const navigation = useNavigation();

  return (
    <Card gap="lg">
      <Row>
        <Column isFlexible>
          <AppText variant="header" role="heading">
            {item.productName}
          </AppText>
        </Column>
        <Badge {...(getStockWarning(item) ?? IN_STOCK_BADGE)} />
      </Row>
      <StockFigures item={item} />
      <KeyValueList>
        <KeyValueRow
          label="Dealer"
          value={item.dealerName}
          onPress={() => navigation.push('DealerDetail', { dealerId: item.dealerId })}
        />
        <KeyValueRow
          label="SKU"
          value={item.sku}
          onPress={() => navigation.push('ProductForm', { productId: item.productId })}
        />
      </KeyValueList>
    </Card>
  );
}
