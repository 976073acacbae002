import {selectCounters} from '@counterfoil/client/features/catalog';
import {selectCounterId} from '@counterfoil/client/features/session';
import {useDescribeCounter} from '@counterfoil/client/features/settings';
import {useAppSelector} from '@counterfoil/client/store';
import type {Counter} from '@counterfoil/domain/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Button,
  List,
  ListCard,
  OfflineBanner,
  Screen,
} from '../../components';
import {CounterSheet} from './components/CounterSheet';

export function CountersScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common', 'account']);
  const counters = useAppSelector(selectCounters);
  const currentCounterId = useAppSelector(selectCounterId);
  const describeCounter = useDescribeCounter();
  const [sheet, setSheet] = useState<{counter: Counter | null} | null>(null);

  return (
    <Screen
      scroll={false}
      title={t('counters.title')}
      toolbar={<OfflineBanner />}
      footer={
        <Button
          icon="add"
          label={t('counters.add')}
          onPress={() => setSheet({counter: null})}
        />
      }>
      <List
        data={counters}
        keyExtractor={counter => counter.id}
        empty={{
          icon: 'calculator-outline',
          title: t('account:counterPick.emptyTitle'),
          message: t('account:counterPick.emptyOwner'),
        }}
        renderItem={({item: counter}) => (
          <ListCard
            icon="calculator-outline"
            tone={counter.active ? 'accent' : 'neutral'}
            title={counter.name}
            subtitle={describeCounter(counter)}
            onPress={() => setSheet({counter})}>
            {counter.id === currentCounterId && (
              <Badge tone="success" label={t('counters.thisDevice')} />
            )}
            {!counter.active && (
              <Badge tone="neutral" label={t('common:states.inactive')} />
            )}
          </ListCard>
        )}
      />
      {sheet && (
        <CounterSheet counter={sheet.counter} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
