import {addDecimals, isZero, negateDecimal} from '@counterfoil/domain/money';
import Papa from 'papaparse';
import {convert} from 'xmlbuilder2';

/** Reads every page of a list, and returns the first with the rows of all. */
export async function readAllPages(user, path, query = {}) {
  const pages = [await user.get(path, query)];
  while (pages.at(-1).nextCursor) {
    pages.push(
      await user.get(path, {...query, cursor: pages.at(-1).nextCursor}),
    );
  }
  return {...pages[0], rows: pages.flatMap(page => page.rows)};
}

export function readBook({shop, range}, name, query = {}) {
  return readAllPages(shop.owner, `/accounts/${name}`, {...range, ...query});
}

export function parseCsv(text) {
  return Papa.parse(text, {header: true, skipEmptyLines: true}).data;
}

/** Returns the file's LEDGER or VOUCHER elements as objects. */
export async function readTallyFile({shop, range}, file, query = {}) {
  const xml = await shop.owner.get(`/accounts/tally/${file}`, {
    ...range,
    ...query,
  });
  const {REQUESTDATA} = convert(xml, {format: 'object'}).ENVELOPE.BODY
    .IMPORTDATA;
  return [REQUESTDATA.TALLYMESSAGE ?? []]
    .flat()
    .map(message => message.LEDGER ?? message.VOUCHER);
}

/** Sums [key, amount] pairs by key, and leaves out the keys that sum to zero. */
export function sumByKey(pairs) {
  const sums = new Map();
  for (const [key, amount] of pairs) {
    sums.set(key, addDecimals(sums.get(key) ?? '0', amount));
  }
  return Object.fromEntries([...sums].filter(([, sum]) => !isZero(sum)));
}

/** Returns debits minus credits by ledger name. */
export function sumTallyLedgers(vouchers) {
  return sumByKey(
    vouchers
      .flatMap(voucher => voucher['ALLLEDGERENTRIES.LIST'])
      .map(entry => [entry.LEDGERNAME, negateDecimal(entry.AMOUNT)]),
  );
}
