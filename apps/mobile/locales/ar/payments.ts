import type { Arabic } from '../catalog';
import type en from '../en/payments';

export default {
  title: 'استلام دفعة',
  amount: 'المبلغ',
  all: 'الكل {{amount}}',
  method: 'الطريقة',
  methods: {
    cash: 'نقدًا',
    bank: 'تحويل بنكي',
    cheque: 'شيك',
  },
  date: 'التاريخ',
  settles: 'لسداد',
  oldest: 'أقدم فاتورة أولًا',
  unpaid: '{{day}}، المتبقي {{amount}}',
  cheque: {
    number: 'رقم الشيك',
    bank: 'اسم البنك',
    due: 'تاريخ الشيك',
  },
  save: 'حفظ الدفعة',
  adjustment: {
    title: 'تسوية',
    direction: 'المستحق على المتجر',
    less: 'أقل',
    more: 'أكثر',
    moved: 'المال المتداوَل',
    none: 'لا شيء',
    cashIn: 'يُضاف هذا النقد إلى صندوقك.',
    cashOut: 'يُخصم هذا النقد من صندوقك.',
    reviewed: 'يراجع المكتب كل تسوية. اذكر السبب في الملاحظة.',
    save: 'حفظ التسوية',
    saved: 'حُفظت التسوية',
  },
} satisfies Arabic<typeof en>;
