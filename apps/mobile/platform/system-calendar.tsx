import type { Day, Locale } from '@fob/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

/** On Android the calendar is a dialog of its own. On iOS it is a view, which needs a sheet. */
export const CALENDAR_IS_A_VIEW = Platform.OS === 'ios';

interface SystemCalendarProps {
  /** Empty to open on today. */
  day: Day;
  min?: Day;
  max?: Day;
  locale: Locale;
  onChoose(day: Day): void;
  onDismiss(): void;
}

// The calendar works in the phone's zone, so a day goes in and comes out as a local date.
function localNoon(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

function localDay(date: Date): Day {
  const midnight = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  return new Date(midnight).toISOString().slice(0, 10);
}

/** Shown for as long as it is rendered. */
export function SystemCalendar({
  day,
  min,
  max,
  locale,
  onChoose,
  onDismiss,
}: SystemCalendarProps): ReactElement {
  // Android opens its dialog again whenever one of these changes, even to an equal function.
  const [opened] = useState(() => ({
    value: day ? localNoon(day) : new Date(),
    onDismiss,
    onValueChange: (_event: unknown, date: Date) => onChoose(localDay(date)),
  }));
  return (
    <DateTimePicker
      {...opened}
      mode="date"
      display={CALENDAR_IS_A_VIEW ? 'inline' : 'default'}
      locale={`${locale}@calendar=gregorian`}
      minimumDate={min ? localNoon(min) : undefined}
      maximumDate={max ? localNoon(max) : undefined}
    />
  );
}
