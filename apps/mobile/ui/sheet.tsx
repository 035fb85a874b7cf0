import { type ReactElement, useState } from 'react';
import { ConfirmSheet } from './confirm';
import { useDiscardQuestion } from './leave-guard';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';

interface SheetProps extends SheetFrameProps {
  /** Holds typed text, so closing asks first. */
  dirty?: boolean;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({ dirty, onClose, children, ...frame }: SheetProps): ReactElement {
  const [asking, setAsking] = useState(false);
  const question = useDiscardQuestion();
  return (
    <SheetFrame {...frame} onClose={dirty ? () => setAsking(true) : onClose}>
      {children}
      {asking && (
        <ConfirmSheet
          {...question}
          onAnswer={(discard) => (discard ? onClose() : setAsking(false))}
        />
      )}
    </SheetFrame>
  );
}
