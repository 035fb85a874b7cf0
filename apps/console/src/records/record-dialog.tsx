import type { EditableFields, EditableTable, Id } from '@fob/domain';
import AddIcon from '@mui/icons-material/Add';
import { useState, type ReactElement, type ReactNode } from 'react';
import { CommandDialog, DialogButton, newId, useText, type Unfilled } from '../kit';
import { saveRecord, valuesOf } from './save-record';

interface NamedRow {
  id: Id;
  name: string;
}

/** A small record, edited in a dialog over its list. */
export interface RecordSheet<T extends EditableTable> {
  table: T;
  blank: Unfilled<EditableFields<T>> & object;
  addLabel: string;
  /** What else goes when the record is removed. */
  removeHint?: string;
  inputs: ReactNode;
}

interface RecordDialogProps<T extends EditableTable> {
  sheet: RecordSheet<T>;
  record?: NamedRow;
  onClose: () => void;
}

function RecordDialog<T extends EditableTable>(props: RecordDialogProps<T>): ReactElement {
  const { sheet, onClose } = props;
  const [record] = useState(props.record);
  const [id] = useState(() => record?.id ?? newId());
  return (
    <CommandDialog<EditableFields<T>>
      title={record?.name ?? sheet.addLabel}
      defaultValues={valuesOf(sheet.blank, record)}
      commands={(values) => saveRecord(sheet.table, id, values, record)}
      onClose={onClose}
    >
      {sheet.inputs}
    </CommandDialog>
  );
}

export function AddRecordButton<T extends EditableTable>(props: {
  sheet: RecordSheet<T>;
}): ReactElement {
  return (
    <DialogButton label={props.sheet.addLabel} variant="contained" startIcon={<AddIcon />}>
      {(close) => <RecordDialog sheet={props.sheet} onClose={close} />}
    </DialogButton>
  );
}

interface RemoveButtonProps {
  table: EditableTable;
  record: NamedRow;
  hint?: string;
  onDone?: () => void;
}

export function RemoveButton({ table, record, hint, onDone }: RemoveButtonProps): ReactElement {
  const t = useText();
  return (
    <DialogButton label={t('kit.remove')} color="error" size="small">
      {(close) => (
        <CommandDialog
          title={t('kit.removeTitle', { name: record.name })}
          text={hint ?? t('kit.removeHint')}
          commands={() => ({ kind: 'record.remove', payload: { table, id: record.id } })}
          submitLabel={t('kit.remove')}
          doneText={t('kit.removed')}
          danger
          onDone={onDone}
          onClose={close}
        />
      )}
    </DialogButton>
  );
}

export function RecordActions<T extends EditableTable>(
  props: Omit<RecordDialogProps<T>, 'onClose'> & { record: NamedRow },
): ReactElement {
  const t = useText();
  return (
    <>
      <DialogButton label={t('kit.edit')} size="small">
        {(close) => <RecordDialog {...props} onClose={close} />}
      </DialogButton>
      <RemoveButton table={props.sheet.table} record={props.record} hint={props.sheet.removeHint} />
    </>
  );
}
