import {strFromU8, unzipSync} from 'fflate';
import {createDocumentRecorder, createGstin} from './months';
import {createTestStore} from './server/accounts';

export const NOVEMBER = '2025-11';
export const DECEMBER = '2025-12';

/** Returns a registered store in Tamil Nadu with one item: ₹118 including 18%. */
export async function createGstShop(server, profile = {}) {
  const shop = await createTestStore(server, {
    taxId: createGstin('33'),
    ...profile,
  });
  const recorder = createDocumentRecorder(shop);
  const tea = await recorder.addItem({name: 'Tea', hsn: '0902', price: '118'});
  return {
    ...shop,
    recorder,
    tea,
    sellTea: (date, options = {}) =>
      recorder.addSale(date, [{item: tea}], options),
  };
}

export function getReturn({owner}, period = NOVEMBER) {
  return owner.get('/gst/return', {period});
}

export function getPortalJson({owner}, period = NOVEMBER) {
  return owner.get('/gst/export', {period, format: 'json'});
}

/** Returns the rows of GSTR-3B by line, without that field. */
export async function getGstr3bLines(shop, period = NOVEMBER) {
  const {gstr3b} = (await getReturn(shop, period)).regular;
  return Object.fromEntries(gstr3b.map(({line, ...row}) => [line, row]));
}

export function readZipTexts(bytes) {
  return Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([fileName, content]) => [
      fileName,
      strFromU8(content, true),
    ]),
  );
}

/** Pushes a later version of an item or a customer. */
export function editRow({owner}, table, row, changes) {
  const updatedAt = new Date().toISOString();
  return owner.push({[table]: [{...row, ...changes, updatedAt}]});
}
