import type { ReactElement, ReactNode } from 'react';
import { ConfirmProvider } from './confirm';
import { Directed } from './directed';
import { LocaleProvider, type Region } from './locale-context';
import { ToastProvider } from './toast';

interface UiProviderProps {
  /** The signed-in company, for its currency, numerals and time zone. */
  region?: Region;
  children: ReactNode;
}

/** Goes inside a `SafeAreaProvider`, around everything that is drawn. */
export function UiProvider({ region, children }: UiProviderProps): ReactElement {
  return (
    <LocaleProvider region={region}>
      <Directed>
        <ToastProvider>
          <ConfirmProvider>{children}</ConfirmProvider>
        </ToastProvider>
      </Directed>
    </LocaleProvider>
  );
}
