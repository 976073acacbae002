import {expect, it} from 'vitest';
import {findCancellationBlocker} from './cancellation';

it.each([
  [0, null, null],
  [0, '2027-01-30', null],
  [0, '2027-01-31', 'periodLocked'],
  [1, null, 'hasReturn'],
])(
  'with %i credit notes and lockedThrough %s, returns %s',
  (creditNoteCount, lockedThrough, expected) => {
    expect(
      findCancellationBlocker({businessDate: '2027-01-31'}, creditNoteCount, {
        lockedThrough,
      }),
    ).toBe(expected);
  },
);
