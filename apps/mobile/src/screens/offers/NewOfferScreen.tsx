import {useOfferForm} from '@counterfoil/client/features/offers';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  ErrorBanner,
  KeyValueCard,
  OfflineBanner,
  Screen,
  Section,
  TextField,
  useDiscardGuard,
} from '../../components';
import type {ScreenProps} from '../../navigation';
import {MessageBubble} from './MessageBubble';

export function NewOfferScreen({
  route,
  navigation,
}: ScreenProps<'NewOffer'>): ReactElement {
  const {t} = useTranslation('offers');
  const form = useOfferForm(route.params.customerIds);
  const {createdOfferId} = form;
  useDiscardGuard(form.isDirty && !createdOfferId);

  useEffect(() => {
    if (createdOfferId) {
      navigation.popTo('Offers');
      navigation.navigate('OfferDetail', {offerId: createdOfferId});
    }
  }, [createdOfferId, navigation]);

  return (
    <Screen
      title={t('newOffer')}
      footer={
        <>
          <ErrorBanner error={form.errorMessage} />
          <Button
            icon="send"
            label={form.submitLabel}
            disabled={!form.canSend}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }>
      <OfflineBanner />
      {!form.hasRecipients && (
        <Banner tone="warning" message={t('recipients.onlyOptedIn')} />
      )}
      <TextField
        control={form.control}
        name="text"
        label={t('form.text')}
        placeholder={t('form.placeholder')}
        multiline
      />
      {form.warnings.map(warning => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
      <Section title={t('form.preview')}>
        <MessageBubble message={form.preview} />
      </Section>
      <KeyValueCard rows={form.counts} />
    </Screen>
  );
}
