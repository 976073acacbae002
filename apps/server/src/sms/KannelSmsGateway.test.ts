import {afterEach, beforeEach, expect, it} from 'vitest';
import {startFakeKannel} from '../../../../test/support/startFakeKannel';
import {KannelSmsGateway} from './KannelSmsGateway';

const MESSAGE = {to: '+919876543210', text: 'Rice & oil: 1+1'};
let kannel;

beforeEach(async () => {
  kannel = await startFakeKannel();
});
afterEach(() => kannel.close());

it('sends GSM text with the credentials of the URL and the default coding', async () => {
  await new KannelSmsGateway(`${kannel.url}&from=SHOPS`).sendMessage(MESSAGE);

  expect(kannel.requests).toEqual([
    {
      ...MESSAGE,
      username: 'shop',
      password: 'gateway-secret',
      from: 'SHOPS',
      charset: 'UTF-8',
    },
  ]);
});

it('sends other text as UCS-2', async () => {
  await new KannelSmsGateway(kannel.url).sendMessage({
    ...MESSAGE,
    text: 'चावल ₹50',
  });

  expect(kannel.requests).toMatchObject([
    {text: 'चावल ₹50', coding: '2', charset: 'UTF-8'},
  ]);
});

it('sends the DLT ids as SMPP metadata', async () => {
  const dlt = {senderId: 'TSTSTR', entityId: '1201', templateId: '1207'};

  await new KannelSmsGateway(kannel.url).sendMessage({...MESSAGE, dlt});

  expect(kannel.requests).toMatchObject([
    {from: 'TSTSTR', 'meta-data': '?smpp?entity_id=1201&template_id=1207'},
  ]);
});

it('rejects a refusal without quoting the URL', async () => {
  kannel.getStatus = () => 403;

  await expect(
    new KannelSmsGateway(kannel.url).sendMessage(MESSAGE),
  ).rejects.toEqual(new Error('Kannel answered with status 403'));
});

it('rejects after timeoutMs', async () => {
  kannel.getStatus = () => new Promise(() => {});

  await expect(
    new KannelSmsGateway(kannel.url, 20).sendMessage(MESSAGE),
  ).rejects.toEqual(new Error('Kannel did not answer: TimeoutError'));
});
