import {expect, it, vi} from 'vitest';
import {checkBodyShape} from './bodyShape';

it('does not enumerate an upload that has the content type of JSON', async () => {
  const ownKeys = vi.fn(Reflect.ownKeys);
  const body = new Proxy(Buffer.from('Name,Price'), {ownKeys});

  await checkBodyShape({body, mediaType: 'application/json'});

  expect(ownKeys).not.toHaveBeenCalled();
});
