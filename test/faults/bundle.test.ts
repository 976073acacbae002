import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {LABEL_FORMAT_NAMES} from '@counterfoil/domain/labels';
import {afterAll, expect, it} from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import {createTestDatabase, createTestStore} from '../support/server';
import {startServerProcess} from '../support/server/startServerProcess';

await promisify(execFile)(process.execPath, ['build.js'], {cwd: 'apps/server'});
const database = await createTestDatabase({isEmpty: true});
const server = await startServerProcess({
  databaseUrl: database.url,
  nodeArguments: ['apps/server/dist/main.js'],
});
afterAll(async () => {
  await server.close();
  await database.drop();
});
const shop = await createTestStore(server);

it('finds its fonts for a PDF', async () => {
  const item = await shop.addItem({name: 'அரிசி चावल'});
  const {bill} = await shop.addSale({lines: [{item}]});
  const pdf = String(await shop.owner.get(`/bills/${bill.id}/pdf`));
  expect(pdf).toContain('NotoSansTamil');
  expect(pdf).toContain('NotoSansDevanagari');
});

it('loads its label renderer on first use', async () => {
  const item = await shop.addItem({code: 'TEA-1'});
  const pdf = await shop.owner.post('/labels/pdf', {
    format: LABEL_FORMAT_NAMES[0],
    entries: [{itemId: item.id, count: 1}],
  });
  expect(String(pdf)).toMatch(/^%PDF/);
});

it('finds its worker for an XLSX file', async () => {
  const workbook = await writeExcelFile([
    ['Name', 'Price'],
    ['Tea', 118],
  ]).toBuffer();
  expect(await shop.owner.post('/imports?kind=items', workbook)).toMatchObject({
    rowCount: 1,
  });
});
