import type { ShopAccount } from '@fob/device';
import { AGEING_DAYS, type Cheque, type Minor } from '@fob/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app';
import {
  Amount,
  Badge,
  Divider,
  Figure,
  Inline,
  Progress,
  Row,
  SectionTitle,
  Stack,
  useFormats,
} from '../../ui';

const SETTLED_CHEQUES_SHOWN = 3;
const CHEQUE_TONES = { held: 'waiting', cleared: 'good', bounced: 'owes', void: 'plain' } as const;

function Limit({
  limitMinor,
  balanceMinor,
}: {
  limitMinor: Minor;
  balanceMinor: Minor;
}): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const over = balanceMinor > limitMinor;
  return (
    <>
      <Figure label={t('customers.credit.limit')} value={money(limitMinor)} />
      <Progress fraction={balanceMinor / limitMinor} color={over ? 'owes' : 'turquoise'} />
      {over && (
        <Figure
          label={t('customers.credit.over')}
          value={money(balanceMinor - limitMinor)}
          color="owes"
        />
      )}
    </>
  );
}

/** The shop's debt by age, and its limit and terms. */
export function Credit({
  account: { customer, ageing, balanceMinor },
}: {
  account: ShopAccount;
}): ReactElement | null {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { creditLimitMinor, creditDays } = customer;
  const hasTerms = creditLimitMinor !== null || creditDays !== null;
  if (balanceMinor <= 0 && !hasTerms) return null;

  function ageOf(bucket: number): string {
    const after = AGEING_DAYS[bucket - 1];
    const to = AGEING_DAYS[bucket];
    if (to === undefined) return t('customers.credit.older', { days: after ?? 0 });
    return t('customers.credit.aged', { from: after === undefined ? 0 : after + 1, to });
  }

  return (
    <>
      <SectionTitle title={t('customers.credit.title')} />
      <Stack padded="sides" gap="sm" testID="credit">
        {ageing.buckets.map(
          (openMinor, bucket) =>
            openMinor > 0 && (
              <Figure
                key={bucket}
                label={ageOf(bucket)}
                value={money(openMinor)}
                color={bucket > 0 ? 'owes' : 'ink'}
              />
            ),
        )}
        {balanceMinor > 0 && hasTerms && <Divider />}
        {creditLimitMinor !== null && (
          <Limit limitMinor={creditLimitMinor} balanceMinor={balanceMinor} />
        )}
        {creditDays !== null && (
          <Figure
            label={t('customers.credit.terms')}
            value={t('customers.credit.days', { count: creditDays })}
          />
        )}
      </Stack>
    </>
  );
}

/** Every cheque that has not cleared yet, and the newest of the others. */
export function Cheques({ cheques }: { cheques: Cheque[] }): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  if (cheques.length === 0) return null;
  const shown = cheques.filter(
    ({ state }, index) => state === 'held' || index < SETTLED_CHEQUES_SHOWN,
  );
  return (
    <>
      <SectionTitle title={t('customers.cheques.title')} />
      {shown.map(({ id, customerId, number, bank, dueDay, amountMinor, state }) => (
        <Row
          key={id}
          testID="cheque"
          title={`${bank} ${number}`.trim()}
          subtitle={t('customers.cheques.due', { day: formats.day(dueDay) })}
          trailing={<Amount minor={amountMinor} />}
          onPress={() => navigation.navigate('Document', { kind: 'receipt', id, customerId })}
        >
          <Inline>
            <Badge tone={CHEQUE_TONES[state]} label={t(`customers.cheques.${state}`)} />
          </Inline>
        </Row>
      ))}
    </>
  );
}
