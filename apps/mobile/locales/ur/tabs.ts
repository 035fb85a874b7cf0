import type { Urdu } from '../catalog';
import type en from '../en/tabs';

export default {
  Routes: 'روٹس',
  Deliveries: 'ڈیلیوری',
  Cash: 'کیش',
  Reports: 'رپورٹس',
  Settings: 'ترتیبات',
} satisfies Urdu<typeof en>;
