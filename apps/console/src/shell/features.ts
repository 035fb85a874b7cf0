import type { Feature } from './feature';

export const FEATURES = Object.values(
  import.meta.glob<Feature>('../features/*/feature.ts', { eager: true, import: 'default' }),
);
