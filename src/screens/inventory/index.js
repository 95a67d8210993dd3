import { listInventory } from '../../api/inventory';
import { InventoryFormScreen } from './InventoryFormScreen';
import { InventoryItemScreen } from './InventoryItemScreen';
import { InventoryListScreen } from './InventoryListScreen';

export const inventoryModule = {
  drawerScreens: { Inventory: InventoryListScreen },
  stackScreens: {
    InventoryList: InventoryListScreen,
    InventoryItem: InventoryItemScreen,
    InventoryForm: InventoryFormScreen,
  },
  listPrefetchRequests: () => [listInventory()],
};
