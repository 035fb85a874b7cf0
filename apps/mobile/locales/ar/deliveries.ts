import type { Arabic } from '../catalog';
import type en from '../en/deliveries';

export default {
  title: 'التسليمات',
  waiting_zero: 'لا طلبات للتسليم',
  waiting_one: 'طلب واحد للتسليم',
  waiting_two: 'طلبان للتسليم',
  waiting_few: '{{count}} طلبات للتسليم',
  waiting_many: '{{count}} طلبًا للتسليم',
  waiting_other: '{{count}} طلب للتسليم',
  empty: {
    title: 'لا شيء للتسليم',
    message: 'تظهر هنا بعد المزامنة الطلبات المحجوزة في مساراتك.',
  },
  closed: {
    title: 'لم يعد هذا الطلب مفتوحًا',
    message: 'سُلّم أو رُفض أو أُلغي.',
  },
  hint: 'أنقص ما لا يستلمه المتجر.',
  short: 'ناقص {{quantity}} من {{ordered}}',
  all: 'تسليم الكل',
  part: 'تسليم جزئي',
  refuse: {
    action: 'رفض المتجر الاستلام',
    title: 'لماذا رُفض؟',
    confirm: 'تسجيل الرفض',
    done: 'سُجّل الرفض',
    reasons: {
      noCash: 'لا يوجد نقد',
      notOrdered: 'غير مطابق للطلب',
      closed: 'المتجر مغلق',
      late: 'وصل متأخرًا',
    },
  },
} satisfies Arabic<typeof en>;
