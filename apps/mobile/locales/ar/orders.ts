import type { Arabic } from '../catalog';
import type en from '../en/orders';

export default {
  open: 'بانتظار التسليم',
  recent: 'الطلبات الأخيرة',
  state: {
    open: 'محجوز',
    billed: 'مفوتر',
    cancelled: 'ملغى',
    refused: 'رُفض استلامه',
    rejected: 'مرفوض',
  },
  items_zero: 'لا أصناف',
  items_one: 'صنف واحد',
  items_two: 'صنفان',
  items_few: '{{count}} أصناف',
  items_many: '{{count}} صنفًا',
  items_other: '{{count}} صنف',
  view: 'عرض',
  deliver: 'تسليم',
  amend: 'تعديل',
  reopen: 'إعادة فتحه كسلة',
  cancel: {
    action: 'إلغاء الطلب',
    title: 'إلغاء {{number}}؟',
    done: 'أُلغي الطلب',
    reasons: {
      changedMind: 'غيّر المتجر رأيه',
      mistake: 'حُجز بالخطأ',
      noStock: 'نفد المخزون',
    },
  },
  bill: {
    subtotal: 'المجموع الفرعي',
    discount: 'التوفير من العروض',
    tax: 'الضريبة',
    furtherTax: 'ضريبة إضافية',
    total: 'الإجمالي',
    lineTax: 'ضريبة {{percent}}: {{amount}}',
    lineDiscount: 'خصم {{amount}}',
    free: '{{quantity}} مجانًا',
  },
  packOf: '{{name}} ({{factor}} وحدة)',
  unknownProduct: 'صنف غير موجود في القائمة',
  rate: '{{price}} / {{unit}}',
  percent: '\u200F{{percent}}٪',
} satisfies Arabic<typeof en>;
