import {useOfferList} from '@counterfoil/client/features/offers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FloatingButton, List, ListCard, Screen} from '../../components';
import type {ScreenProps} from '../../navigation';
import {OfferResults} from './OfferResults';

export function OffersScreen({
  navigation,
}: ScreenProps<'Offers'>): ReactElement {
  const {t} = useTranslation('offers');
  const {rows, error, onRetry, isLoadingMore, onLoadMore} = useOfferList();
  const newOffer = {
    label: t('newOffer'),
    onPress: () => navigation.navigate('OfferRecipients'),
  };
  return (
    <Screen title={t('title')} scroll={false}>
      <List
        data={rows}
        keyExtractor={offer => offer.id}
        isLoading={!rows && !error}
        error={error}
        onRetry={onRetry}
        onEndReached={onLoadMore}
        isLoadingMore={isLoadingMore}
        empty={{
          icon: 'megaphone-outline',
          title: t('emptyTitle'),
          message: t('emptyMessage'),
          action: newOffer,
        }}
        renderItem={({item: offer}) => (
          <ListCard
            title={offer.text}
            titleLineLimit={2}
            subtitle={offer.time}
            onPress={() =>
              navigation.navigate('OfferDetail', {offerId: offer.id})
            }>
            <OfferResults offer={offer} />
          </ListCard>
        )}
      />
      {rows?.length ? <FloatingButton {...newOffer} /> : null}
    </Screen>
  );
}
