export default {
  Routes: 'Routes',
  Deliveries: 'Deliveries',
  Cash: 'Cash',
  Reports: 'Reports',
  Settings: 'Settings',
} as const;
