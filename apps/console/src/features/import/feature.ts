import UploadIcon from '@mui/icons-material/FileUploadOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [{ path: '/import', load: () => import('./import-page') }],
  menu: [{ group: 'setup', order: 40, path: '/import', label: 'import.title', icon: UploadIcon }],
});
