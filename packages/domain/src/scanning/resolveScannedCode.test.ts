import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {buildItem, buildStore} from '../../../../test/support/builders';
import {calculateGtinCheckDigit, getCodeKey, getLookupKeys} from '../barcodes';
import {DEFAULT_SCALE_LABEL_LAYOUTS} from '../capabilities';
import {getItemCodeFromScan, resolveScannedCode} from './resolveScannedCode';

const EAN = '8901234567890';
const SCALE_STORE = buildStore({
  capabilities: ['scaleLabels'],
  scaleLabelLayouts: DEFAULT_SCALE_LABEL_LAYOUTS,
});

function appendCheckDigit(body) {
  return body + calculateGtinCheckDigit(body);
}

function resolveCode(value, items, store = SCALE_STORE) {
  return resolveScannedCode({value, symbology: 'unknown'}, store, code => {
    const item = items.find(candidate =>
      getLookupKeys(code).includes(getCodeKey(candidate.code)),
    );
    return item ? {item, pack: null} : null;
  });
}

describe('scale labels', () => {
  const item = buildItem({code: '00123', unit: 'kg'});

  it('reads the weight', () => {
    expect(resolveCode('2100123007509', [item])).toMatchObject({
      item,
      qty: '0.75',
    });
  });

  it('reads the price', () => {
    expect(resolveCode(appendCheckDigit('230012306050'), [item]).amount).toBe(
      '60.5',
    );
  });

  it('matches an item code without leading zeros', () => {
    expect(resolveCode('2100123007509', [{...item, code: '123'}]).qty).toBe(
      '0.75',
    );
  });

  it('converts the weight for an item sold in grams', () => {
    expect(resolveCode('2100123007509', [{...item, unit: 'g'}]).qty).toBe(
      '750',
    );
  });

  it('uses the layout with the longest matching prefix', () => {
    const scaleLabelLayouts = [
      {prefix: '2', itemDigitCount: 6, valueKind: 'price', decimalPlaces: 2},
      ...DEFAULT_SCALE_LABEL_LAYOUTS,
    ];
    expect(
      resolveCode('2100123007509', [item], {...SCALE_STORE, scaleLabelLayouts})
        .qty,
    ).toBe('0.75');
  });

  it('prefers an item that has the whole code', () => {
    const labelledItem = buildItem({code: '2100123007509'});
    expect(resolveCode('2100123007509', [item, labelledItem])).toEqual({
      item: labelledItem,
      pack: null,
    });
  });

  it('rejects a wrong check digit', () => {
    expect(resolveCode('2100123007508', [item])).toBeNull();
  });

  it('is disabled without the capability', () => {
    expect(
      resolveCode('2100123007509', [item], {...SCALE_STORE, capabilities: []}),
    ).toBeNull();
  });
});

describe('GS1 codes', () => {
  const item = buildItem({code: EAN, stockTracking: 'batch'});

  it.each([
    `010${EAN}1727033110L/7`,
    `]Q3010${EAN}10L/7\u001d17270331`,
    `\u001d010${EAN}112701011727033110L/7`,
    `(01)0${EAN}(17)270331(10)L/7`,
    `https://id.example.com/01/0${EAN}/10/L%2F7?17=270331`,
    `https://example.com/shop/01/${EAN}/10/L%2F7?source=pack&17=270331#top`,
  ])('reads the item, batch and expiry date of %j', value => {
    expect(resolveCode(value, [item])).toMatchObject({
      item,
      batch: {batchNo: 'L/7', expiryDate: '2027-03-31'},
    });
  });

  it('reads day 00 as the last day of the month', () => {
    expect(resolveCode(`010${EAN}1728020010A`, [item]).batch.expiryDate).toBe(
      '2028-02-29',
    );
  });

  it.each(['15', '17'])(
    'uses the date in element %s as the batch of a code without one',
    identifier => {
      expect(resolveCode(`010${EAN}${identifier}270331`, [item]).batch).toEqual(
        {batchNo: '2027-03-31', expiryDate: '2027-03-31'},
      );
    },
  );

  it('ignores an expiry date that does not exist', () => {
    expect(resolveCode(`010${EAN}1727133110A`, [item]).batch).toEqual({
      batchNo: 'A',
    });
  });

  it('reads the serial number of a serial-tracked item', () => {
    expect(
      resolveCode(`010${EAN}21SN42`, [{...item, stockTracking: 'serial'}])
        .serialNumber,
    ).toBe('SN42');
  });

  it('reads the net weight of an item sold by weight', () => {
    expect(
      resolveCode(`010${EAN}3103001250`, [{...item, unit: 'kg'}]).qty,
    ).toBe('1.25');
  });

  it('ignores data that the item does not track', () => {
    const plainItem = buildItem({code: EAN});
    expect(resolveCode(`010${EAN}310300125010A\u001d21B`, [plainItem])).toEqual(
      {item: plainItem, pack: null},
    );
  });

  it('finds the item whatever follows the GTIN', () => {
    const prefixes = fc.constantFrom(
      `010${EAN}`,
      `https://example.com/01/${EAN}/10/%`,
    );
    fc.assert(
      fc.property(prefixes, fc.string(), (prefix, suffix) => {
        expect(resolveCode(prefix + suffix, [item]).item).toBe(item);
      }),
      {seed: 1},
    );
  });
});

describe('getItemCodeFromScan', () => {
  it.each([
    [`010${EAN}10A`, EAN],
    ['https://example.com/01/96385074', '96385074'],
    ['2100123007509', '00123'],
    ['0196385074', '0196385074'],
    ['https://example.com/menu', 'https://example.com/menu'],
  ])('for %j returns %j', (value, expected) => {
    expect(getItemCodeFromScan(value, SCALE_STORE)).toBe(expected);
  });
});
