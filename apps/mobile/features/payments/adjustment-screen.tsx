import type { Method } from '@fob/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { boolean, mixed, object } from 'yup';
import { type ScreenProps, useAppNavigation, useCommand, useSession } from '../../app';
import { AmountField, Balance, Button, ChoiceField, DayField, Screen, TextField } from '../../ui';
import { useForm, useLeaveGuard, useRules, useToast } from '../../ui';
import { AccountScreen, type ShopAccount } from './account-screen';
import { useMethodOptions } from './use-method-options';

function AdjustmentForm({ account }: { account: ShopAccount }): ReactElement {
  const { t } = useTranslation();
  const { today } = useSession();
  const navigation = useAppNavigation();
  const toast = useToast();
  const rules = useRules();
  const methods = [{ value: null, label: t('payments.adjustment.none') }, ...useMethodOptions()];
  const directions = [
    { value: false, label: t('payments.adjustment.less'), icon: 'minus' as const },
    { value: true, label: t('payments.adjustment.more'), icon: 'add' as const },
  ];
  const { submit } = useCommand('adjustment.post');
  const { control, handleSubmit, formState } = useForm(
    object({
      amount: rules.amount(),
      owesMore: boolean().required(),
      method: mixed<Method>().nullable().defined(),
      day: rules.choice(),
      note: rules.text(),
    }),
    { amount: '', owesMore: false, method: null, day: today, note: '' },
  );
  const saved = useLeaveGuard(formState.isDirty);
  const [method, owesMore] = useWatch({ control, name: ['method', 'owesMore'] });
  const cashHint = t(owesMore ? 'payments.adjustment.cashOut' : 'payments.adjustment.cashIn');

  const save = handleSubmit(async ({ amount, day, note }) => {
    const command = await submit({
      customerId: account.customer.id,
      amountMinor: owesMore ? amount : -amount,
      ...(method && { method }),
      ...(formState.defaultValues?.day !== day && { day }),
      ...(note !== '' && { note }),
    });
    if (!command) return;
    saved();
    toast(t('payments.adjustment.saved'), 'good');
    navigation.goBack();
  });

  return (
    <Screen
      title={t('payments.adjustment.title')}
      subtitle={account.customer.name}
      footer={<Button icon="check" label={t('payments.adjustment.save')} onPress={save} />}
    >
      <AmountField autoFocus control={control} name="amount" label={t('payments.amount')} />
      <Balance minor={account.balanceMinor} />
      <ChoiceField
        control={control}
        name="owesMore"
        label={t('payments.adjustment.direction')}
        options={directions}
      />
      <TextField
        control={control}
        name="note"
        label={t('ui.note')}
        hint={t('payments.adjustment.reviewed')}
      />
      <ChoiceField
        control={control}
        name="method"
        label={t('payments.adjustment.moved')}
        hint={method === 'cash' ? cashHint : undefined}
        options={methods}
      />
      <DayField control={control} name="day" label={t('payments.date')} max={today} />
    </Screen>
  );
}

export function AdjustmentScreen({ route: { params } }: ScreenProps<'Adjustment'>): ReactElement {
  const { t } = useTranslation();
  return (
    <AccountScreen customerId={params.customerId} title={t('payments.adjustment.title')}>
      {(account) => <AdjustmentForm account={account} />}
    </AccountScreen>
  );
}
