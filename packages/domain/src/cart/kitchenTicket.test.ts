import {expect, it} from 'vitest';
import {calculateTicketLines} from './kitchenTicket';

function buildLines(qtyByName) {
  return Object.entries(qtyByName).map(([name, qty]) => ({
    itemId: name,
    name,
    unit: 'pcs',
    qty,
  }));
}

it('lists additions and cancellations since the last ticket', () => {
  expect(
    calculateTicketLines(
      buildLines({Dosa: '3', Idli: '2', Coffee: '1'}),
      buildLines({Dosa: '1', Idli: '2', Vada: '1'}),
    ),
  ).toEqual(buildLines({Dosa: '2', Coffee: '1', Vada: '-1'}));
});
