import type { ListRow } from '@fob/protocol';
import StorefrontIcon from '@mui/icons-material/StorefrontOutlined';
import type { ReactElement } from 'react';
import {
  ActiveFilter,
  ActiveStatus,
  AddButton,
  Balance,
  Code,
  Col,
  ImportButton,
  ListPage,
  PickInput,
  RowLink,
  SearchFilter,
  Status,
  Table,
  useText,
} from '../../kit';

type Shop = ListRow<'customers'>;

const pageOf = (shop: Shop): string => `/customers/${encodeURIComponent(shop.id)}`;

function ShopName({ shop }: { shop: Shop }): ReactElement {
  const t = useText();
  return (
    <>
      <RowLink to={pageOf(shop)}>{shop.name}</RowLink>{' '}
      {!shop.active && <ActiveStatus active={false} />}{' '}
      {shop.createdOffline && <Status tone="plain" label={t('customers.fromField')} />}
    </>
  );
}

export default function CustomerList(): ReactElement {
  const t = useText();
  const balanceOf = ({ id, balanceMinor }: Shop): ReactElement => (
    <RowLink to={`/accounts/${encodeURIComponent(id)}`}>
      <Balance minor={balanceMinor} />
    </RowLink>
  );
  return (
    <ListPage
      list="customers"
      title={t('customers.title')}
      actions={
        <>
          <ImportButton kind="customers" />
          <AddButton to="/customers/new" label={t('customers.add')} />
        </>
      }
      filters={
        <>
          <SearchFilter />
          <PickInput list="routes" source="routeId" label={t('customers.route')} />
          <PickInput list="priceGroups" source="priceGroupId" label={t('customers.priceGroup')} />
          <ActiveFilter />
        </>
      }
      empty={{ icon: StorefrontIcon, title: t('customers.empty'), hint: t('customers.emptyHint') }}
    >
      <Table rowTo={pageOf}>
        <Col<Shop>
          source="name"
          label={t('kit.name')}
          sortable
          render={(shop) => <ShopName shop={shop} />}
        />
        <Col<Shop>
          source="code"
          label={t('customers.code')}
          sortable
          render={({ code }) => <Code>{code}</Code>}
        />
        <Col<Shop>
          source="phone"
          label={t('customers.phone')}
          render={({ phone }) => <Code>{phone}</Code>}
        />
        <Col source="area" label={t('customers.area')} sortable />
        <Col source="names.routeId" label={t('customers.route')} />
        <Col source="names.priceGroupId" label={t('customers.priceGroup')} />
        <Col<Shop>
          source="balanceMinor"
          label={t('customers.balance')}
          align="right"
          render={balanceOf}
        />
      </Table>
    </ListPage>
  );
}
