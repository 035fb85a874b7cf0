import type { Feature } from '../../app';
import { CartScreen } from './cart-screen';

export const cart: Feature = { screens: { Cart: CartScreen } };
