import type { ReactElement } from 'react';
import { ChoiceInput, PercentInput, Row, Section, SwitchInput, useText } from '../../kit';

type Switch =
  'deliverLater' | 'trackStock' | 'fieldAdjustments' | 'stampVisits' | 'pricesIncludeTax';

function Setting({ name }: { name: Switch }): ReactElement {
  const t = useText();
  return <SwitchInput source={name} label={t(`company.${name}`)} hint={t(`company.${name}Hint`)} />;
}

export function SettingsSections(): ReactElement {
  const t = useText();
  const policies = (['warn', 'block'] as const).map((id) => ({ id, name: t(`company.${id}`) }));
  const roundings = (['line', 'document'] as const).map((id) => ({ id, name: t(`company.${id}`) }));
  return (
    <>
      <Section title={t('company.selling')} hint={t('company.sellingHint')}>
        <Setting name="deliverLater" />
        <Setting name="trackStock" />
        <Setting name="fieldAdjustments" />
        <Setting name="stampVisits" />
        <ChoiceInput
          source="creditPolicy"
          label={t('company.creditPolicy')}
          choices={policies}
          isRequired
        />
      </Section>
      <Section title={t('company.tax')} hint={t('company.taxHint')}>
        <Setting name="pricesIncludeTax" />
        <Row>
          <ChoiceInput
            source="taxRounding"
            label={t('company.taxRounding')}
            choices={roundings}
            isRequired
          />
          <PercentInput
            source="furtherTaxPercent"
            label={t('company.furtherTax')}
            hint={t('company.furtherTaxHint')}
            isRequired
          />
        </Row>
      </Section>
    </>
  );
}
