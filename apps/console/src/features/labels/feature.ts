import CategoryIcon from '@mui/icons-material/CategoryOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [{ path: '/labels/:table?', load: () => import('./label-list') }],
  menu: [
    { group: 'catalog', order: 50, path: '/labels', label: 'labels.title', icon: CategoryIcon },
  ],
});
