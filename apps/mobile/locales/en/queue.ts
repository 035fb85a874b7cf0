export default {
  title: 'Pending queue',
  badge: {
    synced: 'Synced',
    pending_one: '{{count}} pending',
    pending_other: '{{count}} pending',
    error: 'Sync error',
  },
  empty: { title: 'Nothing is waiting', message: 'The office has all of your work.' },
  problem: {
    offline:
      'No connection to the office. Carry on: your work is saved, and goes by itself when the signal returns.',
    server:
      "The office's server is not answering properly. Your work is saved, and the phone keeps trying. On Wi-Fi, see whether it wants you to log in.",
    storage: 'The phone could not save what the office sent. Free some storage, and sync again.',
  },
  what: {
    order: 'Order {{number}}',
    amendment: 'Change to an order',
    cancellation: 'Cancelled order',
    delivery: 'Delivery {{number}}',
    refusal: 'Refused delivery',
    return: 'Return {{number}}',
    voidInvoice: 'Voided invoice',
    payment: 'Payment {{number}}',
    voidPayment: 'Voided payment',
    adjustment: 'Adjustment',
    newShop: 'New shop',
    shopDetails: "Change to a shop's details",
    visited: 'Visit',
    skipped: 'Shop not visited',
    expense: 'Expense',
    openingCash: 'Opening cash for {{day}}',
    closedDay: 'Closing of {{day}}',
    office: 'Change by the office',
  },
  why: {
    waiting: 'Saved on this phone. It goes with the next sync.',
    offline: 'Saved on this phone. It goes when the signal returns.',
    failed: 'Tries so far: {{attempts}}. The phone keeps trying; if this lasts, tell your office.',
    held: 'The office has it, and must settle it first. You need not enter it again.',
    rejected: 'It has been undone. Tell the shop, and enter it again if it is still wanted.',
    conflict:
      'The office holds a different entry under the same id, and did not take this one. Call your office.',
  },
  notSynced: 'The office could not be reached. Your work is saved.',
  rejected: {
    ofShop: 'Rejected by the office: {{what}}, {{whose}}',
    plain: 'Rejected by the office: {{what}}',
  },
  reopen: 'Reopen as cart',
  dismiss: 'Got it',
} as const;
