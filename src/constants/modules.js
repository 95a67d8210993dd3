import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import History from 'lucide-react-native/icons/history';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Package from 'lucide-react-native/icons/package';
import Receipt from 'lucide-react-native/icons/receipt';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';

/** The title and icon of each module, by the name of its drawer route. */
export const MODULES = {
  Dashboard: { title: 'Dashboard', icon: LayoutDashboard },
  Dealers: { title: 'Dealers', icon: Store },
  Products: { title: 'Products', icon: Package },
  Inventory: { title: 'Inventory', icon: Warehouse },
  Customers: { title: 'Customers', icon: Users },
  Orders: { title: 'Orders & Bookings', icon: ClipboardList },
  Billing: { title: 'Billing', icon: Receipt },
  Reports: { title: 'Reports', icon: ChartColumn },
  Notifications: { title: 'Notifications', icon: Megaphone },
  Activity: { title: 'Activity', icon: History },
  Settings: { title: 'Settings', icon: Settings },
};
