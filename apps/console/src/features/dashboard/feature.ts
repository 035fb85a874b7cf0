import TodayIcon from '@mui/icons-material/TodayOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [{ path: '/', load: () => import('./dashboard-page') }],
  menu: [{ group: 'today', order: 10, path: '/', label: 'dashboard.title', icon: TodayIcon }],
});
