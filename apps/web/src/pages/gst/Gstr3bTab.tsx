import {useFormatters} from '@counterfoil/client/features/formatting';
import {useGstr3bTables} from '@counterfoil/client/features/gst';
import {
  formatPortalPeriod,
  getTotalTax,
  TAX_AMOUNT_KEYS,
  type Gstr3bRow,
  type ReturnPeriod,
} from '@counterfoil/domain/gstReturns';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoArrowForward,
  IoCartOutline,
  IoDownloadOutline,
  IoReceiptOutline,
  IoWalletOutline,
} from 'react-icons/io5';
import {saveFile} from '../../platform/saveFile';
import {
  Banner,
  Button,
  Card,
  DataTable,
  FigureCard,
  FigureGrid,
} from '../../ui';
import {useAmountColumns} from './useAmountColumns';

const FIGURES = [
  {line: 'taxableSales', icon: IoReceiptOutline, tone: 'accent'},
  {line: 'inputCredit', icon: IoCartOutline, tone: 'success'},
  {line: 'cash', icon: IoWalletOutline, tone: 'warning'},
  {line: 'unusedCredit', icon: IoArrowForward, tone: 'neutral'},
] as const;

type Gstr3bTable = ReturnType<typeof useGstr3bTables>['tables'][number];

function TableCard({title, description, rows}: Gstr3bTable): ReactElement {
  const {t} = useTranslation('gst');
  const usedKeys = TAX_AMOUNT_KEYS.filter(key => rows.some(row => row[key]));
  return (
    <Card isPadded={false} title={title} description={description}>
      <DataTable
        label={title}
        rows={rows}
        empty={null}
        getRowKey={row => row.label}
        columns={[
          {
            id: 'label',
            header: t('columns.details'),
            renderCell: row => (
              <span className="font-semibold wrap-anywhere whitespace-normal max-sm:text-xs">
                {row.label}
              </span>
            ),
          },
          ...useAmountColumns(undefined, usedKeys),
        ]}
      />
    </Card>
  );
}

export function Gstr3bTab({
  period,
  rows,
}: {
  period: ReturnPeriod;
  rows: Gstr3bRow[];
}): ReactElement {
  const {t} = useTranslation(['gst', 'common']);
  const {formatMoney} = useFormatters();
  const {tables, formatTablesCsv} = useGstr3bTables(rows);
  const fileName = `GSTR3B_${formatPortalPeriod(period)}.csv`;
  return (
    <>
      <FigureGrid>
        {FIGURES.map(({line, ...appearance}) => (
          <FigureCard
            key={line}
            {...appearance}
            label={t(`gstr3b.figures.${line}`)}
            value={formatMoney(
              getTotalTax(rows.find(row => row.line === line) ?? {}),
            )}
          />
        ))}
      </FigureGrid>
      <Banner
        tone="neutral"
        action={
          <Button
            size="small"
            icon={IoDownloadOutline}
            onClick={() => saveFile(fileName, formatTablesCsv(), 'text/csv')}>
            {t('common:actions.exportCsv')}
          </Button>
        }>
        {t('gstr3b.hint')}
      </Banner>
      {tables.map(table => (
        <TableCard key={table.title} {...table} />
      ))}
    </>
  );
}
