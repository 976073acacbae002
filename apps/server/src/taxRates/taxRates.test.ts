import {afterAll, expect, it} from 'vitest';
import {
  createTestStore,
  startTestServer,
} from '../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());

it('does not undo an edit when the create request is retried', async () => {
  const {owner, taxRate} = await createTestStore(server);
  await owner.patch(`/tax-rates/${taxRate.id}`, {percent: 5});
  await owner.post('/tax-rates', taxRate);
  expect((await owner.pull()).taxRates).toEqual([{...taxRate, percent: '5'}]);
});

it('leaves stored bills unchanged when a rate changes', async () => {
  const shop = await createTestStore(server);
  await shop.addSale({lines: [{item: await shop.addItem()}]});
  await shop.owner.patch(`/tax-rates/${shop.taxRate.id}`, {percent: '5'});
  expect((await shop.owner.pull()).billLines).toMatchObject([
    {taxPercent: '18', taxAmount: '18.00'},
  ]);
});

it.each(['-1', '100.01'])('refuses percent %s', async percent => {
  const {owner, taxRate} = await createTestStore(server);
  await expect(
    owner.patch(`/tax-rates/${taxRate.id}`, {percent}),
  ).rejects.toMatchObject({status: 400});
});
