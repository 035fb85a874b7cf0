import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button } from './button';
import { Chip } from './chip';
import { TextField } from './form/fields';
import { useRules } from './form/rules';
import { useForm } from './form/use-form';
import { Sheet } from './sheet';
import { Inline } from './stack';
import { Text } from './text';

interface ReasonSheetProps {
  title: string;
  message?: string;
  /** The usual reasons, each of which fills the field with one tap. */
  suggestions?: readonly string[];
  confirmLabel: string;
  danger?: boolean;
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks why, before something is skipped, cancelled or voided. */
export function ReasonSheet({
  title,
  message,
  suggestions = [],
  confirmLabel,
  danger,
  onConfirm,
  onClose,
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const rules = useRules();
  const { control, handleSubmit, setValue } = useForm(object({ reason: rules.requiredText() }), {
    reason: '',
  });
  const typed = useWatch({ control, name: 'reason' });
  const confirm = handleSubmit(({ reason }) => onConfirm(reason));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      dirty={typed !== '' && !suggestions.includes(typed)}
      footer={
        <Button kind={danger ? 'danger' : 'primary'} label={confirmLabel} onPress={confirm} />
      }
    >
      {!!message && <Text color="inkSoft">{message}</Text>}
      <Inline wrap>
        {suggestions.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            selected={reason === typed}
            onPress={() => setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </Inline>
      <TextField control={control} name="reason" label={t('ui.reason')} />
    </Sheet>
  );
}
