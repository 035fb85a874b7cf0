import PercentIcon from '@mui/icons-material/Percent';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [{ path: '/tax-rates', load: () => import('./tax-rate-list') }],
  menu: [
    {
      group: 'catalog',
      order: 40,
      path: '/tax-rates',
      label: 'tax-rates.title',
      icon: PercentIcon,
    },
  ],
});
