import { lazy } from 'react';
import type { Feature } from '../../app';

export const documents: Feature = {
  screens: { Document: lazy(() => import('./document-screen')) },
};
