import { addDays } from '@fob/domain';
import FormLabel from '@mui/material/FormLabel';
import Checkbox from '@mui/material/Checkbox';
import FormControl from '@mui/material/FormControl';
import FormControlLabel from '@mui/material/FormControlLabel';
import FormGroup from '@mui/material/FormGroup';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { locale, useText } from '../../kit';

const WEEK = [0, 1, 2, 3, 4, 5, 6];
const A_SUNDAY = '2023-01-01';
const weekdays = new Intl.DateTimeFormat(locale, { weekday: 'short', timeZone: 'UTC' });

export function weekdayName(weekday: number): string {
  return weekdays.format(Date.parse(addDays(A_SUNDAY, weekday)));
}

export function BeatDaysInput(): ReactElement {
  const t = useText();
  const { field } = useController<{ beatDays: number[] }, 'beatDays'>({ name: 'beatDays' });
  const set = (weekday: number, on: boolean): void =>
    field.onChange(WEEK.filter((day) => (day === weekday ? on : field.value.includes(day))));
  return (
    <FormControl component="fieldset">
      <FormLabel component="legend" sx={{ typography: 'caption', fontWeight: 700 }}>
        {t('routes.beatDays')}
      </FormLabel>
      <FormGroup row>
        {WEEK.map((weekday) => (
          <FormControlLabel
            key={weekday}
            label={weekdayName(weekday)}
            control={
              <Checkbox
                checked={field.value.includes(weekday)}
                onChange={(_event, on) => set(weekday, on)}
              />
            }
          />
        ))}
      </FormGroup>
    </FormControl>
  );
}
