import {createHash} from 'node:crypto';
import {getStockUnitQty} from '@counterfoil/domain/billing';
import {isPositive, negateDecimal} from '@counterfoil/domain/money';
import {
  calculateStockUnitCost,
  findPurchaseViolation,
  getPurchaseMoveTime,
  type CreatePurchaseRequest,
  type PurchaseDetail,
  type PurchaseLine,
} from '@counterfoil/domain/purchases';
import type {Item} from '@counterfoil/domain/schemas';
import {v7 as createId} from 'uuid';
import {recordAudit} from '../audit/recordAudit';
import type {Db, StoreTransaction} from '../database';
import {requireUnlockedDate} from '../gst/requireUnlockedDate';
import {HttpError, requireFound} from '../http';
import {loadItems} from '../stock/loadItems';
import {
  insertStockMoves,
  type DatedStockMove,
} from '../stockMoves/insertStockMoves';
import {requirePastDate} from '../stores/requirePastDate';
import {recordSupplierPayment} from '../suppliers/service';
import {getAuditSubject} from './auditSubject';
import {buildPurchase, buildPurchaseReturn} from './buildPurchase';
import {
  findItemsPurchasedAfter,
  findPurchase,
  findPurchaseDetail,
  insertPurchase,
  updateItemCosts,
  type NewPurchase,
} from './repository';

export async function getPurchaseDetail(
  db: Db,
  storeId: string,
  id: string,
): Promise<PurchaseDetail> {
  return requireFound(
    await findPurchaseDetail(db, storeId, id),
    'purchase',
    id,
  );
}

function validateRequest(
  transaction: StoreTransaction,
  {date, lines}: CreatePurchaseRequest,
): void {
  requirePastDate(transaction, date);
  const violation = findPurchaseViolation(lines);
  if (violation) {
    throw new HttpError(400, 'INVALID_REQUEST', violation);
  }
  requireUnlockedDate(transaction.store, date);
}

function createStockMove(
  purchase: NewPurchase,
  line: PurchaseLine,
  at: string,
): DatedStockMove {
  const qty = getStockUnitQty(line);
  return {
    id: createId(),
    itemId: line.itemId,
    delta: purchase.kind === 'return' ? negateDecimal(qty) : qty,
    reason: purchase.kind,
    refId: purchase.id,
    at,
    businessDate: purchase.date,
    batchNo: line.batchNo,
    expiryDate: line.expiryDate,
  };
}

/** Free goods do not change an item's cost, nor does an invoice that is older than its latest purchase. */
async function applyLatestCosts(
  transaction: StoreTransaction,
  {date, lines}: NewPurchase,
  getItem: (itemId: string) => Item,
): Promise<void> {
  const laterItemIds = await findItemsPurchasedAfter(
    transaction,
    date,
    lines.map(line => line.itemId),
  );
  const costsByItemId = new Map(
    lines
      .filter(line => isPositive(line.cost) && !laterItemIds.has(line.itemId))
      .map(line => [line.itemId, calculateStockUnitCost(line)]),
  );
  await updateItemCosts(transaction, costsByItemId);
  await recordAudit(
    transaction,
    Array.from(costsByItemId, ([itemId, cost]) => ({
      entity: 'item',
      entityId: itemId,
      entityName: getItem(itemId).name,
      action: 'update',
      oldValues: getItem(itemId),
      newValues: {cost},
    })),
  );
}

async function recordSettlement(
  transaction: StoreTransaction,
  purchase: NewPurchase,
): Promise<void> {
  const {id, kind, supplier, supplierId, paymentMode, total, date} = purchase;
  if (paymentMode !== 'credit' && isPositive(total)) {
    await recordSupplierPayment(transaction, supplier, {
      id: createId(),
      supplierId,
      purchaseId: id,
      kind: kind === 'return' ? 'refund' : 'payment',
      amount: total,
      paymentMode,
      date,
    });
  }
}

async function savePurchase(
  transaction: StoreTransaction,
  {isBeforeCount, ...request}: CreatePurchaseRequest,
  requestHash: string,
): Promise<void> {
  validateRequest(transaction, request);
  const getItem = await loadItems(
    transaction.db,
    transaction.storeId,
    request.lines,
  );
  const purchase =
    request.kind === 'purchase'
      ? await buildPurchase(transaction, request, getItem)
      : await buildPurchaseReturn(transaction, request);
  const {kind, invoiceNo, date, taxTotal, total, lines} = purchase;
  const {store, now} = transaction;
  const at = getPurchaseMoveTime({date, isBeforeCount}, store.timeZone, now);

  await insertPurchase(transaction, purchase, requestHash);
  await insertStockMoves(
    transaction,
    lines
      .filter(line => getItem(line.itemId).stockTracking !== 'none')
      .map(line => createStockMove(purchase, line, at)),
  );
  await recordAudit(transaction, [
    {
      ...getAuditSubject(purchase),
      action: 'create',
      newValues: {invoiceNo, date, taxTotal, total},
    },
  ]);
  await recordSettlement(transaction, purchase);
  if (kind === 'purchase') {
    await applyLatestCosts(transaction, purchase, getItem);
  }
}

/** A retry returns the stored purchase and changes nothing. */
export async function createPurchase(
  transaction: StoreTransaction,
  request: CreatePurchaseRequest,
): Promise<PurchaseDetail> {
  const {db, storeId} = transaction;
  const requestHash = createHash('sha256')
    .update(JSON.stringify(request))
    .digest('base64url');
  const stored = await findPurchase(db, storeId, request.id);
  if (!stored) {
    await savePurchase(transaction, request, requestHash);
  } else if (stored.requestHash !== requestHash) {
    throw new HttpError(
      409,
      'ID_CONFLICT',
      `purchase ${request.id} exists with different content`,
    );
  }
  return getPurchaseDetail(db, storeId, request.id);
}
