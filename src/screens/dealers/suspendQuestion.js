export const buildSuspendQuestion = (dealer) => ({
  title: `Suspend ${dealer.name}?`,
  message:
    'They can no longer sign in or take new orders. Their existing orders and invoices continue.',
  confirmLabel: 'Suspend dealer',
});
