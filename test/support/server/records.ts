import type {TestStore, TestUser} from './accounts';

export async function pullRow(
  {owner}: TestStore,
  table: string,
  {id}: {id: string},
) {
  return (await owner.pull())[table].find(row => row.id === id);
}

export async function getStockQty(shop: TestStore, item: {id: string}) {
  return (await pullRow(shop, 'items', item)).stockQty;
}

export async function getNoticeDetails({owner}: TestStore) {
  return (await owner.get('/notices')).rows.map(notice => notice.details);
}

/** Pushes rows and returns the codes of the rejections. */
export async function pushForRejectionCodes(user: TestUser, rows: object) {
  return (await user.post('/sync/push', rows)).rejected.map(({code}) => code);
}
