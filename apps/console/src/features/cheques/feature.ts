import AccountBalanceIcon from '@mui/icons-material/AccountBalanceOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [{ path: '/cheques', load: () => import('./cheque-list') }],
  menu: [
    {
      group: 'money',
      order: 20,
      path: '/cheques',
      label: 'cheques.title',
      icon: AccountBalanceIcon,
    },
  ],
});
