import { useCallback, useState } from 'react';

export interface ModalState<Subject> {
  isVisible: boolean;
  /** Outlasts `close`, so that the modal keeps its text during the closing animation. */
  subject: Subject | undefined;
  open: (subject: Subject) => void;
  close: () => void;
}

/** The state of a dialog or sheet, with the item that it was opened for. */
export function useModal<Subject = void>(): ModalState<Subject> {
  const [state, setState] = useState<{ isVisible: boolean; subject?: Subject }>({
    isVisible: false,
  });
  const open = useCallback((subject: Subject) => setState({ isVisible: true, subject }), []);
  const close = useCallback(() => setState((previous) => ({ ...previous, isVisible: false })), []);
  return { isVisible: state.isVisible, subject: state.subject, open, close };
}
