import type { EditableFields, Id } from '@fob/domain';
import { useState, type ReactElement } from 'react';
import { AutocompleteInput, required } from 'react-admin';
import {
  locale,
  Page,
  PageForm,
  Row,
  Section,
  useCommands,
  useText,
  useWorkplace,
  WordsInput,
  type Draft,
} from '../../kit';
import { saveRecord } from '../../records/save-record';
import { LogoInput } from './logo-input';
import { SettingsSections } from './settings-sections';

type Values = EditableFields<'company'> & { logoUrl: string | null };

function saveLogo(id: Id, dataUrl: string | null): Draft[] {
  if (dataUrl !== null) return saveRecord('logos', id, { dataUrl });
  return [{ kind: 'record.remove', payload: { table: 'logos', id } }];
}

function TimeZoneInput({ current }: { current: string }): ReactElement {
  const t = useText();
  const zones = new Set([current, ...Intl.supportedValuesOf('timeZone')]);
  return (
    <AutocompleteInput
      source="timeZone"
      label={t('company.timeZone')}
      helperText={t('company.timeZoneHint')}
      choices={[...zones].map((zone) => ({ id: zone, name: zone }))}
      translateChoice={false}
      noOptionsText="ra.navigation.no_results"
      validate={required()}
    />
  );
}

export default function CompanyPage(): ReactElement {
  const t = useText();
  const send = useCommands();
  const { company, logoUrl } = useWorkplace();
  const [saved, setSaved] = useState<Values>({ ...company, logoUrl });

  async function submit(values: Values): Promise<void> {
    const { logoUrl: logo, ...fields } = values;
    await send([
      ...saveRecord('company', company.id, fields, saved),
      ...(logo === saved.logoUrl ? [] : saveLogo(company.id, logo)),
    ]);
    setSaved(values);
  }

  const country = new Intl.DisplayNames(locale, { type: 'region' }).of(company.country) ?? '';
  return (
    <Page
      title={t('company.title')}
      subtitle={t('company.fixed', { country, currency: company.currency })}
    >
      <PageForm<Values> defaultValues={saved} submit={submit}>
        <Section title={t('company.details')} hint={t('company.detailsHint')}>
          <WordsInput source="name" label={t('kit.name')} isRequired />
          <WordsInput source="address" kind="note" label={t('company.address')} />
          <Row>
            <WordsInput source="phone" kind="tel" label={t('customers.phone')} />
            <WordsInput source="email" kind="email" label={t('users.email')} />
          </Row>
          <Row>
            <WordsInput source="taxNumber" kind="code" label={t('customers.taxNumber')} />
            <TimeZoneInput current={company.timeZone} />
          </Row>
        </Section>
        <Section title={t('company.logo')} hint={t('company.logoHint')}>
          <LogoInput />
        </Section>
        <SettingsSections />
      </PageForm>
    </Page>
  );
}
