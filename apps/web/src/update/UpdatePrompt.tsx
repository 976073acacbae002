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
      className="popup fixed bottom-24 left-3 z-30 w-54 p-3 print:hidden">
      <p className="font-bold">{t('update.available')}</p>
      {isBlocked && (
        <p className="mt-1 text-xs text-warning">{t('update.blocked')}</p>
      )}
      <div className="mt-2 flex flex-wrap gap-2 *:grow">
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
