import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useCommand } from '../../app';
import { AmountField, Button, Sheet, useForm, useFormats, useRules } from '../../ui';
import { type CashRegister, openingText } from './opening-cash';

export function OpeningSheet({
  register,
  onClose,
}: {
  register: CashRegister;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const rules = useRules();
  const { submit } = useCommand('cashDay.open');
  const { control, handleSubmit, formState } = useForm(
    object({ openingMinor: rules.amount({ mayBeEmpty: true }) }),
    {
      openingMinor: openingText(register, formats),
    },
  );
  const save = handleSubmit(async ({ openingMinor }) => {
    if (await submit({ day: register.day, openingMinor })) onClose();
  });
  const kept = register.suggestedOpeningMinor;
  return (
    <Sheet
      title={t('cash.setOpening')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('ui.save')} onPress={save} />}
    >
      <AmountField
        autoFocus
        selectTextOnFocus
        control={control}
        name="openingMinor"
        label={t('cash.opening')}
        hint={kept > 0 ? t('cash.openingHint', { amount: formats.money(kept) }) : undefined}
      />
    </Sheet>
  );
}
