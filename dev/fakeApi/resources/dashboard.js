import { shiftDay } from '../../../src/utils/dates';
import { CURRENT_DATE } from '../tables';
import { DEALERS } from './dealers';

const CHART_DAY_COUNT = 30;
const RECENT_ACTIVITY_COUNT = 5;

const buildDailySales = (getTotal) =>
  Array.from({ length: CHART_DAY_COUNT }, (_, index) => ({
    date: shiftDay(CURRENT_DATE, index + 1 - CHART_DAY_COUNT),
    total: getTotal(index).toFixed(2),
  }));

const EMPTY_FIGURES = {
  todaySales: '0.00',
  monthSales: '0.00',
  previousMonthToDateSales: '0.00',
  monthSalesChangePct: null,
  dailySales: buildDailySales(() => 0),
  openOrderCount: 0,
  pendingBookingCount: 0,
  lowStockCount: 0,
  unpaidInvoiceTotal: '0.00',
  overdueInvoiceCount: 0,
  overdueInvoiceTotal: '0.00',
  oldestOverdueDays: null,
  overCreditLimitCount: 0,
  overCreditLimitDealerNames: [],
  dueBookingCount: 0,
  unconfirmedDueBookingCount: 0,
  topDealers: [],
};

const FIGURES = {
  todaySales: '24150.00',
  monthSales: '436280.00',
  previousMonthToDateSales: '388149.00',
  monthSalesChangePct: '12.40',
  dailySales: buildDailySales((index) => 9550 + index * 400 + (index % 2) * 3000),
  openOrderCount: 38,
  pendingBookingCount: 12,
  lowStockCount: 17,
  unpaidInvoiceTotal: '182940.00',
  overdueInvoiceCount: 6,
  overdueInvoiceTotal: '31420.00',
  oldestOverdueDays: 47,
  overCreditLimitCount: 1,
  overCreditLimitDealerNames: [DEALERS[0].name],
  dueBookingCount: 3,
  unconfirmedDueBookingCount: 1,
  topDealers: ['107.13', '93.06'].map((attainmentPct, index) => ({
    dealerId: DEALERS[index].id,
    dealerName: DEALERS[index].name,
    salesTotal: DEALERS[index].monthSales,
    attainmentPct,
  })),
};

export const dashboardResource = {
  fixtures: { dashboardFigures: [FIGURES] },
  routes: {
    'GET /dashboard': ({ tables }) => ({
      ...(tables.dashboardFigures[0] ?? EMPTY_FIGURES),
      currentDate: CURRENT_DATE,
      previousMonthFrom: '2027-02-01',
      previousMonthTo: '2027-02-24',
      dealerCount: tables.dealers.length,
      recentActivity: tables.activities.slice(0, RECENT_ACTIVITY_COUNT),
    }),
  },
};
