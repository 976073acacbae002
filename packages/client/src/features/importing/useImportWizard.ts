import {
  IMPORT_KINDS,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  MAX_WORKBOOK_EXPANDED_BYTES,
  MEGABYTE,
  type ImportKind,
  type UploadedImport,
} from '@counterfoil/domain/importing';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ClientError,
  toApiError,
  uploadFile,
  useErrorMessage,
} from '../../services';
import {useAppDispatch} from '../../store';
import {useFormatters} from '../formatting';

const FILE_ERROR_CODES = [
  'FILE_TOO_LARGE',
  'TOO_MANY_ROWS',
  'TOO_MANY_COLUMNS',
  'WORKBOOK_TOO_LARGE',
  'UNREADABLE_FILE',
  'UNBALANCED_QUOTE',
  'EMPTY_FILE',
] as const;

interface PickedFile {
  name: string;
  /** Null when the size is unknown until the file is read. */
  byteCount: number | null;
  readBytes(): Promise<Uint8Array>;
}

export interface UploadedFile extends UploadedImport {
  name: string;
  description: string;
}

export interface ImportWizard {
  kindOptions: {value: ImportKind; label: string}[];
  limitsText: string;
  /** Null until a file has been uploaded and read. */
  file: UploadedFile | null;
  /** The uploaded fraction, or null while no upload runs. */
  uploadProgress: number | null;
  errorMessage: string | null;
  isConfirmed: boolean;
  upload(kind: ImportKind, file: PickedFile): Promise<void>;
  markConfirmed(): void;
  reset(): void;
}

export interface ImportStepProps {
  file: UploadedFile;
  wizard: ImportWizard;
}

function checkFileSize(byteCount: number | null): void {
  if (byteCount !== null && byteCount > MAX_IMPORT_BYTES) {
    throw new ClientError(
      'FILE_TOO_LARGE',
      `the file has ${byteCount} bytes; the limit is ${MAX_IMPORT_BYTES}`,
    );
  }
}

/** The steps of an import: upload a file, review it, then follow the result. */
export function useImportWizard(): ImportWizard {
  const {t} = useTranslation('importing');
  const {formatCount} = useFormatters();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [file, setFile] = useState<UploadedFile | null>(null);
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [confirmedId, setConfirmedId] = useState<string>();
  const limits = {
    maxMegabytes: MAX_IMPORT_BYTES / MEGABYTE,
    maxExpandedMegabytes: MAX_WORKBOOK_EXPANDED_BYTES / MEGABYTE,
    maxRows: formatCount(MAX_IMPORT_ROWS),
    maxColumns: MAX_IMPORT_COLUMNS,
  };

  function describeError(error: unknown): string {
    const {code, message} = toApiError(error);
    const fileErrorCode = FILE_ERROR_CODES.find(known => known === code);
    const rowNumber = /^row (\d+)/.exec(message)?.[1] ?? '';
    return fileErrorCode
      ? t(`errors.${fileErrorCode}`, {...limits, rowNumber})
      : getErrorMessage(error);
  }

  function describeFile({rowCount, sheetName}: UploadedImport): string {
    const rows = t('summary.rows', {
      count: rowCount,
      total: formatCount(rowCount),
    });
    return sheetName ? t('file.sheet', {sheetName, rows}) : rows;
  }

  async function upload(kind: ImportKind, picked: PickedFile): Promise<void> {
    setErrorMessage(null);
    setUploadProgress(0);
    try {
      checkFileSize(picked.byteCount);
      const bytes = await picked.readBytes();
      checkFileSize(bytes.length);
      const uploaded = await dispatch(
        uploadFile<UploadedImport>({
          url: '/imports',
          params: {kind},
          data: bytes,
          onProgress: setUploadProgress,
        }),
      );
      setFile({
        ...uploaded,
        name: picked.name,
        description: describeFile(uploaded),
      });
    } catch (error) {
      setErrorMessage(describeError(error));
    } finally {
      setUploadProgress(null);
    }
  }

  return {
    kindOptions: IMPORT_KINDS.map(value => ({
      value,
      label: t(`kinds.${value}`),
    })),
    limitsText: t('file.limits', limits),
    file,
    uploadProgress,
    errorMessage,
    isConfirmed: file !== null && file.id === confirmedId,
    upload,
    markConfirmed: () => setConfirmedId(file?.id),
    reset: () => setFile(null),
  };
}
