import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ReasonSheet, useToast } from '../../ui';

interface VoidButtonProps {
  label: string;
  number: string;
  /** Resolves to null when a rule refuses. */
  onVoid(reason: string): Promise<unknown>;
}

export function VoidButton({ label, number, onVoid }: VoidButtonProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const reasons = (['wrongShop', 'wrongAmount', 'twice'] as const).map((key) =>
    t(`documents.void.${key}`),
  );

  async function confirm(reason: string): Promise<void> {
    const voided = await onVoid(reason);
    setAsking(false);
    if (voided) toast(t('documents.void.done'), 'good');
  }

  return (
    <>
      <Button kind="danger" icon="cancel" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ReasonSheet
          danger
          title={t('documents.void.title', { number })}
          message={t('documents.void.message')}
          suggestions={reasons}
          confirmLabel={label}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
