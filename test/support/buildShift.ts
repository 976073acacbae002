import {randomUUID} from 'node:crypto';

/** Returns a shift on the shop's counter. Each entry is [kind, amount, note], and they are 1 ms apart. */
export function buildShift(
  shop,
  entries,
  {openedAt = new Date().toISOString(), counterId = shop.counter.id} = {},
) {
  const id = randomUUID();
  return {
    id,
    entries: entries.map(([kind, amount, note], index) => ({
      id: randomUUID(),
      shiftId: id,
      counterId,
      createdAt: new Date(Date.parse(openedAt) + index).toISOString(),
      kind,
      amount,
      note,
    })),
  };
}
