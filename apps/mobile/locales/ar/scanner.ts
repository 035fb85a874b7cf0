import type { Arabic } from '../catalog';
import type en from '../en/scanner';

export default {
  title: 'مسح الباركود',
  aim: 'ضع الباركود داخل الإطار',
  unknown: 'الباركود غير موجود في القائمة',
  added: 'أُضيف {{name}}',
  torchOn: 'تشغيل المصباح',
  torchOff: 'إطفاء المصباح',
  which: 'أي صنف هذا؟',
  denied: {
    title: 'الكاميرا غير مسموح بها',
    message: 'ابحث عن الصنف، أو اسمح بالكاميرا من الإعدادات.',
  },
  failed: {
    title: 'لم تعمل الكاميرا',
    message: 'ربما يستخدمها تطبيق آخر. ابحث عن الصنف.',
  },
  search: 'البحث بالاسم',
  settings: 'فتح الإعدادات',
  browserSettings: 'اضغط الرمز بجانب شريط العنوان، وافتح الأذونات واسمح بالكاميرا.',
} satisfies Arabic<typeof en>;
