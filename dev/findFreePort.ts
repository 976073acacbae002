import {once} from 'node:events';
import {createServer} from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Returns firstPort, or the next higher port that is free on the loopback interface. */
export async function findFreePort(firstPort: number): Promise<number> {
  const probe = createServer();
  try {
    await once(probe.listen(firstPort, LOOPBACK), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') {
      return findFreePort(firstPort + 1);
    }
    throw error;
  }
  await once(probe.close(), 'close');
  return firstPort;
}
