import {joinDetails} from '@counterfoil/client/features/formatting';
import {useTaxRateChangeForm} from '@counterfoil/client/features/stock';
import type {Item} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoSwapHorizontalOutline} from 'react-icons/io5';
import {
  Banner,
  Button,
  Card,
  Checkbox,
  DataTable,
  EmptyState,
  Form,
  Page,
  SearchInput,
  SelectField,
  TwoLineCell,
  useToast,
  type Column,
} from '../../ui';

export function TaxRateChangePage(): ReactElement {
  const {t} = useTranslation(['stock', 'items']);
  const change = useTaxRateChangeForm(useToast());
  const {control, warning, errorMessage} = change;

  const columns: Column<Item>[] = [
    {
      id: 'selection',
      header: <span className="sr-only">{change.submitLabel}</span>,
      width: 56,
      renderCell: ({id, name}) => (
        <Checkbox
          isLabelHidden
          label={name}
          checked={!change.excludedIds.has(id)}
          onChange={() => change.toggleItem(id)}
        />
      ),
    },
    {
      id: 'item',
      header: t('items:fields.item'),
      renderCell: item => (
        <TwoLineCell
          primary={item.name}
          secondary={joinDetails([item.category, item.hsn])}
        />
      ),
    },
  ];

  return (
    <Page
      title={t('items:tools.taxRateChange')}
      description={t('rateChange.description')}
      backTo="/items"
      layout="fill">
      <div className="grid min-h-0 flex-1 content-start gap-4 lg:grid-cols-[20rem_1fr] lg:grid-rows-1">
        <Card className="self-start">
          <Form onSubmit={change.submit}>
            <SelectField
              control={control}
              name="fromTaxRateId"
              label={t('rateChange.from')}
              placeholder=""
              options={change.fromOptions}
            />
            <SelectField
              control={control}
              name="toTaxRateId"
              label={t('rateChange.to')}
              placeholder=""
              options={change.toOptions}
            />
            {warning && <Banner tone="warning">{warning}</Banner>}
            {errorMessage && <Banner tone="danger">{errorMessage}</Banner>}
            <Button
              type="submit"
              variant="primary"
              disabled={!change.canSubmit}
              isLoading={change.isSubmitting}>
              {change.submitLabel}
            </Button>
          </Form>
        </Card>
        <div className="flex min-h-0 min-w-0 flex-col gap-3">
          <SearchInput
            label={change.queryLabel}
            value={change.query}
            onChange={change.setQuery}
          />
          <DataTable
            label={t('items:title')}
            columns={columns}
            rows={change.items}
            getRowKey={item => item.id}
            empty={
              <EmptyState
                icon={IoSwapHorizontalOutline}
                title={change.emptyMessage}
              />
            }
          />
        </div>
      </div>
    </Page>
  );
}
