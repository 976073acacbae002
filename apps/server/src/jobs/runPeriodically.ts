import type {FastifyInstance} from 'fastify';

/** Runs task on this instance when app starts listening, then intervalMs after each run. A failure is logged. */
export function runPeriodically(
  app: Pick<FastifyInstance, 'addHook' | 'log'>,
  intervalMs: number,
  task: () => Promise<void>,
): void {
  let currentRun: Promise<void> | undefined;
  let timer: NodeJS.Timeout | undefined;

  function startRun(): void {
    currentRun = task()
      .catch(error => app.log.warn({err: error}, 'a periodic task failed'))
      .then(() => {
        timer = setTimeout(startRun, intervalMs);
      });
  }

  app.addHook('onListen', async () => startRun());
  app.addHook('onClose', async () => {
    await currentRun;
    clearTimeout(timer);
  });
}
