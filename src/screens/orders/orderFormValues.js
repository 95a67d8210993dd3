/**
 * A line is `{ product, qty, unitPrice }`. A blank `unitPrice` means `product.unitPrice`: the price
 * of the stored line, or of the catalogue for a new one.
 */

/** The "Add product" button is the field that shows the server's error about `lines` as a whole. */
export const ADD_PRODUCT_FIELD = 'addProduct';

export const buildLine = ({ id, name, unitPrice, taxRatePct }, qty = 1) => ({
  product: { id, name, unitPrice, taxRatePct },
  qty,
  unitPrice: '',
});

const pickReference = (record) => (record ? { id: record.id, name: record.name } : null);

export const buildNewValues = ({ type, dealer, customer }) => ({
  type: type ?? 'order',
  dealer: dealer?.status === 'suspended' ? null : pickReference(dealer),
  customer: pickReference(customer),
  bookingDate: null,
  lines: [],
  [ADD_PRODUCT_FIELD]: null,
});

export const convertToValues = (order) => ({
  type: order.type,
  dealer: { id: order.dealerId, name: order.dealerName },
  customer: { id: order.customerId, name: order.customerName },
  bookingDate: order.bookingDate,
  lines: order.lines.map((line) =>
    buildLine({ ...line, id: line.productId, name: line.productName }, line.qty),
  ),
  [ADD_PRODUCT_FIELD]: null,
  updatedAt: order.updatedAt,
});

const convertLine = ({ product, qty, unitPrice }) => ({ productId: product.id, qty, unitPrice });

export function buildOrderBody(
  { type, dealer, customer, bookingDate, lines, updatedAt },
  currentDate,
) {
  return {
    type,
    dealerId: dealer?.id,
    customerId: customer?.id,
    bookingDate: type === 'booking' ? (bookingDate ?? currentDate) : null,
    lines: lines.map(convertLine),
    updatedAt,
  };
}

/** A line whose quantity is being retyped is left out, so that the other totals stay. */
export const buildPreviewBody = ({ dealer, lines }, orderId) => ({
  dealerId: dealer.id,
  orderId,
  lines: lines.filter(({ qty }) => qty > 0).map(convertLine),
});
