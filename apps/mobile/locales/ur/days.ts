import type { Urdu } from '../catalog';
import type en from '../en/days';

export default {
  label: 'دن',
  today: 'آج',
  week: '7 دن',
  month: 'اس ماہ',
  quarter: '90 دن',
  other: 'دیگر تاریخیں',
  from: 'از',
  to: 'تا',
  heldFrom: '{{day}} سے پہلے کے دنوں کے لیے انٹرنیٹ چاہیے، وہ شامل نہیں۔',
} satisfies Urdu<typeof en>;
