import {useFormatters} from '@counterfoil/client/features/formatting';
import {
  useFormatPeriod,
  usePeriodUnlock,
} from '@counterfoil/client/features/gst';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import {addDaysToDate} from '@counterfoil/domain/dates';
import {
  getPeriodFrequency,
  getPeriodOfDate,
  getPeriodRange,
  type GstReturn,
  type ReturnPeriod,
} from '@counterfoil/domain/gstReturns';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoLockClosedOutline, IoLockOpenOutline} from 'react-icons/io5';
import {Button, ButtonLink, ErrorBanner, useConfirm} from '../../../ui';
import {LockDialog} from './LockDialog';
import {StepCard} from './StepCard';

function LockButton({gstReturn}: {gstReturn: GstReturn}): ReactElement {
  const {t} = useTranslation('gst');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button size="small" onClick={() => setIsDialogOpen(true)}>
        {t('lock.action')}
      </Button>
      {isDialogOpen && (
        <LockDialog
          gstReturn={gstReturn}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

function UnlockButton({period}: {period: ReturnPeriod}): ReactElement {
  const {t} = useTranslation('gst');
  const confirm = useConfirm();
  const formatPeriod = useFormatPeriod();
  const {unlockPeriod, isUnlocking, unlockError} = usePeriodUnlock();

  async function confirmUnlock(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('unlock.question', {period: formatPeriod(period)}),
      message: t('unlock.consequence'),
      confirmLabel: t('unlock.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      unlockPeriod(period);
    }
  }

  return (
    <>
      <Button size="small" isLoading={isUnlocking} onClick={confirmUnlock}>
        {t('unlock.action')}
      </Button>
      <ErrorBanner error={unlockError} />
    </>
  );
}

export function LockStep({gstReturn}: {gstReturn: GstReturn}): ReactElement {
  const {t} = useTranslation('gst');
  const {formatDate} = useFormatters();
  const formatPeriod = useFormatPeriod();
  const isOwner = useAppSelector(selectIsOwner);
  const {period, status, filing, lockedThrough} = gstReturn;
  const {to} = getPeriodRange(period);
  const openProps = {
    icon: IoLockOpenOutline,
    tone: 'neutral',
    title: t('lock.title'),
  } as const;

  if (filing) {
    const isLatestLock = filing.period === period && to === lockedThrough;
    return (
      <StepCard
        icon={IoLockClosedOutline}
        tone="success"
        title={
          filing.period === period
            ? t('lock.locked')
            : t('lock.lockedWith', {period: formatPeriod(filing.period)})
        }
        message={t('lock.lockedBy', {
          email: filing.lockedBy,
          date: formatDate(filing.lockedAt),
        })}>
        {isOwner && isLatestLock && <UnlockButton period={period} />}
      </StepCard>
    );
  }
  if (status === 'running') {
    return (
      <StepCard
        {...openProps}
        message={t('lock.running', {date: formatDate(to)})}
      />
    );
  }
  if (status === 'awaitingEarlierPeriod' && lockedThrough) {
    const nextPeriod = getPeriodOfDate(
      addDaysToDate(lockedThrough, 1),
      getPeriodFrequency(period),
    );
    return (
      <StepCard {...openProps} message={t('lock.earlierFirst')}>
        <ButtonLink size="small" to={`/gst?period=${nextPeriod}`}>
          {formatPeriod(nextPeriod)}
        </ButtonLink>
      </StepCard>
    );
  }
  return (
    <StepCard
      {...openProps}
      message={t(isOwner ? 'lock.hint' : 'lock.ownerOnly')}>
      {isOwner && <LockButton gstReturn={gstReturn} />}
    </StepCard>
  );
}
