import Box from '@mui/material/Box';
import Button from '@mui/material/Button';
import Dialog from '@mui/material/Dialog';
import DialogActions from '@mui/material/DialogActions';
import DialogContent from '@mui/material/DialogContent';
import DialogTitle from '@mui/material/DialogTitle';
import Typography from '@mui/material/Typography';
import type { ReactElement, ReactNode } from 'react';
import { useCommands, type Draft } from '../data/use-commands';
import { useText } from '../i18n/use-text';
import { ActionForm, type ActionFormProps } from './action-form';

type FormProps<Values> = Omit<ActionFormProps<Values>, 'layout'>;

type ByCommands<Props, Values> = Omit<Props, 'submit'> & {
  /** What to send, all or none. The ids are the form's business. */
  commands: (values: Values) => Draft | Draft[];
};

const FOOT = {
  position: 'sticky',
  bottom: 0,
  zIndex: 2,
  display: 'flex',
  gap: 1,
  py: 1.5,
  bgcolor: 'background.default',
  borderTop: 1,
  borderColor: 'divider',
};

/** A form that fills its page, with the submit button always in view. */
export function PageForm<Values>(props: FormProps<Values>): ReactElement {
  const layout = (fields: ReactNode, submitButton: ReactNode): ReactNode => (
    <>
      {fields}
      <Box sx={FOOT}>{submitButton}</Box>
    </>
  );
  return <ActionForm {...props} layout={layout} guarded />;
}

export function CommandForm<Values>(props: ByCommands<FormProps<Values>, Values>): ReactElement {
  const send = useCommands();
  return <PageForm {...props} submit={(values: Values) => send(props.commands(values))} />;
}

export interface FormDialogProps<Values> extends FormProps<Values> {
  title: string;
  /** What will happen, above the fields. */
  text?: ReactNode;
  /** Called on cancelling, and after `onDone`. */
  onClose: () => void;
  wide?: boolean;
}

/** Open for as long as it is drawn. Without fields it is a confirmation. */
export function FormDialog<Values>(props: FormDialogProps<Values>): ReactElement {
  const { title, text, onClose, onDone, wide } = props;
  const t = useText();
  const layout = (fields: ReactNode, submitButton: ReactNode): ReactNode => (
    <>
      <DialogTitle>{title}</DialogTitle>
      <DialogContent>
        {text && (
          <Typography component="div" sx={{ mb: 2, color: 'text.secondary' }}>
            {text}
          </Typography>
        )}
        {fields}
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>{t('kit.cancel')}</Button>
        {submitButton}
      </DialogActions>
    </>
  );
  const finish = (): void => {
    onDone?.();
    onClose();
  };
  return (
    <Dialog
      open
      fullWidth
      maxWidth={wide ? 'md' : 'sm'}
      scroll="body"
      // A stray click must not lose what was typed, nor reach a row that opened the dialog.
      onClose={(_event, reason) => reason !== 'backdropClick' && onClose()}
      onClick={(event) => event.stopPropagation()}
    >
      <ActionForm {...props} onDone={finish} layout={layout} />
    </Dialog>
  );
}

export function CommandDialog<Values>(
  props: ByCommands<FormDialogProps<Values>, Values>,
): ReactElement {
  const send = useCommands();
  return <FormDialog {...props} submit={(values: Values) => send(props.commands(values))} />;
}
