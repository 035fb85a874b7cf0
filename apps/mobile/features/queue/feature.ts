import type { Feature } from '../../app';
import { QueueScreen } from './queue-screen';

export const queue: Feature = { screens: { Queue: QueueScreen } };
