import {useCounterPick} from '@counterfoil/client/features/account';
import {useCurrentStore} from '@counterfoil/client/features/catalog';
import {useDescribeCounter} from '@counterfoil/client/features/settings';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {
  AppText,
  Button,
  ErrorBanner,
  List,
  ListCard,
  Screen,
} from '../../components';
import {useTheme} from '../../context/ThemeContext';
import {useAppNavigation} from '../../navigation';
import {CounterSheet} from '../settings/components/CounterSheet';
import {LeaveStoreButton} from './LeaveStoreButton';
import {SignOutButton} from './SignOutButton';

export function CounterPickScreen(): ReactElement {
  const {t} = useTranslation('account');
  const {colors} = useTheme();
  const navigation = useAppNavigation();
  const store = useCurrentStore();
  const describeCounter = useDescribeCounter();
  const {
    counters,
    currentCounterId,
    pendingCounterId,
    canAddCounter,
    errorMessage,
    pickCounter,
  } = useCounterPick();
  const [isAdding, setIsAdding] = useState(false);
  const isChangingCounter = currentCounterId !== null;

  async function selectCounter(counterId: string): Promise<void> {
    if (
      (await pickCounter(counterId)) &&
      isChangingCounter &&
      navigation.isFocused()
    ) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      scroll={false}
      title={t('counterPick.title')}
      subtitle={store.name}
      actions={!isChangingCounter && <SignOutButton isIconOnly />}
      toolbar={errorMessage && <ErrorBanner error={errorMessage} />}
      footer={
        canAddCounter ? (
          <Button
            icon="add"
            variant={counters.length === 0 ? 'primary' : 'secondary'}
            label={t('counterPick.add')}
            onPress={() => setIsAdding(true)}
          />
        ) : (
          // Without a counter, a biller cannot reach Settings.
          counters.length === 0 && <LeaveStoreButton />
        )
      }>
      <List
        data={counters}
        keyExtractor={counter => counter.id}
        footer={
          isChangingCounter ? null : (
            <AppText variant="caption" align="center">
              {t('counterPick.hint')}
            </AppText>
          )
        }
        empty={{
          icon: 'storefront-outline',
          title: t('counterPick.emptyTitle'),
          message: t(
            canAddCounter
              ? 'counterPick.emptyOwner'
              : 'counterPick.emptyBiller',
          ),
        }}
        renderItem={({item: counter}) => (
          <ListCard
            icon="calculator-outline"
            title={counter.name}
            subtitle={describeCounter(counter)}
            isSelected={
              isChangingCounter ? counter.id === currentCounterId : undefined
            }
            trailing={
              counter.id === pendingCounterId && (
                <ActivityIndicator color={colors.accentText} />
              )
            }
            disabled={pendingCounterId !== null}
            onPress={() => selectCounter(counter.id)}
          />
        )}
      />
      {isAdding && (
        <CounterSheet
          counter={null}
          onClose={() => setIsAdding(false)}
          onSaved={counter => selectCounter(counter.id)}
        />
      )}
    </Screen>
  );
}
