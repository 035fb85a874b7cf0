import StorefrontIcon from '@mui/icons-material/StorefrontOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [
    { path: '/customers', load: () => import('./customer-list') },
    { path: '/customers/:id', load: () => import('./customer-page') },
  ],
  menu: [
    {
      group: 'shops',
      order: 10,
      path: '/customers',
      label: 'customers.title',
      icon: StorefrontIcon,
    },
  ],
});
