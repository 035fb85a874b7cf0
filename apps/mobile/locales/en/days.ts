export default {
  label: 'Days',
  today: 'Today',
  week: '7 days',
  month: 'This month',
  quarter: '90 days',
  other: 'Other days',
  from: 'From',
  to: 'To',
  heldFrom: 'Days before {{day}} need a connection, and are left out.',
} as const;
