import {addDaysToDate} from '@counterfoil/domain/dates';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import {splitIntoPeriods} from './periods';

const PREFIX_LENGTHS = {year: 4, month: 7, day: 10};
const DATES = Array.from({length: 1096}, (_, index) =>
  addDaysToDate('2023-01-01', index),
);

it('counts each day of the range once and every other day zero times', () => {
  const anyDate = fc.constantFrom(...DATES);
  fc.assert(
    fc.property(anyDate, anyDate, anyDate, (firstDate, secondDate, today) => {
      const [from, to] = [firstDate, secondDate].sort();
      const periods = splitIntoPeriods({from, to}, today);
      const countDate = date =>
        periods.reduce(
          (sum, {grain, start, sign}) =>
            sum +
            (date.startsWith(start.slice(0, PREFIX_LENGTHS[grain])) ? sign : 0),
          0,
        );
      expect(DATES.map(countDate)).toEqual(
        DATES.map(date => Number(date >= from && date <= to)),
      );
    }),
    {seed: 1},
  );
});

it('covers the last 365 days with two years minus two days, apart from future periods', () => {
  const today = '2025-01-02';
  expect(
    splitIntoPeriods({from: '2024-01-03', to: today}, today).filter(
      ({start}) => start <= today,
    ),
  ).toEqual([
    {grain: 'year', start: '2024-01-01', sign: 1},
    {grain: 'day', start: '2024-01-01', sign: -1},
    {grain: 'day', start: '2024-01-02', sign: -1},
    {grain: 'year', start: '2025-01-01', sign: 1},
  ]);
});
