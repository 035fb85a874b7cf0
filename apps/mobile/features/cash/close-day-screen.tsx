import { queries } from '@fob/device';
import { parseDecimal } from '@fob/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, ref } from 'yup';
import { type ScreenProps, useAppNavigation, useCommand, useLiveQuery } from '../../app';
import {
  AmountField,
  Button,
  Panel,
  Screen,
  Text,
  useForm,
  useFormats,
  useLeaveGuard,
  useRules,
  useToast,
} from '../../ui';
import { AbsentScreen } from '../documents/absent-screen';
import { type CashRegister, openingText } from './opening-cash';
import { Difference, RegisterSum } from './register-figures';

function CloseDayForm({ register }: { register: CashRegister }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formats = useFormats();
  const rules = useRules();
  const toast = useToast();
  const { submit } = useCommand('cashDay.close');
  const { control, handleSubmit, formState } = useForm(
    object({
      openingMinor: rules.amount({ mayBeEmpty: true }),
      countedMinor: rules.amount({ orZero: true }),
      handedInMinor: rules
        .amount({ mayBeEmpty: true })
        .max(ref('countedMinor'), t('cash.handedInTooMuch')),
    }),
    { openingMinor: openingText(register, formats), countedMinor: '', handedInMinor: '' },
  );
  const saved = useLeaveGuard(formState.isDirty);
  const [opening, counted] = useWatch({ control, name: ['openingMinor', 'countedMinor'] }).map(
    (typed) => parseDecimal(typed, formats.decimals),
  );
  const openingMinor = opening?.ok ? opening.value : 0;
  const expectedMinor = register.expectedMinor - register.openingMinor + openingMinor;

  const close = handleSubmit(async (figures) => {
    if (!(await submit({ day: register.day, ...figures }))) return;
    saved();
    toast(t('cash.closed'), 'good');
    navigation.goBack();
  });

  return (
    <Screen
      title={t('cash.closeDay')}
      subtitle={formats.day(register.day)}
      footer={<Button icon="lock" label={t('cash.closeDay')} onPress={close} />}
    >
      {!register.cashDay && (
        <AmountField control={control} name="openingMinor" label={t('cash.opening')} />
      )}
      <AmountField control={control} name="countedMinor" label={t('cash.counted')} />
      <Panel>
        <RegisterSum figures={{ ...register, openingMinor, expectedMinor }} />
        {counted?.ok && <Difference minor={counted.value - expectedMinor} />}
      </Panel>
      <AmountField
        control={control}
        name="handedInMinor"
        label={t('cash.handedIn')}
        hint={t('cash.handedInHint')}
      />
      <Text size="caption" color="inkSoft">
        {t('cash.closeHint')}
      </Text>
    </Screen>
  );
}

export function CloseDayScreen({ route: { params } }: ScreenProps<'CloseDay'>): ReactElement {
  const { t } = useTranslation();
  const register = useLiveQuery(queries.register(params.day));
  return register.data ? (
    <CloseDayForm register={register.data} />
  ) : (
    <AbsentScreen title={t('cash.closeDay')} result={register} />
  );
}
