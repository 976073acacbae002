import {useCallback, useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useBeforeUnload, useBlocker} from 'react-router';
import {useUpdateBlocker} from '../update/updateLock';
import {useConfirm} from './ConfirmProvider';

export function useConfirmDiscard(): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}

/**
 * While mounted, asks before a link, Back or a reload leaves the page, and delays an app update.
 * React Router supports one blocker at a time, so mount it only while a form is dirty.
 */
export function DiscardGuard(): null {
  const confirmDiscard = useConfirmDiscard();
  const blocker = useBlocker(
    ({currentLocation, nextLocation}) =>
      currentLocation.pathname !== nextLocation.pathname,
  );
  useBeforeUnload(useCallback(event => event.preventDefault(), []));
  useUpdateBlocker(true);

  const resolveBlockedNavigation = useEffectEvent(async () => {
    if (await confirmDiscard()) {
      blocker.proceed?.();
    } else {
      blocker.reset?.();
    }
  });

  useEffect(() => {
    if (blocker.state === 'blocked') {
      void resolveBlockedNavigation();
    }
  }, [blocker.state]);

  return null;
}
