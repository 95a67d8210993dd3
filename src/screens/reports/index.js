import { getDealerSalesReport } from '../../api/reports';
import { getCurrentMonth } from '../../utils/periods';
import { ReportScreen } from './ReportScreen';

export const reportsModule = {
  drawerScreens: { Reports: ReportScreen },
  stackScreens: { Report: ReportScreen },
  listPrefetchRequests: (currentDate) => [getDealerSalesReport(getCurrentMonth(currentDate))],
};
