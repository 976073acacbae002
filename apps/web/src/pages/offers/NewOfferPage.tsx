import {
  useOfferForm,
  useOfferRecipients,
} from '@counterfoil/client/features/offers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoSend} from 'react-icons/io5';
import {Navigate, useSearchParams} from 'react-router';
import {
  Banner,
  Button,
  Card,
  DiscardGuard,
  Form,
  KeyValueList,
  Page,
  TextField,
} from '../../ui';
import {MessageBubble} from './MessageBubble';
import {RecipientPicker} from './RecipientPicker';

export function NewOfferPage(): ReactElement {
  const {t} = useTranslation('offers');
  const [searchParams] = useSearchParams();
  const recipients = useOfferRecipients(searchParams.getAll('customerId'));
  const form = useOfferForm(recipients.selectedIds);
  if (form.createdOfferId) {
    return <Navigate to={`/offers/${form.createdOfferId}`} replace />;
  }
  return (
    <Page
      title={t('newOffer')}
      description={t('recipients.onlyOptedIn')}
      backTo="/offers"
      layout="fill">
      <div className="grid min-h-0 flex-1 gap-4 lg:grid-cols-[1fr_24rem] lg:grid-rows-1">
        <RecipientPicker recipients={recipients} />
        <Card className="max-h-full self-start overflow-y-auto">
          <Form onSubmit={form.submit}>
            <TextField
              control={form.control}
              name="text"
              label={t('form.text')}
              placeholder={t('form.placeholder')}
              rows={3}
            />
            <div className="space-y-2">
              <h2 className="caption">{t('form.preview')}</h2>
              <MessageBubble message={form.preview} />
            </div>
            <KeyValueList rows={form.counts} />
            {form.warnings.map(warning => (
              <Banner key={warning} tone="warning">
                {warning}
              </Banner>
            ))}
            {form.errorMessage && (
              <Banner tone="danger">{form.errorMessage}</Banner>
            )}
            <Button
              type="submit"
              variant="primary"
              icon={IoSend}
              disabled={!form.canSend}
              isLoading={form.isSubmitting}>
              {form.submitLabel}
            </Button>
          </Form>
        </Card>
      </div>
      {form.isDirty && <DiscardGuard />}
    </Page>
  );
}
