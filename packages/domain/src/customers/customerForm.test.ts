import {expect, it} from 'vitest';
import {createCustomerFieldSchemas} from '.';

const {phone, taxId} = createCustomerFieldSchemas({currency: 'INR'});

it('converts a local phone number to E.164', () => {
  expect(phone.parse('098765 43210')).toBe('+919876543210');
});

it('refuses an incomplete phone number', () => {
  expect(phone.safeParse('98765').success).toBe(false);
});

it('requires a GSTIN only in India', () => {
  expect(taxId.safeParse('GB123456789').success).toBe(false);
  expect(
    createCustomerFieldSchemas({currency: 'GBP'}).taxId.parse('GB123456789'),
  ).toBe('GB123456789');
});
