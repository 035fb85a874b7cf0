import type { Urdu } from '../catalog';
import type en from '../en/returns';

export default {
  title: 'مال واپسی',
  which: 'مال کس بل کا ہے؟',
  empty: {
    title: 'واپسی کے لیے کچھ نہیں',
    message: 'مال بل کے حساب سے واپس ہوتا ہے، اور اس فون میں اس دکان کا ایسا کوئی بل نہیں۔',
  },
  left: '{{quantity}} تک',
  freeGoods: 'مفت دیا گیا',
  saleable: 'قابلِ فروخت',
  damaged: 'خراب',
  credit: 'دکان کے کھاتے میں جمع',
  save: 'واپس لیں',
  why: 'مال کیوں واپس ہو رہا ہے؟',
  confirm: 'کریڈٹ نوٹ بنائیں',
  reasons: {
    expired: 'میعاد ختم',
    broken: 'راستے میں خراب ہوا',
    slow: 'بک نہیں رہا',
    wrong: 'غلط چیز',
  },
} satisfies Urdu<typeof en>;
