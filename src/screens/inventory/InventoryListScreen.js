import { useState } from 'react';

import { listInventory } from '../../api/inventory';
import { ChipRow } from '../../components/ChipRow';
import { DealerFilterChip } from '../../components/list/DealerFilterChip';
import { ListScreen } from '../../components/list/ListScreen';
import { InventoryRow } from '../../components/records/InventoryRow';
import { InventoryTableHeader } from '../../components/records/InventoryTableHeader';
import { MODULES } from '../../constants/modules';
import { useFilteredList } from '../../hooks/useFilteredList';
import { InventoryFilterFields } from './InventoryFilterFields';
import { StockAdjustmentSheet } from './StockAdjustmentSheet';

const DEFAULT_FILTERS = { lowStock: null, dealer: null, product: null };

// The server stops counting at one more than this.
const MAX_LOW_STOCK_COUNT = 999;

const EMPTY_STATE = {
  icon: MODULES.Inventory.icon,
  title: 'No stock yet — add a product to a dealer',
  message: 'See what each dealer has on hand and what needs reordering.',
};

export function InventoryListScreen({ navigation }) {
  const list = useFilteredList(listInventory, DEFAULT_FILTERS, { chipFilterName: 'lowStock' });
  const [adjustedItem, setAdjustedItem] = useState(null);
  const { dealer, product } = list.filters;
  const hidesDealer = Boolean(dealer);

  const levelChips = [
    { label: 'All', values: { lowStock: null } },
    {
      label: 'Low stock',
      count: list.firstPage?.lowStockCount,
      maxCount: MAX_LOW_STOCK_COUNT,
      values: { lowStock: true },
    },
  ];
  const chips = (
    <ChipRow options={levelChips} values={list.filters} onChange={list.updateFilters}>
      <DealerFilterChip
        dealer={dealer}
        onChange={(value) => list.updateFilters({ dealer: value })}
      />
    </ChipRow>
  );

  return (
    <ListScreen
      title={product ? `Stock of ${product.name}` : 'Inventory'}
      list={list}
      searchPlaceholder="Search product or SKU"
      filterFields={InventoryFilterFields}
      chips={chips}
      tableHeader={<InventoryTableHeader hidesDealer={hidesDealer} />}
      row={InventoryRow}
      rowProps={{ hidesDealer, onPress: setAdjustedItem }}
      empty={EMPTY_STATE}
      createAction={{
        label: 'Add stock',
        onPress: () => navigation.push('InventoryForm', { dealer, product }),
      }}
      importResource="inventory"
      isExportable
    >
      {adjustedItem && (
        <StockAdjustmentSheet
          item={adjustedItem}
          linksToHistory
          onClose={() => setAdjustedItem(null)}
        />
      )}
    </ListScreen>
  );
}
