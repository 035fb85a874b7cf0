import RouteIcon from '@mui/icons-material/RouteOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [
    { path: '/routes', load: () => import('./route-list') },
    { path: '/routes/:id', load: () => import('./route-page') },
  ],
  menu: [{ group: 'shops', order: 20, path: '/routes', label: 'routes.title', icon: RouteIcon }],
});
