import {
  MAX_IMPORT_ROWS,
  MAX_WORKBOOK_EXPANDED_BYTES,
} from '@counterfoil/domain/importing';
import {HttpError} from '../http';

export function createTooManyRowsError(): HttpError {
  return new HttpError(
    413,
    'TOO_MANY_ROWS',
    `the file must have at most ${MAX_IMPORT_ROWS} rows`,
  );
}

export function createWorkbookTooLargeError(): HttpError {
  return new HttpError(
    413,
    'WORKBOOK_TOO_LARGE',
    `the workbook must expand to at most ${MAX_WORKBOOK_EXPANDED_BYTES} bytes`,
  );
}

export function createUnreadableFileError(): HttpError {
  return new HttpError(
    400,
    'UNREADABLE_FILE',
    'the body must be a CSV file or an XLSX workbook without a password',
  );
}
