import ChecklistIcon from '@mui/icons-material/ChecklistOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [{ path: '/start', load: () => import('./start-page') }],
  menu: [{ group: 'setup', order: 10, path: '/start', label: 'start.title', icon: ChecklistIcon }],
});
