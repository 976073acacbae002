import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoBrowsersOutline} from 'react-icons/io5';
import {tabCoordinator} from '../../platform/browserClient';
import {Button, Card, EmptyState} from '../../ui';

export function TakeoverPrompt(): ReactElement {
  const {t} = useTranslation('web');
  const [isRequested, setIsRequested] = useState(false);

  function requestTakeover(): void {
    setIsRequested(true);
    tabCoordinator.requestTakeover();
  }

  return (
    <Card>
      <EmptyState
        icon={IoBrowsersOutline}
        title={t('tabs.title')}
        message={t(isRequested ? 'tabs.stillWaiting' : 'tabs.message')}
        action={
          <Button variant="primary" onClick={requestTakeover}>
            {t('tabs.takeOver')}
          </Button>
        }
      />
    </Card>
  );
}
