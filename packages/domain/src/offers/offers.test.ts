import {expect, it} from 'vitest';
import {buildStore} from '../../../../test/support/builders';
import {DLT_SETTINGS} from '../../../../test/support/smsFixtures';
import {composeOffer} from './composeOffer';
import {findNextPromotionalStart} from './promotionalHours';

const store = buildStore({smsEnabled: true, phone: '9842012345'});

it("adds the store's name and opt-out wording, and writes ₹ as Rs", () => {
  expect(composeOffer('₹50 off rice', store, null)).toEqual({
    message:
      'Test Stores: Rs 50 off rice\nTo stop offers, call +91 98420 12345.',
    segmentCount: 1,
    refusal: null,
  });
});

it.each([
  ['चावल पर छूट', 'ऑफ़र बंद करने के लिए'],
  ['அரிசிக்கு தள்ளுபடி', 'சலுகைகளை நிறுத்த'],
])('words the opt-out of "%s" in the same language', (text, optOut) => {
  expect(composeOffer(text, store, null).message).toContain(optOut);
});

it('spreads the text over the variables of a DLT template and adds nothing', () => {
  expect(
    composeOffer(
      '10% off on rice, oil and sugar this weekend',
      store,
      DLT_SETTINGS,
    ),
  ).toMatchObject({
    message:
      'Test Stores: 10% off on rice, oil and sugar this weekend. Call us to opt out.',
    refusal: null,
  });
});

it.each([
  ['the DLT variables', 'rice '.repeat(13), DLT_SETTINGS],
  ['10 segments', 'छूट '.repeat(170), null],
])('refuses a text that does not fit %s', (_limit, text, dlt) => {
  expect(composeOffer(text, store, dlt).refusal).toBe('SMS_TOO_LONG');
});

it('refuses free text from a DLT sender', () => {
  expect(
    composeOffer('Sale', store, {...DLT_SETTINGS, templates: {}}).refusal,
  ).toBe('SMS_TEMPLATE_MISSING');
});

it.each([
  ['09:59', new Date('2027-01-07T10:00+05:30')],
  ['10:00', null],
  ['20:59', null],
  ['21:00', new Date('2027-01-08T10:00+05:30')],
])('at %s IST delays an offer until %s', (time, start) => {
  expect(
    findNextPromotionalStart(new Date(`2027-01-07T${time}+05:30`)),
  ).toEqual(start);
});
