import type { ReactElement } from 'react';
import { CommandDialog, DialogButton, useText, WordsInput, type Draft } from '../kit';

interface ReasonButtonProps {
  label: string;
  title: string;
  /** What will happen. */
  text: string;
  doneText: string;
  command: (reason: string) => Draft;
  /** In a table's row. */
  small?: boolean;
}

/** For what cannot be taken back, and so is recorded with a reason. */
export function ReasonButton({
  label,
  small,
  command,
  ...dialog
}: ReasonButtonProps): ReactElement {
  const t = useText();
  const look = small ? ({ size: 'small' } as const) : ({ variant: 'outlined' } as const);
  return (
    <DialogButton label={label} color="error" {...look} sx={{ displayPrint: 'none' }}>
      {(close) => (
        <CommandDialog<{ reason: string }>
          {...dialog}
          danger
          submitLabel={label}
          commands={({ reason }) => command(reason)}
          onClose={close}
        >
          <WordsInput source="reason" kind="note" label={t('trade.reason')} isRequired autoFocus />
        </CommandDialog>
      )}
    </DialogButton>
  );
}
