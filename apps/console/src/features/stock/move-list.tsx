import type { StockMove } from '@fob/domain';
import WarehouseIcon from '@mui/icons-material/WarehouseOutlined';
import type { ReactElement } from 'react';
import { Col, DayRangeFilter, ListPage, PickInput, QuantityCol, Table, useText } from '../../kit';
import { OneOfFilter, UserCol, WhenCol } from '../../trade';
import { StockActions, StockTabs } from './stock-frame';

const KINDS: StockMove['kind'][] = ['receipt', 'count', 'sale', 'return', 'void'];

export default function MoveList(): ReactElement {
  const t = useText();
  return (
    <ListPage
      list="stockMoves"
      title={t('stock.title')}
      actions={<StockActions />}
      above={<StockTabs />}
      filters={
        <>
          <PickInput list="products" source="productId" label={t('trade.product')} />
          <DayRangeFilter />
          <OneOfFilter
            source="kind"
            label="trade.type"
            values={KINDS}
            textOf={(kind) => `stock.${kind}`}
          />
        </>
      }
      empty={{ icon: WarehouseIcon, title: t('stock.noMoves'), hint: t('stock.noMovesHint') }}
    >
      <Table>
        <WhenCol />
        <Col source="names.productId" label={t('trade.product')} />
        <Col<StockMove>
          source="kind"
          label={t('trade.type')}
          render={({ kind }) => t(`stock.${kind}`)}
        />
        <Col source="reference" label={t('stock.reference')} />
        <UserCol />
        <QuantityCol source="changeMilli" label={t('stock.change')} />
      </Table>
    </ListPage>
  );
}
