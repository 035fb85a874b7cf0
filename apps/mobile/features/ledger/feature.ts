import { lazy } from 'react';
import type { Feature } from '../../app';

export const ledger: Feature = { screens: { Ledger: lazy(() => import('./ledger-screen')) } };
