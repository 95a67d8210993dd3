import History from 'lucide-react-native/icons/history';
import { useState } from 'react';

import { getInventoryItem, listStockMovements } from '../../api/inventory';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/list/PagedList';
import { QueryFallback } from '../../components/QueryFallback';
import { DetailSkeleton } from '../../components/screen/DetailSkeleton';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StateMessage } from '../../components/StateMessage';
import { useApiQuery, usePagedQuery } from '../../hooks/useApiQuery';
import { InventoryItemSummary } from './InventoryItemSummary';
import { StockAdjustmentSheet } from './StockAdjustmentSheet';
import { StockMovementRow } from './StockMovementRow';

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

  return (
    <Screen
      title="Stock"
      query={query}
      footer={
        item && <Button label="Adjust stock" needsConnection onPress={() => setIsAdjusting(true)} />
      }
    >
      {item ? (
        <PagedList
          list={movements}
          header={
            <>
              <InventoryItemSummary item={item} />
              <Section title="History" />
            </>
          }
          row={StockMovementRow}
          skeleton={<SkeletonRows rowCount={4} />}
          emptyState={emptyHistory}
        />
      ) : (
        <ScrollBody>
          <QueryFallback query={query} skeleton={<DetailSkeleton />} />
        </ScrollBody>
      )}
      {isAdjusting && <StockAdjustmentSheet item={item} onClose={() => setIsAdjusting(false)} />}
    </Screen>
  );
}
