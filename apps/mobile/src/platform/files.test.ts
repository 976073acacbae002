import {unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {pick} from '@react-native-documents/picker';
import {fileService} from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  readFile: async () => 'AID/',
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: async () => [
    {status: 'success', localUri: 'file:///cache/a%20b/picked-document'},
  ],
  pick: jest.fn(async () => [
    {uri: 'content://documents/1', name: 'items.csv', size: 3},
  ]),
  types: {},
}));

const BYTES = new Uint8Array([0x00, 0x80, 0xff]);

it('writes bytes as base64', async () => {
  await fileService.writeCacheFile('bill.pdf', BYTES);
  expect(writeFile).toHaveBeenLastCalledWith(
    '/cache/bill.pdf',
    'AID/',
    'base64',
  );
});

it('keeps a file name with separators inside the cache directory', async () => {
  expect(await fileService.writeCacheFile('../sales #1.csv', '₹')).toBe(
    'file:///cache/..-sales--1.csv',
  );
});

it('reads a picked document and deletes its local copy', async () => {
  const document = await fileService.pickSpreadsheet();
  expect(await document.readBytes()).toEqual(BYTES);
  expect(unlink).toHaveBeenCalledWith('/cache/a b/picked-document');
});

it('resolves to null when the picker is dismissed', async () => {
  pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
  expect(await fileService.pickSpreadsheet()).toBeNull();
});
