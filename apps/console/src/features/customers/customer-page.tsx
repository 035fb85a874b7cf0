import { LIMITS, openingId, type Day, type EditableFields, type Id, type Minor } from '@fob/domain';
import Button from '@mui/material/Button';
import Typography from '@mui/material/Typography';
import type { ReactElement } from 'react';
import { maxValue } from 'react-admin';
import { Link } from 'react-router-dom';
import {
  Balance,
  CommandForm,
  CountInput,
  DayInput,
  Loaded,
  MoneyInput,
  Page,
  PickInput,
  Row,
  Section,
  SwitchInput,
  useCompany,
  useReturnTo,
  useRows,
  useText,
  WordsInput,
  type Draft,
} from '../../kit';
import { RecordPage, type EditorProps } from '../../records/record-page';
import { saveRecord, valuesOf } from '../../records/save-record';

interface Opening {
  amountMinor: Minor | null;
  day: Day | null;
}

type Values = EditableFields<'customers'> & Opening;

const BLANK = {
  name: '',
  code: '',
  phone: '',
  area: '',
  routeId: null,
  priceGroupId: null,
  creditLimitMinor: null,
  creditDays: null,
  taxRegistered: false,
  taxNumber: '',
  active: true,
  amountMinor: null,
  day: null,
};

function postOpening(customerId: Id, { amountMinor, day }: Opening): Draft[] {
  if (!amountMinor) return [];
  return [{ kind: 'opening.post', payload: { customerId, amountMinor, day: day ?? undefined } }];
}

function ShopSection(): ReactElement {
  const t = useText();
  return (
    <Section title={t('customers.shop')} hint={t('customers.shopHint')}>
      <WordsInput source="name" label={t('kit.name')} isRequired autoFocus />
      <Row>
        <WordsInput source="code" kind="code" label={t('customers.code')} />
        <WordsInput source="phone" kind="tel" label={t('customers.phone')} />
        <WordsInput source="area" label={t('customers.area')} />
      </Row>
      <Row>
        <PickInput list="routes" source="routeId" label={t('customers.route')} />
        <PickInput list="priceGroups" source="priceGroupId" label={t('customers.priceGroup')} />
      </Row>
      <SwitchInput source="active" label={t('kit.active')} />
    </Section>
  );
}

function TermsSections(): ReactElement {
  const t = useText();
  const { creditPolicy } = useCompany();
  return (
    <>
      <Section title={t('customers.credit')} hint={t(`customers.${creditPolicy}Hint`)}>
        <Row>
          <MoneyInput
            source="creditLimitMinor"
            label={t('customers.creditLimit')}
            hint={t('customers.creditLimitHint')}
          />
          <CountInput
            source="creditDays"
            label={t('customers.creditDays')}
            hint={t('customers.creditDaysHint')}
            validate={maxValue(LIMITS.creditDays)}
          />
        </Row>
      </Section>
      <Section title={t('customers.tax')} hint={t('customers.taxHint')}>
        <SwitchInput source="taxRegistered" label={t('customers.taxRegistered')} />
        <WordsInput source="taxNumber" kind="code" label={t('customers.taxNumber')} />
      </Section>
    </>
  );
}

function OpeningSection({ customerId }: { customerId: Id }): ReactElement {
  const t = useText();
  const posted = useRows('ledger', { filter: { id: openingId(customerId) } });
  return (
    <Section title={t('customers.opening')} hint={t('customers.openingHint')}>
      <Loaded query={posted}>
        {([entry]) =>
          entry ? (
            <Typography>
              <Balance minor={entry.amountMinor} />
              <br />
              {t('customers.openingPosted')}
            </Typography>
          ) : (
            <Row>
              <MoneyInput
                source="amountMinor"
                label={t('customers.openingAmount')}
                hint={t('customers.openingSign')}
                signed
              />
              <DayInput
                source="day"
                label={t('customers.openingDay')}
                hint={t('customers.openingDayHint')}
              />
            </Row>
          )
        }
      </Loaded>
    </Section>
  );
}

function CustomerEditor({ id, record }: EditorProps<'customers'>): ReactElement {
  const t = useText();
  const returnToList = useReturnTo('/customers');
  const account = record && (
    <Button variant="outlined" component={Link} to={`/accounts/${encodeURIComponent(id)}`}>
      {t('customers.account')}
    </Button>
  );
  return (
    <Page
      title={record?.name ?? t('customers.add')}
      subtitle={record && <Balance minor={record.balanceMinor} />}
      backTo="/customers"
      actions={account}
    >
      <CommandForm<Values>
        defaultValues={valuesOf(BLANK, record)}
        commands={({ amountMinor, day, ...fields }) => [
          ...saveRecord('customers', id, fields, record),
          ...postOpening(id, { amountMinor, day }),
        ]}
        onDone={returnToList}
      >
        <ShopSection />
        <TermsSections />
        <OpeningSection customerId={id} />
      </CommandForm>
    </Page>
  );
}

export default function CustomerPage(): ReactElement {
  return <RecordPage list="customers" editor={CustomerEditor} />;
}
