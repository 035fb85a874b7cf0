import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from './locale-context';

/** Lays its children out in the language's direction, at once and with no restart. */
export function Directed({ children }: { children: ReactNode }): ReactElement {
  const { rtl } = useLocale();
  return <View style={{ flex: 1, direction: rtl ? 'rtl' : 'ltr' }}>{children}</View>;
}
