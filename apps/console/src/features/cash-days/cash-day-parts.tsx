import type { Minor } from '@fob/domain';
import type { ListRow } from '@fob/protocol';
import type { ButtonProps } from '@mui/material/Button';
import type { ReactElement } from 'react';
import { CommandDialog, DialogButton, MoneyInput, Status, useFormats, useText } from '../../kit';

export type CashDayRow = ListRow<'cashDays'>;

export function Difference({ minor }: { minor: Minor | null }): ReactElement | null {
  const t = useText();
  const formats = useFormats();
  if (minor === null) return null;
  if (minor === 0) return <Status tone="good" label={t('cash-days.exact')} />;
  const amount = formats.money(Math.abs(minor));
  return minor < 0 ? (
    <Status tone="owes" label={t('cash-days.short', { amount })} />
  ) : (
    <Status tone="waiting" label={t('cash-days.over', { amount })} />
  );
}

/** What the cashier counted less what the user says he handed in, where the two differ. */
export function HandoverGap({ day }: { day: CashDayRow }): ReactElement | null {
  const { receivedMinor, handedInMinor } = day;
  if (receivedMinor === null || handedInMinor === null || receivedMinor === handedInMinor)
    return null;
  return <Difference minor={receivedMinor - handedInMinor} />;
}

/** The cashier's button for a closed day, or the day's state when there is nothing to do. */
export function Acceptance({
  day,
  size,
}: {
  day: CashDayRow;
  size?: ButtonProps['size'];
}): ReactElement {
  const t = useText();
  const formats = useFormats();
  const { id: cashDayId, handedInMinor, acceptedAt, names } = day;
  if (handedInMinor === null) return <Status tone="plain" label={t('cash-days.open')} />;
  if (acceptedAt !== null) return <Status tone="good" label={t('cash-days.accepted')} />;
  return (
    <DialogButton
      variant={size ? 'outlined' : 'contained'}
      size={size}
      label={t('cash-days.accept')}
    >
      {(close) => (
        <CommandDialog<{ receivedMinor: Minor }>
          title={t('cash-days.acceptTitle', { name: names.userId ?? '' })}
          text={t('cash-days.acceptHint', { amount: formats.money(handedInMinor) })}
          submitLabel={t('cash-days.accept')}
          doneText={t('cash-days.accepted')}
          defaultValues={{ receivedMinor: handedInMinor }}
          commands={({ receivedMinor }) => ({
            kind: 'cashDay.accept',
            payload: { cashDayId, receivedMinor },
          })}
          onClose={close}
        >
          <MoneyInput source="receivedMinor" label={t('cash-days.received')} isRequired autoFocus />
        </CommandDialog>
      )}
    </DialogButton>
  );
}
