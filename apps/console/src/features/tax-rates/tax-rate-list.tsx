import { LIMITS, taxPercentOn, type TaxRate } from '@fob/domain';
import PercentIcon from '@mui/icons-material/Percent';
import type { ReactElement } from 'react';
import {
  Col,
  DayInput,
  Percentage,
  PercentInput,
  Row,
  RowsInput,
  useFormats,
  useText,
  WordsInput,
} from '../../kit';
import { SheetList } from '../../records/sheet-list';

const BLANK = { name: '', percent: null, changes: [] };
const BLANK_CHANGE = { fromDay: null, percent: null };

function RateInputs(): ReactElement {
  const t = useText();
  return (
    <>
      <Row>
        <WordsInput source="name" label={t('kit.name')} isRequired autoFocus />
        <PercentInput
          source="percent"
          label={t('tax-rates.percent')}
          hint={t('tax-rates.percentHint')}
          isRequired
        />
      </Row>
      <RowsInput
        source="changes"
        blank={BLANK_CHANGE}
        addLabel={t('tax-rates.addChange')}
        max={LIMITS.taxPeriods}
      >
        {(path) => (
          <>
            <DayInput source={path('fromDay')} label={t('tax-rates.fromDay')} isRequired />
            <PercentInput source={path('percent')} label={t('tax-rates.newPercent')} isRequired />
          </>
        )}
      </RowsInput>
    </>
  );
}

export default function TaxRateList(): ReactElement {
  const t = useText();
  const formats = useFormats();
  const changesOf = ({ changes }: TaxRate): ReactElement[] =>
    changes
      .toSorted((a, b) => a.fromDay.localeCompare(b.fromDay))
      .map(({ fromDay, percent }) => (
        <div key={fromDay}>
          {t('tax-rates.change', { percent: formats.percent(percent), day: formats.day(fromDay) })}
        </div>
      ));
  return (
    <SheetList
      sheet={{
        table: 'taxRates',
        blank: BLANK,
        inputs: <RateInputs />,
        addLabel: t('tax-rates.add'),
      }}
      title={t('tax-rates.title')}
      purpose={t('tax-rates.purpose')}
      icon={PercentIcon}
    >
      <Col<TaxRate>
        source="percent"
        label={t('tax-rates.today')}
        render={(rate) => <Percentage percent={taxPercentOn(rate, formats.today())} />}
      />
      <Col<TaxRate> source="changes" label={t('tax-rates.changes')} render={changesOf} />
    </SheetList>
  );
}
