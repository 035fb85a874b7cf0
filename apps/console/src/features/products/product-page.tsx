import { LIMITS, RECORD_DEFAULTS, type EditableFields } from '@fob/domain';
import Button from '@mui/material/Button';
import type { ReactElement } from 'react';
import { minValue } from 'react-admin';
import { Link } from 'react-router-dom';
import {
  CommandForm,
  CountInput,
  MoneyInput,
  Page,
  PickInput,
  Row,
  RowsInput,
  Section,
  SwitchInput,
  useCompany,
  useReturnTo,
  useText,
  WordsInput,
} from '../../kit';
import { RecordPage, type EditorProps } from '../../records/record-page';
import { saveRecord, valuesOf } from '../../records/save-record';

type Values = EditableFields<'products'>;

const BLANK = { ...RECORD_DEFAULTS.products, priceMinor: null };

const BLANK_PACK = { name: '', factor: null, priceMinor: null, barcode: '', groupPrices: {} };

const pricesOf = (name: string): string =>
  `/prices?filter=${encodeURIComponent(JSON.stringify({ q: name }))}`;

function DetailsSection(): ReactElement {
  const t = useText();
  return (
    <Section title={t('products.details')} hint={t('products.detailsHint')}>
      <WordsInput source="name" label={t('kit.name')} isRequired autoFocus />
      <Row>
        <WordsInput source="sku" kind="code" label={t('products.sku')} isRequired />
        <WordsInput source="barcode" kind="code" label={t('products.barcode')} />
      </Row>
      <Row>
        <PickInput list="categories" source="categoryId" label={t('products.category')} />
        <PickInput list="brands" source="brandId" label={t('products.brand')} />
        <PickInput list="units" source="unitId" label={t('products.unit')} />
      </Row>
      <SwitchInput source="active" label={t('kit.active')} />
    </Section>
  );
}

function PriceSection(): ReactElement {
  const t = useText();
  const { pricesIncludeTax } = useCompany();
  return (
    <Section
      title={t('products.pricing')}
      hint={t(pricesIncludeTax ? 'products.taxIncluded' : 'products.taxAdded')}
    >
      <Row>
        <MoneyInput source="priceMinor" label={t('products.price')} isRequired />
        <PickInput list="taxRates" source="taxRateId" label={t('products.taxRate')} />
        <MoneyInput
          source="retailMinor"
          label={t('products.retail')}
          hint={t('products.retailHint')}
        />
      </Row>
    </Section>
  );
}

function PacksSection(): ReactElement {
  const t = useText();
  return (
    <Section title={t('products.packs')} hint={t('products.packsHint')}>
      <RowsInput
        source="packs"
        blank={BLANK_PACK}
        addLabel={t('products.addPack')}
        max={LIMITS.packsPerProduct}
      >
        {(path) => (
          <>
            <WordsInput
              source={path('name')}
              kind="word"
              label={t('products.packName')}
              isRequired
            />
            <CountInput
              source={path('factor')}
              label={t('products.packFactor')}
              isRequired
              validate={minValue(2)}
            />
            <MoneyInput source={path('priceMinor')} label={t('products.packPrice')} isRequired />
            <WordsInput source={path('barcode')} kind="code" label={t('products.packBarcode')} />
          </>
        )}
      </RowsInput>
    </Section>
  );
}

function ProductEditor({ id, record }: EditorProps<'products'>): ReactElement {
  const t = useText();
  const returnToList = useReturnTo('/products');
  const groupPrices = record && (
    <Button component={Link} to={pricesOf(record.name)}>
      {t('products.groupPrices')}
    </Button>
  );
  return (
    <Page title={record?.name ?? t('products.add')} backTo="/products" actions={groupPrices}>
      <CommandForm<Values>
        defaultValues={valuesOf(BLANK, record)}
        commands={(values) => saveRecord('products', id, values, record)}
        onDone={returnToList}
      >
        <DetailsSection />
        <PriceSection />
        <PacksSection />
      </CommandForm>
    </Page>
  );
}

export default function ProductPage(): ReactElement {
  return <RecordPage list="products" editor={ProductEditor} />;
}
