import {
  useDefaultPeriod,
  useFormatPeriod,
  useGstReturn,
} from '@counterfoil/client/features/gst';
import {selectIsOwner, useToday} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import {
  getPeriodFrequency,
  getPeriodOfDate,
  getPeriodRange,
  listPeriods,
  RETURN_FREQUENCIES,
  type PeriodStatus,
  type ReturnPeriod,
} from '@counterfoil/domain/gstReturns';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoDocumentTextOutline} from 'react-icons/io5';
import {useUrlChoice} from '../../hooks/urlState';
import {
  Badge,
  ButtonLink,
  Card,
  EmptyState,
  ErrorBanner,
  ErrorState,
  Page,
  SegmentedControl,
  Select,
  SkeletonRows,
} from '../../ui';
import {ReturnView} from './ReturnView';

const STATUS_BADGES = {
  running: {tone: 'neutral', key: 'status.running'},
  awaitingEarlierPeriod: {tone: 'warning', key: 'status.open'},
  lockable: {tone: 'warning', key: 'status.open'},
  locked: {tone: 'success', key: 'status.locked'},
} as const;

function StatusBadge({status}: {status: PeriodStatus}): ReactElement {
  const {t} = useTranslation('gst');
  const {tone, key} = STATUS_BADGES[status];
  return <Badge tone={tone}>{t(key)}</Badge>;
}

interface PeriodPickerProps {
  period: ReturnPeriod;
  onChange: (period: ReturnPeriod) => void;
}

function PeriodPicker({period, onChange}: PeriodPickerProps): ReactElement {
  const {t} = useTranslation('gst');
  const today = useToday();
  const formatPeriod = useFormatPeriod();
  const frequency = getPeriodFrequency(period);
  const {to} = getPeriodRange(period);
  return (
    <>
      <SegmentedControl
        label={t('period.frequency')}
        options={RETURN_FREQUENCIES.map(value => ({
          value,
          label: t(`period.${value}`),
        }))}
        value={frequency}
        onChange={value =>
          onChange(getPeriodOfDate(to < today ? to : today, value))
        }
        className="max-sm:grow"
      />
      <Select
        aria-label={t('period.label')}
        options={listPeriods(today, frequency).map(value => ({
          value,
          label: formatPeriod(value),
        }))}
        value={period}
        onChange={onChange}
        className="max-sm:grow"
      />
    </>
  );
}

function UnregisteredState(): ReactElement {
  const {t} = useTranslation('gst');
  const isOwner = useAppSelector(selectIsOwner);
  return (
    <Card>
      <EmptyState
        icon={IoDocumentTextOutline}
        title={t('unregistered.title')}
        message={t('unregistered.message')}
        action={
          isOwner && (
            <ButtonLink to="/settings/store">
              {t('findings.storeGstin.fix')}
            </ButtonLink>
          )
        }
      />
    </Card>
  );
}

export function GstPage(): ReactElement {
  const {t} = useTranslation('gst');
  const today = useToday();
  const [period, setPeriod] = useUrlChoice('period', [
    useDefaultPeriod(),
    ...RETURN_FREQUENCIES.flatMap(frequency => listPeriods(today, frequency)),
  ]);
  const {gstReturn, error, refetch} = useGstReturn(period);
  const isRegistered = Boolean(gstReturn?.regular ?? gstReturn?.composition);

  return (
    <Page
      title={t('title')}
      badge={
        gstReturn && isRegistered && <StatusBadge status={gstReturn.status} />
      }
      actions={<PeriodPicker period={period} onChange={setPeriod} />}>
      {gstReturn ? (
        <>
          <ErrorBanner error={error} onRetry={refetch} />
          {isRegistered ? (
            <ReturnView key={period} gstReturn={gstReturn} />
          ) : (
            <UnregisteredState />
          )}
        </>
      ) : (
        <Card isPadded={false}>
          {error ? (
            <ErrorState error={error} onRetry={refetch} />
          ) : (
            <SkeletonRows rowCount={10} />
          )}
        </Card>
      )}
    </Page>
  );
}
