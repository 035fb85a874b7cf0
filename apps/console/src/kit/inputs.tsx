import { isDay, LIMITS } from '@fob/domain';
import { LIST_LIMITS, type ListFilter, type ListName } from '@fob/protocol';
import { useRef, type ReactElement } from 'react';
import {
  AutocompleteArrayInput,
  AutocompleteInput,
  BooleanInput,
  maxLength,
  ReferenceArrayInput,
  ReferenceInput,
  required,
  SelectInput,
  TextInput,
  type Validator,
} from 'react-admin';
import { useText } from '../i18n/use-text';

export interface FieldProps {
  source: string;
  label: string;
  hint?: string;
  isRequired?: boolean;
  autoFocus?: boolean;
  validate?: Validator;
}

/** The props that every react-admin input takes. `checks` run after the one for a missing value. */
export function inputProps(
  { source, label, hint, isRequired, autoFocus, validate }: FieldProps,
  ...checks: Validator[]
): {
  source: string;
  label: string;
  helperText?: string;
  autoFocus?: boolean;
  validate: Validator[];
} {
  const all = [...(isRequired ? [required()] : []), ...checks, ...(validate ? [validate] : [])];
  return { source, label, helperText: hint, autoFocus, validate: all };
}

interface WordsInputProps extends FieldProps {
  /** A `word` is a short name. `code` is for text that reads left to right in every language. */
  kind?: 'name' | 'word' | 'code' | 'note' | 'email' | 'tel';
}

const MAX_CHARS = {
  name: LIMITS.nameChars,
  email: LIMITS.nameChars,
  word: LIMITS.codeChars,
  code: LIMITS.codeChars,
  tel: LIMITS.codeChars,
  note: LIMITS.noteChars,
};

/** Text, which is `''` when empty. */
export function WordsInput({ kind = 'name', ...field }: WordsInputProps): ReactElement {
  const words = kind === 'name' || kind === 'word' || kind === 'note';
  return (
    <TextInput
      {...inputProps(field, maxLength(MAX_CHARS[kind]))}
      parse={(text: string) => text.trimStart()}
      multiline={kind === 'note'}
      autoComplete="off"
      slotProps={{
        htmlInput: words ? {} : { dir: 'ltr', inputMode: kind === 'code' ? 'text' : kind },
      }}
    />
  );
}

/** A `Day`, or null. */
export function DayInput(field: FieldProps): ReactElement {
  const t = useText();
  const ref = useRef<HTMLInputElement>(null);
  // Not react-admin's DateInput, which takes a half-typed date for none or for the one before.
  const check = (day: string | null): string | undefined =>
    ref.current?.validity.badInput || (day && !isDay(day)) ? t('kit.badDay') : undefined;
  return <TextInput {...inputProps(field, check)} type="date" slotProps={{ htmlInput: { ref } }} />;
}

export function SwitchInput({ source, label, hint }: FieldProps): ReactElement {
  return (
    <BooleanInput
      source={source}
      label={label}
      helperText={hint ?? false}
      sx={{ mb: 1, '& .MuiFormHelperText-root': { ml: '47px', mt: -0.5 } }}
    />
  );
}

interface ChoiceInputProps extends FieldProps {
  choices: { id: string | number | boolean; name: string }[];
  emptyText?: string;
}

/** One of a few fixed values. */
export function ChoiceInput({ choices, emptyText, ...field }: ChoiceInputProps): ReactElement {
  return (
    <SelectInput
      {...inputProps(field)}
      choices={choices}
      emptyText={emptyText}
      translateChoice={false}
      margin="none"
      slotProps={{ select: { displayEmpty: true } }}
    />
  );
}

interface PickInputProps extends FieldProps {
  list: ListName;
  filter?: ListFilter;
}

/** The id of a row of another list, or null, found by searching on the server. */
export function PickInput({ list, filter, ...field }: PickInputProps): ReactElement {
  const { source, ...input } = inputProps(field);
  return (
    <ReferenceInput source={source} reference={list} filter={filter}>
      <AutocompleteInput {...input} optionText="name" noOptionsText="ra.navigation.no_results" />
    </ReferenceInput>
  );
}

export function PickManyInput({ list, filter, ...field }: PickInputProps): ReactElement {
  const { source, ...input } = inputProps(field);
  return (
    <ReferenceArrayInput source={source} reference={list} filter={filter}>
      <AutocompleteArrayInput
        {...input}
        optionText="name"
        noOptionsText="ra.navigation.no_results"
      />
    </ReferenceArrayInput>
  );
}

export function SearchFilter(): ReactElement {
  const t = useText();
  const htmlInput = { maxLength: LIST_LIMITS.searchChars };
  return <TextInput source="q" type="search" label={t('kit.search')} slotProps={{ htmlInput }} />;
}

export function DayRangeFilter(): ReactElement {
  const t = useText();
  return (
    <>
      <DayInput source="from" label={t('kit.from')} />
      <DayInput source="to" label={t('kit.to')} />
    </>
  );
}

export function ActiveFilter(): ReactElement {
  const t = useText();
  const choices = [
    { id: true, name: t('kit.active') },
    { id: false, name: t('kit.inactive') },
  ];
  return (
    <ChoiceInput
      source="active"
      label={t('kit.status')}
      choices={choices}
      emptyText={t('kit.all')}
    />
  );
}
