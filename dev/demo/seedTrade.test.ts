import {SHOP_TYPES} from '@counterfoil/domain/schemas';
import {afterAll, expect, it} from 'vitest';
import {createTestDatabase} from '../../test/support/server';
import {startInbox} from '../inbox/startInbox';
import {startDevServer} from '../startDevServer';
import {HISTORY_DAY_COUNT} from './DemoShop';
import {seedTrade} from './seedTrade';

const database = await createTestDatabase();
const inbox = await startInbox(0);
const server = await startDevServer({
  databaseUrl: database.url,
  inbox,
  port: 0,
});
afterAll(async () => {
  await server.close();
  await inbox.close();
  await database.drop();
});

it.each(SHOP_TYPES)(
  'seeds a %s store with daily sales and nothing to attend to',
  async shopType => {
    const {api, firstDate, today} = await seedTrade(
      server.url,
      inbox,
      shopType,
    );
    const {rows: days} = await api.get('/reports/sales-by-day', {
      from: firstDate,
      to: today,
    });
    expect(days.filter(day => day.billCount > 0).length).toBeGreaterThanOrEqual(
      HISTORY_DAY_COUNT,
    );
    expect((await api.get('/notices')).rows).toEqual([]);
  },
);
