import Alert from '@mui/material/Alert';
import Button from '@mui/material/Button';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ApiError, SIGNED_OUT } from '../data/api-error';
import { useText } from '../i18n/use-text';
import { Spinner } from './spinner';
import { useFailureText } from './use-reason-text';

interface FailureProps {
  error: unknown;
  onRetry?: () => unknown;
}

/** What went wrong, in the user's language, with the way forward. */
export function Failure({ error, onRetry }: FailureProps): ReactElement {
  const t = useText();
  const failureText = useFailureText();
  const signedOut = error instanceof ApiError && error.problem.code === SIGNED_OUT;
  return (
    <Alert severity="error" sx={{ my: 1 }}>
      {failureText(error)}{' '}
      {signedOut && (
        <Button color="inherit" size="small" href={import.meta.env.BASE_URL} target="_blank">
          {t('kit.signIn')}
        </Button>
      )}
      {onRetry && (
        <Button color="inherit" size="small" variant="outlined" onClick={() => onRetry()}>
          {t('kit.retry')}
        </Button>
      )}
    </Alert>
  );
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Draws a query's answer, or that it is on its way, or why it failed. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactElement {
  return (
    <>
      {query.error && <Failure error={query.error} onRetry={query.refetch} />}
      {query.data !== undefined && children(query.data)}
      {query.isPending && <Spinner />}
    </>
  );
}
