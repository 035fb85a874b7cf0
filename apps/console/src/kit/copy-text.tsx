import Button from '@mui/material/Button';
import TextField from '@mui/material/TextField';
import type { ReactElement } from 'react';
import { useText } from '../i18n/use-text';
import { useAction } from './use-action';

interface CopyTextProps {
  label: string;
  text: string;
  hint?: string;
}

/** An address or a secret to be passed on. */
export function CopyText({ label, text, hint }: CopyTextProps): ReactElement {
  const t = useText();
  const copy = useAction(() => navigator.clipboard.writeText(text), t('kit.copied'));
  const endAdornment = (
    <Button size="small" onClick={() => copy.run()} sx={{ flex: 'none' }}>
      {t('kit.copy')}
    </Button>
  );
  return (
    <TextField
      label={label}
      value={text}
      helperText={hint}
      onFocus={(event) => event.target.select()}
      slotProps={{ input: { readOnly: true, endAdornment }, htmlInput: { dir: 'ltr' } }}
      sx={{ mt: 2 }}
    />
  );
}
