import Banknote from 'lucide-react-native/icons/banknote';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import FileUp from 'lucide-react-native/icons/file-up';
import KeyRound from 'lucide-react-native/icons/key-round';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { MODULES } from './modules';

/** The filter label, icon and tone of each `kind` of activity that the API reports. */
export const ACTIVITY_KINDS = {
  order_created: { label: 'New orders', icon: ClipboardPlus, tone: 'blue' },
  status_changed: { label: 'Status changes', icon: ClipboardCheck, tone: 'blue' },
  payment_recorded: { label: 'Payments', icon: Banknote, tone: 'green' },
  payment_reversed: { label: 'Reversed payments', icon: Undo2, tone: 'red' },
  stock_adjusted: { label: 'Stock adjustments', icon: Package, tone: 'amber' },
  record_created: { label: 'New records', icon: Plus, tone: 'green' },
  record_updated: { label: 'Edits', icon: Pencil, tone: 'grey' },
  notified: { label: 'Notifications', icon: Megaphone, tone: 'blue' },
  password_reset: { label: 'Password resets', icon: KeyRound, tone: 'amber' },
  imported: { label: 'Imports', icon: FileUp, tone: 'grey' },
};

/** The icon of a `record_created` activity, by its `recordType`. */
export const RECORD_TYPE_ICONS = {
  brand: Tags,
  customer: MODULES.Customers.icon,
  dealer: MODULES.Dealers.icon,
  inventory_item: MODULES.Inventory.icon,
  invoice: MODULES.Billing.icon,
  notification: MODULES.Notifications.icon,
  product: MODULES.Products.icon,
};
