import { LOCALES, ROLES, type Id, type Route, type User } from '@fob/domain';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { LANGUAGE_NAMES } from '../../i18n/language';
import {
  ChoiceInput,
  Loaded,
  locale,
  Page,
  PageForm,
  PickManyInput,
  readAll,
  Row,
  Section,
  SwitchInput,
  useCommands,
  useReturnTo,
  useText,
  WordsInput,
  type Draft,
} from '../../kit';
import { RecordPage, type EditorProps } from '../../records/record-page';
import { saveRecord, valuesOf } from '../../records/save-record';
import { setPassword } from './access';
import { AccessSections } from './access-sections';
import { NewPasswordInput } from './password-actions';

type Values = Omit<User, 'id'> & { routeIds: Id[]; password: string | null };

const BLANK = { name: '', email: '', role: 'booker' as const, locale, active: true };

/** Adds the user to the routes that were ticked, and takes him off those that were unticked. */
function assignRoutes(userId: Id, routes: Route[], before: Id[], wanted: Id[]): Draft[] {
  return routes
    .filter(({ id }) => before.includes(id) !== wanted.includes(id))
    .flatMap((route) => {
      const others = route.userIds.filter((id) => id !== userId);
      const userIds = wanted.includes(route.id) ? [...others, userId] : others;
      return saveRecord('routes', route.id, { userIds }, route);
    });
}

function UserForm({
  id,
  record,
  ...props
}: EditorProps<'users'> & { routeIds: Id[] }): ReactElement {
  const t = useText();
  const send = useCommands();
  const returnToList = useReturnTo('/users');
  const [before] = useState(props.routeIds);

  async function submit({ routeIds, password, ...fields }: Values): Promise<void> {
    const user = saveRecord('users', id, { ...fields, email: fields.email.toLowerCase() }, record);
    await send([...user, ...assignRoutes(id, await readAll('routes'), before, routeIds)]);
    if (password) await setPassword(id, password);
  }

  const roles = ROLES.map((role) => ({ id: role, name: t(`users.${role}`) }));
  const languages = LOCALES.map((code) => ({ id: code, name: LANGUAGE_NAMES[code] }));
  return (
    <PageForm<Values>
      defaultValues={{ ...valuesOf(BLANK, record), routeIds: before, password: null }}
      submit={submit}
      onDone={returnToList}
    >
      <Section title={t('users.person')} hint={t('users.roleHint')}>
        <Row>
          <WordsInput source="name" label={t('kit.name')} isRequired autoFocus={!record} />
          <WordsInput
            source="email"
            kind="email"
            label={t('users.email')}
            hint={t('users.emailHint')}
            isRequired
          />
        </Row>
        <Row>
          <ChoiceInput source="role" label={t('users.role')} choices={roles} isRequired />
          <ChoiceInput source="locale" label={t('users.language')} choices={languages} isRequired />
        </Row>
        <PickManyInput list="routes" source="routeIds" label={t('routes.title')} />
        {record ? (
          <SwitchInput source="active" label={t('kit.active')} hint={t('users.activeHint')} />
        ) : (
          <NewPasswordInput hint={t('users.firstPasswordHint')} />
        )}
      </Section>
    </PageForm>
  );
}

function UserEditor({ id, record }: EditorProps<'users'>): ReactElement {
  const t = useText();
  const routes = useQuery({
    queryKey: ['routesOf', id],
    queryFn: () => readAll('routes'),
    gcTime: 0,
  });
  const idsOfOwn = (all: Route[]): Id[] =>
    all.filter(({ userIds }) => userIds.includes(id)).map((route) => route.id);
  return (
    <Page title={record?.name ?? t('users.add')} backTo="/users">
      <Loaded query={routes}>
        {(all) => <UserForm id={id} record={record} routeIds={idsOfOwn(all)} />}
      </Loaded>
      {record && <AccessSections userId={id} />}
    </Page>
  );
}

export default function UserPage(): ReactElement {
  return <RecordPage list="users" editor={UserEditor} />;
}
