import { mdiClose } from '@mdi/js';
import type { ComponentChildren } from 'preact';
import { useId, useLayoutEffect, useRef } from 'preact/hooks';
import { tCommon } from '../localization';
import { IconButton } from './Button';
import './Dialog.css';

/** Opens a `<dialog>` as a modal while it is mounted. Closing it returns the focus to its opener. */
export function useModalDialogRef() {
  const dialogRef = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);
  return dialogRef;
}

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ComponentChildren;
}

/** A modal that is open while rendered: a bottom sheet on phones, centred on wider screens. */
export function Dialog({ title, onClose, children }: DialogProps) {
  const dialogRef = useModalDialogRef();
  const titleId = useId();
  return (
    <dialog
      ref={dialogRef}
      class="dialog"
      aria-labelledby={titleId}
      onClose={onClose}
      onClick={(event) => {
        const isBackdropClick = event.target === event.currentTarget;
        if (isBackdropClick) onClose();
      }}
    >
      <div class="dialog__content stack">
        <div class="dialog__heading">
          <h2 id={titleId}>{title}</h2>
          <IconButton label={tCommon('close')} iconPath={mdiClose} onClick={onClose} />
        </div>
        {children}
      </div>
    </dialog>
  );
}
