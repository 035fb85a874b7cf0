import PlaceIcon from '@mui/icons-material/PlaceOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [{ path: '/visits', load: () => import('./visit-list') }],
  menu: [{ group: 'shops', order: 30, path: '/visits', label: 'visits.title', icon: PlaceIcon }],
});
