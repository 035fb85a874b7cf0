import LockIcon from '@mui/icons-material/LockOutlined';
import Button from '@mui/material/Button';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ApiError, SIGNED_OUT } from '../data/api-error';
import { signIn, signOut } from '../data/session';
import { readWorkplace, WorkplaceContext } from '../data/workplace';
import { useText } from '../i18n/use-text';
import { EmptyState } from '../kit/empty-state';
import { Spinner } from '../kit/spinner';
import { describeFailure } from '../kit/describe-failure';

/** Lets a signed-in admin through, sends others to sign in, and says why when neither works. */
export function Gate({ children }: { children: ReactNode }): ReactElement {
  const t = useText();
  const { data, error } = useQuery({ queryKey: ['workplace'], queryFn: readWorkplace });
  const { mutate: leave, error: leaveError } = useMutation({ mutationFn: signIn });
  // Once pages are shown, an ended session is only reported: leaving would lose what was typed.
  const signedOut = !data && error instanceof ApiError && error.problem.code === SIGNED_OUT;
  useEffect(() => {
    if (signedOut) leave();
  }, [signedOut, leave]);

  if (data) return <WorkplaceContext value={data}>{children}</WorkplaceContext>;
  const failure = leaveError ?? (signedOut ? null : error);
  if (!failure) return <Spinner />;
  const refused = failure instanceof ApiError && failure.refused;
  return (
    <main>
      <EmptyState icon={LockIcon} title={t('shell.cannotOpen')} hint={describeFailure(failure, t)}>
        <Button variant="contained" onClick={() => (refused ? void signOut() : location.reload())}>
          {t(refused ? 'shell.signInAgain' : 'kit.retry')}
        </Button>
      </EmptyState>
    </main>
  );
}
