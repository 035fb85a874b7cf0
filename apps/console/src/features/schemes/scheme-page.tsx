import type { Scheme } from '@fob/domain';
import type { ReactElement } from 'react';
import {
  CommandForm,
  DayInput,
  Page,
  PickManyInput,
  Row,
  Section,
  SwitchInput,
  useReturnTo,
  useText,
  WordsInput,
} from '../../kit';
import { RemoveButton } from '../../records/record-dialog';
import { RecordPage, type EditorProps } from '../../records/record-page';
import { saveRecord, valuesOf } from '../../records/save-record';
import { BLANK_OFFER, OfferInputs, offerOf, type OfferValues } from './offer-inputs';

type Values = Omit<Scheme, 'id' | 'offer'> & { offer: OfferValues };

const BLANK = { name: '', fromDay: null, toDay: null, priceGroupIds: [], active: true };

function SchemeEditor({ id, record }: EditorProps<'schemes'>): ReactElement {
  const t = useText();
  const returnToList = useReturnTo('/schemes');
  const remove = record && <RemoveButton table="schemes" record={record} onDone={returnToList} />;
  return (
    <Page title={record?.name ?? t('schemes.add')} backTo="/schemes" actions={remove}>
      <CommandForm<Values>
        defaultValues={{ ...valuesOf(BLANK, record), offer: valuesOf(BLANK_OFFER, record?.offer) }}
        commands={(values) =>
          saveRecord('schemes', id, { ...values, offer: offerOf(values.offer) }, record)
        }
        onDone={returnToList}
      >
        <Section title={t('schemes.offer')} hint={t('schemes.offerHint')}>
          <WordsInput source="name" label={t('kit.name')} isRequired autoFocus />
          <OfferInputs />
        </Section>
        <Section title={t('schemes.reach')} hint={t('schemes.reachHint')}>
          <Row>
            <DayInput source="fromDay" label={t('schemes.fromDay')} />
            <DayInput source="toDay" label={t('schemes.toDay')} />
          </Row>
          <PickManyInput
            list="priceGroups"
            source="priceGroupIds"
            label={t('prices.groups')}
            hint={t('schemes.groupsHint')}
          />
          <SwitchInput source="active" label={t('kit.active')} />
        </Section>
      </CommandForm>
    </Page>
  );
}

export default function SchemePage(): ReactElement {
  return <RecordPage list="schemes" editor={SchemeEditor} />;
}
