const ROUTES_BY_RECORD_TYPE = {
  brand: { list: 'BrandList' },
  customer: { list: 'CustomerList', detail: 'CustomerDetail', idParam: 'customerId' },
  dealer: { list: 'DealerList', detail: 'DealerDetail', idParam: 'dealerId' },
  inventory_item: { list: 'InventoryList', detail: 'InventoryItem', idParam: 'itemId' },
  invoice: { list: 'InvoiceList', detail: 'InvoiceDetail', idParam: 'invoiceId' },
  notification: { detail: 'NotificationDetail', idParam: 'notificationId' },
  order: { list: 'OrderList', detail: 'OrderDetail', idParam: 'orderId' },
  product: { list: 'ProductList', detail: 'ProductForm', idParam: 'productId' },
};

/**
 * Returns the arguments of `navigation.push` that open a record, or its list if `recordId` is
 * null. Returns undefined for a `recordType` that has no screen.
 */
export function getRecordRoute(recordType, recordId) {
  const { list, detail, idParam } = ROUTES_BY_RECORD_TYPE[recordType] ?? {};
  if (detail && recordId) return [detail, { [idParam]: recordId }];
  return list && [list];
}
