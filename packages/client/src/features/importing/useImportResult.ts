import type {UploadedImport} from '@counterfoil/domain/importing';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../formatting';
import {describeSummary, type SummaryDescription} from './describeSummary';
import {importsApi} from './importsApi';
import {formatSkippedRows} from './skippedRows';

const POLLING_INTERVAL_MS = 1000;

type SaveCsv = (fileName: string, text: string) => void | Promise<void>;

export interface ImportResult {
  isRunning: boolean;
  tone: 'accent' | 'success' | 'warning';
  message: string;
  processedRowCount: number;
  summary: SummaryDescription | undefined;
  error: unknown;
  hasSkippedRows: boolean;
  isSavingSkippedRows: boolean;
  saveSkippedRows(): Promise<void>;
}

export function useImportResult(
  file: UploadedImport,
  saveCsv: SaveCsv,
): ImportResult {
  const {t} = useTranslation('importing');
  const formatters = useFormatters();
  const [loadSkippedRows] = importsApi.useLazyGetSkippedRowsQuery();
  const [isSavingSkippedRows, setIsSavingSkippedRows] = useState(false);
  const [saveError, setSaveError] = useState<unknown>();
  const {getImportStatus} = importsApi.endpoints;
  const {data: status, error} = getImportStatus.useQueryState(file.id);
  const isRunning = !status || status.state === 'running';
  getImportStatus.useQuerySubscription(file.id, {
    pollingInterval: isRunning ? POLLING_INTERVAL_MS : 0,
  });
  const processedRowCount = Object.values(status?.counts ?? {}).reduce(
    (sum, count) => sum + count,
    0,
  );

  async function saveSkippedRows(): Promise<void> {
    setIsSavingSkippedRows(true);
    setSaveError(undefined);
    try {
      const rows = await loadSkippedRows(file.id, true).unwrap();
      await saveCsv(
        `skipped-${file.kind}.csv`,
        formatSkippedRows(file, rows, t),
      );
    } catch (caught) {
      setSaveError(caught);
    } finally {
      setIsSavingSkippedRows(false);
    }
  }

  const isStopped = status?.state === 'stopped';
  return {
    isRunning,
    ...(isRunning
      ? {
          tone: 'accent',
          message: t('result.running', {
            done: formatters.formatCount(processedRowCount),
            total: formatters.formatCount(file.rowCount),
          }),
        }
      : {
          tone: isStopped ? 'warning' : 'success',
          message: t(isStopped ? 'result.stopped' : 'result.finished'),
        }),
    processedRowCount,
    summary: status && describeSummary(status, t, formatters),
    error: saveError ?? error,
    hasSkippedRows: !isRunning && status.counts.skipped > 0,
    isSavingSkippedRows,
    saveSkippedRows,
  };
}
