import { createContext, use } from 'react';

export type ToastTone = 'good' | 'waiting' | 'owes';
export type ShowToast = (message: string, tone?: ToastTone) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Shows a passing message over the header, where it never covers the main action. */
export function useToast(): ShowToast {
  const show = use(ToastContext);
  if (!show) throw new Error('useToast needs a UiProvider above it');
  return show;
}
