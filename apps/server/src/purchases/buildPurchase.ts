import {canChargeTax} from '@counterfoil/domain/billing';
import {
  calculatePurchaseReturn,
  calculatePurchaseTotals,
  createPurchaseLine,
  getSupplyFields,
  needsSupplierGstin,
  ReturnExceedsPurchaseError,
  type PurchasedItem,
  type PurchaseInput,
  type ReturnInput,
} from '@counterfoil/domain/purchases';
import {v7 as createId} from 'uuid';
import type {StoreTransaction} from '../database';
import {HttpError, requireFound} from '../http';
import {loadSerialNumberStatuses} from '../stock/serialNumberRepository';
import {findOrCreateSupplier} from '../suppliers/service';
import {findPurchaseDetail, type NewPurchase} from './repository';

/** A serial number that was sold or returned may be purchased again. */
async function requireSerialNumbersNotInStock(
  {db, storeId}: StoreTransaction,
  {lines}: PurchaseInput,
): Promise<void> {
  const getStatus = await loadSerialNumberStatuses(db, storeId, lines);
  for (const {itemId, serialNumbers} of lines) {
    const serialNumber = serialNumbers?.find(
      candidate => getStatus(itemId, candidate) === 'inStock',
    );
    if (serialNumber) {
      throw new HttpError(
        409,
        'SERIAL_NUMBER_IN_STOCK',
        `serial number ${JSON.stringify(serialNumber)} is already in stock`,
      );
    }
  }
}

export async function buildPurchase(
  transaction: StoreTransaction,
  input: PurchaseInput,
  getItem: (itemId: string) => PurchasedItem,
): Promise<NewPurchase> {
  await requireSerialNumbersNotInStock(transaction, input);
  const lines = input.lines.map(line =>
    createPurchaseLine(line, getItem(line.itemId), input.costIncludesTax),
  );
  const supplier = await findOrCreateSupplier(transaction, {
    name: input.supplier,
    taxId: input.supplierTaxId,
  });
  const {store} = transaction;
  const supply = getSupplyFields(store, supplier, input.supplierTaxId);
  const isGstinMissing = needsSupplierGstin(store) && !supply.supplierTaxId;
  return {
    ...input,
    ...calculatePurchaseTotals(lines, input.isTotalRounded),
    lines,
    linkedPurchaseId: null,
    supplierId: supplier.id,
    supplier: supplier.name,
    ...supply,
    hasInputCredit: canChargeTax(store) && !isGstinMissing,
    isGstinMissing,
  };
}

/** The store's lock is held, so no other return can change what is left of the purchase. */
export async function buildPurchaseReturn(
  {db, storeId}: StoreTransaction,
  input: ReturnInput,
): Promise<NewPurchase> {
  const {linkedPurchaseId} = input;
  const linked = await findPurchaseDetail(db, storeId, linkedPurchaseId);
  const purchase = requireFound(
    linked?.kind === 'purchase' ? linked : null,
    'purchase',
    linkedPurchaseId,
  );
  if (input.date < purchase.date) {
    throw new HttpError(
      400,
      'INVALID_REQUEST',
      `date must not be before the purchase's date ${purchase.date}; received ${input.date}`,
    );
  }
  const {returns, ...inheritedFields} = purchase;
  try {
    return {
      ...inheritedFields,
      ...input,
      ...calculatePurchaseReturn(purchase, input.lines, createId),
      supplier: purchase.supplier,
    };
  } catch (error) {
    throw error instanceof ReturnExceedsPurchaseError
      ? new HttpError(409, 'RETURN_EXCEEDS_PURCHASE', error.message)
      : error;
  }
}
