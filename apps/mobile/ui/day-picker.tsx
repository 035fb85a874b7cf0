import type { Day } from '@fob/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CALENDAR_IS_A_VIEW, SystemCalendar } from '../platform/system-calendar';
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
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const calendar = open && (
    <SystemCalendar
      day={value}
      min={min}
      max={max}
      locale={locale}
      onDismiss={close}
      onChoose={(day) => {
        close();
        onChange(day);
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
        onPress={() => setOpen(true)}
      />
      {calendar && CALENDAR_IS_A_VIEW ? (
        <SheetFrame title={labelling.label} onClose={close}>
          {calendar}
        </SheetFrame>
      ) : (
        calendar
      )}
    </Labelled>
  );
}
