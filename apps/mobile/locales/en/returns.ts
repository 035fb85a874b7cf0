export default {
  title: 'Return goods',
  which: 'Which invoice were they on?',
  empty: {
    title: 'Nothing to return',
    message:
      'Goods come back against an invoice, and this phone has none with goods left for this shop.',
  },
  left: 'Up to {{quantity}}',
  freeGoods: 'Given free',
  saleable: 'Saleable',
  damaged: 'Damaged',
  credit: 'Credit to the shop',
  save: 'Return',
  why: 'Why are they coming back?',
  confirm: 'Issue credit note',
  reasons: {
    expired: 'Expired',
    broken: 'Damaged in transit',
    slow: 'Not selling',
    wrong: 'Wrong item',
  },
} as const;
