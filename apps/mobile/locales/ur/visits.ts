import type { Urdu } from '../catalog';
import type en from '../en/visits';

export default {
  visited: 'وزٹ ہو گیا',
  skipped: 'وزٹ نہیں ہوا',
  skippedFor: 'وزٹ نہیں ہوا: {{reason}}',
  markVisited: 'وزٹ درج کریں',
  why: 'وزٹ کیوں نہیں ہوا؟',
  reasons: {
    closed: 'دکان بند',
    ownerAway: 'مالک موجود نہیں',
    roadBlocked: 'راستہ بند',
    noTime: 'وقت نہیں بچا',
  },
} satisfies Urdu<typeof en>;
