import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastContent } from '../components/Toast';
import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 4000;
const TOAST_WITH_ACTION_DURATION_MS = 8000;

type ShowToast = (toast: ToastContent) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const dismissToast = useCallback(() => setToast(null), []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? TOAST_WITH_ACTION_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(dismissToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={dismissToast} />}
    </ToastContext>
  );
}

/** Returns a stable function. A new toast replaces the one on screen. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
