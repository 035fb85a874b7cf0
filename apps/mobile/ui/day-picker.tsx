import type { Day } from '@fob/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Labelled, type Labelling } from './field-box';
import { useFormats, useLocale } from './locale-context';
import { PickerBox } from './picker-box';
import { SheetFrame } from './sheet-frame';

export interface DayPickerProps extends Labelling {
  /** Empty until a day is chosen. */
  value: Day;
  onChange: (day: Day) => void;
  min?: Day;
  max?: Day;
}

// The system's calendar works in the phone's zone, so a day goes in and comes out as a local date.
function localNoon(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

function localDay(date: Date): Day {
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
    .toISOString()
    .slice(0, 10);
}

/** A day, chosen in the system's calendar: a dialog on Android, and in a sheet on iOS. */
export function DayPicker({
  value,
  onChange,
  min,
  max,
  ...labelling
}: DayPickerProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const formats = useFormats();
  const [shownDate, setShownDate] = useState<Date | null>(null);
  const close = (): void => setShownDate(null);
  const calendar = shownDate && (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      locale={`${locale}@calendar=gregorian`}
      value={shownDate}
      minimumDate={min ? localNoon(min) : undefined}
      maximumDate={max ? localNoon(max) : undefined}
      onDismiss={close}
      onValueChange={(_event, date) => {
        close();
        onChange(localDay(date));
      }}
    />
  );
  return (
    <Labelled {...labelling}>
      <PickerBox
        label={labelling.label}
        shown={value ? formats.day(value) : t('ui.choose')}
        icon="calendar"
        invalid={!!labelling.error}
        onPress={() => setShownDate(value ? localNoon(value) : new Date())}
      />
      {calendar && Platform.OS === 'ios' ? (
        <SheetFrame title={labelling.label} onClose={close}>
          {calendar}
        </SheetFrame>
      ) : (
        calendar
      )}
    </Labelled>
  );
}
