import type { Arabic } from '../catalog';
import type en from '../en/visits';

export default {
  visited: 'تمت الزيارة',
  skipped: 'لم تتم الزيارة',
  skippedFor: 'لم تتم الزيارة: {{reason}}',
  markVisited: 'تسجيل الزيارة',
  why: 'لماذا لم تتم الزيارة؟',
  reasons: {
    closed: 'المتجر مغلق',
    ownerAway: 'المالك غائب',
    roadBlocked: 'الطريق مغلق',
    noTime: 'ضيق الوقت',
  },
} satisfies Arabic<typeof en>;
