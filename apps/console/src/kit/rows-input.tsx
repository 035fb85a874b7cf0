import AddIcon from '@mui/icons-material/Add';
import DeleteIcon from '@mui/icons-material/DeleteOutlined';
import Box from '@mui/material/Box';
import Button from '@mui/material/Button';
import IconButton from '@mui/material/IconButton';
import type { ReactElement, ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useText } from '../i18n/use-text';

const ROW = {
  display: 'flex',
  flexWrap: { xs: 'wrap', sm: 'nowrap' },
  columnGap: 1.5,
  alignItems: 'flex-start',
};

interface RowsInputProps {
  source: string;
  /** What a new row starts as. */
  blank: object;
  addLabel: string;
  min?: number;
  max: number;
  /** One row's inputs. `path('name')` gives the source of that row's `name`. */
  children: (path: (field: string) => string) => ReactNode;
}

/** An array of objects, one line of inputs for each. */
export function RowsInput(props: RowsInputProps): ReactElement {
  const { source, blank, addLabel, min = 0, max, children } = props;
  const t = useText();
  const { fields, append, remove } = useFieldArray({ name: source });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Box key={id} role="group" sx={ROW}>
          {children((field) => `${source}.${index}.${field}`)}
          <IconButton
            aria-label={t('kit.removeRow', { number: index + 1 })}
            disabled={fields.length <= min}
            onClick={() => remove(index)}
            sx={{ alignSelf: 'center' }}
          >
            <DeleteIcon />
          </IconButton>
        </Box>
      ))}
      <Button
        variant="outlined"
        size="small"
        startIcon={<AddIcon />}
        disabled={fields.length >= max}
        onClick={() => append(blank)}
      >
        {addLabel}
      </Button>
    </>
  );
}
