import type { Arabic } from '../catalog';
import type en from '../en/expenses';

export default {
  title: 'المصروفات',
  add: 'إضافة مصروف',
  category: 'الفئة',
  usual: {
    fuel: 'وقود',
    food: 'طعام',
    parking: 'مواقف',
    repair: 'صيانة',
  },
  saved: 'حُفظ المصروف',
  empty: {
    title: 'لا مصروفات في هذه الفترة',
    message: 'سجّل الوقود أو الطعام أو المواقف عند دفعها.',
  },
} satisfies Arabic<typeof en>;
