import type {
  Confirm,
  ConfirmPrompt,
} from '@counterfoil/client/features/prompts';
import {
  createContext,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {useRequiredContext} from '../hooks/useRequiredContext';
import {Button} from './Button';
import {createLazyComponent} from './lazyComponents';

const Dialog = createLazyComponent(
  async () => (await import('./Dialog')).Dialog,
);

interface ConfirmRequest extends ConfirmPrompt {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}

export function ConfirmProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const confirm = useCallback<Confirm>(
    prompt => new Promise(resolve => setRequest({...prompt, resolve})),
    [],
  );

  function resolveRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog
          role="alertdialog"
          size="small"
          title={request.title}
          description={request.message}
          onClose={() => resolveRequest(false)}
          footer={
            <>
              <Button onClick={() => resolveRequest(false)}>
                {request.cancelLabel ?? t('actions.cancel')}
              </Button>
              <Button
                variant={request.isDestructive ? 'danger' : 'primary'}
                onClick={() => resolveRequest(true)}>
                {request.confirmLabel}
              </Button>
            </>
          }
        />
      )}
    </ConfirmContext>
  );
}
