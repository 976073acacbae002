import {describe, expect, it} from 'vitest';
import {
  buildBillWithLines,
  buildCustomer,
  buildStore,
} from '../../../../test/support/builders';
import {DLT_SETTINGS} from '../../../../test/support/smsFixtures';
import {composeBillSms, composeDuesReminder} from './messages';
import {countSmsSegments} from './segments';
import {dltSettingsSchema} from './settings';

function composeSms(overrides, template?) {
  const bill = buildBillWithLines({
    billNo: 'INV-A-00042',
    createdAt: '2027-01-07T06:30:00.000Z',
    ...overrides,
  });
  return composeBillSms(bill, 'Asia/Kolkata', template);
}

it.each([
  [160, 'a', 1],
  [161, 'a', 2],
  [307, 'a', 3],
  [80, '{', 1],
  [81, '{', 2],
  [153, '{', 3],
  [70, 'क', 1],
  [71, '₹', 2],
  [135, 'க', 3],
])('counts %i × "%s" as %i segments', (length, character, segmentCount) => {
  expect(countSmsSegments(character.repeat(length))).toBe(segmentCount);
});

describe('a bill', () => {
  it('lists items, tax, payment and discount in the GSM alphabet', () => {
    expect(
      composeSms({
        lines: [{qty: '2', discountPercent: '50'}],
        paymentMode: 'upi',
      }),
    ).toBe(
      `Test Stores
Tax Invoice INV-A-00042, 7 Jan 2027
Tea 250 g (2 pcs): 118.00
Total before tax: 100.00
CGST 9%: 9.00
SGST 9%: 9.00
Total: Rs 118.00
Paid by UPI: 118.00
Total discount: 118.00
You saved: 118.00`,
    );
  });

  it('keeps the total and the amount due when the items do not fit', () => {
    expect(
      composeSms({lines: Array(200).fill({}), paymentMode: 'credit'}),
    ).toMatch(
      /2027\nItems: 200\nTotal: Rs 23,600.00\nDue on credit: 23,600.00$/,
    );
  });

  it('fills a DLT template with digits for the amount and at most 30 characters per variable', () => {
    const customer = buildCustomer({
      name: 'Venkatanarasimha Rajuvaripeta Subramanian',
    });

    expect(
      composeSms(
        {customer, lines: [{qty: '10'}]},
        DLT_SETTINGS.templates.bill.text,
      ),
    ).toBe(
      'Dear Venkatanarasimha Rajuvaripeta , bill INV-A-00042 of 7 Jan 2027 is Rs 1180. Test Stores',
    );
  });
});

it('states the balance and the UPI id in a reminder', () => {
  expect(
    composeDuesReminder(
      {name: 'Asha', balance: '1250.50'},
      buildStore({upiId: 'shop@bank'}),
    ),
  ).toBe(
    'Dear Asha, Rs 1,250.50 is due at Test Stores. You can pay by UPI to shop@bank. Thank you.',
  );
});

it.each([
  ['bill', 'Your bill is Rs {#var#}'],
  ['bill', 'Your bill. {offer}'],
  ['offer', 'Sale at {store}'],
])('refuses the %s template "%s"', (kind, text) => {
  const {error} = dltSettingsSchema.safeParse({
    ...DLT_SETTINGS,
    templates: {[kind]: {id: '1207160000000000001', text}},
  });

  expect(error.issues).toMatchObject([{path: ['templates', kind, 'text']}]);
});
