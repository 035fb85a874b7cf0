import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type Question, useConfirm } from './confirm';

export function useDiscardQuestion(): Question {
  const { t } = useTranslation();
  return {
    title: t('ui.discard.title'),
    message: t('ui.discard.message'),
    confirmLabel: t('ui.discard.confirm'),
    cancelLabel: t('ui.discard.keep'),
    danger: true,
  };
}

/**
 * Asks before a screen with typed text is left, by any kind of "back".
 * Returns the function to call once the text is saved, before navigating away.
 */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const question = useDiscardQuestion();
  const saved = useRef(false);

  usePreventRemove(dirty, ({ data }) => {
    if (saved.current) return navigation.dispatch(data.action);
    void confirm(question).then((discard) => {
      if (discard) navigation.dispatch(data.action);
    });
  });

  return () => {
    saved.current = true;
  };
}
