import LocalGasStationIcon from '@mui/icons-material/LocalGasStationOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [{ path: '/expenses', load: () => import('./expense-list') }],
  menu: [
    {
      group: 'money',
      order: 40,
      path: '/expenses',
      label: 'expenses.title',
      icon: LocalGasStationIcon,
    },
  ],
});
