import type { Arabic } from '../catalog';
import type en from '../en/tabs';

export default {
  Routes: 'المسارات',
  Deliveries: 'التسليمات',
  Cash: 'الصندوق',
  Reports: 'التقارير',
  Settings: 'الإعدادات',
} satisfies Arabic<typeof en>;
