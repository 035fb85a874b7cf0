import PaymentsIcon from '@mui/icons-material/PaymentsOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [
    { path: '/collections', load: () => import('./collection-list') },
    { path: '/receipts/:id', load: () => import('./receipt-page') },
  ],
  menu: [
    {
      group: 'money',
      order: 10,
      path: '/collections',
      label: 'collections.title',
      icon: PaymentsIcon,
    },
  ],
});
