/** Returns the badge `{ label, tone }` of an inventory item that is out or low, or else null. */
export function getStockWarning({ qtyOnHand, lowStock }) {
  if (qtyOnHand === 0) return { label: 'Out', tone: 'red' };
  return lowStock ? { label: 'Low', tone: 'amber' } : null;
}
