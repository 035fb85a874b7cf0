import { useTranslate } from 'react-admin';
import type { Text } from './catalog';

/** react-admin's `translate`, for known keys only. */
export function useText(): Text {
  return useTranslate();
}
