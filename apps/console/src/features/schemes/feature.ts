import RedeemIcon from '@mui/icons-material/RedeemOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [
    { path: '/schemes', load: () => import('./scheme-list') },
    { path: '/schemes/:id', load: () => import('./scheme-page') },
  ],
  menu: [
    { group: 'catalog', order: 30, path: '/schemes', label: 'schemes.title', icon: RedeemIcon },
  ],
});
