import {expect, it} from 'vitest';
import {calculateChangePercent, listHourlyAmounts} from './comparison';

const buildDay = (...hours) => ({
  hours: hours.map(hour => ({hour, billCount: 1, grandTotal: '10.00'})),
});

it.each([
  ['150', '100', 50],
  ['100', '300', -67],
  ['100', '0', null],
])('gives the change of %s against %s as %s', (current, base, expected) => {
  expect(calculateChangePercent(current, base)).toBe(expected);
});

it('extends the shop hours to the bills of either day', () => {
  const amounts = listHourlyAmounts(buildDay(6), buildDay(23), 23);
  expect([amounts[0], amounts.at(-1)]).toEqual([
    {hour: 6, today: '10.00', lastWeek: '0'},
    {hour: 23, today: '0', lastWeek: '10.00'},
  ]);
});

it("ends today's amounts at the current hour", () => {
  expect(
    listHourlyAmounts(buildDay(9), buildDay(), 10)
      .slice(0, 3)
      .map(({today}) => today),
  ).toEqual(['10.00', '0', null]);
});
