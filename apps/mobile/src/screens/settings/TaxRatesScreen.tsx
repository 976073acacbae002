import {selectSetupStep} from '@counterfoil/client/features/cart';
import {selectTaxRates} from '@counterfoil/client/features/catalog';
import {
  useMissingGstRates,
  useTaxRateForm,
} from '@counterfoil/client/features/settings';
import {useAppSelector} from '@counterfoil/client/store';
import {toDecimal} from '@counterfoil/domain/money';
import type {TaxRate} from '@counterfoil/domain/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  DecimalField,
  ErrorBanner,
  FormSheet,
  List,
  ListCard,
  OfflineBanner,
  Screen,
  TextField,
} from '../../components';
import type {ScreenProps} from '../../navigation';

export function TaxRatesScreen({
  navigation,
}: ScreenProps<'TaxRates'>): ReactElement {
  const {t} = useTranslation(['settings', 'billing']);
  const needsFirstItem = useAppSelector(selectSetupStep) === 'item';
  const taxRates = useAppSelector(selectTaxRates);
  const {missingRatesText, isAdding, errorMessage, addMissingRates} =
    useMissingGstRates();
  const [sheet, setSheet] = useState<{taxRate: TaxRate | null} | null>(null);

  return (
    <Screen
      scroll={false}
      title={t('taxRates.title')}
      toolbar={<OfflineBanner />}
      footer={
        <>
          {missingRatesText && (
            <>
              <ErrorBanner error={errorMessage} />
              <AppText variant="caption" align="center">
                {t('taxRates.addGstHint', {rates: missingRatesText})}
              </AppText>
              <Button
                variant={needsFirstItem ? 'secondary' : 'primary'}
                icon="flash-outline"
                label={t('taxRates.addGst')}
                isLoading={isAdding}
                onPress={addMissingRates}
              />
            </>
          )}
          <Button
            variant={
              missingRatesText || needsFirstItem ? 'secondary' : 'primary'
            }
            icon="add"
            label={t('taxRates.add')}
            onPress={() => setSheet({taxRate: null})}
          />
          {needsFirstItem && (
            <Button
              icon="arrow-forward"
              label={t('billing:setup.next')}
              // Returns to the item form if it opened this screen, and otherwise replaces this screen.
              onPress={() => navigation.popTo('ItemForm', {}, {merge: true})}
            />
          )}
        </>
      }>
      <List
        data={taxRates}
        keyExtractor={taxRate => taxRate.id}
        empty={{
          icon: 'pricetags-outline',
          title: t('taxRates.emptyTitle'),
          message: t('taxRates.emptyMessage'),
        }}
        renderItem={({item: taxRate}) => (
          <ListCard
            icon="pricetag-outline"
            title={taxRate.label}
            value={`${toDecimal(taxRate.percent)}%`}
            onPress={() => setSheet({taxRate})}
          />
        )}
      />
      {sheet && (
        <TaxRateSheet taxRate={sheet.taxRate} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}

interface TaxRateSheetProps {
  taxRate: TaxRate | null;
  onClose: () => void;
}

function TaxRateSheet({taxRate, onClose}: TaxRateSheetProps): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const form = useTaxRateForm(taxRate, onClose);
  return (
    <FormSheet
      title={t(taxRate ? 'taxRates.edit' : 'taxRates.add')}
      form={form}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="label"
        label={t('common:fields.name')}
      />
      <DecimalField
        control={form.control}
        name="percent"
        label={t('taxRates.percent')}
        hint={taxRate ? t('taxRates.editHint') : undefined}
        suffix="%"
      />
    </FormSheet>
  );
}
