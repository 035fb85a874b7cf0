import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { Answers } from './confirm';
import { useDiscardQuestion } from './leave-guard';
import { Notice } from './notice';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';

interface SheetProps extends SheetFrameProps {
  /** Holds typed text, so closing asks first. */
  dirty?: boolean;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({ dirty, onClose, footer, ...frame }: SheetProps): ReactElement {
  const [asking, setAsking] = useState(false);
  const question = useDiscardQuestion();

  function ask(): void {
    Keyboard.dismiss();
    setAsking(true);
  }

  // Asked in the footer and not in a second sheet, since iOS shows one modal at a time.
  const answers = (
    <>
      <Notice message={question.title} />
      <Answers {...question} onAnswer={(discard) => (discard ? onClose() : setAsking(false))} />
    </>
  );
  return (
    <SheetFrame {...frame} onClose={dirty ? ask : onClose} footer={asking ? answers : footer} />
  );
}
