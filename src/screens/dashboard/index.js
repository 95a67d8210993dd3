import { DashboardScreen } from './DashboardScreen';

export const dashboardModule = { drawerScreens: { Dashboard: DashboardScreen } };
