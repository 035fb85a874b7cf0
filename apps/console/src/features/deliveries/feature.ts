import LocalShippingIcon from '@mui/icons-material/LocalShippingOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [
    { path: '/deliveries', load: () => import('./delivery-list') },
    { path: '/deliveries/load-sheet', load: () => import('./load-sheet-page') },
  ],
  menu: [
    {
      group: 'sales',
      order: 20,
      path: '/deliveries',
      when: (company) => company.deliverLater,
      label: 'deliveries.title',
      icon: LocalShippingIcon,
    },
  ],
});
