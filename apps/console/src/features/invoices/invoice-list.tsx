import { type Invoice, invoiceSign } from '@fob/domain';
import InvoiceIcon from '@mui/icons-material/ReceiptLongOutlined';
import type { ReactElement } from 'react';
import { Col, ListPage, Money, Status, Table, useText, type Tone } from '../../kit';
import {
  invoicePath,
  NumberCol,
  OneOfFilter,
  ShopCol,
  ShopWorkFilters,
  UserCol,
  WhenCol,
} from '../../trade';

const TONES: Record<Invoice['kind'], Tone> = {
  invoice: 'plain',
  creditNote: 'waiting',
  void: 'owes',
};
const KINDS = Object.keys(TONES) as Invoice['kind'][];

export default function InvoiceList(): ReactElement {
  const t = useText();
  return (
    <ListPage
      list="invoices"
      title={t('invoices.title')}
      filters={
        <ShopWorkFilters>
          <OneOfFilter
            source="kind"
            label="trade.type"
            values={KINDS}
            textOf={(kind) => `invoices.${kind}`}
          />
        </ShopWorkFilters>
      }
      empty={{ icon: InvoiceIcon, title: t('invoices.empty'), hint: t('invoices.emptyHint') }}
    >
      <Table<Invoice> rowTo={({ id }) => invoicePath(id)}>
        <NumberCol pathOf={invoicePath} />
        <WhenCol />
        <ShopCol />
        <UserCol />
        <Col<Invoice>
          source="kind"
          label={t('trade.type')}
          render={({ kind }) => <Status tone={TONES[kind]} label={t(`invoices.${kind}`)} />}
        />
        <Col<Invoice>
          source="totalMinor"
          label={t('trade.total')}
          align="right"
          render={(invoice) => <Money minor={invoiceSign(invoice) * invoice.totalMinor} />}
        />
      </Table>
    </ListPage>
  );
}
