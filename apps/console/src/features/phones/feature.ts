import SmartphoneIcon from '@mui/icons-material/SmartphoneOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [{ path: '/phones', load: () => import('./phone-list') }],
  menu: [
    { group: 'shops', order: 40, path: '/phones', label: 'phones.title', icon: SmartphoneIcon },
  ],
});
