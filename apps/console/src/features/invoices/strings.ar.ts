import type { Strings } from '../../i18n/catalog';

export default {
  title: 'الفواتير',
  empty: 'لا توجد فواتير بعد',
  emptyHint: 'تصدر الفاتورة عند حجز الطلب أو تسليمه.',
  invoice: 'فاتورة',
  creditNote: 'إشعار دائن',
  void: 'إبطال',
  voidAction: 'إبطال الفاتورة',
  voidTitle: 'إبطال هذه الفاتورة؟',
  voidHint: 'تبقى الفاتورة في السجل، ويُقيَّد لصالح المتجر كل ما لم يُرجَع منها.',
  return: 'إرجاع بضاعة',
  returnHint: 'أدخل الكمية بالوحدات المفردة. يُقيَّد للمتجر بالأسعار التي حوسب بها.',
  returnable: 'حتى %{quantity}',
  damaged: 'تالف',
  credit: 'المبلغ الدائن: %{total}',
  makeCreditNote: 'إصدار إشعار دائن',
  nothingReturned: 'أدخل الكمية المرتجعة لمنتج واحد على الأقل',
} satisfies Strings<'invoices'>;
