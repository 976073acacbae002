import type {Confirm} from '@counterfoil/client/features/prompts';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {AccessibilityInfo, Keyboard} from 'react-native';
import type {Tone} from '../../context/ThemeContext';
import {ConfirmDialog, type ConfirmDialogProps} from './ConfirmDialog';
import {Toast, type ToastProps} from './Toast';

const SUCCESS_TOAST_DURATION_MS = 2500;
const TOAST_DURATION_MS = 5000;

interface FeedbackActions {
  showToast(message: string, tone?: Tone): void;
  confirm: Confirm;
  registerOutlet(outletId: string): () => void;
}

interface FeedbackState {
  toast?: ToastProps;
  dialog?: ConfirmDialogProps;
  activeOutletId?: string;
}

const ActionsContext = createContext<FeedbackActions | null>(null);
const StateContext = createContext<FeedbackState>({});

function useFeedbackActions(): FeedbackActions {
  const actions = useContext(ActionsContext);
  if (!actions) {
    throw new Error(
      'useToast and useConfirm must be called inside FeedbackProvider',
    );
  }
  return actions;
}

export function useToast(): FeedbackActions['showToast'] {
  return useFeedbackActions().showToast;
}

export function useConfirm(): FeedbackActions['confirm'] {
  return useFeedbackActions().confirm;
}

export function FeedbackProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [toast, setToast] = useState<ToastProps>();
  const [dialog, setDialog] = useState<ConfirmDialogProps>();
  const [outletIds, setOutletIds] = useState<string[]>([]);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(undefined),
      toast.tone === 'success' ? SUCCESS_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo<FeedbackActions>(
    () => ({
      showToast: (message, tone = 'success') => setToast({message, tone}),
      confirm: options =>
        new Promise(resolve => {
          Keyboard.dismiss();
          setDialog({
            ...options,
            onResolve: isConfirmed => {
              setDialog(undefined);
              resolve(isConfirmed);
            },
          });
        }),
      registerOutlet: outletId => {
        setOutletIds(ids => [...ids, outletId]);
        return () => setOutletIds(ids => ids.filter(id => id !== outletId));
      },
    }),
    [],
  );

  return (
    <ActionsContext value={actions}>
      <StateContext value={{toast, dialog, activeOutletId: outletIds.at(-1)}}>
        {children}
        <FeedbackOutlet />
      </StateContext>
    </ActionsContext>
  );
}

/**
 * Renders the toast and the dialog if it is the most recently mounted outlet.
 * Every Modal needs one: it covers the root view, and iOS presents a second
 * Modal only from inside the first.
 */
export function FeedbackOutlet(): ReactElement | null {
  const outletId = useId();
  const {registerOutlet} = useFeedbackActions();
  const {toast, dialog, activeOutletId} = useContext(StateContext);
  useEffect(() => registerOutlet(outletId), [registerOutlet, outletId]);

  if (outletId !== activeOutletId) {
    return null;
  }
  return (
    <>
      {toast && <Toast {...toast} />}
      {dialog && <ConfirmDialog {...dialog} />}
    </>
  );
}
