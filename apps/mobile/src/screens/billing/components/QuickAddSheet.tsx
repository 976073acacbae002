import {useQuickAddCustomer} from '@counterfoil/client/features/cart';
import type {Customer} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  BottomSheet,
  Button,
  ErrorBanner,
  RowGroup,
  SwitchField,
  TextField,
} from '../../../components';

interface QuickAddSheetProps {
  query: string;
  onSelect: (customer: Customer) => void;
  onClose: () => void;
}

export function QuickAddSheet({
  query,
  onSelect,
  onClose,
}: QuickAddSheetProps): ReactElement {
  const {t} = useTranslation(['billing', 'common']);
  const {
    control,
    isDirty,
    isSubmitting,
    errorMessage,
    submit,
    submitLabel,
    duplicateMessage,
    hasGstinField,
    hasAddressField,
  } = useQuickAddCustomer(query, onSelect);
  return (
    <BottomSheet
      title={t('customer.add')}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={errorMessage} />
          {duplicateMessage !== null && <Banner message={duplicateMessage} />}
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }>
      <TextField
        autoFocus
        control={control}
        name="name"
        label={t('common:fields.name')}
        autoCapitalize="words"
      />
      <TextField
        optional
        control={control}
        name="phone"
        label={t('common:fields.phone')}
        inputMode="tel"
      />
      <RowGroup>
        <SwitchField
          control={control}
          name="optInOffers"
          label={t('customer.optIn')}
        />
      </RowGroup>
      {hasGstinField && (
        <TextField
          optional
          control={control}
          name="taxId"
          label={t('customer.gstin')}
          hint={t('customer.gstinHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {hasAddressField && (
        <TextField
          optional
          multiline
          control={control}
          name="address"
          label={t('common:fields.address')}
        />
      )}
    </BottomSheet>
  );
}
