import {expect, it} from 'vitest';
import {getLocalDate, getStartOfLocalDate, isValidTimeZone} from '.';

it.each([
  ['2027-01-07T18:29:59Z', '2027-01-07'],
  ['2027-01-07T18:30:00Z', '2027-01-08'],
])('dates %s in India as %s', (instant, expected) => {
  expect(getLocalDate(instant, 'Asia/Kolkata')).toBe(expected);
});

it('starts a day at local midnight', () => {
  expect(getStartOfLocalDate('2027-01-08', 'Asia/Kolkata').toISOString()).toBe(
    '2027-01-07T18:30:00.000Z',
  );
});

it.each([
  ['Asia/Kolkata', true],
  ['+05:30', false],
  ['Mars/Olympus', false],
])('checks the time zone %s', (timeZone, expected) => {
  expect(isValidTimeZone(timeZone)).toBe(expected);
});
