import {useShift} from '@counterfoil/client/features/shifts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useParams} from 'react-router';
import {Card, ErrorState, Page, SkeletonRows} from '../../ui';
import {ShiftSummaryPage} from './ShiftSummaryPage';

export function ShiftDetailPage(): ReactElement {
  const {t} = useTranslation('shifts');
  const {shiftId = ''} = useParams();
  const {shift, error, retry} = useShift(shiftId);
  const pageProps = {title: t('summary'), backTo: '/shifts'};
  return shift ? (
    <ShiftSummaryPage {...pageProps} shift={shift} />
  ) : (
    <Page {...pageProps}>
      <Card isPadded={false}>
        {error ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <SkeletonRows />
        )}
      </Card>
    </Page>
  );
}
