import InventoryIcon from '@mui/icons-material/Inventory2Outlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [
    { path: '/products', load: () => import('./product-list') },
    { path: '/products/:id', load: () => import('./product-page') },
  ],
  menu: [
    {
      group: 'catalog',
      order: 10,
      path: '/products',
      label: 'products.title',
      icon: InventoryIcon,
    },
  ],
});
