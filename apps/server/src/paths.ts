import {fileURLToPath} from 'node:url';

// This file and the bundle's files, in dist, are all one directory below apps/server.
export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);
export const WEB_APP_DIRECTORY = fileURLToPath(
  new URL('../../web/dist', import.meta.url),
);
export const WORKBOOK_WORKER_PATH = fileURLToPath(
  new URL('../workers/readWorkbook.js', import.meta.url),
);
