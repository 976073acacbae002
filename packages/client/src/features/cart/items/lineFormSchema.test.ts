import {expect, it} from 'vitest';
import {buildItem} from '../../../../../../test/support/builders';
import {applyLineFields, getLineFormValues} from './lineFormSchema';

it.each([[[{unit: 'carton', size: '10'}]], [null]])(
  "keeps a line's carton of 12 when the item's packs have become %j",
  packs => {
    const pack = {unit: 'carton', size: '12'};
    const line = {item: buildItem({packs}), cartLine: {qty: '2', pack}};
    const packIndex = Number(getLineFormValues(line).packIndex);
    expect(applyLineFields(line, {qty: '3', packIndex})).toMatchObject({
      qty: '3',
      pack,
    });
  },
);
