import type { Arabic } from '../catalog';
import type en from '../en/returns';

export default {
  title: 'إرجاع بضاعة',
  which: 'في أي فاتورة كانت؟',
  empty: {
    title: 'لا شيء للإرجاع',
    message: 'تُرجع البضاعة على فاتورة، ولا توجد في هذا الهاتف فاتورة لهذا المتجر بقي فيها شيء.',
  },
  left: 'حتى {{quantity}}',
  freeGoods: 'أُعطي مجانًا',
  saleable: 'صالح للبيع',
  damaged: 'تالف',
  credit: 'يُقيَّد للمتجر',
  save: 'إرجاع',
  why: 'ما سبب الإرجاع؟',
  confirm: 'إصدار إشعار دائن',
  reasons: {
    expired: 'منتهي الصلاحية',
    broken: 'تلف أثناء النقل',
    slow: 'لا يُباع',
    wrong: 'صنف خاطئ',
  },
} satisfies Arabic<typeof en>;
