/** Returns the params of OrderList that list the sales of `period`, which is `{ from, to }`. */
export const buildSalesFilters = (period) => ({
  type: null,
  status: ['fulfilled'],
  dateField: 'fulfilledOn',
  ...period,
});
