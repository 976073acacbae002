import {createInstance} from 'i18next';
import {describe, expect, it} from 'vitest';
import en from '../../locales/en';
import {createFormatters} from '../formatting';
import {createTimelineChart} from './charts';
import {calculateAxisTicks, formatAxisAmount} from './chartScale';
import {createReportColumns} from './columns';
import {REPORT_DEFINITIONS} from './definitions';
import {formatReportCsv} from './reportCsv';

const formatters = {
  ...createFormatters('en', 'INR', 'Asia/Kolkata'),
  t: await createInstance().init({
    lng: 'en',
    resources: {en},
    defaultNS: 'reports',
  }),
};

function buildPaymentRow(mode, amount) {
  return {mode, billCount: 1, amount, returnTotal: '0', netTotal: amount};
}

function getCsvLines(name, rows) {
  return formatReportCsv(REPORT_DEFINITIONS[name], rows, formatters)
    .trim()
    .split('\r\n');
}

function getValueColumn(rows) {
  return createReportColumns(
    REPORT_DEFINITIONS['payment-modes'],
    rows,
    formatters,
  ).find(({role}) => role === 'value');
}

describe('columns and CSV', () => {
  it('shows 105450 as ₹1,05,450 on screen and as 105450.00 in CSV', () => {
    const row = buildPaymentRow('cash', '105450');
    expect(getValueColumn([row]).formatCell(row)).toBe('₹1,05,450');
    expect(getCsvLines('payment-modes', [row])).toEqual([
      'Payment mode,Payments,Sales,Returns,Net sales',
      'Cash,1,105450.00,0.00,105450.00',
    ]);
  });

  it('sums exactly, and gives a column two decimal places when one amount has them', () => {
    const rows = [
      buildPaymentRow('cash', '9007199254740993.00'),
      buildPaymentRow('upi', '0.10'),
    ];
    const column = getValueColumn(rows);
    expect(column.formatCell(rows[0])).toBe('₹9,00,71,99,25,47,40,993.00');
    expect(column.total).toBe('₹9,00,71,99,25,47,40,993.10');
  });

  it.each([
    [{}, '', ''],
    [{cgstAmount: '7.625', sgstAmount: '7.625'}, ',CGST,SGST', ',7.625,7.625'],
    [{igstAmount: '15.25'}, ',IGST', ',15.25'],
  ])('exports only the GST parts in %j, unrounded', (parts, headers, cells) => {
    const row = {
      ...Object.fromEntries(
        REPORT_DEFINITIONS['tax-summary'].columns.map(({key}) => [key, '0']),
      ),
      netTaxAmount: '15.25',
      ...parts,
    };
    expect(getCsvLines('tax-summary', [row])).toEqual([
      expect.stringMatching(`,Net tax${headers}$`),
      `0,0.00,0.00,0.00,0.00,0.00,15.25${cells}`,
    ]);
  });

  it.each(['=1+1', '+1', '-A1', '@SUM(A1)'])(
    'exports the text %s so that it is not a formula',
    text => {
      const row = {
        name: text,
        code: text,
        unit: text,
        status: 'negative',
        stockQty: '-2.500',
        reorderLevel: '0',
        stockValue: null,
      };
      expect(getCsvLines('stock', [row])[1]).toBe(
        `"'${text}","'${text}","'${text}",Negative,-2.5,0,`,
      );
    },
  );
});

describe('timeline chart', () => {
  const rows = [
    {date: '2027-01-01', netTotal: '0.10'},
    {date: '2027-01-03', netTotal: '0.20'},
    {date: '2027-03-01', netTotal: '-5.00'},
  ];
  const getTexts = range =>
    createTimelineChart(
      REPORT_DEFINITIONS['sales-by-day'],
      rows,
      range,
      formatters,
    ).points.map(({text}) => text);

  it('has a point for each day without sales', () => {
    expect(getTexts({from: '2027-01-01', to: '2027-01-04'})).toEqual([
      '₹0.10',
      '₹0',
      '₹0.20',
      '₹0',
    ]);
  });

  it('groups a long range by month, from the first sale to the last', () => {
    expect(getTexts({from: '1900-01-01', to: '9998-12-31'})).toEqual([
      '₹0.30',
      '₹0',
      '-₹5',
    ]);
  });

  it.each([
    [[], [0, 1, 2, 3, 4]],
    [
      [130, 1450],
      [0, 500, 1000, 1500],
    ],
    [
      [-90, 270],
      [-100, 0, 100, 200, 300],
    ],
  ])('spans %j with round ticks', (values, expectedTicks) => {
    expect(calculateAxisTicks(values)).toEqual(expectedTicks);
  });

  it.each([
    [150000, 'INR', '₹1.5L'],
    [150000, 'USD', '$150K'],
    [-500, 'INR', '-₹500'],
  ])('abbreviates %d %s as %s', (value, currency, expected) => {
    expect(formatAxisAmount(value, currency)).toBe(expected);
  });
});
