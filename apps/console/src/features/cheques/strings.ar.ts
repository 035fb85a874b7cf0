import type { Strings } from '../../i18n/catalog';

export default {
  title: 'الشيكات',
  empty: 'لا توجد شيكات',
  emptyHint: 'تبقى الدفعة بشيك هنا حتى تسجّل تحصيله أو ارتداده.',
  number: 'رقم الشيك',
  bank: 'البنك',
  dueDay: 'تاريخ الشيك',
  dueBy: 'مستحق حتى',
  received: 'تاريخ الاستلام',
  held: 'قيد الانتظار',
  cleared: 'محصَّل',
  bounced: 'مرتدّ',
  void: 'مُبطَل',
  clear: 'تحصيل',
  bounce: 'ارتداد',
  bounceTitle: 'هل ارتدّ هذا الشيك؟',
  bounceHint: 'يبقى الإيصال في السجل، ويعود مبلغ %{amount} دَينًا على المتجر.',
} satisfies Strings<'cheques'>;
