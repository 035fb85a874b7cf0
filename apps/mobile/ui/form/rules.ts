import { type Formats, LIMITS, type Minor, parseDecimal } from '@fob/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { number, type NumberSchema, string, type StringSchema } from 'yup';
import { useFormats } from '../locale-context';

/** yup schemas for the app's kinds of field, with their errors in the user's language. */
export interface Rules {
  /** Trimmed, and perhaps empty. */
  text(maxChars?: number): StringSchema<string>;
  requiredText(maxChars?: number): StringSchema<string>;
  /** An id or a day that has to be chosen. */
  choice(): StringSchema<string>;
  /** Typed text, read as minor units above zero. `orZero` allows zero; `mayBeEmpty` also reads none as zero. */
  amount(options?: { orZero?: boolean; mayBeEmpty?: boolean }): NumberSchema<Minor>;
}

function amountRule(
  t: TFunction,
  formats: Formats,
  { orZero = false, mayBeEmpty = false } = {},
): NumberSchema<Minor> {
  const example = formats.amount(1250.5 * 10 ** formats.decimals);
  return number()
    .transform((_cast, typed: unknown) => {
      const parsed = parseDecimal(String(typed), formats.decimals);
      if (parsed.ok) return parsed.value;
      if (parsed.problem === 'empty') return mayBeEmpty ? 0 : undefined;
      return parsed.problem === 'tooLarge' ? Infinity : NaN;
    })
    .typeError(t('ui.rules.amountUnreadable', { example }))
    .required(t('ui.rules.amountRequired'))
    .min(
      orZero || mayBeEmpty ? 0 : 1,
      t(orZero || mayBeEmpty ? 'ui.rules.amountNegative' : 'ui.rules.amountPositive'),
    )
    .max(LIMITS.amountMinor, t('ui.rules.amountTooLarge'));
}

export function useRules(): Rules {
  const { t } = useTranslation();
  const formats = useFormats();
  const text: Rules['text'] = (max = LIMITS.noteChars) =>
    string().trim().max(max, t('ui.rules.tooLong', { max })).defined();
  return {
    text,
    requiredText: (maxChars) => text(maxChars).required(t('ui.rules.required')),
    choice: () => string().required(t('ui.rules.choose')),
    amount: (options) => amountRule(t, formats, options),
  };
}
