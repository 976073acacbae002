import {expect, it} from 'vitest';
import {
  getPeriodOfDate,
  getPeriodRange,
  getPeriodStatus,
  listPeriods,
  returnPeriodSchema,
} from './period';

it.each([
  ['2025-12', 'monthly', '2025-12-01', '2025-12-31'],
  ['2028-02', 'monthly', '2028-02-01', '2028-02-29'],
  ['2026-Q1', 'quarterly', '2026-04-01', '2026-06-30'],
  ['2026-Q4', 'quarterly', '2027-01-01', '2027-03-31'],
])('maps %s to its dates and back', (period, frequency, from, to) => {
  expect(getPeriodRange(period)).toEqual({from, to});
  expect(getPeriodOfDate(from, frequency)).toBe(period);
  expect(getPeriodOfDate(to, frequency)).toBe(period);
});

it('lists the periods from today back to May 2025', () => {
  expect(listPeriods('2025-07-04', 'monthly')).toEqual([
    '2025-07',
    '2025-06',
    '2025-05',
  ]);
  expect(listPeriods('2025-07-04', 'quarterly')).toEqual([
    '2025-Q2',
    '2025-Q1',
  ]);
});

it.each([
  [null, '2026-11-30', 'running'],
  [null, '2026-12-01', 'lockable'],
  ['2026-09-30', '2026-12-01', 'awaitingEarlierPeriod'],
  ['2026-10-31', '2026-12-01', 'lockable'],
  ['2026-11-30', '2026-12-01', 'locked'],
])(
  'with lockedThrough %s on %s, November is %s',
  (lockedThrough, today, expected) => {
    expect(getPeriodStatus('2026-11', lockedThrough, today)).toBe(expected);
  },
);

it.each(['', '2026', '2026-13', '2026-Q5', '2026-11-01', '2025-04', '9999-12'])(
  'refuses the period "%s"',
  period => {
    expect(returnPeriodSchema.safeParse(period).success).toBe(false);
  },
);
