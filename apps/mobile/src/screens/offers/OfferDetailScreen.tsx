import {useOfferDetail} from '@counterfoil/client/features/offers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Banner,
  Button,
  ErrorBanner,
  List,
  ListCard,
  Screen,
  useConfirm,
} from '../../components';
import type {ScreenProps} from '../../navigation';
import {MessageBubble} from './MessageBubble';
import {OfferResults} from './OfferResults';

export function OfferDetailScreen({
  route,
}: ScreenProps<'OfferDetail'>): ReactElement {
  const {t} = useTranslation('offers');
  const detail = useOfferDetail(route.params.offerId, useConfirm());
  const {offer, action} = detail;
  return (
    <Screen
      title={t('detail.title')}
      subtitle={offer?.time}
      scroll={false}
      footer={
        action && (
          <>
            <ErrorBanner error={detail.actionErrorMessage} />
            <Button
              variant={action.isDestructive ? 'danger' : 'primary'}
              label={action.label}
              isLoading={action.isRunning}
              onPress={action.run}
            />
          </>
        )
      }>
      <List
        data={detail.recipients}
        keyExtractor={recipient => recipient.customerId}
        isLoading={!offer && !detail.error}
        error={detail.error}
        onRetry={detail.refetch}
        empty={{icon: 'megaphone-outline', title: t('detail.title')}}
        header={
          offer && (
            <>
              <MessageBubble message={offer.message} />
              {detail.pauseMessage && (
                <Banner tone="warning" message={detail.pauseMessage} />
              )}
              <OfferResults offer={offer} />
            </>
          )
        }
        renderItem={({item: recipient}) => (
          <ListCard
            title={recipient.name}
            subtitle={recipient.reason}
            trailing={<Badge {...recipient.badge} />}
          />
        )}
      />
    </Screen>
  );
}
