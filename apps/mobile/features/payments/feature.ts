import type { Feature } from '../../app';
import { AdjustmentScreen } from './adjustment-screen';
import { PaymentScreen } from './payment-screen';

export const payments: Feature = {
  screens: { Payment: PaymentScreen, Adjustment: AdjustmentScreen },
};
