import {
  type CartEntry,
  cartEntriesOf,
  type Company,
  type Day,
  LIMITS,
  type Order,
  type Quote,
  quoteCart,
} from '@fob/domain';
import Typography from '@mui/material/Typography';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ApiError,
  FormDialog,
  readAll,
  readRow,
  useCommands,
  useCompany,
  useFormats,
  useText,
} from '../../kit';
import { entriesIn, GoodsInput, readProducts, type GoodsRow } from '../../trade';

interface Values {
  lines: GoodsRow[];
}

/** Prices the goods as the shop's salesman would on that day. */
async function readQuote(
  company: Company,
  day: Day,
  order: Order,
  entries: CartEntry[],
): Promise<Quote> {
  const [customer, taxRates, schemes] = await Promise.all([
    readRow('customers', order.customerId),
    readAll('taxRates'),
    readAll('schemes', { filter: { active: true } }),
  ]);
  const gifts = schemes.flatMap(({ offer }) => (offer.kind === 'free' ? offer.freeProductId : []));
  const products = await readProducts([...entries.map((entry) => entry.productId), ...gifts]);
  const book = { company, customer, day, taxRates, schemes };
  const { quote, unavailable } = quoteCart(book, entries, (id) => products.get(id));
  const [withdrawn] = unavailable;
  if (!withdrawn) return quote;
  const about = products.get(withdrawn.productId)?.name;
  throw new ApiError({ status: 422, code: 'inactive_product', about });
}

function useQuoting(order: Order): (lines: GoodsRow[]) => Promise<Quote> {
  const company = useCompany();
  const formats = useFormats();
  return (lines) => readQuote(company, formats.today(), order, entriesIn(lines));
}

function NewTotal({ order }: { order: Order }): ReactElement {
  const t = useText();
  const formats = useFormats();
  const quoteOf = useQuoting(order);
  const lines = useWatch<Values, 'lines'>({ name: 'lines' });
  const { data } = useQuery({
    queryKey: ['quote', order.id, entriesIn(lines)],
    queryFn: () => quoteOf(lines),
    placeholderData: keepPreviousData,
  });
  return (
    <Typography variant="h2" component="p" role="status" sx={{ mt: 2 }}>
      {data && t('orders.newTotal', { total: formats.money(data.totalMinor) })}
    </Typography>
  );
}

export function AmendDialog({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactElement {
  const t = useText();
  const send = useCommands();
  const quoteOf = useQuoting(order);
  const lines = cartEntriesOf(order).map((entry): GoodsRow => ({ pack: null, ...entry }));
  return (
    <FormDialog<Values>
      wide
      title={t('orders.amendTitle')}
      text={t('orders.amendHint')}
      defaultValues={{ lines }}
      submit={async (values) =>
        send({
          kind: 'order.amend',
          payload: { orderId: order.id, ...(await quoteOf(values.lines)) },
        })
      }
      onClose={onClose}
    >
      <GoodsInput max={LIMITS.orderLines} />
      <NewTotal order={order} />
    </FormDialog>
  );
}
