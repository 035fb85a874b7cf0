import type { Arabic } from '../catalog';
import type en from '../en/days';

export default {
  label: 'الفترة',
  today: 'اليوم',
  week: '٧ أيام',
  month: 'هذا الشهر',
  quarter: '٩٠ يومًا',
  other: 'فترة أخرى',
  from: 'من',
  to: 'إلى',
  heldFrom: 'الأيام قبل {{day}} تحتاج إلى اتصال، ولم تُدرج.',
} satisfies Arabic<typeof en>;
