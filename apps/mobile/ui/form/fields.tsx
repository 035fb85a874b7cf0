import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceChips, type Option } from '../chip';
import { DayPicker, type DayPickerProps } from '../day-picker';
import { Labelled, useFieldBox } from '../field-box';
import { Input, type InputProps } from '../input';
import { useLocale } from '../locale-context';
import { OptionSheet } from '../option-sheet';
import { PickerBox } from '../picker-box';
import { Text } from '../text';

interface FieldProps<F extends FieldValues, Saved> {
  control: Control<F, unknown, Saved>;
  name: FieldPath<F>;
  label: string;
  hint?: string;
}

type TextFieldProps<F extends FieldValues, Saved> = FieldProps<F, Saved> &
  Omit<InputProps, 'value' | 'ref'> & {
    /** Shown before the text, such as a currency. */ prefix?: string;
  };

export function TextField<F extends FieldValues, Saved>({
  control,
  name,
  label,
  hint,
  prefix,
  ...input
}: TextFieldProps<F, Saved>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [focused, setFocused] = useState(false);
  const error = fieldState.error?.message;
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View style={useFieldBox({ focused, invalid: !!error })}>
        {!!prefix && (
          <Text bold color="inkSoft">
            {prefix}
          </Text>
        )}
        <Input
          aria-label={label}
          {...input}
          ref={ref}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur();
          }}
        />
      </View>
    </Labelled>
  );
}

/** Holds what was typed. `useRules().amount` turns it into minor units. */
export function AmountField<F extends FieldValues, Saved>(
  props: TextFieldProps<F, Saved>,
): ReactElement {
  const { currency } = useLocale();
  return (
    <TextField bold size="title" inputMode="decimal" prefix={currency} placeholder="0" {...props} />
  );
}

type OptionsProps<F extends FieldValues, Saved> = FieldProps<F, Saved> & {
  options: readonly Option<string | boolean | null>[];
};

/** A choice among a few, as chips. */
export function ChoiceField<F extends FieldValues, Saved>({
  control,
  name,
  options,
  ...labelling
}: OptionsProps<F, Saved>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled {...labelling} error={fieldState.error?.message}>
      <ChoiceChips
        label={labelling.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Labelled>
  );
}

/** A choice among many, in a sheet. */
export function SelectField<F extends FieldValues, Saved>({
  control,
  name,
  options,
  ...labelling
}: OptionsProps<F, Saved>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === field.value)?.label ?? t('ui.choose');
  return (
    <Labelled {...labelling} error={fieldState.error?.message}>
      <PickerBox
        label={labelling.label}
        shown={shown}
        icon="down"
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={labelling.label}
          options={options}
          value={field.value}
          onChoose={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}

export function DayField<F extends FieldValues, Saved>({
  control,
  name,
  ...picker
}: FieldProps<F, Saved> & Pick<DayPickerProps, 'min' | 'max'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DayPicker
      {...picker}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
