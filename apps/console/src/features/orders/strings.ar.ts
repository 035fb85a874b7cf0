import type { Strings } from '../../i18n/catalog';

export default {
  title: 'الطلبات',
  empty: 'لا توجد طلبات بعد',
  emptyHint: 'يظهر الطلب هنا فور مزامنة هاتف المندوب.',
  order: 'الطلب',
  open: 'بانتظار التسليم',
  billed: 'مفوتر',
  cancelled: 'ملغى',
  refused: 'رفضه المتجر',
  rejected: 'مرفوض',
  amend: 'تعديل',
  amendTitle: 'تعديل الطلب',
  amendHint: 'يُعاد تسعير الطلب كله بأسعار اليوم وعروضه.',
  newTotal: 'الإجمالي الجديد: %{total}',
  cancel: 'إلغاء الطلب',
  cancelTitle: 'إلغاء هذا الطلب؟',
  cancelHint: 'يُحذف من كشف التحميل وقائمة السائق. لم تصدر له فاتورة.',
} satisfies Strings<'orders'>;
