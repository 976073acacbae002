import {randomUUID} from 'node:crypto';
import type {CustomerInput} from '@counterfoil/domain/schemas';
import {createGstin, pushRows, type DemoShop} from './DemoShop';
import {PRICE_LIST} from './trades/bulk';

const PERSON_NAMES = [
  'Asha Raman',
  'Karthik Subramanian',
  'Fathima Begum',
  'Joseph Mathew',
  'Meena Sundaram',
  'சரவணன்',
  'Divya Krishnan',
  'सुनीता शर्मा',
  'Arjun Nair',
  'Revathi Gopal',
  'Imran Sheriff',
  'Padma Venkatesh',
];

const BUSINESSES = [
  {
    name: 'Sri Balaji Mess',
    taxId: createGstin('33', 2),
    stateCode: '33',
    address: '8 Tank Road, Chennai 600004',
  },
  {
    name: 'Udupi Caterers',
    taxId: createGstin('29', 3),
    stateCode: '29',
    address: '21 Market Road, Bengaluru 560004',
  },
];

export async function seedCustomers(shop: DemoShop): Promise<CustomerInput[]> {
  const isWholesale = shop.store.shopType === 'wholesale';
  const profiles = [
    ...BUSINESSES.map(business => ({
      ...business,
      priceList: isWholesale ? PRICE_LIST : null,
    })),
    ...PERSON_NAMES.map(name => ({name})),
  ];
  const customers = profiles.map((profile, index) => ({
    id: randomUUID(),
    phone: `+91${9_876_543_210 + index}`,
    optInOffers: index % 3 !== 0,
    updatedAt: new Date().toISOString(),
    ...profile,
  }));
  await pushRows(shop, {customers});
  return customers;
}
