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
import {IoAdd, IoCalculatorOutline} from 'react-icons/io5';
import {
  Banner,
  Button,
  Card,
  DataTable,
  DecimalField,
  EmptyState,
  FormDialog,
  TextField,
  type Column,
} from '../../ui';
import {createEditColumn} from './editColumn';
import {SettingsLayout} from './SettingsLayout';

interface TaxRateDialogProps {
  /** Null creates a tax rate. */
  taxRate: TaxRate | null;
  onClose: () => void;
}

function TaxRateDialog({taxRate, onClose}: TaxRateDialogProps): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const {control, submit, errorMessage, ...formState} = useTaxRateForm(
    taxRate,
    onClose,
  );
  return (
    <FormDialog
      title={t(taxRate ? 'taxRates.edit' : 'taxRates.add')}
      description={taxRate ? t('taxRates.editHint') : undefined}
      size="small"
      formState={formState}
      errorMessage={errorMessage}
      onSubmit={submit}
      onClose={onClose}>
      <TextField
        control={control}
        name="label"
        label={t('common:fields.name')}
      />
      <DecimalField
        control={control}
        name="percent"
        label={`${t('taxRates.percent')} (%)`}
      />
    </FormDialog>
  );
}

function MissingGstRatesBanner(): ReactElement | null {
  const {t} = useTranslation('settings');
  const {missingRatesText, isAdding, errorMessage, addMissingRates} =
    useMissingGstRates();
  if (missingRatesText === null) {
    return null;
  }
  return (
    <Banner
      tone={errorMessage ? 'danger' : 'accent'}
      action={
        <Button size="small" isLoading={isAdding} onClick={addMissingRates}>
          {t('taxRates.addGst')}
        </Button>
      }>
      {errorMessage ?? t('taxRates.addGstHint', {rates: missingRatesText})}
    </Banner>
  );
}

export function TaxRatesPage(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const taxRates = useAppSelector(selectTaxRates);
  const [dialog, setDialog] = useState<{taxRate: TaxRate | null} | null>(null);
  const columns: Column<TaxRate>[] = [
    {
      id: 'label',
      header: t('common:fields.name'),
      renderCell: ({label}) => label,
    },
    {
      id: 'percent',
      header: t('taxRates.percent'),
      width: 130,
      isNumeric: true,
      renderCell: ({percent}) => `${toDecimal(percent)}%`,
      getSortValue: ({percent}) => percent,
    },
    createEditColumn(t('common:actions.edit')),
  ];
  return (
    <SettingsLayout>
      <MissingGstRatesBanner />
      <Card
        title={t('taxRates.title')}
        isPadded={false}
        actions={
          <Button
            variant="primary"
            icon={IoAdd}
            onClick={() => setDialog({taxRate: null})}>
            {t('taxRates.add')}
          </Button>
        }>
        <DataTable
          label={t('taxRates.title')}
          columns={columns}
          rows={taxRates}
          getRowKey={({id}) => id}
          sort={{columnId: 'percent', direction: 'asc'}}
          onRowClick={taxRate => setDialog({taxRate})}
          empty={
            <EmptyState
              icon={IoCalculatorOutline}
              title={t('taxRates.emptyTitle')}
              message={t('taxRates.emptyMessage')}
            />
          }
        />
      </Card>
      {dialog && <TaxRateDialog {...dialog} onClose={() => setDialog(null)} />}
    </SettingsLayout>
  );
}
