import type { Arabic } from '../catalog';
import type en from '../en/documents';

export default {
  gone: {
    title: 'لم يعد هذا على هذا الهاتف',
    message: 'لم يعد المتجر أو السجل ضمن مساراتك، وما زال لدى المكتب.',
  },
  print: 'طباعة',
  whatsapp: 'واتساب',
  whatsappText: 'إرسال الملخص نصًا',
  share: 'مشاركة PDF',
  email: 'بريد',
  outcome: {
    saved: 'حُفظ ملف PDF في ملفاتك',
    noPrinter: 'لم يُعثر على طابعة',
  },
  void: {
    invoice: 'إلغاء الفاتورة',
    receipt: 'إلغاء الإيصال',
    title: 'إلغاء {{number}}؟',
    message: 'يُضاف قيد عكسي إلى الحساب ويُبلَّغ المكتب.',
    wrongShop: 'متجر خاطئ',
    wrongAmount: 'مبلغ خاطئ',
    twice: 'سُجّل مرتين',
    done: 'تم الإلغاء',
  },
  returnGoods: 'إرجاع بضاعة',
  openInvoice: 'فتح فاتورته',
} satisfies Arabic<typeof en>;
