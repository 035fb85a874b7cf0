const strings = {
  title: 'Cheques',
  empty: 'No cheques',
  emptyHint: 'A payment by cheque waits here until you mark it cleared or bounced.',
  number: 'Cheque number',
  bank: 'Bank',
  dueDay: 'Date on the cheque',
  dueBy: 'Due by',
  received: 'Received',
  held: 'Held',
  cleared: 'Cleared',
  bounced: 'Bounced',
  void: 'Void',
  clear: 'Clear',
  bounce: 'Bounce',
  bounceTitle: 'Did this cheque bounce?',
  bounceHint: 'The receipt stays on record, and the shop owes %{amount} again.',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    cheques: typeof strings;
  }
}
