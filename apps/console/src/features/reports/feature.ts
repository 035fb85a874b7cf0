import AssessmentIcon from '@mui/icons-material/AssessmentOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [
    { path: '/reports', load: () => import('./ageing-page') },
    { path: '/reports/tax', load: () => import('./tax-page') },
    { path: '/reports/journal', load: () => import('./journal-page') },
  ],
  menu: [
    { group: 'money', order: 60, path: '/reports', label: 'reports.title', icon: AssessmentIcon },
  ],
});
