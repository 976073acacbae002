import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store';
import {selectUnsyncedCount} from '../outbox';
import type {ConfirmPrompt} from '../prompts';

/** Returns the text of the sign-out confirmation, which mentions any unsynced rows. */
export function useSignOutPrompt(): ConfirmPrompt {
  const {t} = useTranslation(['account', 'common']);
  const count = useAppSelector(selectUnsyncedCount);
  return {
    title: t('signOut.title'),
    message: count > 0 ? t('signOut.unsynced', {count}) : t('signOut.message'),
    confirmLabel: t('common:actions.signOut'),
  };
}
