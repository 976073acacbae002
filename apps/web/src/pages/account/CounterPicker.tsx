import {useCounterPick} from '@counterfoil/client/features/account';
import {useDescribeCounter} from '@counterfoil/client/features/settings';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd, IoCheckmarkCircle, IoStorefrontOutline} from 'react-icons/io5';
import {
  Banner,
  Button,
  Card,
  createLazyComponent,
  EmptyState,
  IconBox,
  Spinner,
} from '../../ui';

const CounterDialog = createLazyComponent(
  async () => (await import('../settings/CounterDialog')).CounterDialog,
);

export function CounterPicker(): ReactElement {
  const {t} = useTranslation('account');
  const {
    counters,
    currentCounterId,
    pendingCounterId,
    canAddCounter,
    errorMessage,
    pickCounter,
  } = useCounterPick();
  const describeCounter = useDescribeCounter();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Card
      title={t('counterPick.title')}
      description={currentCounterId === null && t('counterPick.hint')}
      actions={
        canAddCounter && (
          <Button
            variant={counters.length === 0 ? 'primary' : 'secondary'}
            icon={IoAdd}
            onClick={() => setIsAdding(true)}>
            {t('counterPick.add')}
          </Button>
        )
      }>
      <div className="space-y-3">
        {errorMessage && <Banner tone="danger">{errorMessage}</Banner>}
        {counters.length === 0 && (
          <EmptyState
            icon={IoStorefrontOutline}
            title={t('counterPick.emptyTitle')}
            message={t(
              canAddCounter
                ? 'counterPick.emptyOwner'
                : 'counterPick.emptyBiller',
            )}
          />
        )}
        <div className="grid gap-3 sm:grid-cols-2">
          {counters.map(counter => (
            <button
              key={counter.id}
              type="button"
              aria-pressed={counter.id === currentCounterId}
              disabled={pendingCounterId !== null}
              onClick={() => pickCounter(counter.id)}
              className="flex items-center gap-3 rounded-control border border-secondary/40 p-3 text-left transition hover:border-accent hover:bg-background active:scale-[0.99] aria-pressed:border-accent aria-pressed:bg-background">
              <IconBox icon={IoStorefrontOutline} />
              <span className="min-w-0 flex-1">
                <span className="block font-bold wrap-anywhere">
                  {counter.name}
                </span>
                <span className="block text-xs text-secondary">
                  {describeCounter(counter)}
                </span>
              </span>
              {counter.id === pendingCounterId && <Spinner />}
              {counter.id === currentCounterId && (
                <IoCheckmarkCircle
                  aria-hidden
                  className="size-5 shrink-0 text-accent-text"
                />
              )}
            </button>
          ))}
        </div>
      </div>
      {isAdding && (
        <CounterDialog counter={null} onClose={() => setIsAdding(false)} />
      )}
    </Card>
  );
}
