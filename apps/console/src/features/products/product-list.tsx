import type { ListRow } from '@fob/protocol';
import InventoryIcon from '@mui/icons-material/Inventory2Outlined';
import type { ReactElement } from 'react';
import {
  ActiveFilter,
  ActiveStatus,
  AddButton,
  Col,
  ExportButton,
  ImportButton,
  ListPage,
  NameCol,
  MoneyCol,
  PickInput,
  QuantityCol,
  SearchFilter,
  Table,
  useCompany,
  useListFilter,
  useText,
} from '../../kit';

type Product = ListRow<'products'>;

const pageOf = (product: Product): string => `/products/${encodeURIComponent(product.id)}`;

/** A product's row has no room for its packs, so they have a sheet of their own. */
function ExportPacks(): ReactElement {
  const t = useText();
  return (
    <ExportButton
      name="packs"
      filter={useListFilter()}
      format="xlsx"
      label={t('products.exportPacks')}
    />
  );
}

export default function ProductList(): ReactElement {
  const t = useText();
  const { trackStock } = useCompany();
  return (
    <ListPage
      list="products"
      title={t('products.title')}
      actions={
        <>
          <ExportPacks />
          <ImportButton kind="products" />
          <AddButton to="/products/new" label={t('products.add')} />
        </>
      }
      filters={
        <>
          <SearchFilter />
          <PickInput list="categories" source="categoryId" label={t('products.category')} />
          <PickInput list="brands" source="brandId" label={t('products.brand')} />
          <ActiveFilter />
        </>
      }
      empty={{ icon: InventoryIcon, title: t('products.empty'), hint: t('products.emptyHint') }}
    >
      <Table rowTo={pageOf}>
        <NameCol to={pageOf} />
        <Col source="sku" label={t('products.sku')} sortable />
        <Col source="names.categoryId" label={t('products.category')} />
        <Col source="names.brandId" label={t('products.brand')} />
        <Col<Product>
          source="packs"
          label={t('products.packs')}
          render={({ packs }) =>
            packs.map(({ name, factor }) => (
              <div key={name}>
                <bdi>{name}</bdi> × {factor}
              </div>
            ))
          }
        />
        <MoneyCol source="priceMinor" label={t('products.price')} sortable />
        {trackStock && <QuantityCol source="stockMilli" label={t('products.stock')} />}
        <Col<Product>
          source="active"
          label={t('kit.status')}
          render={({ active }) => <ActiveStatus active={active} />}
        />
      </Table>
    </ListPage>
  );
}
