import {getCodeKey, getItemCodes} from '@counterfoil/domain/barcodes';
import type {NoticeDetails} from '@counterfoil/domain/notices';
import type {ItemInput} from '@counterfoil/domain/schemas';
import type {CodeHolder} from './repository';

interface CodeAssignment {
  /** The items, without the codes that other items hold. An item that lost none is the same object. */
  items: ItemInput[];
  newHolders: CodeHolder[];
  notices: NoticeDetails[];
}

export function getCodeKeys(
  item: Pick<ItemInput, 'code' | 'extraCodes' | 'packs'>,
): string[] {
  return getItemCodes(item).map(getCodeKey);
}

function removeCode(item: ItemInput, code: string): ItemInput {
  return {
    ...item,
    code: item.code === code ? null : item.code,
    extraCodes: item.extraCodes?.filter(extraCode => extraCode !== code),
    packs: item.packs?.map(pack =>
      pack.code === code ? {...pack, code: null} : pack,
    ),
  };
}

/** Gives each code to its current holder or else to the first item that asks for it. */
export function assignCodes(
  items: readonly ItemInput[],
  holders: readonly CodeHolder[],
): CodeAssignment {
  const holdersByKey = new Map(holders.map(holder => [holder.codeKey, holder]));
  const newHolders: CodeHolder[] = [];
  const notices: NoticeDetails[] = [];

  function claimCode(item: ItemInput, code: string): ItemInput {
    const claim = {
      codeKey: getCodeKey(code),
      itemId: item.id,
      itemName: item.name,
    };
    const holder = holdersByKey.get(claim.codeKey);
    if (!holder) {
      holdersByKey.set(claim.codeKey, claim);
      newHolders.push(claim);
    }
    if (!holder || holder.itemId === item.id) {
      return item;
    }
    notices.push({
      kind: 'duplicateItemCode',
      code,
      itemId: item.id,
      itemName: item.name,
      otherItemId: holder.itemId,
      otherItemName: holder.itemName,
    });
    return removeCode(item, code);
  }

  return {
    items: items.map(item => getItemCodes(item).reduce(claimCode, item)),
    newHolders,
    notices,
  };
}
