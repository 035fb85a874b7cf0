import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from './locale-context';

/** react-native-web resolves `start` and `end` from the nearest `dir`, which React Native's types lack. */
export function Directed({ children }: { children: ReactNode }): ReactElement {
  const { rtl } = useLocale();
  return (
    <View {...{ dir: rtl ? 'rtl' : 'ltr' }} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
