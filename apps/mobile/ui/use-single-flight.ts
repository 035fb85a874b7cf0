import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from './toast-context';

/** A press handler. While the promise that it returns is unsettled, further presses do nothing. */
export type Action = () => unknown;

export function useSingleFlight(action: Action | undefined): { run: () => void; busy: boolean } {
  const { t } = useTranslation();
  const toast = useToast();
  // The ref stops a second tap that arrives before the next render.
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function run(): void {
    if (running.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void result
      .catch((error: unknown) => {
        toast(t('ui.actionFailed'), 'owes');
        // Thrown on, so that the crash reporter hears of it.
        throw error;
      })
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }

  return { run, busy };
}
