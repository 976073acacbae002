import {
  useShift,
  useShiftSummarizer,
} from '@counterfoil/client/features/shifts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState, Screen, Skeleton} from '../../components';
import type {ScreenProps} from '../../navigation';
import {ShiftSummary} from './components/ShiftSummary';

export function ShiftDetailScreen({
  route,
}: ScreenProps<'ShiftDetail'>): ReactElement {
  const {t} = useTranslation('shifts');
  const summarizeShift = useShiftSummarizer();
  const {shift, error, retry} = useShift(route.params.shiftId);
  const placeholder = error ? (
    <ErrorState error={error} onRetry={retry} />
  ) : (
    <Skeleton />
  );
  return (
    <Screen
      title={t('summary')}
      subtitle={shift && summarizeShift(shift).counterName}>
      {shift ? <ShiftSummary shift={shift} /> : placeholder}
    </Screen>
  );
}
