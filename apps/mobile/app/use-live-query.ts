import type { Query } from '@fob/device';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from './contexts';
import { monitoring } from './monitoring';

export interface LiveResult<T> {
  /** Undefined until the first answer. While `loading` a new query, still the last one's. */
  data: T | undefined;
  loading: boolean;
  failed: boolean;
  retry(): void;
}

interface Answer<T> {
  key?: string;
  data?: T;
  failed?: true;
}

/**
 * A query's result, kept up to date. Null asks nothing. A screen that another one covers stops
 * listening until it is back in view, so that a booking never waits behind hidden reports.
 */
export function useLiveQuery<T>(query: Query<T> | null): LiveResult<T> {
  const device = useDevice();
  const navigation = use(NavigationContext);
  const [answer, setAnswer] = useState<Answer<T>>({});
  const [attempt, setAttempt] = useState(0);
  const key = query?.key;

  const watch = useEffectEvent(() => {
    if (!query) return undefined;
    return device.watch(
      query,
      (data) => setAnswer({ key, data }),
      (error) => {
        monitoring.report(error, 'query');
        setAnswer({ key, failed: true });
      },
    );
  });

  useEffect(() => {
    let stop = watch();
    const offBlur = navigation?.addListener('blur', () => {
      stop?.();
      stop = undefined;
    });
    const offFocus = navigation?.addListener('focus', () => void (stop ??= watch()));
    return () => {
      stop?.();
      offBlur?.();
      offFocus?.();
    };
  }, [device, navigation, key, attempt]);

  return {
    data: query ? answer.data : undefined,
    loading: query !== null && answer.key !== key,
    failed: answer.key === key && answer.failed === true,
    retry: () => {
      setAnswer({});
      setAttempt((count) => count + 1);
    },
  };
}
