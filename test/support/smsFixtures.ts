import {waitUntil} from './server/waitUntil';

/** 12:00 in India, within its promotional hours. */
export const PROMOTIONAL_TIME = '2026-01-07T06:30:00.000Z';

export const DLT_SETTINGS = {
  senderId: 'TSTSTR',
  entityId: '1201159000000000001',
  templates: {
    bill: {
      id: '1207160000000000001',
      text: 'Dear {customer}, bill {billNo} of {date} is Rs {amount}. {store}',
    },
    reminder: {
      id: '1207160000000000002',
      text: 'Rs {amount} is due at {store}.',
    },
    offer: {
      id: '1207160000000000003',
      text: '{store}: {offer} {offer}. Call us to opt out.',
    },
  },
};

/** Returns the offer once every recipient has a result. */
export function waitForOfferResult(owner, {id}: {id: string}) {
  return waitUntil(async () => {
    const offer = await owner.get(`/offers/${id}`);
    return offer.state !== 'queued' && offer;
  });
}
