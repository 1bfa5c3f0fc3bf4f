import { createContext, useCallback, useEffect, useState, use, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { SECOND_MS } from '@/core/time';

import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 5 * SECOND_MS;

type ShowToast = (message: string) => void;

const ShowToastContext = createContext<ShowToast | null>(null);
const ToastMessageContext = createContext<string | undefined>(undefined);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  // An object, so that repeating a message restarts the timer.
  const [toast, setToast] = useState<{ message: string }>();

  const showToast = useCallback((message: string) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastMessageContext value={toast?.message}>{children}</ToastMessageContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext);
}

export function useToastMessage(): string | undefined {
  return use(ToastMessageContext);
}
