import BusinessIcon from '@mui/icons-material/BusinessOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [{ path: '/company', load: () => import('./company-page') }],
  menu: [
    { group: 'setup', order: 20, path: '/company', label: 'company.title', icon: BusinessIcon },
  ],
});
