import { decimalText, type Id, LIMITS, type Method } from '@fob/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { mixed, object } from 'yup';
import { type ScreenProps, useAppNavigation, useCommand, useSession } from '../../app';
import {
  AmountField,
  Balance,
  Button,
  Chip,
  ChoiceField,
  DayField,
  Inline,
  Screen,
  SelectField,
  TextField,
} from '../../ui';
import { type Option, useForm, useFormats, useLeaveGuard, useRules } from '../../ui';
import { usePlace } from '../visits/use-place';
import { AccountScreen, type ShopAccount } from './account-screen';
import { useMethodOptions } from './use-method-options';

function useInvoiceOptions({ openItems }: ShopAccount): Option<Id>[] {
  const { t } = useTranslation();
  const formats = useFormats();
  const unpaid = openItems.flatMap(({ invoiceId, number, day, openMinor }) => {
    const detail = t('payments.unpaid', {
      day: formats.day(day),
      amount: formats.money(openMinor),
    });
    return invoiceId === null ? [] : [{ value: invoiceId, label: number, detail }];
  });
  return [{ value: '', label: t('payments.oldest') }, ...unpaid];
}

function PaymentForm({
  account,
  invoiceId,
}: {
  account: ShopAccount;
  invoiceId?: Id;
}): ReactElement {
  const { t } = useTranslation();
  const { today } = useSession();
  const navigation = useAppNavigation();
  const formats = useFormats();
  const rules = useRules();
  const place = usePlace();
  const methods = useMethodOptions();
  const invoices = useInvoiceOptions(account);
  const { submit } = useCommand('payment.receive');
  const { customer, balanceMinor, openItems } = account;
  const invoice = openItems.find((item) => item.invoiceId === invoiceId);

  const { control, handleSubmit, setValue, formState } = useForm(
    object({
      amountMinor: rules.amount(),
      method: mixed<Method>().required(),
      number: rules.text(LIMITS.codeChars),
      bank: rules.text(LIMITS.nameChars),
      dueDay: rules.choice(),
      settles: rules.text(),
      day: rules.choice(),
      note: rules.text(),
    }),
    {
      amountMinor: '',
      method: 'cash',
      number: '',
      bank: '',
      dueDay: today,
      settles: invoice?.invoiceId ?? '',
      day: today,
      note: '',
    },
  );
  const saved = useLeaveGuard(formState.isDirty);
  const [method, settles] = useWatch({ control, name: ['method', 'settles'] });
  const dueMinor = openItems.find((item) => item.invoiceId === settles)?.openMinor ?? balanceMinor;

  const save = handleSubmit(async ({ amountMinor, number, bank, dueDay, day, note }) => {
    const customerId = customer.id;
    const command = await submit({
      customerId,
      amountMinor,
      method,
      ...(method === 'cheque' && { cheque: { number, bank, dueDay } }),
      ...(settles !== '' && { invoiceId: settles }),
      // Left out when untouched, so that a form left open over midnight is dated when it is saved.
      ...(formState.defaultValues?.day !== day && { day }),
      ...(note !== '' && { note }),
      ...place(),
    });
    if (!command) return;
    saved();
    navigation.replace('Document', { kind: 'receipt', id: command.id, customerId });
  });

  return (
    <Screen
      title={t('payments.title')}
      subtitle={customer.name}
      footer={<Button icon="check" label={t('payments.save')} onPress={save} />}
    >
      <AmountField autoFocus control={control} name="amountMinor" label={t('payments.amount')} />
      <Inline wrap spread>
        <Balance minor={balanceMinor} />
        {dueMinor > 0 && (
          <Chip
            label={t('payments.all', { amount: formats.amount(dueMinor) })}
            onPress={() =>
              setValue('amountMinor', decimalText(dueMinor, formats.decimals), {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        )}
      </Inline>
      <ChoiceField control={control} name="method" label={t('payments.method')} options={methods} />
      {method === 'cheque' && (
        <>
          <TextField control={control} name="number" label={t('payments.cheque.number')} />
          <TextField control={control} name="bank" label={t('payments.cheque.bank')} />
          <DayField control={control} name="dueDay" label={t('payments.cheque.due')} />
        </>
      )}
      {invoices.length > 1 && (
        <SelectField
          control={control}
          name="settles"
          label={t('payments.settles')}
          options={invoices}
        />
      )}
      <DayField control={control} name="day" label={t('payments.date')} max={today} />
      <TextField control={control} name="note" label={t('ui.note')} />
    </Screen>
  );
}

export function PaymentScreen({ route: { params } }: ScreenProps<'Payment'>): ReactElement {
  const { t } = useTranslation();
  return (
    <AccountScreen customerId={params.customerId} title={t('payments.title')}>
      {(account) => <PaymentForm account={account} invoiceId={params.invoiceId} />}
    </AccountScreen>
  );
}
