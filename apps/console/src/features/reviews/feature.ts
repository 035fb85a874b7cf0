import FactCheckIcon from '@mui/icons-material/FactCheckOutlined';
import { defineFeature } from '../../shell/feature';
import { OpenReviews } from './open-reviews';

export default defineFeature({
  pages: [
    { path: '/reviews', load: () => import('./review-list') },
    { path: '/reviews/settled', load: () => import('./review-list') },
  ],
  menu: [
    {
      group: 'today',
      order: 20,
      path: '/reviews',
      badge: OpenReviews,
      label: 'reviews.title',
      icon: FactCheckIcon,
    },
  ],
});
