import {expect, it} from 'vitest';
import {mergeCreditNotes} from './mergeCreditNotes';

function buildNote(day) {
  const businessDate = `2027-01-0${day}`;
  return {
    id: `note-${day}`,
    noteNo: `CN-A-0000${day}`,
    businessDate,
    createdAt: `${businessDate}T05:00:00.000Z`,
  };
}

function buildDeviceNote(day, overrides = {}) {
  return {note: buildNote(day), isUnsynced: false, ...overrides};
}

function listDays(pages, deviceNotes, filter = {}) {
  return mergeCreditNotes(pages, deviceNotes, filter).map(({id}) =>
    Number(id.at(-1)),
  );
}

it('lists a note that both sides hold once, newest first', () => {
  const pages = [{rows: [buildNote(3), buildNote(1)], nextCursor: null}];
  expect(listDays(pages, [buildDeviceNote(3), buildDeviceNote(2)])).toEqual([
    3, 2, 1,
  ]);
});

it('holds back a synced note of a later page, but not an unsynced one', () => {
  const pages = [{rows: [buildNote(5)], nextCursor: 'next'}];
  const deviceNotes = [
    buildDeviceNote(2),
    buildDeviceNote(1, {isUnsynced: true}),
  ];
  expect(listDays(pages, deviceNotes)).toEqual([5, 1]);
});

it.each([
  [{from: '2027-01-02', to: '2027-01-02'}, [2]],
  [{search: 'cn-a-00003'}, [3]],
  [{search: '42'}, [1]],
  [{search: 'asha'}, [1]],
])("applies %j to the device's notes", (filter, expectedDays) => {
  const bill = {billNo: 'INV-A-00042', buyer: {name: 'Asha Raman'}};
  const deviceNotes = [
    buildDeviceNote(3),
    buildDeviceNote(2),
    buildDeviceNote(1, {bill}),
  ];
  expect(listDays([], deviceNotes, filter)).toEqual(expectedDays);
});
