import {useFormatters} from '@counterfoil/client/features/formatting';
import type {GstReturn} from '@counterfoil/domain/gstReturns';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {Banner} from '../../ui';

export function OutdatedDownloadBanner({
  gstReturn: {outdatedDownload},
}: {
  gstReturn: GstReturn;
}): ReactElement | null {
  const {t} = useTranslation('gst');
  const {formatDateTime} = useFormatters();
  if (!outdatedDownload) {
    return null;
  }
  const {downloadedAt, cancelledBills} = outdatedDownload;
  return (
    <Banner
      tone="warning"
      title={t('outdated.title', {time: formatDateTime(downloadedAt)})}>
      <p>{t('outdated.advice')}</p>
      {cancelledBills.count > 0 && (
        <p className="mt-1 flex flex-wrap gap-x-3">
          {t('outdated.cancelled', {count: cancelledBills.count})}
          {cancelledBills.rows.map(({id, number}) => (
            <Link key={id} to={`/bills/${id}`} className="font-bold underline">
              {number}
            </Link>
          ))}
        </p>
      )}
    </Banner>
  );
}
