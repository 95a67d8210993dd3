import History from 'lucide-react-native/icons/history';
import { useState } from 'react';

import { getInventoryItem, listStockMovements } from '../../api/inventory';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/list/PagedList';
import { DetailScreen } from '../../components/screen/DetailScreen';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StateMessage } from '../../components/StateMessage';
import { useApiQuery } from '../../hooks/useApiQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { InventoryItemSummary } from './InventoryItemSummary';
import { StockAdjustmentSheet } from './StockAdjustmentSheet';
import { getLinkedRoute, StockMovementRow } from './StockMovementRow';

const emptyHistory = (
  <StateMessage
    icon={History}
    title="No movements yet"
    message="Restocks, sales and transfers will be listed here."
    isCompact
  />
);

export function InventoryItemScreen({ route }) {
  const { itemId } = route.params;
  const query = useApiQuery(getInventoryItem(itemId));
  const movements = usePagedQuery(listStockMovements(itemId));
  const [isAdjusting, setIsAdjusting] = useState(false);
  const item = query.data;
  if (!item) return <DetailScreen title="Stock" query={query} />;

  const header = (
    <>
      <InventoryItemSummary item={item} />
      <Section title="History" />
    </>
  );
  const footer = (
    <Button label="Adjust stock" needsConnection onPress={() => setIsAdjusting(true)} />
  );

  return (
    <Screen title="Stock" query={query} footer={footer}>
      <PagedList
        list={movements}
        header={header}
        row={StockMovementRow}
        rowProps={{ reservesChevron: movements.items?.some(getLinkedRoute) }}
        skeleton={<SkeletonRows rowCount={4} />}
        emptyState={emptyHistory}
      />
      {isAdjusting && <StockAdjustmentSheet item={item} onClose={() => setIsAdjusting(false)} />}
    </Screen>
  );
}
