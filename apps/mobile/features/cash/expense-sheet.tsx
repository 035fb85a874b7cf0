import { queries } from '@fob/device';
import { LIMITS } from '@fob/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useCommand, useLiveQuery } from '../../app';
import {
  AmountField,
  Button,
  Chip,
  Inline,
  Sheet,
  TextField,
  useForm,
  useRules,
  useToast,
} from '../../ui';

const USUAL = ['fuel', 'food', 'parking', 'repair'] as const;
const SUGGESTIONS = 6;

export function ExpenseSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const rules = useRules();
  const toast = useToast();
  const { submit } = useCommand('expense.add');
  const used = useLiveQuery(queries.expenseCategories()).data ?? [];
  const categories = [...new Set([...USUAL.map((key) => t(`expenses.usual.${key}`)), ...used])];
  const { control, handleSubmit, setValue, formState } = useForm(
    object({
      amountMinor: rules.amount(),
      category: rules.requiredText(LIMITS.nameChars),
      note: rules.text(),
    }),
    { amountMinor: '', category: '', note: '' },
  );
  const chosen = useWatch({ control, name: 'category' });
  const save = handleSubmit(async (expense) => {
    if (!(await submit(expense))) return;
    onClose();
    toast(t('expenses.saved'), 'good');
  });
  return (
    <Sheet
      title={t('expenses.add')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('ui.save')} onPress={save} />}
    >
      <AmountField autoFocus control={control} name="amountMinor" label={t('payments.amount')} />
      <Inline wrap>
        {categories.slice(0, SUGGESTIONS).map((category) => (
          <Chip
            key={category}
            label={category}
            selected={category === chosen}
            onPress={() => setValue('category', category, { shouldValidate: true })}
          />
        ))}
      </Inline>
      <TextField control={control} name="category" label={t('expenses.category')} />
      <TextField control={control} name="note" label={t('ui.note')} />
    </Sheet>
  );
}
