import type { ProductNames } from '@fob/documents';
import {
  type Invoice,
  type Line,
  type Milli,
  priceReturn,
  returnableUnits,
  type ReturnedLine,
} from '@fob/domain';
import Box from '@mui/material/Box';
import Typography from '@mui/material/Typography';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  CommandDialog,
  QuantityInput,
  Status,
  SwitchInput,
  useFormats,
  useText,
  WordsInput,
} from '../../kit';
import { Aside } from '../../trade';

/** An invoice, with what has already been taken back of it. */
export interface Sale {
  invoice: Invoice;
  credits: Invoice[];
  productOf: ProductNames;
}

interface Values {
  /** One for each line of the invoice. */
  rows: { unitsMilli: Milli | null; damaged: boolean }[];
  reason: string;
}

function returnedIn(rows: Values['rows']): ReturnedLine[] {
  return rows.flatMap(({ unitsMilli, damaged }, line) =>
    typeof unitsMilli === 'number' && unitsMilli > 0 ? [{ line, unitsMilli, damaged }] : [],
  );
}

interface LineProps {
  line: Line;
  name: string;
  source: string;
  leftMilli: Milli;
}

function ReturnLine({ line, name, source, leftMilli }: LineProps): ReactElement {
  const t = useText();
  const most = t('invoices.returnable', { quantity: useFormats().quantity(leftMilli) });
  const validate = (units: Milli | null, { rows }: Values): string | undefined => {
    if (units !== null && units > leftMilli) return most;
    return returnedIn(rows).length === 0 ? t('invoices.nothingReturned') : undefined;
  };
  return (
    <Box
      role="group"
      aria-label={name}
      sx={{ display: 'grid', gridTemplateColumns: '2fr 1.2fr auto', gap: 2, alignItems: 'center' }}
    >
      <div>
        <bdi>{name}</bdi> {line.free && <Status tone="good" label={t('trade.free')} />}
        <Aside>{most}</Aside>
      </div>
      <QuantityInput
        source={`${source}.unitsMilli`}
        label={t('trade.quantity')}
        validate={validate}
      />
      <SwitchInput source={`${source}.damaged`} label={t('invoices.damaged')} />
    </Box>
  );
}

function Credit({ invoice, credits }: Sale): ReactElement {
  const t = useText();
  const formats = useFormats();
  const bill = priceReturn(
    invoice,
    credits,
    returnedIn(useWatch<Values, 'rows'>({ name: 'rows' })),
  );
  return (
    <Typography variant="h2" component="p" role="status">
      {bill && t('invoices.credit', { total: formats.money(bill.totalMinor) })}
    </Typography>
  );
}

export function ReturnDialog({ sale, onClose }: { sale: Sale; onClose: () => void }): ReactElement {
  const t = useText();
  const { invoice, credits, productOf } = sale;
  const { id: invoiceId, customerId, lines } = invoice;
  const left = returnableUnits(invoice, credits);
  return (
    <CommandDialog<Values>
      wide
      title={t('invoices.return')}
      text={t('invoices.returnHint')}
      submitLabel={t('invoices.makeCreditNote')}
      defaultValues={{ rows: lines.map(() => ({ unitsMilli: null, damaged: false })), reason: '' }}
      commands={({ rows, reason }) => ({
        kind: 'invoice.return',
        payload: { invoiceId, customerId, lines: returnedIn(rows), reason },
      })}
      onClose={onClose}
    >
      {lines.map((line, index) => {
        const leftMilli = left[index] ?? 0;
        const name = productOf(line.productId)?.name ?? line.productId;
        return (
          leftMilli > 0 && (
            <ReturnLine key={index} {...{ line, name, leftMilli }} source={`rows.${index}`} />
          )
        );
      })}
      <WordsInput source="reason" kind="note" label={t('trade.reason')} />
      <Credit {...sale} />
    </CommandDialog>
  );
}
