import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { SheetFrame } from './sheet-frame';
import { Text } from './text';

export interface Question {
  title: string;
  message?: string;
  /** Shown under the message, such as a list of what would be lost. */
  details?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

interface AskedQuestion extends Question {
  onAnswer: (confirmed: boolean) => void;
}

export function Answers({
  confirmLabel,
  cancelLabel,
  danger,
  onAnswer,
}: AskedQuestion): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Button
        kind={danger ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => onAnswer(true)}
      />
      <Button
        kind="secondary"
        label={cancelLabel ?? t('ui.cancel')}
        onPress={() => onAnswer(false)}
      />
    </>
  );
}

function ConfirmSheet(question: AskedQuestion): ReactElement {
  const { title, message, details, onAnswer } = question;
  return (
    <SheetFrame title={title} onClose={() => onAnswer(false)} footer={<Answers {...question} />}>
      {!!message && <Text color="inkSoft">{message}</Text>}
      {details}
    </SheetFrame>
  );
}

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [waiting, setWaiting] = useState<AskedQuestion[]>([]);
  const confirm = useCallback<Confirm>(
    (question) =>
      new Promise((resolve) => {
        function onAnswer(confirmed: boolean): void {
          setWaiting((all) => all.filter((asked) => asked.onAnswer !== onAnswer));
          resolve(confirmed);
        }
        setWaiting((all) => [...all, { ...question, onAnswer }]);
      }),
    [],
  );
  return (
    <ConfirmContext value={confirm}>
      {children}
      {waiting[0] && <ConfirmSheet {...waiting[0]} />}
    </ConfirmContext>
  );
}

/** Asks a yes-or-no question. Close any `Sheet` first: iOS shows one modal at a time. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a UiProvider above it');
  return confirm;
}
