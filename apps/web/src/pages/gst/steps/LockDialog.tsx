import {useFormatters} from '@counterfoil/client/features/formatting';
import {useFormatPeriod, useLockForm} from '@counterfoil/client/features/gst';
import type {GstReturn} from '@counterfoil/domain/gstReturns';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DetailList,
  DetailRow,
  ErrorBanner,
  FormDialog,
  SelectField,
  SkeletonRows,
} from '../../../ui';
import {OutdatedDownloadBanner} from '../OutdatedDownloadBanner';

export function LockDialog({
  gstReturn,
  onClose,
}: {
  gstReturn: GstReturn;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation('gst');
  const {formatCount, formatMoney} = useFormatters();
  const formatPeriod = useFormatPeriod();
  const {period} = gstReturn;
  const lockForm = useLockForm(period, onClose);
  const version = lockForm.selectedVersion;
  return (
    <FormDialog
      title={t('lock.question', {period: formatPeriod(period)})}
      description={t('lock.consequence')}
      submitLabel={t('lock.action')}
      formState={lockForm}
      errorMessage={lockForm.errorMessage}
      onSubmit={lockForm.submit}
      onClose={onClose}>
      <OutdatedDownloadBanner gstReturn={gstReturn} />
      {lockForm.isLoadingVersions && <SkeletonRows rowCount={3} />}
      <ErrorBanner
        error={lockForm.versionsError}
        onRetry={lockForm.refetchVersions}
      />
      {version && (
        <>
          <SelectField
            control={lockForm.control}
            name="receivedThrough"
            label={t('lock.version')}
            hint={t('lock.versionHint')}
            options={lockForm.versionOptions}
          />
          <DetailList>
            <DetailRow label={t('lock.documentCount')}>
              {formatCount(version.documentCount)}
            </DetailRow>
            <DetailRow label={t('columns.taxableAmount')}>
              {formatMoney(version.taxableAmount, {fixed: true})}
            </DetailRow>
            <DetailRow label={t('columns.taxTotal')}>
              {formatMoney(version.taxAmount, {fixed: true})}
            </DetailRow>
          </DetailList>
        </>
      )}
    </FormDialog>
  );
}
