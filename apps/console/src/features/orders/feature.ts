import ShoppingCartIcon from '@mui/icons-material/ShoppingCartOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [
    { path: '/orders', load: () => import('./order-list') },
    { path: '/orders/:id', load: () => import('./order-page') },
  ],
  menu: [
    { group: 'sales', order: 10, path: '/orders', label: 'orders.title', icon: ShoppingCartIcon },
  ],
});
