import WarehouseIcon from '@mui/icons-material/WarehouseOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [
    { path: '/stock', load: () => import('./level-list') },
    { path: '/stock/moves', load: () => import('./move-list') },
  ],
  menu: [
    {
      group: 'catalog',
      order: 70,
      path: '/stock',
      when: (company) => company.trackStock,
      label: 'stock.title',
      icon: WarehouseIcon,
    },
  ],
});
