export default {
  title: 'Routes',
  today: 'Today’s beat',
  others: 'Other days',
  outstanding: 'Outstanding',
  progress: '{{visited}} of {{total}} visited',
  start: 'Start today’s route',
  resume: 'Continue the route',
  empty: {
    title: 'No routes assigned',
    message: 'Ask the office to give you a route, then sync.',
  },
  search: 'Search shops',
  filter: {
    all: 'All',
    pending: 'To visit',
    owing: 'Owing',
  },
  noShops: {
    title: 'No shops on this route yet',
    message: 'Add the first one, or import them from your contacts.',
  },
  noneShown: {
    title: 'No such shops',
    message: 'Change the search, or choose “All”.',
  },
  gone: {
    title: 'This route is no longer yours',
    message: 'The office has changed it. Work that you saved will still be sent.',
  },
  orderFor: 'New order: {{name}}',
  paymentFrom: 'Receive payment: {{name}}',
  next: 'Next: {{name}}',
  nextShop: 'Next shop',
  nextDelivery: 'Next delivery',
  allDone: 'Every shop on this route is done for today.',
} as const;
