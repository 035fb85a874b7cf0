import { lazy } from 'react';
import type { Feature } from '../../app';

export const reports: Feature = {
  tabs: {
    Reports: {
      icon: 'reports',
      component: lazy(() => import('./reports-screen')),
      shownTo: () => true,
    },
  },
};
