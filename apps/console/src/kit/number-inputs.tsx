import InputAdornment from '@mui/material/InputAdornment';
import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-admin';
import { useCompany } from '../data/workplace';
import { useText } from '../i18n/use-text';
import { inputProps, type FieldProps } from './inputs';
import { useNotations, type Notation } from './use-notations';

interface NumberFieldProps extends FieldProps {
  /** Lets the value be below zero. */
  signed?: boolean;
  /** Refuses zero. */
  positive?: boolean;
}

interface NotationInputProps extends NumberFieldProps {
  notation: Notation;
  unit?: string;
}

/** Holds a number, or null when empty. Text that is no number is held as typed, and refused. */
function NotationInput(props: NotationInputProps): ReactElement {
  const { notation, unit, signed, positive, ...field } = props;
  const t = useText();
  const [typed, setTyped] = useState<string | null>(null);
  const check = (value: unknown): string | undefined => {
    if (positive && value === 0) return t('kit.aboveZero');
    const read = typeof value === 'string' && value !== '' ? notation.read(value, signed) : 0;
    return typeof read === 'number' ? undefined : read.complaint;
  };
  const endAdornment = unit && <InputAdornment position="end">{unit}</InputAdornment>;
  return (
    <TextInput
      {...inputProps(field, check)}
      format={(value: unknown) =>
        typed ?? (typeof value === 'number' ? notation.write(value) : (value ?? ''))
      }
      parse={(text: string) => {
        setTyped(text);
        if (text.trim() === '') return null;
        const read = notation.read(text, signed);
        return typeof read === 'number' ? read : text;
      }}
      onBlur={() => setTyped(null)}
      autoComplete="off"
      slotProps={{
        input: { endAdornment },
        // A phone's decimal pad has no minus key.
        htmlInput: { dir: 'ltr', inputMode: signed ? 'text' : 'decimal' },
      }}
    />
  );
}

/** A `Minor`. */
export function MoneyInput(field: NumberFieldProps): ReactElement {
  return <NotationInput {...field} notation={useNotations().money} unit={useCompany().currency} />;
}

/** A `Milli`. */
export function QuantityInput(field: NumberFieldProps): ReactElement {
  return <NotationInput {...field} notation={useNotations().quantity} />;
}

export function PercentInput(field: FieldProps): ReactElement {
  return <NotationInput {...field} notation={useNotations().percent} unit="%" />;
}

/** A whole number. */
export function CountInput(field: NumberFieldProps): ReactElement {
  return <NotationInput {...field} notation={useNotations().count} />;
}
