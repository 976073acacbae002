import {describe, expect, it} from 'vitest';
import {
  createOfflineClient,
  sellItem,
} from '../../../../../test/support/client';
import {saveItem} from '../outbox';
import {
  selectCustomerByPhone,
  selectCustomerSearchResults,
  selectItemSearchResults,
} from '.';

const {getState} = await createOfflineClient({
  items: [
    {name: 'Amul Butter 100 g'},
    {name: 'Amul Butter 500 g', code: '0012345678905'},
    {name: 'Amul Cheese 500g'},
    {name: 'Butter Cookies'},
    {name: 'Butter Knife', active: false, code: 'OLD1'},
    {name: 'Nescafé Classic'},
    {name: 'Coca Cola Zero 750 ml'},
    {name: 'Jelly Cocacola'},
    {name: 'Cotton T-Shirt'},
    {name: 'Head & Shoulders'},
    {name: 'Haldiram’s Bhujia'},
    {name: '501 Bar Soap', code: '5012'},
    {name: 'Zip Pouch', code: '501', extraCodes: ['ZP-9']},
    {name: 'Malgudi Days', author: 'R. K. Narayan', code: '9780306406157'},
    {name: 'Galaxy A15', brand: 'Samsung'},
    {name: 'बासमती चावल ५ किलो'},
    {name: 'ताज़ा चीनी'},
    {name: 'मूँग दाल'},
    {name: 'चॉकलेट'},
    {name: 'हिन्दी व्याकरण'},
    {name: 'कंबल'},
    {name: 'Parle 20-20 Cookies 200 g'},
    {name: 'Parle Bake Smith Gold'},
    {name: 'Parle-G 250 g'},
    {name: 'Oxford Shirt L'},
    {name: 'Oxford Shirt S'},
    {name: 'Penne Pasta'},
    {name: 'Reynolds Pen'},
    {name: '7 Up'},
    {name: 'Parle Glucose'},
    {name: 'V8 Chips', code: 'CH-2'},
    {name: 'Wall Hook', code: 'V8'},
    {name: 'பொன்னி அரிசி 5 கிலோ'},
    {name: 'பால்'},
  ],
  customers: [
    {name: 'Asha Raman', phone: '+919876543210'},
    {name: 'Raman Iyer', phone: '+919123456789'},
    {name: 'முருகன் செல்வம்'},
  ],
});

describe('item search', () => {
  it.each([
    ['word prefixes', 'amul but 500', ['Amul Butter 500 g']],
    ['any case and word order', '500 BUTTER aMul', ['Amul Butter 500 g']],
    [
      'a size with or without a space',
      'amul 500g',
      ['Amul Butter 500 g', 'Amul Cheese 500g'],
    ],
    [
      'names that start with the word first',
      'butter',
      ['Butter Cookies', 'Amul Butter 100 g', 'Amul Butter 500 g'],
    ],
    [
      'joined words, after whole ones',
      'cocacola',
      ['Jelly Cocacola', 'Coca Cola Zero 750 ml'],
    ],
    [
      'joined words beside another word',
      '750 cocac',
      ['Coca Cola Zero 750 ml'],
    ],
    ['joined words without their hyphen', 'tshirt', ['Cotton T-Shirt']],
    ['a word typed as two', 'nes cafe', ['Nescafé Classic']],
    ['joined Hindi words', 'मूंगदाल', ['मूँग दाल']],
    ['no word that joins the name and the author', 'daysr', []],
    ['a name with an accent', 'nescafe', ['Nescafé Classic']],
    ['a query with an accent', 'chéese', ['Amul Cheese 500g']],
    ['a name with an apostrophe', 'haldirams', ['Haldiram’s Bhujia']],
    ['an exact code first', '501', ['Zip Pouch', '501 Bar Soap']],
    ['an exact code in lower case first', 'v8', ['Wall Hook', 'V8 Chips']],
    ['another spelling of a unit', 'amul but 500gm', ['Amul Butter 500 g']],
    ['"and" for an ampersand', 'head and sho', ['Head & Shoulders']],
    ['a word that starts like a unit', '7 u', ['7 Up']],
    ['a whole word before a prefix', 'pen', ['Reynolds Pen', 'Penne Pasta']],
    [
      'the start of a name for two letters',
      'pe',
      ['Penne Pasta', 'Reynolds Pen'],
    ],
    ['a size first', 'oxford s', ['Oxford Shirt S', 'Oxford Shirt L']],
    [
      'a size first, after a prefix',
      'oxf s',
      ['Oxford Shirt S', 'Oxford Shirt L'],
    ],
    [
      'a one-letter word before a unit',
      'parle g',
      [
        'Parle-G 250 g',
        'Parle Glucose',
        'Parle 20-20 Cookies 200 g',
        'Parle Bake Smith Gold',
      ],
    ],
    ['an anusvara for a half nasal', 'हिंदी', ['हिन्दी व्याकरण']],
    ['a half nasal for an anusvara', 'कम्बल', ['कंबल']],
    ['a nasal before its virama is typed', 'हिन', ['हिन्दी व्याकरण']],
    ['a half nasal that ends the query', 'हिन्', ['हिन्दी व्याकरण']],
    ['an extra code', 'zp-9', ['Zip Pouch']],
    ['the UPC-A form of a code', ' 012345678905 ', ['Amul Butter 500 g']],
    ['the ISBN-10 form of a code', '0-306-40615-2', ['Malgudi Days']],
    ['an author', 'narayan', ['Malgudi Days']],
    ['a brand', 'sams a15', ['Galaxy A15']],
    ['Hindi prefixes in any order', 'चाव बास', ['बासमती चावल ५ किलो']],
    ['Devanagari digits', 'चावल 5', ['बासमती चावल ५ किलो']],
    ['Hindi without the nukta', 'ताजा', ['ताज़ा चीनी']],
    ['an anusvara for a candrabindu', 'मूंग', ['मूँग दाल']],
    ['Hindi without the candra', 'चाकलेट', ['चॉकलेट']],
    ['Hindi vowel signs as letters', 'ची', ['ताज़ा चीनी']],
    ['Tamil prefixes in any order', 'அரி பொன்', ['பொன்னி அரிசி 5 கிலோ']],
    [
      'a decomposed Tamil vowel',
      'பொன்னி'.normalize('NFD'),
      ['பொன்னி அரிசி 5 கிலோ'],
    ],
    ['Tamil vowel signs as letters', 'பா', ['பால்']],
    ['no inactive item, even by code', 'OLD1', []],
    ['nothing for punctuation', '.*', []],
  ])('matches %s', (_name, query, names) => {
    expect(
      selectItemSearchResults(getState(), query).map(({name}) => name),
    ).toEqual(names);
  });

  it.each([
    ['shirt s', 'S'],
    ['mens m', 'M'],
    ['xl shirt', 'XL'],
    ['shirt 2xl', '2XL'],
  ])('ranks the size in "%s" first, before the limit', async (query, size) => {
    const device = await createOfflineClient({
      items: ['S', 'M', 'L', 'XL', '2XL'].map(itemSize => ({
        name: `Men's Shirt (${itemSize})`,
        variant: {productName: "Men's Shirt", size: itemSize},
      })),
    });
    expect(
      selectItemSearchResults(device.getState(), query, {limit: 1}),
    ).toMatchObject([{variant: {size}}]);
  });

  it.each(['', 'shi', 'shirt', 'blue'])(
    'lists the variants in size order for "%s"',
    async query => {
      const device = await createOfflineClient({
        items: ['L', 'XL', 'S', '2XL', 'M'].map(size => ({
          name: `Shirt (${size} / Blue)`,
          variant: {productName: 'Shirt', size, colour: 'Blue'},
        })),
      });
      const items = selectItemSearchResults(device.getState(), query, {
        limit: 4,
      });
      expect(items.map(item => item.variant.size)).toEqual([
        'S',
        'M',
        'L',
        'XL',
      ]);
    },
  );

  it('reflects an unsynced rename and sale', async () => {
    const device = await createOfflineClient();
    const searchItems = query =>
      selectItemSearchResults(device.getState(), query);
    expect(searchItems('tea')).toHaveLength(1);

    await device.dispatch(saveItem({...device.items[0], name: 'Coffee'}));
    await device.dispatch(sellItem(device.items[0]));

    expect(searchItems('tea')).toEqual([]);
    expect(searchItems('cof')).toMatchObject([{stockQty: '9'}]);
  });
});

describe('customer search', () => {
  it.each([
    ['raman', ['Raman Iyer', 'Asha Raman']],
    ['ram ASH', ['Asha Raman']],
    ['செல்', ['முருகன் செல்வம்']],
    ['98765', ['Asha Raman']],
    ['3210', ['Asha Raman']],
    ['+91 98765-43210', ['Asha Raman']],
    ['09876543210', ['Asha Raman']],
  ])('matches "%s"', (query, names) => {
    expect(
      selectCustomerSearchResults(getState(), query).map(({name}) => name),
    ).toEqual(names);
  });

  it('finds the existing customer for a known phone', () => {
    expect(selectCustomerByPhone(getState(), '+919123456789').name).toBe(
      'Raman Iyer',
    );
  });
});
