import type { ListRow } from '@fob/protocol';
import type { ReactElement } from 'react';
import { Col, Money, Table, useText } from '../../kit';
import { EntryNumber, EntryType, ShopCol, UserCol, VoidEntry, WhenCol } from '../../trade';

type Entry = ListRow<'ledger'>;

/** The ledger's amounts say what a shop owes. With `received`, they say what the company took in. */
export function LedgerTable({ received = false }: { received?: boolean }): ReactElement {
  const t = useText();
  const amountOf = ({ amountMinor }: Entry): ReactElement => (
    <Money minor={received ? -amountMinor : amountMinor} />
  );
  return (
    <Table>
      <WhenCol />
      <Col<Entry>
        source="number"
        label={t('trade.number')}
        render={(entry) => <EntryNumber entry={entry} />}
      />
      <ShopCol />
      <Col<Entry>
        source="type"
        label={t('trade.type')}
        render={(entry) => <EntryType entry={entry} />}
      />
      <UserCol />
      <Col source="amountMinor" label={t('trade.amount')} align="right" render={amountOf} />
      <Col<Entry>
        source="reversed"
        label={t('kit.actions')}
        align="right"
        render={(entry) => <VoidEntry entry={entry} reversed={entry.reversed} />}
      />
    </Table>
  );
}
