import type { EpochMs, Id } from '@fob/domain';
import { PASSWORD_CHARS } from '@fob/protocol';
import Button from '@mui/material/Button';
import Stack from '@mui/material/Stack';
import { useState, type ReactElement } from 'react';
import { maxLength, minLength, PasswordInput } from 'react-admin';
import {
  CopyText,
  DialogButton,
  FormDialog,
  inputProps,
  useAction,
  useFormats,
  useText,
  type FieldProps,
} from '../../kit';
import { makePasswordLink, setPassword } from './access';

export function NewPasswordInput(field: Omit<FieldProps, 'source' | 'label'>): ReactElement {
  const t = useText();
  const checks = [minLength(PASSWORD_CHARS.min), maxLength(PASSWORD_CHARS.max)];
  const props = inputProps({ ...field, source: 'password', label: t('users.password') }, ...checks);
  return <PasswordInput {...props} autoComplete="new-password" />;
}

interface PasswordActionsProps {
  userId: Id;
  onChange: () => void;
}

export function PasswordActions({ userId, onChange }: PasswordActionsProps): ReactElement {
  const t = useText();
  const formats = useFormats();
  const [link, setLink] = useState<{ url: string; expiresAt: EpochMs } | null>(null);
  const makeLink = useAction(async () => setLink(await makePasswordLink(userId)));
  return (
    <>
      <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap', mt: 1 }}>
        <DialogButton label={t('users.setPassword')} variant="outlined" size="small">
          {(close) => (
            <FormDialog<{ password: string }>
              title={t('users.setPassword')}
              text={t('users.setPasswordHint')}
              submit={({ password }) => setPassword(userId, password)}
              onDone={onChange}
              onClose={close}
            >
              <NewPasswordInput isRequired autoFocus />
            </FormDialog>
          )}
        </DialogButton>
        <Button
          variant="outlined"
          size="small"
          loading={makeLink.busy}
          onClick={() => makeLink.run()}
        >
          {t('users.makeLink')}
        </Button>
      </Stack>
      {link && (
        <CopyText
          label={t('users.link')}
          text={link.url}
          hint={t('users.linkHint', { until: formats.dateTime(link.expiresAt) })}
        />
      )}
    </>
  );
}
