import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ConfirmProvider } from './confirm';
import { Directed } from './directed';
import { LocaleProvider, type Region } from './locale-context';
import { SchemeContext } from './theme';
import { ToastProvider } from './toast';

interface UiProviderProps {
  /** The signed-in company, for its currency, numerals and time zone. */
  region?: Region;
  children: ReactNode;
}

/** Goes inside a `SafeAreaProvider`, around everything that is drawn. */
export function UiProvider({ region, children }: UiProviderProps): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={scheme}>
      {' '}
      <LocaleProvider region={region}>
        <Directed>
          <ToastProvider>
            <ConfirmProvider>{children}</ConfirmProvider>
          </ToastProvider>
        </Directed>
      </LocaleProvider>
    </SchemeContext>
  );
}
