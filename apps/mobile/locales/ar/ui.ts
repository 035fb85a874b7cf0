import type { Arabic } from '../catalog';
import type en from '../en/ui';

export default {
  back: 'رجوع',
  close: 'إغلاق',
  cancel: 'إلغاء',
  save: 'حفظ',
  done: 'تم',
  clear: 'مسح',
  choose: 'اختر',
  search: 'بحث',
  retry: 'حاول مرة أخرى',
  loading: 'جارٍ التحميل',
  today: 'اليوم',
  note: 'ملاحظة',
  reason: 'السبب',
  actionFailed: 'لم تنجح العملية. لم يُفقد شيء، حاول مرة أخرى.',
  error: {
    title: 'تعذّر العرض',
    message: 'عملك محفوظ. حاول مرة أخرى أو أعد تشغيل التطبيق.',
  },
  noMatch: { title: 'لا توجد نتائج', message: 'تحقق من الإملاء أو اكتب كلمات أقل.' },
  discard: {
    title: 'تجاهل ما أدخلته؟',
    message: 'لم يُحفظ بعد.',
    confirm: 'تجاهل',
    keep: 'متابعة التعديل',
  },
  work: { pending: 'قيد الإرسال', held: 'لدى المكتب', failed: 'لم يُرسل', rejected: 'مرفوض' },
  balance: { owes: 'مدين', inCredit: 'دائن', settled: 'لا مستحقات' },
  stepper: {
    more: 'زيادة واحد: {{name}}',
    fewer: 'إنقاص واحد: {{name}}',
    quantity: 'الكمية: {{name}}',
    unreadable: 'أدخل كمية مثل 12 أو 2.5.',
    tooMany: 'أقصى ما يمكن إدخاله {{max}}.',
  },
  rules: {
    required: 'هذا الحقل مطلوب.',
    choose: 'اختر واحدًا.',
    tooLong: 'الحد الأقصى لعدد الأحرف {{max}}.',
    amountRequired: 'أدخل المبلغ.',
    amountUnreadable: 'أدخل مبلغًا مثل {{example}}.',
    amountPositive: 'أدخل مبلغًا أكبر من الصفر.',
    amountNegative: 'لا يمكن أن يقل المبلغ عن الصفر.',
    amountTooLarge: 'المبلغ كبير جدًا.',
  },
} satisfies Arabic<typeof en>;
