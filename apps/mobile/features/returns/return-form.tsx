import type { InvoiceDetails } from '@fob/device';
import { priceReturn, type ReturnedLine } from '@fob/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useCommand } from '../../app';
import { Button, ReasonSheet, Screen, useFormats, useLeaveGuard, joinParts } from '../../ui';
import { TotalBar } from '../orders/total-bar';
import { CONDITIONS, NOTHING, ReturnLine, type Taken } from './return-line';

function returnedLines(taken: ReadonlyMap<number, Taken>): ReturnedLine[] {
  return [...taken]
    .sort(([a], [b]) => a - b)
    .flatMap(([line, units]) =>
      CONDITIONS.map((condition) => ({
        line,
        unitsMilli: units[condition],
        damaged: condition === 'damaged',
      })),
    )
    .filter(({ unitsMilli }) => unitsMilli > 0);
}

/** Goods coming back from one invoice, credited at the prices that it charged. */
export function ReturnForm({ details }: { details: InvoiceDetails }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  const { id, submit } = useCommand('invoice.return');
  const [taken, setTaken] = useState<ReadonlyMap<number, Taken>>(new Map());
  const [askingWhy, setAskingWhy] = useState(false);
  const { invoice, credits, returnableMilli, products } = details;
  const { customerId } = invoice;
  const lines = returnedLines(taken);
  const creditMinor = priceReturn(invoice, credits, lines)?.totalMinor ?? 0;
  const saved = useLeaveGuard(lines.length > 0);

  async function save(reason: string): Promise<void> {
    if (!(await submit({ invoiceId: invoice.id, customerId, lines, reason }))) return;
    saved();
    setAskingWhy(false);
    navigation.replace('Document', { kind: 'invoice', id, customerId });
  }

  return (
    <Screen
      title={t('returns.title')}
      subtitle={joinParts(invoice.number, formats.day(invoice.day))}
      body="flush"
      footer={
        <TotalBar caption={t('returns.credit')} totalMinor={creditMinor}>
          <Button
            label={t('returns.save')}
            disabled={lines.length === 0}
            onPress={() => setAskingWhy(true)}
          />
        </TotalBar>
      }
    >
      {invoice.lines.map((line, index) => (
        <ReturnLine
          key={index}
          line={line}
          product={products.get(line.productId)}
          returnableMilli={returnableMilli[index] ?? 0}
          taken={taken.get(index) ?? NOTHING}
          onChange={(units) => setTaken((all) => new Map(all).set(index, units))}
        />
      ))}
      {askingWhy && (
        <ReasonSheet
          title={t('returns.why')}
          message={`${t('returns.credit')}: ${formats.money(creditMinor)}`}
          suggestions={Object.values(t('returns.reasons', { returnObjects: true }))}
          confirmLabel={t('returns.confirm')}
          onConfirm={save}
          onClose={() => setAskingWhy(false)}
        />
      )}
    </Screen>
  );
}
