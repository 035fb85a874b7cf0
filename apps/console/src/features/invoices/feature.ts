import ReceiptLongIcon from '@mui/icons-material/ReceiptLongOutlined';
import { defineFeature } from '../../shell/feature';

export default defineFeature({
  pages: [
    { path: '/invoices', load: () => import('./invoice-list') },
    { path: '/invoices/:id', load: () => import('./invoice-page') },
  ],
  menu: [
    {
      group: 'sales',
      order: 30,
      path: '/invoices',
      label: 'invoices.title',
      icon: ReceiptLongIcon,
    },
  ],
});
