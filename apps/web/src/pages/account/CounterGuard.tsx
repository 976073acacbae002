import {selectSessionStage} from '@counterfoil/client/features/session';
import {selectIsWriter, useAppSelector} from '@counterfoil/client/store';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Outlet} from 'react-router';
import {Page} from '../../ui';
import {CounterPicker} from './CounterPicker';
import {TakeoverPrompt} from './TakeoverPrompt';

/** Renders its page once this tab holds the writer lock and has a counter. */
export function CounterGuard(): ReactElement {
  const {t} = useTranslation('settings');
  const isWriter = useAppSelector(selectIsWriter);
  const hasCounter = useAppSelector(selectSessionStage) === 'ready';
  if (isWriter && hasCounter) {
    return <Outlet />;
  }
  return (
    <Page title={t('rows.counter')} layout="narrow">
      {isWriter ? <CounterPicker /> : <TakeoverPrompt />}
    </Page>
  );
}
