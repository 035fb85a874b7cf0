import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from './notice';
import { SPACE } from './theme';
import { type ShowToast, ToastContext, type ToastTone } from './toast-context';

interface Toast {
  message: string;
  tone: ToastTone;
}

interface Outlets {
  toast: Toast | null;
  topmost: string | undefined;
  /** Returns the function that takes the outlet away again. */
  add(id: string): () => void;
}

const SHOWN_MS: Record<ToastTone, number> = { good: 2500, waiting: 5000, owes: 6000 };

const OutletContext = createContext<Outlets | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [ids, setIds] = useState<string[]>([]);
  const show = useCallback<ShowToast>((message, tone = 'good') => setToast({ message, tone }), []);
  const add = useCallback<Outlets['add']>((id) => {
    setIds((all) => [...all, id]);
    return () => setIds((all) => all.filter((other) => other !== id));
  }, []);
  const outlets = useMemo(() => ({ toast, topmost: ids.at(-1), add }), [toast, ids, add]);

  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      <OutletContext value={outlets}>
        {children}
        <ToastOutlet />
      </OutletContext>
    </ToastContext>
  );
}

/** Where toasts are drawn. A sheet covers the whole app, so each has one, and the newest is used. */
export function ToastOutlet(): ReactElement | null {
  const { top } = useSafeAreaInsets();
  const id = useId();
  const { toast, topmost, add } = use(OutletContext) ?? {};
  useEffect(() => add?.(id), [add, id]);
  if (topmost !== id) return null;
  return (
    <View aria-live="polite" testID="toast" style={[styles.place, { top: top + SPACE.xs }]}>
      {toast && <Notice tone={toast.tone} message={toast.message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', start: SPACE.sm, end: SPACE.sm, pointerEvents: 'none' },
});
