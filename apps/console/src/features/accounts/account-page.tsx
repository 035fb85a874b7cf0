import { type Account, ageingOf, type Customer, type OpenItem } from '@fob/domain';
import type { ListRow } from '@fob/protocol';
import Button from '@mui/material/Button';
import type { ReactElement } from 'react';
import { Link, useParams } from 'react-router-dom';
import {
  Balance,
  Day,
  DialogButton,
  Loaded,
  Money,
  Page,
  RowLink,
  Status,
  useFormats,
  useRow,
  useText,
} from '../../kit';
import {
  DocumentLink,
  filteredPath,
  invoicePath,
  moneyColumn,
  Part,
  PlainTable,
  Related,
  shopPath,
  Tile,
  Tiles,
  useAgeingParts,
  useReport,
} from '../../trade';
import { AdjustmentDialog, PaymentDialog } from './entry-dialogs';
import { StatementPart } from './statement-part';

function Standing({ shop, account }: { shop: Customer; account: Account }): ReactElement {
  const t = useText();
  const formats = useFormats();
  const ageing = ageingOf(account, formats.today());
  const limit =
    shop.creditLimitMinor !== null &&
    t('accounts.limit', { amount: formats.money(shop.creditLimitMinor) });
  return (
    <Tiles>
      <Tile label={t('trade.balance')} detail={limit}>
        <Balance minor={account.balanceMinor} />
      </Tile>
      {useAgeingParts(ageing).map(({ label, amountOf }) => (
        <Tile key={label} label={label}>
          <Money minor={amountOf(ageing)} />
        </Tile>
      ))}
    </Tiles>
  );
}

function Unpaid({ account }: { account: Account }): ReactElement {
  const t = useText();
  const today = useFormats().today();
  const due = ({ dueDay }: OpenItem): ReactElement | null =>
    dueDay === null ? null : (
      <>
        <Day day={dueDay} /> {dueDay < today && <Status tone="owes" label={t('trade.overdue')} />}
      </>
    );
  return (
    <Part title={t('accounts.unpaid')}>
      <PlainTable<OpenItem>
        label={t('accounts.unpaid')}
        rows={account.openItems}
        columns={[
          { label: t('trade.date'), cell: ({ day }) => <Day day={day} /> },
          {
            label: t('trade.number'),
            cell: ({ invoiceId, number }) =>
              invoiceId === null ? (
                number
              ) : (
                <DocumentLink to={invoicePath(invoiceId)} number={number} />
              ),
          },
          { label: t('trade.due'), cell: due },
          moneyColumn(t('trade.amount'), (item) => item.openMinor),
        ]}
      />
    </Part>
  );
}

function ShopAccount({ shop }: { shop: ListRow<'customers'> }): ReactElement {
  const t = useText();
  const customerId = shop.id;
  const account = useReport('account', { customerId });
  const actions = (
    <>
      <Button component={Link} to={shopPath(customerId)}>
        {t('accounts.details')}
      </Button>
      <DialogButton variant="outlined" label={t('accounts.adjust')}>
        {(close) => <AdjustmentDialog customerId={customerId} onClose={close} />}
      </DialogButton>
      <DialogButton variant="contained" label={t('accounts.recordPayment')}>
        {(close) => (
          <PaymentDialog
            customerId={customerId}
            unpaid={account.data?.openItems ?? []}
            onClose={close}
          />
        )}
      </DialogButton>
    </>
  );
  const where = <bdi>{[shop.area, shop.names.routeId].filter(Boolean).join(' · ')}</bdi>;
  return (
    <Page title={shop.name} subtitle={where} backTo="/customers" actions={actions}>
      <Loaded query={account}>{(data) => <Standing shop={shop} account={data} />}</Loaded>
      <Related>
        {(['orders', 'invoices', 'cheques', 'visits'] as const).map((list) => (
          <RowLink key={list} to={filteredPath(`/${list}`, { customerId })}>
            {t(`${list}.title`)}
          </RowLink>
        ))}
      </Related>
      <StatementPart customerId={customerId} />
      {account.data && account.data.openItems.length > 0 && <Unpaid account={account.data} />}
    </Page>
  );
}

export default function AccountPage(): ReactElement {
  const { id = '' } = useParams();
  return <Loaded query={useRow('customers', id)}>{(shop) => <ShopAccount shop={shop} />}</Loaded>;
}
