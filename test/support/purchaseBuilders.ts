import {randomUUID} from 'node:crypto';

/** A POST /purchases body with only the required fields. Each entry of lines is {item, ...line overrides}. */
export function buildPurchase(lines, overrides = {}) {
  return {
    id: randomUUID(),
    kind: 'purchase',
    supplier: 'Kaveri Traders',
    invoiceNo: 'KT-101',
    date: '2026-01-05',
    lines: lines.map(({item, ...line}) => ({
      id: randomUUID(),
      itemId: item.id,
      qty: '20',
      cost: '50',
      ...line,
    })),
    ...overrides,
  };
}

export function buildPurchaseReturn(purchase, lines, overrides = {}) {
  return buildPurchase(lines, {
    kind: 'return',
    linkedPurchaseId: purchase.id,
    ...overrides,
  });
}
