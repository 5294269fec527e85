import { createContext, useCallback, useContext, useMemo, useState, type ReactNode } from 'react';

interface OpenModals {
  openModalCount: number;
  /** Counts a modal as open until the returned function is called. */
  registerModal?: () => () => void;
}

const OpenModalsContext = createContext<OpenModals>({ openModalCount: 0 });

export function OpenModalsProvider({ children }: { children: ReactNode }) {
  const [openModalCount, setOpenModalCount] = useState(0);
  const registerModal = useCallback(() => {
    setOpenModalCount((count) => count + 1);
    return () => setOpenModalCount((count) => count - 1);
  }, []);
  const value = useMemo(() => ({ openModalCount, registerModal }), [openModalCount, registerModal]);

  return <OpenModalsContext value={value}>{children}</OpenModalsContext>;
}

export function useOpenModals(): OpenModals {
  return useContext(OpenModalsContext);
}
