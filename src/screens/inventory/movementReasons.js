export const REASON_LABELS = {
  restock: 'Restock',
  sale: 'Sale',
  correction: 'Sale correction',
  damage: 'Damage',
  transfer: 'Transfer',
};

/** The reasons that an adjustment offers in each direction. The first is the default. */
export const REASONS_BY_DIRECTION = {
  add: ['restock', 'correction', 'transfer'],
  remove: ['damage', 'correction', 'transfer'],
};
