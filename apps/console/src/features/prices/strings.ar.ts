import type { Strings } from '../../i18n/catalog';

export default {
  title: 'الأسعار',
  grid: 'جدول الأسعار',
  groups: 'مجموعات الأسعار',
  addGroup: 'إضافة مجموعة أسعار',
  groupsPurpose:
    'تمنح المجموعة بعض المحلات، كتجار الجملة، أسعارًا خاصة. أضف مجموعة ثم املأ عمودها في الجدول.',
  removeGroupHint: 'ستُزال معها كل أسعار هذه المجموعة.',
  base: 'السعر الأساسي',
  hint: 'اكتب السعر واضغط Enter لحفظه. الخانة الفارغة تأخذ السعر الأساسي.',
  emptyHint: 'أضف المنتجات أو استوردها أولًا، ليظهر لكل منها صف هنا.',
  saved: 'تم الحفظ: %{label}',
} satisfies Strings<'prices'>;
