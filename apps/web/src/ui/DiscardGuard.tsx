import {useDiscardPrompt} from '@counterfoil/client/features/prompts';
import {useCallback, useEffect, useEffectEvent} from 'react';
import {useBeforeUnload, useBlocker} from 'react-router';
import {useUpdateBlocker} from '../update/updateLock';
import {useConfirm} from './ConfirmProvider';

export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  const prompt = useDiscardPrompt();
  return () => confirm(prompt);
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
