import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from './notice';
import { SPACE } from './theme';
import { type ShowToast, ToastContext, type ToastTone } from './toast-context';

const SHOWN_MS: Record<ToastTone, number> = { good: 2500, waiting: 5000, owes: 6000 };

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: ToastTone } | null>(null);
  const show = useCallback<ShowToast>((message, tone = 'good') => setToast({ message, tone }), []);

  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      <View aria-live="polite" testID="toast" style={[styles.place, { top: top + SPACE.xs }]}>
        {toast && <Notice tone={toast.tone} message={toast.message} />}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', start: SPACE.sm, end: SPACE.sm, pointerEvents: 'none' },
});
