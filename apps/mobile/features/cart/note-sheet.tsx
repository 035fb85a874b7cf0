import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button, Sheet, TextField, useForm, useRules } from '../../ui';

interface NoteSheetProps {
  note: string;
  onSave: (note: string) => void;
  onClose: () => void;
}

export function NoteSheet({ note, onSave, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm(object({ note: useRules().text() }), {
    note,
  });
  const save = handleSubmit((values) => {
    onSave(values.note);
    onClose();
  });
  return (
    <Sheet
      title={t('cart.addNote')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('ui.save')} onPress={save} />}
    >
      <TextField
        autoFocus
        control={control}
        name="note"
        label={t('ui.note')}
        onSubmitEditing={() => void save()}
      />
    </Sheet>
  );
}
