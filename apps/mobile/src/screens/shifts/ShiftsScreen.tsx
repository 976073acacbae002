import {getPresetRange} from '@counterfoil/client/features/dateRanges';
import {useFormatters} from '@counterfoil/client/features/formatting';
import {useToday} from '@counterfoil/client/features/session';
import {
  useShiftList,
  useShiftSummarizer,
} from '@counterfoil/client/features/shifts';
import type {Shift} from '@counterfoil/domain/shifts';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Badge,
  DateRangeControl,
  List,
  ListCard,
  Screen,
} from '../../components';
import {useAppNavigation} from '../../navigation';

function ShiftCard({shift}: {shift: Shift}): ReactElement {
  const {t} = useTranslation('shifts');
  const navigation = useAppNavigation();
  const {formatMoney} = useFormatters();
  const {counterName, date, hours, status} = useShiftSummarizer()(shift);
  return (
    <ListCard
      title={date}
      subtitle={`${counterName} · ${hours}`}
      value={formatMoney(shift.salesTotal)}
      trailing={<AppText variant="caption">{t('figures.sales')}</AppText>}
      onPress={() => navigation.navigate('ShiftDetail', {shiftId: shift.id})}>
      <Badge {...status} />
    </ListCard>
  );
}

export function ShiftsScreen(): ReactElement {
  const {t} = useTranslation('shifts');
  const [range, setRange] = useState(getPresetRange('last7Days', useToday()));
  const {rows, error, onRetry, isLoadingMore, onLoadMore} = useShiftList(range);
  return (
    <Screen
      title={t('title')}
      scroll={false}
      toolbar={<DateRangeControl value={range} onChange={setRange} />}>
      <List
        data={rows}
        keyExtractor={shift => shift.id}
        renderItem={({item}) => <ShiftCard shift={item} />}
        isLoading={!rows && !error}
        error={error}
        onRetry={onRetry}
        isLoadingMore={isLoadingMore}
        onEndReached={onLoadMore}
        empty={{
          icon: 'time-outline',
          title: t('empty.title'),
          message: t('empty.message'),
        }}
      />
    </Screen>
  );
}
