import PointOfSaleIcon from '@mui/icons-material/PointOfSaleOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [
    { path: '/cash-days', load: () => import('./cash-day-list') },
    { path: '/cash-days/:id', load: () => import('./cash-day-page') },
  ],
  menu: [
    {
      group: 'money',
      order: 30,
      path: '/cash-days',
      label: 'cash-days.title',
      icon: PointOfSaleIcon,
    },
  ],
});
