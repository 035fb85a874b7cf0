import type { Urdu } from '../catalog';
import type en from '../en/tabs';

export default {
  Routes: 'روٹ',
  Deliveries: 'ڈیلیوری',
  Cash: 'کیش',
  Reports: 'رپورٹیں',
  Settings: 'ترتیبات',
} satisfies Urdu<typeof en>;
