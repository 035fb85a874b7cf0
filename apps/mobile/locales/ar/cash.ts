import type { Arabic } from '../catalog';
import type en from '../en/cash';

export default {
  title: 'الصندوق',
  opening: 'النقد الافتتاحي',
  collected: 'النقد المحصَّل',
  expenses: 'المصروفات',
  expected: 'الرصيد المتوقع',
  counted: 'النقد المعدود',
  handedIn: 'المسلَّم للمكتب',
  handedInHint: 'يُقترح الباقي نقدًا افتتاحيًا لليوم التالي.',
  handedInTooMuch: 'هذا أكثر مما عددت.',
  received: 'استلمه أمين الصندوق',
  difference: {
    even: 'الفرق',
    short: 'العجز',
    over: 'الزيادة',
  },
  closed: 'أُغلق اليوم',
  accepted: 'اعتمده أمين الصندوق',
  amendment: 'سُجّل بعد الإغلاق: تحصيل {{collected}} وصرف {{spent}}.',
  unclosed: 'يوم {{day}} غير مغلق. اضغط لإغلاقه.',
  setOpening: 'إدخال النقد الافتتاحي',
  openingHint: 'بقي معك {{amount}} عند آخر إغلاق.',
  closeDay: 'إغلاق اليوم',
  closeHint: 'الإغلاق يثبّت أرقام اليوم.',
  collections: 'النقد من المتاجر',
  noCollections: 'يظهر هنا النقد الذي تستلمه من المتاجر.',
  formerShop: 'متجر لم يعد ضمن مساراتك',
} satisfies Arabic<typeof en>;
