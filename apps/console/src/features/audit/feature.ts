import HistoryIcon from '@mui/icons-material/HistoryOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [{ path: '/audit', load: () => import('./audit-list') }],
  menu: [{ group: 'setup', order: 50, path: '/audit', label: 'audit.title', icon: HistoryIcon }],
});
