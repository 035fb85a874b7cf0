import SellIcon from '@mui/icons-material/SellOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [
    { path: '/prices', load: () => import('./price-grid') },
    { path: '/prices/groups', load: () => import('./group-list') },
  ],
  menu: [{ group: 'catalog', order: 20, path: '/prices', label: 'prices.title', icon: SellIcon }],
});
