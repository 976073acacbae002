import {formatCsv} from '@counterfoil/domain/csv';
import {
  GSTR3B_LINES,
  TAX_AMOUNT_KEYS,
  type Gstr3bRow,
} from '@counterfoil/domain/gstReturns';
import {formatStateLabel} from '@counterfoil/domain/india';
import {useTranslation} from 'react-i18next';

type TableName = keyof typeof GSTR3B_LINES;

interface Gstr3bTable {
  title: string;
  description: string;
  rows: (Gstr3bRow & {label: string})[];
}

interface Gstr3bTables {
  tables: Gstr3bTable[];
  formatTablesCsv(): string;
}

export function useGstr3bTables(rows: Gstr3bRow[]): Gstr3bTables {
  const {t} = useTranslation('gst');
  const tables = (Object.keys(GSTR3B_LINES) as TableName[])
    .map(name => ({
      title: t(`gstr3b.tables.${name}.title`),
      description: t(`gstr3b.tables.${name}.description`),
      rows: GSTR3B_LINES[name]
        .flatMap(line => rows.filter(row => row.line === line))
        .map(row => ({
          ...row,
          label:
            row.line === 'interStateUnregistered'
              ? formatStateLabel(row.placeOfSupply ?? '')
              : t(`gstr3b.lines.${row.line}`),
        })),
    }))
    .filter(table => table.rows.length > 0);

  return {
    tables,
    formatTablesCsv: () =>
      formatCsv(
        (['table', 'details', ...TAX_AMOUNT_KEYS] as const).map(key =>
          t(`columns.${key}`),
        ),
        tables.flatMap(table =>
          table.rows.map(row => [
            table.title,
            row.label,
            ...TAX_AMOUNT_KEYS.map(key => row[key]),
          ]),
        ),
      ),
  };
}
