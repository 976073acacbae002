import {once} from 'node:events';
import type {FastifyInstance, preHandlerHookHandler} from 'fastify';
import pLimit from 'p-limit';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** True if the route may hold a database connection until the client has read its response. */
    isStreamed?: boolean;
  }
}

/** Runs at most maxCount streamed responses at once, and queues the others in order. */
export function limitStreamedResponses(
  app: FastifyInstance,
  maxCount: number,
): void {
  const runLimited = pLimit(maxCount);

  const waitForSlot: preHandlerHookHandler = (_request, {raw}, done) => {
    runLimited(async () => {
      // The client may have disconnected in the queue.
      if (!raw.closed) {
        done();
        await once(raw, 'close');
      }
    }).catch(error => app.log.warn({err: error}, 'a streamed response failed'));
  };

  app.addHook('onRoute', route => {
    if (route.config?.isStreamed) {
      route.preHandler = [route.preHandler ?? [], waitForSlot].flat();
    }
  });
}
