import {expect, it} from 'vitest';
import {LANGUAGES} from '../../locales';
import {createFormatters} from './createFormatters';

it.each(LANGUAGES)('groups rupees in lakhs in the language "%s"', language => {
  const {formatMoney} = createFormatters(language, 'INR', 'Asia/Kolkata');

  expect(formatMoney('105450.00')).toBe('₹1,05,450');
});

it('groups another currency in thousands', () => {
  const {formatMoney} = createFormatters('en', 'USD', 'America/New_York');

  expect(formatMoney('105450.50')).toBe('$105,450.50');
});

it("shows an instant on its day in the store's time zone", () => {
  const {formatDate} = createFormatters('en', 'INR', 'Asia/Kolkata');

  expect(formatDate('2027-01-07T18:29:59.999Z')).toBe('7 Jan 2027');
  expect(formatDate('2027-01-07T18:30:00.000Z')).toBe('8 Jan 2027');
});

it('does not shift a calendar date or month west of UTC', () => {
  const formatters = createFormatters('en', 'USD', 'America/Los_Angeles');

  expect(formatters.formatDate('2027-01-01')).toBe('1 Jan 2027');
  expect(formatters.formatMonth('2027-01')).toBe('January 2027');
});

it('shows a quantity without trailing zeros', () => {
  expect(createFormatters('en', 'INR', 'UTC').formatQty('0.750', 'kg')).toBe(
    '0.75 kg',
  );
});
