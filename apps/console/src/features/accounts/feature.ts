import MenuBookIcon from '@mui/icons-material/MenuBookOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [
    { path: '/accounts', load: () => import('./ledger-list') },
    { path: '/accounts/:id', load: () => import('./account-page') },
    { path: '/accounts/:id/statement', load: () => import('./statement-page') },
  ],
  menu: [
    { group: 'money', order: 50, path: '/accounts', label: 'accounts.title', icon: MenuBookIcon },
  ],
});
