import { queries } from '@fob/device';
import { type Customer, type Id, LIMITS, negate, phoneKey, type ShopDetails } from '@fob/domain';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { boolean, object, string } from 'yup';
import { useLiveQuery, useSession } from '../../app';
import {
  AmountField,
  Button,
  ChoiceField,
  Notice,
  type Option,
  Screen,
  SelectField,
  TextField,
  useForm,
  useLeaveGuard,
  useRules,
} from '../../ui';

export type ShopFields = Required<ShopDetails>;

interface ShopFormProps {
  title: string;
  initial: ShopFields;
  /** The shop being edited. A new shop is also asked for its opening balance. */
  customerId?: Id;
  /** Resolves to the way out of the screen, or to null if nothing was saved. */
  onSave: (details: ShopFields, openingMinor: number) => Promise<(() => void) | null>;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function fieldsOf({
  name,
  phone,
  area,
  routeId,
  priceGroupId,
  taxRegistered,
  taxNumber,
}: Omit<Customer, 'id'>): ShopFields {
  return { name, phone, area, routeId, priceGroupId, taxRegistered, taxNumber };
}

export function usePriceGroupOptions(): Option<Id | null>[] {
  const { t } = useTranslation();
  const groups = useLiveQuery(queries.lookups()).data?.priceGroups ?? [];
  return [
    { value: null, label: t('customers.form.basePrices') },
    ...groups.map(({ id, name }) => ({ value: id, label: name })),
  ];
}

function SamePhone({ phone, customerId }: { phone: string; customerId?: Id }): ReactElement | null {
  const { t } = useTranslation();
  const { country } = useSession().company;
  const owner = useLiveQuery(queries.knownPhones()).data?.get(phoneKey(phone, country));
  if (!owner || owner.id === customerId) return null;
  return <Notice dense message={t('customers.form.samePhone', { name: owner.name })} />;
}

/** A shop's details, for adding it and for editing it. */
export function ShopForm({
  title,
  initial,
  customerId,
  onSave,
  children,
}: ShopFormProps): ReactElement {
  const { t } = useTranslation();
  const rules = useRules();
  const routes = useLiveQuery(queries.routes()).data ?? [];
  const priceGroups = usePriceGroupOptions();
  const schema = object({
    name: rules.requiredText(LIMITS.nameChars),
    phone: rules.text(LIMITS.codeChars),
    area: rules.text(LIMITS.nameChars),
    routeId: rules.choice(),
    priceGroupId: string().nullable().defined(),
    taxRegistered: boolean().defined(),
    taxNumber: rules.text(LIMITS.codeChars),
    opening: rules.amount({ mayBeEmpty: true }),
    inCredit: boolean().defined(),
  });
  const { control, formState, handleSubmit } = useForm(schema, {
    ...initial,
    routeId: initial.routeId ?? '',
    opening: '',
    inCredit: false,
  });
  const [phone, opening, taxRegistered] = useWatch({
    control,
    name: ['phone', 'opening', 'taxRegistered'],
  });
  const saved = useLeaveGuard(formState.isDirty);
  const save = handleSubmit(async ({ opening: amountMinor, inCredit, ...details }) => {
    const leave = await onSave(details, inCredit ? negate(amountMinor) : amountMinor);
    if (!leave) return;
    saved();
    leave();
  });

  const sides = [
    { value: false, label: t('customers.form.openingOwed') },
    { value: true, label: t('customers.form.openingCredit') },
  ];
  const taxStatuses = [
    { value: false, label: t('customers.form.unregistered') },
    { value: true, label: t('customers.form.registered') },
  ];
  return (
    <Screen title={title} footer={<Button label={t('ui.save')} onPress={save} />}>
      {children}
      <TextField
        control={control}
        name="name"
        label={t('customers.form.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField control={control} name="phone" label={t('customers.form.phone')} inputMode="tel" />
      <SamePhone phone={phone} customerId={customerId} />
      <TextField
        control={control}
        name="area"
        label={t('customers.form.area')}
        autoCapitalize="words"
      />
      <SelectField
        control={control}
        name="routeId"
        label={t('customers.form.route')}
        options={routes.map(({ route }) => ({ value: route.id, label: route.name }))}
      />
      {priceGroups.length > 1 && (
        <SelectField
          control={control}
          name="priceGroupId"
          label={t('customers.form.priceGroup')}
          options={priceGroups}
        />
      )}
      {!customerId && (
        <AmountField
          control={control}
          name="opening"
          size="body"
          label={t('customers.form.opening')}
        />
      )}
      {opening !== '' && (
        <ChoiceField
          control={control}
          name="inCredit"
          label={t('customers.form.openingSide')}
          options={sides}
        />
      )}
      <ChoiceField
        control={control}
        name="taxRegistered"
        label={t('customers.form.taxStatus')}
        options={taxStatuses}
      />
      {taxRegistered && (
        <TextField
          control={control}
          name="taxNumber"
          label={t('customers.form.taxNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </Screen>
  );
}
