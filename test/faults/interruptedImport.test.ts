import {expect, it, onTestFinished} from 'vitest';
import {importFile, uploadFile} from '../support/importFile';
import {createTestStore, createUserClient, waitUntil} from '../support/server';
import {startServerProcess} from '../support/server/startServerProcess';

const ROW_COUNT = 5000;

it('finishes an import that a crash interrupted when it is run again, with each row once', async () => {
  const server = await startServerProcess();
  onTestFinished(() => server.close());
  const {owner} = await createTestStore(server);
  const rows = Array.from(
    {length: ROW_COUNT},
    (_, index) => `Item ${index},10,5`,
  );
  const content = ['Name,Price,Stock', ...rows].join('\n');
  const {id, settings} = await uploadFile(owner, content);
  await owner.post(`/imports/${id}/confirm`, settings);
  await waitUntil(
    async () => (await owner.get(`/imports/${id}`)).counts.created > 0,
  );
  await server.kill('SIGKILL');

  const restarted = await startServerProcess({databaseUrl: server.databaseUrl});
  onTestFinished(() => restarted.close());
  const reconnectedOwner = createUserClient(restarted, owner);
  await importFile(reconnectedOwner, content);

  const {items} = await reconnectedOwner.pull();
  expect(items.map(item => item.stockQty)).toEqual(Array(ROW_COUNT).fill('5'));
});
