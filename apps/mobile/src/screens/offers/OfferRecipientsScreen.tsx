import {useFormatters} from '@counterfoil/client/features/formatting';
import {useOfferRecipients} from '@counterfoil/client/features/offers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ChipGroup,
  ErrorBanner,
  List,
  ListCard,
  Screen,
  SearchBar,
} from '../../components';
import type {ScreenProps} from '../../navigation';

export function OfferRecipientsScreen({
  navigation,
}: ScreenProps<'OfferRecipients'>): ReactElement {
  const {t} = useTranslation(['offers', 'common']);
  const {formatMoney} = useFormatters();
  const recipients = useOfferRecipients();
  const {selectedIds} = recipients;
  return (
    <Screen
      title={t('recipients.title')}
      subtitle={t('recipients.selected', {count: selectedIds.size})}
      scroll={false}
      toolbar={
        <>
          <SearchBar
            value={recipients.query}
            onChangeText={recipients.setQuery}
            placeholder={t('recipients.search')}
          />
          <ChipGroup
            options={recipients.audienceOptions}
            value={recipients.audience}
            onChange={recipients.chooseAudience}
          />
          <ErrorBanner error={recipients.error} />
        </>
      }
      footer={
        <Button
          label={t('common:actions.continue')}
          disabled={selectedIds.size === 0}
          onPress={() =>
            navigation.navigate('NewOffer', {customerIds: [...selectedIds]})
          }
        />
      }>
      <List
        data={recipients.rows}
        keyExtractor={customer => customer.id}
        onEndReached={recipients.loadMore}
        empty={{icon: 'people-outline', ...recipients.emptyState}}
        renderItem={({item: customer}) => (
          <ListCard
            title={customer.name}
            subtitle={recipients.describeCustomer(customer)}
            value={formatMoney(customer.totalSpent)}
            selectionRole="checkbox"
            isSelected={selectedIds.has(customer.id)}
            onPress={() => recipients.toggleCustomer(customer.id)}
          />
        )}
      />
    </Screen>
  );
}
