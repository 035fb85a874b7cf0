import type { Day as DayText, EpochMs, Milli, Minor, Percent } from '@fob/domain';
import Box from '@mui/material/Box';
import Chip from '@mui/material/Chip';
import type { ReactElement, ReactNode } from 'react';
import { useText } from '../i18n/use-text';
import { useFormats } from './use-formats';

function Figure({ children }: { children: ReactNode }): ReactElement {
  return <bdi style={{ whiteSpace: 'nowrap' }}>{children}</bdi>;
}

export function Money({ minor }: { minor: Minor }): ReactElement {
  return <Figure>{useFormats().money(minor)}</Figure>;
}

export function Quantity({ milli }: { milli: Milli }): ReactElement {
  return <Figure>{useFormats().quantity(milli)}</Figure>;
}

export function Percentage({ percent }: { percent: Percent }): ReactElement {
  return <Figure>{useFormats().percent(percent)}</Figure>;
}

export function Day({ day }: { day: DayText }): ReactElement {
  return <Figure>{useFormats().day(day)}</Figure>;
}

/** A date and time in the company's time zone. */
export function Moment({ at }: { at: EpochMs }): ReactElement {
  return <Figure>{useFormats().dateTime(at)}</Figure>;
}

/** A phone number, code or document number, which reads left to right in every language. */
export function Code({ children }: { children: ReactNode }): ReactElement {
  return (
    <bdi dir="ltr" style={{ whiteSpace: 'nowrap' }}>
      {children}
    </bdi>
  );
}

/** A shop's balance, with the word for its sign. */
export function Balance({ minor }: { minor: Minor }): ReactElement {
  const t = useText();
  if (minor === 0) return <Money minor={0} />;
  return (
    <Box
      component="span"
      sx={{ color: minor > 0 ? 'look.owes' : 'look.good', whiteSpace: 'nowrap' }}
    >
      <small>{t(minor > 0 ? 'kit.owes' : 'kit.inCredit')}</small> <Money minor={Math.abs(minor)} />
    </Box>
  );
}

export type Tone = 'good' | 'owes' | 'waiting' | 'plain';

export function Status({ tone, label }: { tone: Tone; label: string }): ReactElement {
  const colours =
    tone === 'plain'
      ? { color: 'look.inkSoft', bgcolor: 'look.glaze' }
      : { color: `look.${tone}`, bgcolor: `look.${tone}Ground` };
  return (
    <Chip
      component="span"
      size="small"
      label={label}
      sx={{ height: 'auto', minHeight: 24, ...colours }}
    />
  );
}

export function ActiveStatus({ active }: { active: boolean }): ReactElement {
  const t = useText();
  return (
    <Status tone={active ? 'good' : 'plain'} label={t(active ? 'kit.active' : 'kit.inactive')} />
  );
}
