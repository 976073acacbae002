import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoShieldCheckmarkOutline, IoWarningOutline} from 'react-icons/io5';
import {Button} from '../../../ui';
import {StepCard} from './StepCard';

interface CheckStepProps {
  findingCount: number;
  onReview: () => void;
}

export function CheckStep({
  findingCount,
  onReview,
}: CheckStepProps): ReactElement {
  const {t} = useTranslation('gst');
  return findingCount === 0 ? (
    <StepCard
      icon={IoShieldCheckmarkOutline}
      tone="success"
      title={t('check.clear')}
      message={t('check.clearHint')}
    />
  ) : (
    <StepCard
      icon={IoWarningOutline}
      tone="warning"
      title={t('check.count', {count: findingCount})}
      message={t('check.countHint')}>
      <Button size="small" onClick={onReview}>
        {t('check.review')}
      </Button>
    </StepCard>
  );
}
