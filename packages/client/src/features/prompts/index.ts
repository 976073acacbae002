import {useTranslation} from 'react-i18next';

export interface ConfirmPrompt {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Opens the app's confirmation dialog, and resolves to whether the user confirmed. */
export type Confirm = (prompt: ConfirmPrompt) => Promise<boolean>;

export function useDiscardPrompt(): ConfirmPrompt {
  const {t} = useTranslation('common');
  return {
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
    isDestructive: true,
  };
}
