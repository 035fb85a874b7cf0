import { addDays, type Day } from '@fob/domain';
import type { DayRange } from '@fob/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../app';
import { Chip, ChipBar, DayPicker, GUTTER, Inline, Notice, Stack, useFormats } from '../../ui';

const FIRST_DAY = {
  today: (today: Day): Day => today,
  week: (today: Day): Day => addDays(today, -6),
  month: (today: Day): Day => `${today.slice(0, 7)}-01`,
  quarter: (today: Day): Day => addDays(today, -89),
};

type Preset = keyof typeof FIRST_DAY;

export interface RangeState {
  range: DayRange;
  presets: Preset[];
  chosen: Preset | DayRange;
  choose(days: Preset | DayRange): void;
}

/** Starts on the first preset. A preset moves with the day; chosen dates stay. */
export function useRange(...presets: [Preset, ...Preset[]]): RangeState {
  const { today } = useSession();
  const [chosen, choose] = useState<Preset | DayRange>(presets[0]);
  const range = typeof chosen === 'string' ? { from: FIRST_DAY[chosen](today), to: today } : chosen;
  return { range, presets, chosen, choose };
}

interface RangeChoiceProps {
  days: RangeState;
  /** Set when the office was out of reach, so that earlier days are missing. */
  heldFrom?: Day | null;
  /** The first day that can be chosen. */
  earliest?: Day;
}

export function RangeChoice({ days, heldFrom, earliest }: RangeChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useSession();
  const formats = useFormats();
  const { range, presets, chosen, choose } = days;
  const ownDates = typeof chosen !== 'string';
  return (
    <Stack gap="xs">
      <ChipBar>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={t(`days.${preset}`)}
            selected={preset === chosen}
            onPress={() => choose(preset)}
          />
        ))}
        <Chip
          icon="calendar"
          label={t('days.other')}
          selected={ownDates}
          onPress={() => choose(range)}
        />
      </ChipBar>
      <Stack gap="sm" style={{ paddingHorizontal: GUTTER }}>
        {ownDates && (
          <Inline align="flex-start">
            <Stack grow>
              <DayPicker
                label={t('days.from')}
                value={range.from}
                min={earliest}
                max={today}
                onChange={(from) => choose({ from, to: from > range.to ? from : range.to })}
              />
            </Stack>
            <Stack grow>
              <DayPicker
                label={t('days.to')}
                value={range.to}
                min={earliest}
                max={today}
                onChange={(to) => choose({ from: to < range.from ? to : range.from, to })}
              />
            </Stack>
          </Inline>
        )}
        {!!heldFrom && (
          <Notice tone="waiting" message={t('days.heldFrom', { day: formats.day(heldFrom) })} />
        )}
      </Stack>
    </Stack>
  );
}
