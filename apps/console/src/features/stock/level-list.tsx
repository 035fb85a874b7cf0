import { splitIntoPacks } from '@fob/domain';
import type { ListRow } from '@fob/protocol';
import WarehouseIcon from '@mui/icons-material/WarehouseOutlined';
import type { ReactElement } from 'react';
import {
  Col,
  ImportButton,
  ListPage,
  Loaded,
  Money,
  PickInput,
  Quantity,
  QuantityCol,
  RowLink,
  SearchFilter,
  Status,
  Table,
  useFormats,
  useText,
} from '../../kit';
import { filteredPath, OneOfFilter, PackCounts, Tile, Tiles, useReport } from '../../trade';
import { MOVES_PATH, StockActions, StockTabs } from './stock-frame';

type Product = ListRow<'products'>;

const movesOf = ({ id }: Product): string => filteredPath(MOVES_PATH, { productId: id });

function InPacks({ stockMilli, packs }: Product): ReactElement | null {
  const t = useText();
  if (stockMilli <= 0) return <Status tone="owes" label={t('stock.out')} />;
  const split = splitIntoPacks(stockMilli, packs);
  if (split.packs.length === 0) return null;
  return (
    <>
      <PackCounts packs={split.packs.map(({ pack, count }) => ({ name: pack.name, count }))} />
      {split.looseMilli > 0 && (
        <>
          {' + '}
          <Quantity milli={split.looseMilli} />
        </>
      )}
    </>
  );
}

function Summary(): ReactElement {
  const t = useText();
  const formats = useFormats();
  return (
    <Loaded query={useReport('stock', {})}>
      {({ valueMinor, productCount, outOfStockCount }) => (
        <Tiles>
          <Tile label={t('stock.value')}>
            <Money minor={valueMinor} />
          </Tile>
          <Tile label={t('stock.products')}>{formats.number(productCount)}</Tile>
          <Tile label={t('stock.out')}>{formats.number(outOfStockCount)}</Tile>
        </Tiles>
      )}
    </Loaded>
  );
}

export default function LevelList(): ReactElement {
  const t = useText();
  return (
    <ListPage
      list="products"
      exportName="stock"
      title={t('stock.title')}
      filter={{ active: true }}
      actions={
        <>
          <ImportButton kind="stock" />
          <StockActions />
        </>
      }
      above={
        <>
          <StockTabs />
          <Summary />
        </>
      }
      filters={
        <>
          <SearchFilter />
          <PickInput list="categories" source="categoryId" label={t('products.category')} />
          <OneOfFilter
            source="inStock"
            label="kit.status"
            values={[true, false]}
            textOf={(any) => (any ? 'stock.inStock' : 'stock.out')}
          />
        </>
      }
      empty={{ icon: WarehouseIcon, title: t('stock.noProducts'), hint: t('stock.noProductsHint') }}
    >
      <Table rowTo={movesOf}>
        <Col<Product>
          source="name"
          label={t('trade.product')}
          sortable
          render={(product) => <RowLink to={movesOf(product)}>{product.name}</RowLink>}
        />
        <Col source="sku" label={t('products.sku')} sortable />
        <QuantityCol source="stockMilli" label={t('stock.inStock')} />
        <Col<Product>
          source="packs"
          label={t('stock.inPacks')}
          render={(product) => <InPacks {...product} />}
        />
      </Table>
    </ListPage>
  );
}
