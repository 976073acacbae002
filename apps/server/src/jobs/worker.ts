import type {FastifyBaseLogger, FastifyInstance} from 'fastify';
import {Logger, run, type Runner} from 'graphile-worker';
import type {JobFactory, ServerContext} from '../context';
import {runMaintenance} from './maintenance';
import {runPeriodically} from './runPeriodically';

const JOB_CONCURRENCY = 3;
const MAINTENANCE_INTERVAL_MS = 30_000;
const LOG_METHODS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'trace',
} as const;

function createJobLogger(log: FastifyBaseLogger): Logger {
  // The metadata argument is left out, because it holds job payloads.
  return new Logger(
    scope => (level, message) => log[LOG_METHODS[level]](scope, message),
  );
}

/** Runs jobs and periodic maintenance while app listens. */
export function attachJobWorker(
  app: FastifyInstance,
  context: ServerContext,
  jobFactories: JobFactory[],
): void {
  let runner: Promise<Runner> | undefined;

  runPeriodically(app, MAINTENANCE_INTERVAL_MS, () => runMaintenance(context));

  app.addHook('onListen', async () => {
    runner = run({
      pgPool: context.pool,
      taskList: Object.assign(
        {},
        ...jobFactories.map(createJobs => createJobs(context)),
      ),
      parsedCronItems: [],
      concurrency: JOB_CONCURRENCY,
      noHandleSignals: true,
      logger: createJobLogger(context.log),
    });
    await runner;
  });

  app.addHook('onClose', async () => {
    await (await runner)?.stop();
  });
}
