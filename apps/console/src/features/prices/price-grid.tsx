import type { Minor, Named, Pack, Product } from '@fob/domain';
import SellIcon from '@mui/icons-material/SellOutlined';
import Table from '@mui/material/Table';
import TableBody from '@mui/material/TableBody';
import TableCell from '@mui/material/TableCell';
import TableHead from '@mui/material/TableHead';
import TableRow from '@mui/material/TableRow';
import Typography from '@mui/material/Typography';
import type { ReactElement } from 'react';
import { useListContext } from 'react-admin';
import {
  Code,
  ImportButton,
  ListPage,
  Loaded,
  PickInput,
  readRow,
  RowLink,
  SearchFilter,
  useRows,
  useText,
  type Draft,
} from '../../kit';
import { AddRecordButton } from '../../records/record-dialog';
import { saveRecord } from '../../records/save-record';
import { PriceCell } from './price-cell';
import { PriceTabs, useGroupSheet } from './price-groups';

const NAME_CELL = {
  position: 'sticky',
  insetInlineStart: 0,
  bgcolor: 'background.default',
  minWidth: 220,
};

async function setBasePrice(
  productId: string,
  pack: Pack | undefined,
  priceMinor: Minor,
): Promise<Draft[]> {
  if (!pack) return saveRecord('products', productId, { priceMinor });
  // Packs are saved as a whole, so they are read again: the page may be minutes old.
  const { packs } = await readRow('products', productId);
  const repriced = packs.map((one) => (one.name === pack.name ? { ...one, priceMinor } : one));
  return saveRecord('products', productId, { packs: repriced });
}

interface PriceRowProps {
  product: Product;
  pack?: Pack;
  groups: Named[];
}

function PriceRow({ product, pack, groups }: PriceRowProps): ReactElement {
  const t = useText();
  const sold = pack ?? product;
  const name = pack ? `${product.name}, ${pack.name}` : product.name;
  return (
    <TableRow>
      <TableCell component="th" scope="row" sx={{ ...NAME_CELL, pl: pack ? 4 : 1.5 }}>
        {pack ? (
          <>
            <bdi>{pack.name}</bdi> × {pack.factor}
          </>
        ) : (
          <RowLink to={`/products/${encodeURIComponent(product.id)}`}>{product.name}</RowLink>
        )}
      </TableCell>
      <TableCell>{!pack && <Code>{product.sku}</Code>}</TableCell>
      <PriceCell
        label={`${name}: ${t('prices.base')}`}
        priceMinor={sold.priceMinor}
        commands={(priceMinor) => setBasePrice(product.id, pack, priceMinor ?? sold.priceMinor)}
      />
      {groups.map(({ id: priceGroupId, name: groupName }) => (
        <PriceCell
          key={priceGroupId}
          label={`${name}: ${groupName}`}
          priceMinor={sold.groupPrices[priceGroupId] ?? null}
          fallbackMinor={sold.priceMinor}
          commands={(priceMinor) => [
            {
              kind: 'price.set',
              payload: { productId: product.id, pack: pack?.name, priceGroupId, priceMinor },
            },
          ]}
        />
      ))}
    </TableRow>
  );
}

function Grid({ groups }: { groups: Named[] }): ReactElement {
  const t = useText();
  const { data: products = [] } = useListContext<Product>();
  return (
    <Table size="small">
      <TableHead>
        <TableRow>
          <TableCell sx={NAME_CELL}>{t('products.details')}</TableCell>
          <TableCell>{t('products.sku')}</TableCell>
          <TableCell align="right">{t('prices.base')}</TableCell>
          {groups.map(({ id, name }) => (
            <TableCell key={id} align="right">
              <bdi>{name}</bdi>
            </TableCell>
          ))}
        </TableRow>
      </TableHead>
      <TableBody>
        {products.flatMap((product) =>
          [undefined, ...product.packs].map((pack) => (
            <PriceRow
              key={`${product.id}/${pack?.name ?? ''}`}
              product={product}
              pack={pack}
              groups={groups}
            />
          )),
        )}
      </TableBody>
    </Table>
  );
}

export default function PriceGrid(): ReactElement {
  const t = useText();
  const groups = useRows('priceGroups');
  return (
    <ListPage
      list="products"
      exportName="prices"
      title={t('prices.title')}
      actions={
        <>
          <ImportButton kind="prices" />
          <AddRecordButton sheet={useGroupSheet()} />
        </>
      }
      above={
        <>
          <PriceTabs />
          <Typography variant="body2" sx={{ color: 'text.secondary', mb: 1.5 }}>
            {t('prices.hint')}
          </Typography>
        </>
      }
      filters={
        <>
          <SearchFilter />
          <PickInput list="categories" source="categoryId" label={t('products.category')} />
          <PickInput list="brands" source="brandId" label={t('products.brand')} />
        </>
      }
      empty={{ icon: SellIcon, title: t('products.empty'), hint: t('prices.emptyHint') }}
    >
      <Loaded query={groups}>{(rows) => <Grid groups={rows} />}</Loaded>
    </ListPage>
  );
}
