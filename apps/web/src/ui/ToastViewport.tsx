import {Toast} from 'radix-ui';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoClose} from 'react-icons/io5';
import {Button, IconButton} from './Button';
import {IconBox} from './IconBox';
import {TONE_ICONS, type Tone} from './tones';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

export interface ToastOptions {
  tone?: Tone;
  action?: {label: string; onClick: () => void};
}

export interface ToastEntry extends ToastOptions {
  id: number;
  message: string;
}

function ToastCard({
  message,
  tone = 'success',
  action,
}: ToastEntry): ReactElement {
  const {t} = useTranslation();
  return (
    <Toast.Root
      duration={
        tone === 'success' && !action ? SHORT_DURATION_MS : LONG_DURATION_MS
      }
      className="popup pointer-events-auto flex items-center gap-3">
      <IconBox icon={TONE_ICONS[tone]} tone={tone} />
      <Toast.Description className="min-w-0 flex-1 font-semibold wrap-anywhere">
        {message}
      </Toast.Description>
      {action && (
        <Toast.Action asChild altText={action.label}>
          <Button size="small" onClick={action.onClick}>
            {action.label}
          </Button>
        </Toast.Action>
      )}
      <Toast.Close asChild>
        <IconButton icon={IoClose} label={t('actions.close')} size="small" />
      </Toast.Close>
    </Toast.Root>
  );
}

export function ToastViewport({toast}: {toast: ToastEntry}): ReactElement {
  const {t} = useTranslation('web');
  return (
    <Toast.Provider label={t('notifications')}>
      <ToastCard key={toast.id} {...toast} />
      {/* The default hotkey is F8; the function keys belong to the counter page. */}
      <Toast.Viewport
        label={t('notifications')}
        hotkey={['altKey', 'KeyT']}
        className="fixed top-3 left-1/2 z-50 w-max max-w-[min(32rem,100vw-2rem)] -translate-x-1/2 outline-none print:hidden"
      />
    </Toast.Provider>
  );
}
