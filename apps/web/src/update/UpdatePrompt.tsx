import {useClient} from '@counterfoil/client/app';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRegisterSW} from 'virtual:pwa-register/react';
import {Button} from '../ui';
import {isUpdateAllowed, waitUntilUpdateIsAllowed} from './updateLock';

/** A counter stays open for days, and a browser checks for updates only on a page load. */
const UPDATE_CHECK_INTERVAL_MS = 3_600_000;

function scheduleUpdateChecks(
  registration: ServiceWorkerRegistration | undefined,
): void {
  // update() rejects while offline; the next check retries.
  setInterval(
    () => registration?.update().catch(() => {}),
    UPDATE_CHECK_INTERVAL_MS,
  );
}

/** Registers the service worker, and offers a new version once no tab has an open bill or an unsaved form. */
export function UpdatePrompt(): ReactElement | null {
  const {t} = useTranslation('web');
  const client = useClient();
  const [isVisible, setIsVisible] = useState(false);
  const [isBlocked, setIsBlocked] = useState(false);

  async function reloadPage(): Promise<void> {
    await waitUntilUpdateIsAllowed();
    await client.stopWriting();
    location.reload();
  }

  const {updateServiceWorker} = useRegisterSW({
    onRegisteredSW: (_scriptUrl, registration) =>
      scheduleUpdateChecks(registration),
    onNeedRefresh: async () => {
      navigator.serviceWorker.oncontrollerchange = reloadPage;
      await waitUntilUpdateIsAllowed();
      setIsVisible(true);
    },
    // The plugin's own reload skips the tab that installed the first service worker.
    onNeedReload: () => {},
  });

  async function applyUpdate(): Promise<void> {
    if (await isUpdateAllowed()) {
      await updateServiceWorker();
    } else {
      setIsBlocked(true);
      await waitUntilUpdateIsAllowed();
      setIsBlocked(false);
    }
  }

  if (!isVisible) {
    return null;
  }
  return (
    <div
      role="status"
      className="popup fixed inset-x-3 z-30 mx-auto flex max-w-sm flex-wrap items-center justify-between gap-2 py-2 pr-2 pl-3 max-lg:bottom-3 lg:top-3 print:hidden">
      <p className="font-bold">{t('update.available')}</p>
      {isBlocked && (
        <p className="order-last w-full text-xs text-warning">
          {t('update.blocked')}
        </p>
      )}
      <div className="flex gap-2">
        <Button size="small" variant="primary" onClick={applyUpdate}>
          {t('update.apply')}
        </Button>
        <Button size="small" onClick={() => setIsVisible(false)}>
          {t('update.later')}
        </Button>
      </div>
    </div>
  );
}
