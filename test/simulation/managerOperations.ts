import {readReport} from './readServerState';

/** What the owner does on the manager's web pages. Each takes (world). */
export const MANAGER_OPERATIONS = {
  async recordPurchase({
    purchasedItem,
    purchaseLines,
    random,
    requestAsOwner,
    server,
  }) {
    const id = random.createId();
    const line = {
      id: random.createId(),
      itemId: purchasedItem.id,
      qty: random.getDecimal(20, 0),
      cost: '10',
    };
    purchaseLines.push(line);
    await requestAsOwner('POST', '/purchases', {
      id,
      kind: 'purchase',
      supplier: 'Supplier',
      invoiceNo: id.slice(0, 8),
      date: server.clock.now().toISOString().slice(0, 10),
      lines: [line],
    });
  },

  async mergeCustomers({random, requestAsOwner}) {
    const {customers} = await requestAsOwner('GET', '/sync/pull');
    const ids = customers.map(({id}) => id).sort();
    const [id, intoCustomerId] = [random.pickValue(ids), random.pickValue(ids)];
    if (id !== intoCustomerId) {
      await requestAsOwner('POST', `/customers/${id}/merge`, {intoCustomerId});
    }
  },

  /** This fills the summary tables, which later sales and cancellations must update. */
  viewReport: world => readReport(world, 'sales-by-day'),
};
