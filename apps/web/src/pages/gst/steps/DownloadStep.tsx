import {countFindings} from '@counterfoil/client/features/gst';
import type {GstReturn} from '@counterfoil/domain/gstReturns';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoDownloadOutline} from 'react-icons/io5';
import {useDownload} from '../../../hooks/useDownload';
import {Button, useConfirm} from '../../../ui';
import {StepCard} from './StepCard';

interface DownloadStepProps {
  gstReturn: GstReturn;
  onReview: () => void;
}

function DownloadButton({
  gstReturn,
  onReview,
  format,
}: DownloadStepProps & {format: 'json' | 'csv'}): ReactElement {
  const {t} = useTranslation('gst');
  const confirm = useConfirm();
  const {download, isDownloading} = useDownload();

  async function downloadAfterCheck(): Promise<void> {
    const count = countFindings(gstReturn);
    const isConfirmed =
      count === 0 ||
      (await confirm({
        title: t('check.count', {count}),
        message: t('check.countHint'),
        confirmLabel: t('download.anyway'),
        cancelLabel: t('check.review'),
      }));
    if (isConfirmed) {
      await download({
        url: '/gst/export',
        params: {period: gstReturn.period, format},
      });
    } else {
      onReview();
    }
  }

  return (
    <Button
      size="small"
      variant={format === 'json' ? 'primary' : 'secondary'}
      disabled={!gstReturn.gstin}
      isLoading={isDownloading}
      onClick={downloadAfterCheck}>
      {t(`download.${format}`)}
    </Button>
  );
}

export function DownloadStep(props: DownloadStepProps): ReactElement {
  const {t} = useTranslation('gst');
  return (
    <StepCard
      icon={IoDownloadOutline}
      title={t('download.title')}
      message={t(
        props.gstReturn.gstin ? 'download.hint' : 'download.needsGstin',
      )}>
      <DownloadButton {...props} format="json" />
      <DownloadButton {...props} format="csv" />
    </StepCard>
  );
}
