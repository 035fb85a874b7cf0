import type { Company } from '@fob/domain';
import type { ComponentType } from 'react';
import type { TextKey } from '../i18n/catalog';

export const MENU_GROUPS = ['today', 'sales', 'money', 'shops', 'catalog', 'setup'] as const;
export type MenuGroup = (typeof MENU_GROUPS)[number];

export interface MenuEntry {
  group: MenuGroup;
  /** Smaller comes first within the group. */
  order: number;
  path: string;
  label: TextKey;
  icon: ComponentType;
  /** Hides the entry from a company that does not use the feature. */
  when?: (company: Company) => boolean;
  /** Drawn at the end of the entry: a count of what waits there, say. */
  badge?: ComponentType;
}

export interface Feature {
  /** `path` is a React Router pattern. The page is fetched when it is first opened. */
  pages: { path: string; load: () => Promise<{ default: ComponentType }> }[];
  menu?: MenuEntry[];
}

/** The default export of `features/<name>/feature.ts`, which the shell finds by itself. */
export function defineFeature(feature: Feature): Feature {
  return feature;
}
