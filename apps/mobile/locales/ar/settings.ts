import type { Arabic } from '../catalog';
import type en from '../en/settings';

export default {
  language: 'اللغة',
  role: { booker: 'مندوب مبيعات', delivery: 'مندوب توصيل', admin: 'مسؤول' },
  sample: 'هذه بيانات تجريبية محفوظة على هذا الهاتف فقط. سجّل الخروج لتستخدم بيانات شركتك.',
  sync: 'المزامنة',
  syncNow: 'زامن الآن',
  synced: 'كل شيء محدَّث.',
  pricesAsOf: 'الأسعار حتى {{time}}',
  account: 'الحساب',
  server: 'الخادم',
  version: 'الإصدار {{version}}',
  signOut: {
    action: 'تسجيل الخروج',
    question: 'هل تسجّل الخروج؟',
    clears: 'ستُزال بيانات شركتك من هذا الهاتف. وصل عملك كله إلى المكتب.',
    clearsSample: 'ستُزال البيانات التجريبية وتعديلاتك عليها.',
    loses_zero: 'لن يضيع شيء.',
    loses_one: 'عملية واحدة لم تصل إلى المكتب وستضيع نهائيًا.',
    loses_two: 'عمليتان لم تصلا إلى المكتب وستضيعان نهائيًا.',
    loses_few: '{{count}} عمليات لم تصل إلى المكتب وستضيع نهائيًا.',
    loses_many: '{{count}} عملية لم تصل إلى المكتب وستضيع نهائيًا.',
    loses_other: '{{count}} عملية لم تصل إلى المكتب وستضيع نهائيًا.',
    anyway: 'اخرج رغم ضياعها',
    stay: 'ابقَ مسجّلًا',
  },
} satisfies Arabic<typeof en>;
