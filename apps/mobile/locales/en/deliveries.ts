export default {
  title: 'Deliveries',
  waiting_one: '{{count}} order to deliver',
  waiting_other: '{{count}} orders to deliver',
  empty: {
    title: 'Nothing to deliver',
    message: 'Orders booked on your routes appear here after a sync.',
  },
  closed: {
    title: 'This order is no longer open',
    message: 'It has been delivered, refused or cancelled.',
  },
  hint: 'Lower whatever the shop does not take.',
  short: '{{quantity}} short of {{ordered}}',
  all: 'Deliver all',
  part: 'Deliver part',
  refuse: {
    action: 'Shop refused it',
    title: 'Why was it refused?',
    confirm: 'Record refusal',
    done: 'Refusal recorded',
    reasons: {
      noCash: 'No cash',
      notOrdered: 'Not what was ordered',
      closed: 'Shop closed',
      late: 'Came too late',
    },
  },
} as const;
