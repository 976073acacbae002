import {formatCsv} from '@counterfoil/domain/csv';
import type {SkippedRow, UploadedImport} from '@counterfoil/domain/importing';
import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '../formatting';
import {describeIssue, describeIssueWithHint} from './describeSummary';
import {importsApi} from './importsApi';

export interface SkippedRowDescription {
  rowNumber: number;
  content: string;
  reason: string;
}

interface SkippedRowList {
  rows: SkippedRowDescription[] | undefined;
  error: unknown;
  refetch(): void;
}

/** Keeps the file's own columns, so that the corrected rows can be uploaded as they are. */
export function formatSkippedRows(
  file: UploadedImport,
  rows: readonly SkippedRow[],
  t: TFunction<'importing'>,
): string {
  const headers = file.columns.map(column => column.header);
  return formatCsv(
    [...headers, t('result.reasonHeader')],
    rows.map(({rowNumber, cells, issues}) => [
      ...cells,
      ...headers.slice(cells.length).fill(''),
      t('summary.example', {
        rowNumber,
        text: issues.map(issue => describeIssueWithHint(issue, t)).join(' '),
      }),
    ]),
  );
}

export function useSkippedRows(importId: string): SkippedRowList {
  const {t} = useTranslation('importing');
  const {data, error, refetch} = importsApi.useGetSkippedRowsQuery(importId);
  const rows = useMemo(
    () =>
      data?.map(({rowNumber, cells, issues}) => ({
        rowNumber,
        content: joinDetails(cells),
        reason: issues.map(issue => describeIssue(issue, t)).join(' '),
      })),
    [data, t],
  );
  return {rows, error, refetch};
}
