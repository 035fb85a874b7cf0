import GroupIcon from '@mui/icons-material/GroupOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [
    { path: '/users', load: () => import('./user-list') },
    { path: '/users/:id', load: () => import('./user-page') },
  ],
  menu: [{ group: 'setup', order: 30, path: '/users', label: 'users.title', icon: GroupIcon }],
});
