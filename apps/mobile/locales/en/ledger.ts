export default {
  title: 'Ledger',
  share: 'Share statement',
  broughtForward: 'Brought forward',
  balance: 'Balance {{amount}}',
  types: {
    opening: 'Opening balance',
    sale: 'Invoice',
    payment: 'Payment',
    adjustment: 'Adjustment',
    return: 'Return',
    reversal: 'Reversal',
  },
  empty: {
    title: 'No entries on these days',
    message: 'Choose other days, or book an order.',
  },
} as const;
