import Button, { type ButtonProps } from '@mui/material/Button';
import { useState, type ReactElement, type ReactNode } from 'react';

interface DialogButtonProps extends Omit<ButtonProps, 'children' | 'onClick'> {
  label: ReactNode;
  /** Draws the dialog afresh at each opening, so that each has its own ids and values. */
  children: (close: () => void) => ReactNode;
}

export function DialogButton({ label, children, ...button }: DialogButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        {...button}
        onClick={(event) => {
          event.stopPropagation();
          setOpen(true);
        }}
      >
        {label}
      </Button>
      {open && children(() => setOpen(false))}
    </>
  );
}
