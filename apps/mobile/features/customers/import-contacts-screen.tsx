import { queries } from '@fob/device';
import { describeReason, type Id, matchesSearch } from '@fob/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScreenProps, useDevice, useLiveQuery, useSession } from '../../app';
import type { PhoneContact } from '../../platform/contacts';
import {
  Badge,
  Button,
  Chip,
  ChipBar,
  EmptyState,
  Inline,
  List,
  Notice,
  Row,
  Screen,
  SearchField,
  Stack,
  Text,
  useLocale,
} from '../../ui';
import { flagDuplicates } from './duplicate-contacts';
import { importContacts, type ImportedContact, nameOf } from './import-contacts';
import { usePriceGroupOptions } from './shop-form';

function ContactLines({ contact }: { contact: ImportedContact }): ReactElement {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { phones, duplicateOf, refusal } = contact;
  return (
    <>
      <Text ltr size="caption" color="inkSoft">
        {phones.join(', ')}
      </Text>
      <Inline>
        {duplicateOf !== undefined && (
          <Badge
            tone="waiting"
            icon="copy"
            label={t('customers.contacts.duplicateOf', { name: duplicateOf })}
          />
        )}
        {refusal && <Badge tone="owes" icon="error" label={describeReason(refusal, locale)} />}
      </Inline>
    </>
  );
}

function Outcome({
  contacts,
  onDone,
}: {
  contacts: ImportedContact[];
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const duplicates = contacts.filter(({ duplicateOf }) => duplicateOf !== undefined);
  const leftOut = [...duplicates, ...contacts.filter(({ refusal }) => refusal)];
  return (
    <Screen
      title={t('customers.contacts.title')}
      body="flush"
      onBack={onDone}
      footer={<Button label={t('ui.done')} onPress={onDone} />}
    >
      <Stack padded gap="sm">
        <Notice
          tone="good"
          message={t('customers.contacts.added', { count: contacts.length - leftOut.length })}
        />
        {duplicates.length > 0 && (
          <Notice message={t('customers.contacts.duplicates', { count: duplicates.length })} />
        )}
      </Stack>
      {leftOut.map((contact, index) => (
        <Row key={index} title={nameOf(contact)}>
          <ContactLines contact={contact} />
        </Row>
      ))}
    </Screen>
  );
}

export function ImportContactsScreen({
  route: { params },
  navigation,
}: ScreenProps<'ImportContacts'>): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { country } = useSession().company;
  const shops = useLiveQuery(queries.knownPhones()).data;
  const priceGroups = usePriceGroupOptions();
  const { routeId, contacts, picked } = params;
  const [chosen, setChosen] = useState<readonly PhoneContact[]>(picked ? contacts : []);
  const [priceGroupId, setPriceGroupId] = useState<Id | null>(null);
  const [search, setSearch] = useState('');
  const [outcome, setOutcome] = useState<ImportedContact[] | null>(null);

  // Only chosen contacts are checked: reading a whole address book's numbers would take seconds.
  const flagged = useMemo(
    () => flagDuplicates(chosen, shops ?? new Map(), country),
    [chosen, shops, country],
  );
  const rows = useMemo(
    () =>
      contacts
        .map((contact, key) => ({ contact, key }))
        .filter(
          ({ contact }) =>
            nameOf(contact) !== '' &&
            matchesSearch(`${contact.name} ${contact.phones.join(' ')}`, search),
        ),
    [contacts, search],
  );
  const count = flagged.filter(({ duplicateOf }) => duplicateOf === undefined).length;

  function renderContact({ contact }: { contact: PhoneContact }): ReactElement {
    const state = flagged[chosen.indexOf(contact)];
    const toggled = state ? chosen.filter((other) => other !== contact) : [...chosen, contact];
    return (
      <Row multiple title={nameOf(contact)} checked={!!state} onPress={() => setChosen(toggled)}>
        <ContactLines contact={state ?? contact} />
      </Row>
    );
  }

  if (outcome)
    return <Outcome contacts={outcome} onDone={() => navigation.popTo('Route', { routeId })} />;
  const add = async (): Promise<void> =>
    setOutcome(await importContacts(device, chosen, { routeId, priceGroupId }, country));
  return (
    <Screen
      title={t('customers.contacts.title')}
      body="fill"
      footer={
        <Button
          disabled={count === 0}
          label={
            count > 0 ? t('customers.contacts.add', { count }) : t('customers.contacts.choose')
          }
          onPress={add}
        />
      }
    >
      <SearchField label={t('customers.contacts.search')} value={search} onChangeText={setSearch} />
      {priceGroups.length > 1 && (
        <ChipBar>
          {priceGroups.map(({ value, label }) => (
            <Chip
              key={value}
              kind="radio"
              label={label}
              selected={value === priceGroupId}
              onPress={() => setPriceGroupId(value)}
            />
          ))}
        </ChipBar>
      )}
      <List
        items={rows}
        keyOf={({ key }) => String(key)}
        renderItem={renderContact}
        rowHeight={57}
        queryKey={search}
        empty={
          <EmptyState
            icon="contacts"
            title={t('customers.contacts.empty.title')}
            message={t('customers.contacts.empty.message')}
          />
        }
      />
    </Screen>
  );
}
