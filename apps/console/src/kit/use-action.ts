import { useMutation } from '@tanstack/react-query';
import { useNotify } from 'react-admin';
import { useFailureText } from './use-reason-text';

export interface Action<Input> {
  run: (input: Input) => void;
  busy: boolean;
}

/** For a button without a form: runs the work, and shows a failure, or `doneText`, as a toast. */
export function useAction<Input = void>(
  work: (input: Input) => Promise<unknown>,
  doneText?: string,
): Action<Input> {
  const notify = useNotify();
  const failureText = useFailureText();
  const { mutate, isPending } = useMutation({
    mutationFn: work,
    onSuccess: () => doneText && notify(doneText),
    onError: (error) => notify(failureText(error), { type: 'error', autoHideDuration: 10_000 }),
  });
  return { run: mutate, busy: isPending };
}
