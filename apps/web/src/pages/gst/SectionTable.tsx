import {
  joinDetails,
  useFormatters,
} from '@counterfoil/client/features/formatting';
import {useSectionDocuments} from '@counterfoil/client/features/gst';
import {
  getUnitCode,
  sumTaxAmounts,
  type B2csRow,
  type DocumentSection,
  type Gstr1,
  type HsnRow,
  type NilRow,
  type RateRow,
  type ReturnPeriod,
  type SeriesRow,
  type SupplySection,
} from '@counterfoil/domain/gstReturns';
import {formatStateLabel} from '@counterfoil/domain/india';
import {ZERO_TAX_KINDS} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoDocumentOutline} from 'react-icons/io5';
import {Badge, DataTable, EmptyState, TwoLineCell, type Column} from '../../ui';
import {getDocumentLink} from './getDocumentLink';
import {useAmountColumns} from './useAmountColumns';

export type Section = SupplySection | 'hsnB2b' | 'hsnB2c' | 'series';

interface TableProps {
  label: string;
  empty: ReactElement;
}
type RowsProps<Row> = TableProps & {rows: Row[]};

function useRateColumns(rows: RateRow[]): Column<RateRow>[] {
  const {t} = useTranslation('gst');
  return [
    {
      id: 'rate',
      header: t('columns.rate'),
      isNumeric: true,
      width: 80,
      renderCell: row => `${row.taxPercent}%`,
    },
    ...useAmountColumns(sumTaxAmounts(rows)),
  ];
}

function DocumentsTable({
  period,
  section,
  ...tableProps
}: TableProps & {
  period: ReturnPeriod;
  section: DocumentSection;
}): ReactElement {
  const {t} = useTranslation('gst');
  const {formatDate} = useFormatters();
  const documents = useSectionDocuments(period, section);
  return (
    <DataTable
      {...tableProps}
      {...documents}
      rows={documents.rows?.map(row => ({...row, ...sumTaxAmounts(row.rates)}))}
      getRowKey={row => row.id}
      getRowLink={getDocumentLink}
      columns={[
        {
          id: 'number',
          header: t('columns.number'),
          width: 164,
          renderCell: row => (
            <TwoLineCell
              primary={row.number}
              secondary={formatDate(row.businessDate)}
            />
          ),
        },
        {
          id: 'buyer',
          header: t('columns.buyer'),
          renderCell: row => (
            <TwoLineCell
              primary={row.buyerName}
              secondary={joinDetails([
                row.buyerGstin,
                formatStateLabel(row.placeOfSupply),
              ])}
            />
          ),
        },
        ...useAmountColumns(),
      ]}
    />
  );
}

function B2csTable(tableProps: RowsProps<B2csRow>): ReactElement {
  const {t} = useTranslation(['gst', 'common']);
  return (
    <DataTable
      {...tableProps}
      getRowKey={row =>
        `${row.placeOfSupply} ${row.taxPercent} ${row.isInterState}`
      }
      columns={[
        {
          id: 'placeOfSupply',
          header: t('columns.placeOfSupply'),
          renderCell: row => formatStateLabel(row.placeOfSupply),
          total: t('common:fields.total'),
        },
        ...useRateColumns(tableProps.rows),
      ]}
    />
  );
}

function NilTable(tableProps: RowsProps<NilRow>): ReactElement {
  const {t} = useTranslation('gst');
  return (
    <DataTable
      {...tableProps}
      getRowKey={row => row.supplyType}
      columns={[
        {
          id: 'supplyType',
          header: t('columns.details'),
          renderCell: row => (
            <span className="wrap-anywhere whitespace-normal">
              {t(`supplyTypes.${row.supplyType}`)}
            </span>
          ),
        },
        ...useAmountColumns(undefined, ZERO_TAX_KINDS),
      ]}
    />
  );
}

function HsnTable(tableProps: RowsProps<HsnRow>): ReactElement {
  const {t} = useTranslation(['gst', 'common']);
  const {formatQty} = useFormatters();
  return (
    <DataTable
      {...tableProps}
      getRowKey={row => `${row.hsn} ${row.unitLabel} ${row.taxPercent}`}
      columns={[
        {
          id: 'hsn',
          header: t('columns.hsn'),
          renderCell: row =>
            row.hsn ?? <Badge tone="warning">{t('gstr1.noHsn')}</Badge>,
          total: t('common:fields.total'),
        },
        {
          id: 'qty',
          header: t('common:fields.qty'),
          isNumeric: true,
          renderCell: row => formatQty(row.qty, getUnitCode(row.unitLabel)),
        },
        ...useRateColumns(tableProps.rows),
      ]}
    />
  );
}

function SeriesTable(tableProps: RowsProps<SeriesRow>): ReactElement {
  const {t} = useTranslation('gst');
  const {formatCount} = useFormatters();
  return (
    <DataTable
      {...tableProps}
      getRowKey={row => `${row.isCreditNote} ${row.firstNumber}`}
      columns={[
        {
          id: 'kind',
          header: t('columns.details'),
          renderCell: row =>
            t(row.isCreditNote ? 'gstr1.creditNotes' : 'gstr1.bills'),
        },
        ...(['firstNumber', 'lastNumber'] as const).map(
          (key): Column<SeriesRow> => ({
            id: key,
            header: t(`columns.${key}`),
            width: 170,
            renderCell: row => row[key],
          }),
        ),
        ...(['totalCount', 'cancelledCount'] as const).map(
          (key): Column<SeriesRow> => ({
            id: key,
            header: t(`columns.${key}`),
            isNumeric: true,
            renderCell: row => formatCount(row[key]),
          }),
        ),
      ]}
    />
  );
}

interface SectionTableProps {
  period: ReturnPeriod;
  section: Section;
  gstr1: Gstr1;
}

export function SectionTable({
  period,
  section,
  gstr1,
}: SectionTableProps): ReactElement {
  const {t} = useTranslation('gst');
  const tableProps = {
    label: t(`sections.${section}.title`),
    empty: (
      <EmptyState
        icon={IoDocumentOutline}
        title={t('gstr1.emptySection')}
        message={t('gstr1.emptySectionHint')}
      />
    ),
  };
  switch (section) {
    case 'b2cs':
      return <B2csTable {...tableProps} rows={gstr1.b2cs} />;
    case 'nil':
      return <NilTable {...tableProps} rows={gstr1.nil} />;
    case 'hsnB2b':
    case 'hsnB2c':
      return <HsnTable {...tableProps} rows={gstr1[section]} />;
    case 'series':
      return <SeriesTable {...tableProps} rows={gstr1.series} />;
    default:
      return (
        <DocumentsTable {...tableProps} period={period} section={section} />
      );
  }
}
