import CategoryIcon from '@mui/icons-material/CategoryOutlined';
import type { ReactElement } from 'react';
import { Navigate, useParams } from 'react-router-dom';
import { Col, PageTabs, useText, WordsInput } from '../../kit';
import { SheetList } from '../../records/sheet-list';

const TABLES = ['categories', 'brands', 'units'] as const;

/** The words by which products are sorted and counted. */
export default function LabelList(): ReactElement {
  const t = useText();
  const params = useParams();
  const table = TABLES.find((name) => name === params.table);
  if (!table) return <Navigate to="/labels/categories" replace />;

  const hasSymbol = table === 'units';
  const inputs = (
    <>
      <WordsInput source="name" label={t('kit.name')} isRequired autoFocus />
      {hasSymbol && (
        <WordsInput
          source="symbol"
          kind="word"
          label={t('labels.symbol')}
          hint={t('labels.symbolHint')}
        />
      )}
    </>
  );
  const blank = hasSymbol ? { name: '', symbol: '' } : { name: '' };
  const tabs = TABLES.map((name) => ({ path: `/labels/${name}`, label: t(`labels.${name}`) }));
  return (
    <SheetList
      sheet={{ table, blank, inputs, addLabel: t(`labels.${table}Add`) }}
      title={t(`labels.${table}`)}
      purpose={t(`labels.${table}Purpose`)}
      icon={CategoryIcon}
      tabs={<PageTabs tabs={tabs} />}
    >
      {hasSymbol && <Col source="symbol" label={t('labels.symbol')} />}
    </SheetList>
  );
}
