import type { Id } from '@fob/domain';
import type { RouteLoad } from '@fob/protocol';
import TickBoxIcon from '@mui/icons-material/CheckBoxOutlineBlank';
import TruckIcon from '@mui/icons-material/LocalShippingOutlined';
import Box from '@mui/material/Box';
import { useState, type ReactElement } from 'react';
import { useSearchParams } from 'react-router-dom';
import {
  Code,
  EmptyState,
  Loaded,
  Page,
  Quantity,
  useCompany,
  useFormats,
  useText,
} from '../../kit';
import {
  DocumentLink,
  moneyColumn,
  orderPath,
  PackCounts,
  Part,
  PlainTable,
  PrintButton,
  ReportFilters,
  RouteFilter,
  useReport,
} from '../../trade';

type Goods = RouteLoad['products'][number];
type Stop = RouteLoad['orders'][number];

function Van({ routeId, routeName, products, orders, totalMinor }: RouteLoad): ReactElement {
  const t = useText();
  const loose = ({ looseMilli, unit }: Goods): ReactElement | false =>
    looseMilli > 0 && (
      <>
        <b>
          <Quantity milli={looseMilli} />
        </b>{' '}
        <bdi>{unit}</bdi>
      </>
    );
  return (
    <Part title={routeId === null ? t('deliveries.noRoute') : routeName}>
      <PlainTable<Goods>
        label={t('deliveries.goods')}
        rows={products}
        columns={[
          { label: t('deliveries.goods'), cell: ({ name }) => <bdi>{name}</bdi> },
          { label: t('deliveries.sku'), cell: ({ sku }) => <Code>{sku}</Code> },
          { label: t('deliveries.packs'), cell: ({ packs }) => <PackCounts packs={packs} /> },
          { label: t('trade.loose'), cell: loose },
          {
            label: t('deliveries.inAll'),
            align: 'right',
            cell: ({ unitsMilli }) => <Quantity milli={unitsMilli} />,
          },
          {
            label: t('deliveries.loaded'),
            align: 'right',
            cell: () => <TickBoxIcon fontSize="small" sx={{ verticalAlign: 'middle' }} />,
          },
        ]}
      />
      <PlainTable<Stop>
        label={t('deliveries.stops')}
        rows={orders}
        columns={[
          {
            label: t('deliveries.stops'),
            cell: ({ customerName }) => <bdi>{customerName}</bdi>,
            foot: t('trade.total'),
          },
          { label: t('deliveries.area'), cell: ({ area }) => <bdi>{area}</bdi> },
          {
            label: t('orders.order'),
            cell: ({ id, number }) => <DocumentLink to={orderPath(id)} number={number} />,
          },
          moneyColumn(t('trade.amount'), (order) => order.totalMinor, totalMinor),
        ]}
      />
    </Part>
  );
}

export default function LoadSheetPage(): ReactElement {
  const t = useText();
  const formats = useFormats();
  const [address] = useSearchParams();
  const [filter, setFilter] = useState<{ routeId: Id | null }>({ routeId: address.get('routeId') });
  const sheet = useReport('loadSheet', { routeId: filter.routeId || undefined });
  const subtitle = (
    <>
      <bdi>{useCompany().name}</bdi> ·{' '}
      <bdi>{sheet.data && formats.dateTime(sheet.dataUpdatedAt)}</bdi>
    </>
  );
  return (
    <Page
      title={t('deliveries.loadSheet')}
      subtitle={subtitle}
      backTo="/deliveries"
      actions={<PrintButton />}
    >
      <ReportFilters values={filter} onChange={setFilter}>
        <RouteFilter />
      </ReportFilters>
      <Loaded query={sheet}>
        {({ routes }) => (
          // Each van's crew gets its own paper.
          <Box sx={{ '& > section + section': { breakBefore: 'page' } }}>
            {routes.length === 0 && (
              <EmptyState
                icon={TruckIcon}
                title={t('deliveries.empty')}
                hint={t('deliveries.emptyHint')}
              />
            )}
            {routes.map((route) => (
              <Van key={route.routeId} {...route} />
            ))}
          </Box>
        )}
      </Loaded>
    </Page>
  );
}
