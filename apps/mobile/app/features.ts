import { queue } from '../features/queue/feature';
import { settings } from '../features/settings/feature';
import type { Feature } from './feature';

export const FEATURES: Feature[] = [queue, settings];
