export const DEALER_SORTS = [
  { value: '-monthSales', label: 'Sales this month' },
  { value: '-unpaidBalance', label: 'Unpaid balance' },
  { value: 'name', label: 'Name' },
];
