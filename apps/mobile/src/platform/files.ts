import {
  CachesDirectoryPath,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Buffer} from 'buffer';
import type {FileService} from './types';

const UNSAFE_FILE_NAME_CHARACTERS = /[\s/\\:*?"<>|#%]/g;
/** Android providers also report CSV files as plain text or as legacy Excel files. */
const SPREADSHEET_TYPES = [
  types.csv,
  types.xlsx,
  types.plainText,
  types.xls,
].flat();

async function readDocumentBytes(uri: string): Promise<Uint8Array> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked-document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/*/, '/'));
  try {
    // A plain Uint8Array, because axios treats a Buffer differently.
    return new Uint8Array(
      Buffer.from(await readFile(path, 'base64'), 'base64'),
    );
  } finally {
    await unlink(path);
  }
}

export const fileService: FileService = {
  async writeCacheFile(fileName, content) {
    const path = `${CachesDirectoryPath}/${fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-')}`;
    if (typeof content === 'string') {
      await writeFile(path, content, 'utf8');
    } else {
      await writeFile(path, Buffer.from(content).toString('base64'), 'base64');
    }
    return `file://${path}`;
  },
  async pickSpreadsheet() {
    try {
      const [{uri, name, size}] = await pick({type: SPREADSHEET_TYPES});
      return {
        name: name ?? '',
        byteCount: size,
        readBytes: () => readDocumentBytes(uri),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
