import Box from '@mui/material/Box';
import Button from '@mui/material/Button';
import FormHelperText from '@mui/material/FormHelperText';
import Stack from '@mui/material/Stack';
import { useRef, useState, type ChangeEvent, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useText } from '../../kit';
import { TILE_RADIUS } from '../../theme/tokens';
import { MAX_LOGO_FILE_MB, shrinkLogo } from './shrink-logo';

// White in the dark theme too, as on paper.
const PREVIEW = {
  height: 88,
  maxWidth: 240,
  objectFit: 'contain',
  p: 1,
  bgcolor: 'white',
  border: 1,
  borderColor: 'divider',
  borderRadius: TILE_RADIUS,
};

export function LogoInput(): ReactElement {
  const t = useText();
  const { field } = useController<{ logoUrl: string | null }>({ name: 'logoUrl' });
  const [complaint, setComplaint] = useState<string | null>(null);
  const picker = useRef<HTMLInputElement>(null);

  async function take({ target }: ChangeEvent<HTMLInputElement>): Promise<void> {
    const file = target.files?.[0];
    // So that choosing the same file again is noticed.
    target.value = '';
    if (!file) return;
    if (file.size > MAX_LOGO_FILE_MB * 1e6) {
      return setComplaint(t('company.logoTooLarge', { megabytes: MAX_LOGO_FILE_MB }));
    }
    const dataUrl = await shrinkLogo(file).catch(() => null);
    setComplaint(dataUrl ? null : t('company.notAPicture'));
    if (dataUrl) field.onChange(dataUrl);
  }

  return (
    <>
      <Stack direction="row" sx={{ gap: 2, alignItems: 'center', flexWrap: 'wrap' }}>
        {field.value && (
          <Box component="img" src={field.value} alt={t('company.logo')} sx={PREVIEW} />
        )}
        <Button variant="outlined" onClick={() => picker.current?.click()}>
          {t('company.chooseLogo')}
        </Button>
        {field.value && (
          <Button color="error" onClick={() => field.onChange(null)}>
            {t('kit.remove')}
          </Button>
        )}
      </Stack>
      <input
        ref={picker}
        type="file"
        accept="image/png,image/jpeg,image/webp"
        hidden
        onChange={(event) => void take(event)}
      />
      {complaint && (
        <FormHelperText error role="alert">
          {complaint}
        </FormHelperText>
      )}
    </>
  );
}
