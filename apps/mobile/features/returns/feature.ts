import type { Feature } from '../../app';
import { ReturnScreen } from './return-screen';

export const returns: Feature = { screens: { Return: ReturnScreen } };
