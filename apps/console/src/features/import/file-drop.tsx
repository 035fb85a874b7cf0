import FileIcon from '@mui/icons-material/TableChartOutlined';
import { IMPORT_LIMITS } from '@fob/protocol';
import Alert from '@mui/material/Alert';
import Button from '@mui/material/Button';
import Stack from '@mui/material/Stack';
import Typography from '@mui/material/Typography';
import { type ChangeEvent, type DragEvent, type ReactElement, useRef, useState } from 'react';
import { Arch, newId, useFormats, useText } from '../../kit';
import { TILE_RADIUS } from '../../theme/tokens';
import type { ChosenFile } from './send-import';

const LIMIT_MB = IMPORT_LIMITS.fileBytes / 2 ** 20;

interface FileDropProps {
  file: ChosenFile | undefined;
  onChoose: (file: ChosenFile | undefined) => void;
}

export function FileDrop({ file, onChoose }: FileDropProps): ReactElement {
  const t = useText();
  const formats = useFormats();
  const input = useRef<HTMLInputElement>(null);
  const [refusal, setRefusal] = useState<string>();
  const [hovered, setHovered] = useState(false);
  const limit = formats.number(LIMIT_MB);

  async function take(picked: File | undefined): Promise<void> {
    if (!picked) return;
    const tooLarge = picked.size > IMPORT_LIMITS.fileBytes;
    const bytes = tooLarge ? undefined : await picked.arrayBuffer().catch(() => undefined);
    setRefusal(
      bytes ? undefined : t(tooLarge ? 'import.file_too_large' : 'import.cannotOpen', { limit }),
    );
    onChoose(bytes && { id: newId(), name: picked.name, bytes });
  }

  function onPick({ target }: ChangeEvent<HTMLInputElement>): void {
    void take(target.files?.[0]);
    // So that the same file, once corrected, can be picked again.
    target.value = '';
  }

  function onDrag(event: DragEvent): void {
    event.preventDefault();
    setHovered(event.type === 'dragover');
    if (event.type === 'drop') void take(event.dataTransfer.files[0]);
  }

  return (
    <>
      <Stack
        direction="row"
        onDragOver={onDrag}
        onDragLeave={onDrag}
        onDrop={onDrag}
        sx={{
          alignItems: 'center',
          flexWrap: 'wrap',
          gap: 2,
          p: file ? 1.5 : 3,
          border: '2px dashed',
          borderColor: hovered ? 'primary.main' : 'divider',
          borderRadius: TILE_RADIUS,
        }}
      >
        <Arch widthPx={48}>
          <FileIcon />
        </Arch>
        <Stack sx={{ flex: '1 1 200px', minWidth: 0, overflowWrap: 'anywhere' }}>
          <Typography sx={{ fontWeight: 800 }}>
            {file ? <bdi>{file.name}</bdi> : t('import.drop')}
          </Typography>
          {!file && (
            <Typography variant="caption" sx={{ color: 'text.secondary' }}>
              {t('import.limits', { limit, rows: formats.number(IMPORT_LIMITS.rows) })}
            </Typography>
          )}
        </Stack>
        <Button variant={file ? 'outlined' : 'contained'} onClick={() => input.current?.click()}>
          {t(file ? 'import.chooseAnother' : 'import.choose')}
        </Button>
        <input
          ref={input}
          hidden
          type="file"
          accept=".csv,.tsv,.txt,.xlsx,.xls"
          onChange={onPick}
        />
      </Stack>
      {refusal && (
        <Alert severity="error" sx={{ mt: 1 }}>
          {refusal}
        </Alert>
      )}
    </>
  );
}
