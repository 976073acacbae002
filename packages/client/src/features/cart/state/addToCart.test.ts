import {DEFAULT_SCALE_LABEL_LAYOUTS} from '@counterfoil/domain/capabilities';
import {MAX_LINES_PER_BILL} from '@counterfoil/domain/schemas';
import {describe, expect, it} from 'vitest';
import {startCart} from '../../../../../../test/support/startCart';
import {saveItem} from '../../outbox';
import {selectQuickPickItems} from '../items/quickPickSelectors';
import {cartRestored, lineReplaced, selectCart} from './cartSlice';
import {selectCartError} from './checkoutSelectors';

it.each([
  ['0012345678905', '012345678905'],
  ['012345678905', '0012345678905'],
  ['54028367911', '054028367911'],
])(
  'finds the item with code %s from a scan of %s',
  async (code, scannedCode) => {
    const {scanCode} = await startCart({items: [{code}]});
    expect(scanCode(scannedCode).code).toBe('added');
  },
);

it('adds a repeated scan to its line and makes that line the newest', async () => {
  const {scanCode, getLines} = await startCart({
    items: [{code: 'A'}, {code: 'B'}],
  });
  ['A', 'B', 'A'].forEach(scanCode);
  expect(getLines()).toMatchObject([
    {item: {code: 'A'}, qty: '2'},
    {item: {code: 'B'}, qty: '1'},
  ]);
});

it('keeps the identity of the lines that a scan does not change', async () => {
  const {scanCode, getLines} = await startCart({
    items: [{code: 'A'}, {code: 'B'}],
  });
  const {line} = scanCode('A');
  ['B', 'B'].forEach(scanCode);
  expect(getLines()[1]).toBe(line);
});

it('refuses an inactive item', async () => {
  const {scanCode, getLines} = await startCart({
    items: [{code: 'A', active: false}],
  });
  expect(scanCode('A').code).toBe('inactive');
  expect(getLines()).toEqual([]);
});

it('flags a line whose item is deactivated later, and still sells it', async () => {
  const {scanCode, dispatch, getLines, completeBill, items} = await startCart({
    items: [{code: 'A', stockQty: '5'}],
  });
  scanCode('A');
  await dispatch(saveItem({...items[0], active: false}));
  expect(getLines()[0].warnings).toEqual(['inactiveItem']);
  expect((await completeBill()).lines).toHaveLength(1);
});

it('names the line when a scan raises its qty past the maximum', async () => {
  const {scanCode, dispatch, getState} = await startCart({
    items: [{code: 'A'}],
  });
  dispatch(lineReplaced({...scanCode('A').line.cartLine, qty: '10000000'}));
  scanCode('A');
  expect(selectCartError(getState()).code).toBe('qtyTooLarge');
});

it('refuses a line past MAX_LINES_PER_BILL', async () => {
  const {scanCode, dispatch, getState, items} = await startCart({
    items: [{code: 'A'}, {code: 'B'}],
  });
  const lines = Array.from({length: MAX_LINES_PER_BILL}, (_value, index) => ({
    id: String(index),
    itemId: items[0].id,
    qty: '1',
  }));
  dispatch(cartRestored({...selectCart(getState()), lines}));
  expect(scanCode('B').code).toBe('tooManyLines');
});

it('offers marked items and items without a barcode as quick picks', async () => {
  const {getState} = await startCart({
    items: [
      {name: 'Tomato', code: '00123'},
      {name: 'Milk', code: '8901262010016', isQuickPick: true},
      {name: 'Soap', code: '8901030865278'},
      {name: 'Mango', active: false},
      {name: 'Egg'},
    ],
  });
  expect(selectQuickPickItems(getState(), 10).map(item => item.name)).toEqual([
    'Egg',
    'Milk',
    'Tomato',
  ]);
});

describe('scale labels', () => {
  const options = {
    store: {
      capabilities: ['scaleLabels'],
      scaleLabelLayouts: DEFAULT_SCALE_LABEL_LAYOUTS,
    },
    items: [{code: '00123', unit: 'kg', price: '80'}],
  };

  it.each([
    ['weight', '2100123007509'],
    ['price', '2300123060003'],
  ])('sells 0.750 kg for 60.00 from a %s label', async (_valueKind, label) => {
    const {scanCode} = await startCart(options);
    expect(scanCode(label).line).toMatchObject({
      qty: '0.75',
      lineTotal: '60.00',
    });
  });

  it('charges the amount of a price label that is below a quantity break', async () => {
    const {scanCode} = await startCart({
      store: {...options.store, capabilities: ['scaleLabels', 'packUnits']},
      items: [
        {
          ...options.items[0],
          price: '900',
          priceRules: [{minQty: '1', price: '800'}],
        },
      ],
    });
    expect(scanCode('2300123060003').line).toMatchObject({
      qty: '0.067',
      lineTotal: '60.00',
    });
  });

  it('gives each label its own line', async () => {
    const {scanCode, getLines} = await startCart(options);
    ['2100123007509', '2100123007509'].forEach(scanCode);
    expect(getLines()).toHaveLength(2);
  });

  it('refuses a weight of zero', async () => {
    const {scanCode} = await startCart(options);
    expect(scanCode('2100123000005').code).toBe('emptyLabel');
  });

  it('reports the item digits of an unknown label', async () => {
    const {scanCode} = await startCart({...options, items: []});
    expect(scanCode('2100123007509')).toEqual({
      code: 'unknown',
      itemCode: '00123',
    });
  });
});

describe('serial numbers', () => {
  const IMEI = '490154203237518';
  const options = {
    store: {capabilities: ['serialNumbers']},
    items: [{code: 'PHONE', stockTracking: 'serial'}],
  };

  it.each([
    [['PHONE'], IMEI, 'serialNumberAdded'],
    [['PHONE'], '490154203237519', 'invalidImei'],
    [['PHONE', IMEI, 'PHONE'], IMEI, 'duplicateSerialNumber'],
    [['PHONE'], '8901234567890', 'unknown'],
    [[], IMEI, 'lookupFailed'],
    [[], '490154203237519', 'invalidImei'],
  ])(
    'after %j, a scan of %s gives %s',
    async (earlierCodes, code, expected) => {
      const {scanCode} = await startCart(options);
      earlierCodes.forEach(scanCode);
      expect(scanCode(code).code).toBe(expected);
    },
  );

  it('finds the item of an IMEI that the device sold, and warns, offline', async () => {
    const {scanCode, completeBill} = await startCart(options);
    ['PHONE', IMEI].forEach(scanCode);
    const {billNo} = await completeBill();
    expect(scanCode(IMEI)).toMatchObject({
      line: {serialNumbers: [IMEI]},
      warning: 'sold',
      lastEvent: {documentNo: billNo},
    });
  });

  it('refuses a fraction of a unit', async () => {
    const {scanCode, dispatch, getState, getLines} = await startCart(options);
    ['PHONE', IMEI].forEach(scanCode);
    dispatch(lineReplaced({...getLines()[0].cartLine, qty: '0.5'}));
    expect(selectCartError(getState()).code).toBe('qtyNotInteger');
  });

  it('completes only once each unit has a serial number', async () => {
    const {scanCode, completeBill} = await startCart(options);
    scanCode('PHONE');
    expect(await completeBill()).toBeUndefined();
    scanCode(IMEI);
    expect((await completeBill()).lines[0].serialNumbers).toEqual([IMEI]);
  });
});
