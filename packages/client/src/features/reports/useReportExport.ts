import {useState} from 'react';
import type {Report} from './useReport';

export interface ReportExport {
  exportCsv: () => Promise<void>;
  isExporting: boolean;
  exportError: unknown;
}

/** deliverFile shares or downloads the finished file. */
export function useReportExport(
  {createCsvFile}: Report,
  deliverFile: (fileName: string, text: string, mimeType: string) => unknown,
): ReportExport {
  const [isExporting, setIsExporting] = useState(false);
  const [exportError, setExportError] = useState<unknown>(null);

  async function exportCsv(): Promise<void> {
    setIsExporting(true);
    setExportError(null);
    try {
      const {fileName, text} = await createCsvFile();
      await deliverFile(fileName, text, 'text/csv');
    } catch (error) {
      setExportError(error);
    } finally {
      setIsExporting(false);
    }
  }

  return {exportCsv, isExporting, exportError};
}
