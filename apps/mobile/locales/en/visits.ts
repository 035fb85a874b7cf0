export default {
  visited: 'Visited',
  skipped: 'Not visited',
  skippedFor: 'Not visited: {{reason}}',
  markVisited: 'Mark visited',
  why: 'Why was it not visited?',
  reasons: {
    closed: 'Shop closed',
    ownerAway: 'Owner away',
    roadBlocked: 'Road blocked',
    noTime: 'Out of time',
  },
} as const;
