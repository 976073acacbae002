import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAlertCircleOutline, IoRefresh} from 'react-icons/io5';
import {Button, EmptyState} from '../ui';

/** The error boundary's content, for a render error or a page chunk that failed to load. */
export function CrashState(): ReactElement {
  const {t} = useTranslation(['common', 'web']);
  return (
    <div role="alert" className="flex min-h-[70dvh] grow">
      <EmptyState
        icon={IoAlertCircleOutline}
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={
          <Button
            variant="primary"
            icon={IoRefresh}
            onClick={() => location.reload()}>
            {t('web:reload')}
          </Button>
        }
      />
    </div>
  );
}
