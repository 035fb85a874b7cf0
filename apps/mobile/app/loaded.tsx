import type { ReactNode } from 'react';
import { ErrorState, LoadingState } from '../ui';
import type { LiveResult } from './use-live-query';

interface LoadedProps<T> {
  result: LiveResult<T>;
  children(data: T): ReactNode;
}

/** Draws a live query's data, or says that it is loading or has failed. */
export function Loaded<T>({ result, children }: LoadedProps<T>): ReactNode {
  if (result.failed) return <ErrorState onRetry={result.retry} />;
  return result.data === undefined ? <LoadingState /> : children(result.data);
}
