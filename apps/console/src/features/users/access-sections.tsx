import type { Id } from '@fob/domain';
import type { SessionInfo } from '@fob/protocol';
import List from '@mui/material/List';
import ListItem from '@mui/material/ListItem';
import ListItemText from '@mui/material/ListItemText';
import Typography from '@mui/material/Typography';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import {
  CopyText,
  DialogButton,
  FormDialog,
  Loaded,
  Section,
  Status,
  useFormats,
  useText,
  WordsInput,
} from '../../kit';
import { endSession, makeToken, readAccess } from './access';
import { PasswordActions } from './password-actions';

interface SessionRowProps {
  session: SessionInfo;
  onChange: () => void;
}

function SessionRow({
  session: { id, kind, label, createdAt, usedAt },
  onChange,
}: SessionRowProps): ReactElement {
  const t = useText();
  const { dateTime } = useFormats();
  const end = t(kind === 'token' ? 'users.revoke' : 'users.signOut');
  return (
    <ListItem disableGutters divider>
      <ListItemText
        primary={
          <>
            {t(`users.${kind}`)} · <bdi>{label}</bdi>
          </>
        }
        secondary={t('users.sessionDates', { since: dateTime(createdAt), used: dateTime(usedAt) })}
      />
      <DialogButton label={end} color="error" size="small">
        {(close) => (
          <FormDialog
            title={end}
            text={t(`users.${kind}End`)}
            submit={() => endSession(id)}
            submitLabel={end}
            doneText={t('users.ended')}
            danger
            onDone={onChange}
            onClose={close}
          />
        )}
      </DialogButton>
    </ListItem>
  );
}

interface SessionListProps {
  sessions: SessionInfo[];
  none: string;
  onChange: () => void;
}

function SessionList({ sessions, none, onChange }: SessionListProps): ReactElement {
  if (sessions.length === 0)
    return <Typography sx={{ color: 'text.secondary' }}>{none}</Typography>;
  return (
    <List disablePadding>
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} onChange={onChange} />
      ))}
    </List>
  );
}

function NewToken({ userId, onChange }: { userId: Id; onChange: () => void }): ReactElement {
  const t = useText();
  const [token, setToken] = useState<string | null>(null);
  return (
    <>
      <DialogButton label={t('users.addToken')} variant="outlined" size="small" sx={{ mt: 1 }}>
        {(close) => (
          <FormDialog<{ label: string }>
            title={t('users.addToken')}
            submit={async ({ label }) => setToken((await makeToken(userId, label)).token)}
            onDone={onChange}
            onClose={close}
          >
            <WordsInput source="label" label={t('users.tokenLabel')} isRequired autoFocus />
          </FormDialog>
        )}
      </DialogButton>
      {token && (
        <CopyText label={t('users.newToken')} text={token} hint={t('users.newTokenHint')} />
      )}
    </>
  );
}

/** How a user gets in: his password, where he is signed in, and his tokens. */
export function AccessSections({ userId }: { userId: Id }): ReactElement {
  const t = useText();
  const access = useQuery({ queryKey: ['access', userId], queryFn: () => readAccess(userId) });
  const refresh = (): void => void access.refetch();
  return (
    <Loaded query={access}>
      {({ hasPassword, sessions }) => (
        <>
          <Section title={t('users.password')}>
            <Status
              tone={hasPassword ? 'good' : 'waiting'}
              label={t(hasPassword ? 'users.hasPassword' : 'users.noPassword')}
            />
            <PasswordActions userId={userId} onChange={refresh} />
          </Section>
          <Section title={t('users.sessions')} hint={t('users.sessionsHint')}>
            <SessionList
              sessions={sessions.filter(({ kind }) => kind !== 'token')}
              none={t('users.noSessions')}
              onChange={refresh}
            />
          </Section>
          <Section title={t('users.tokens')} hint={t('users.tokensHint')}>
            <SessionList
              sessions={sessions.filter(({ kind }) => kind === 'token')}
              none={t('users.noTokens')}
              onChange={refresh}
            />
            <NewToken userId={userId} onChange={refresh} />
          </Section>
        </>
      )}
    </Loaded>
  );
}
