import {
  createContext,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useRequiredContext} from '../hooks/useRequiredContext';
import {createLazyComponent} from './lazyComponents';
import type {ToastEntry, ToastOptions} from './ToastViewport';

const ToastViewport = createLazyComponent(
  async () => (await import('./ToastViewport')).ToastViewport,
);

type ShowToast = (message: string, options?: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

/** Shows one toast at a time; a new one replaces the previous one. */
export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const [toast, setToast] = useState<ToastEntry | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, options) =>
      setToast(previous => ({
        ...options,
        message,
        id: (previous?.id ?? 0) + 1,
      })),
    [],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <ToastViewport toast={toast} />}
    </ToastContext>
  );
}
