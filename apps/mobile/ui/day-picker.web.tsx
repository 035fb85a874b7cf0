import { type CSSProperties, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DayPickerProps } from './day-picker';
import { Labelled, useFieldBox } from './field-box';
import { Icon } from './icon';
import { useFormats } from './locale-context';
import { Text } from './text';

const COVER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's date input lies unseen over the box, which shows the day in the app's language. */
export function DayPicker(props: DayPickerProps): ReactElement {
  const { value, onChange, min, max, ...labelling } = props;
  const { t } = useTranslation();
  const formats = useFormats();
  const [focused, setFocused] = useState(false);
  return (
    <Labelled {...labelling}>
      <View style={useFieldBox({ focused, invalid: !!labelling.error })}>
        <Text style={{ flex: 1 }}>{value ? formats.day(value) : t('ui.choose')}</Text>
        <Icon name="calendar" size={20} />
        <input
          type="date"
          aria-label={labelling.label}
          value={value}
          min={min}
          max={max ?? '9999-12-31'}
          style={COVER}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onClick={(event) => event.currentTarget.showPicker()}
          onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
        />
      </View>
    </Labelled>
  );
}
