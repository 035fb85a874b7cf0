import type { Arabic } from '../catalog';
import type en from '../en/cart';

export default {
  title: 'طلب جديد',
  amending: 'تعديل الطلب',
  search: 'ابحث عن صنف',
  scan: 'مسح الباركود',
  inCart: 'في السلة',
  category: 'الفئة',
  allCategories: 'كل الفئات',
  brand: 'العلامة',
  allBrands: 'كل العلامات',
  usual: 'يشتري عادةً',
  catalog: 'كل الأصناف',
  repeat: 'تكرار آخر طلب',
  leftOut: 'لم تعد تُباع فاستُبعدت: {{names}}',
  pricesAsOf: 'الأسعار كما في {{time}}',
  addProducts: 'إضافة أصناف',
  book: 'احجز',
  amended: 'عُدّل الطلب',
  addNote: 'ملاحظة للمكتب',
  clear: {
    action: 'إفراغ السلة',
    title: 'إفراغ السلة؟',
    message: 'ستعود كل الكميات إلى الصفر.',
  },
  replace: {
    title: 'استبدال محتوى السلة؟',
    message: 'لهذا المتجر طلب غير مكتمل.',
    confirm: 'استبدال',
    keep: 'إبقاء السلة',
  },
  empty: {
    title: 'السلة فارغة',
    message: 'حدد كمية لصنف أو امسح باركوده.',
  },
  noProducts: {
    title: 'لا أصناف بعد',
    message: 'اطلب من المكتب إضافة الأصناف، ثم زامن.',
  },
  noMatch: {
    title: 'لا يوجد صنف مطابق',
    message: 'اكتب كلمات أقل أو أزل التصفية.',
  },
  notSaved: 'تعذّر حفظ السلة في الهاتف. أفرغ بعض المساحة.',
  full: 'أقصى عدد لبنود الطلب {{max}}. احجز هذا ثم ابدأ غيره.',
  stock: {
    left: 'المخزون {{quantity}}',
    short: 'المتوفر {{quantity}} فقط',
    out: 'نفد المخزون',
  },
  hint: {
    free: 'أضف {{more}} واحصل على {{free}} مجانًا',
    slab: 'أضف {{more}} لخصم {{percent}}',
  },
} satisfies Arabic<typeof en>;
