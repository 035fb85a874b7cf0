import { isWaivable } from '@fob/domain';
import type { ReviewRow, Settlement } from '@fob/protocol';
import Button from '@mui/material/Button';
import Stack from '@mui/material/Stack';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import {
  api,
  DialogButton,
  FormDialog,
  useAction,
  useCommands,
  useText,
  WordsInput,
} from '../../kit';
import { CorrectionInput, fieldToCorrect } from './correction-input';

type Settle = (settlement: Settlement) => Promise<void>;
type Details = Omit<Settlement, 'action'>;

function useSettle({ id }: ReviewRow): Settle {
  const queryClient = useQueryClient();
  return async (settlement) => {
    await api.write('POST', `/api/reviews/${encodeURIComponent(id)}/settle`, settlement);
    void queryClient.invalidateQueries();
  };
}

interface RulingProps {
  name: 'approve' | 'correct' | 'reject' | 'reverse';
  submit: (details: Details) => Promise<void>;
  corrections?: Details['corrections'];
  children?: ReactNode;
}

/** A ruling against the user needs a reason. */
function Ruling({ name, submit, corrections, children }: RulingProps): ReactElement {
  const t = useText();
  const danger = name === 'reject' || name === 'reverse';
  return (
    <DialogButton
      size="small"
      label={t(`reviews.${name}`)}
      {...(danger ? { color: 'error' } : { variant: 'outlined' })}
    >
      {(close) => (
        <FormDialog<Details>
          title={t(`reviews.${name}Title`)}
          text={t(`reviews.${name}Hint`)}
          submitLabel={t(`reviews.${name}`)}
          doneText={t('reviews.done')}
          danger={danger}
          defaultValues={{ note: '', corrections }}
          submit={submit}
          onClose={close}
        >
          {children}
          <WordsInput
            source="note"
            kind="note"
            label={t(danger ? 'trade.reason' : 'trade.note')}
            isRequired={danger}
          />
        </FormDialog>
      )}
    </DialogButton>
  );
}

function HeldActions({ item }: { item: ReviewRow }): ReactElement {
  const settle = useSettle(item);
  const field = fieldToCorrect(item);
  const approve = (details: Details): Promise<void> => settle({ action: 'approve', ...details });
  const approvable = item.reasons.some(
    (reason) => isWaivable(reason) || reason.code === 'rule_failed',
  );
  return (
    <>
      {approvable && <Ruling name="approve" submit={approve} />}
      {field && (
        <Ruling name="correct" submit={approve} corrections={{ [field]: null }}>
          <CorrectionInput field={field} customerId={item.customerId} />
        </Ruling>
      )}
      {item.rejectable && (
        <Ruling name="reject" submit={({ note }) => settle({ action: 'reject', note })} />
      )}
    </>
  );
}

function AppliedActions({ item }: { item: ReviewRow }): ReactElement {
  const t = useText();
  const settle = useSettle(item);
  const send = useCommands();
  const dismiss = useAction(() => settle({ action: 'dismiss' }), t('reviews.done'));
  const reverse = async ({ note = '' }: Details): Promise<void> => {
    await send({ kind: 'payment.void', payload: { entryId: item.id, reason: note } });
    await settle({ action: 'dismiss', note });
  };
  return (
    <>
      <Button size="small" variant="outlined" loading={dismiss.busy} onClick={() => dismiss.run()}>
        {t('reviews.dismiss')}
      </Button>
      {item.kind === 'adjustment' && <Ruling name="reverse" submit={reverse} />}
    </>
  );
}

export function ReviewActions({ item }: { item: ReviewRow }): ReactElement {
  return (
    <Stack direction="row" sx={{ gap: 0.5, justifyContent: 'flex-end', whiteSpace: 'nowrap' }}>
      {item.kind === 'held' ? <HeldActions item={item} /> : <AppliedActions item={item} />}
    </Stack>
  );
}
