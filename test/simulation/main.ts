import {parseArgs} from 'node:util';
import {startTestServer} from '../support/server';
import {runSimulation} from './runSimulation';

const PROGRESS_INTERVAL_SEEDS = 50;

const {values} = parseArgs({
  options: {
    seed: {type: 'string', default: '1'},
    count: {type: 'string', default: '1000'},
  },
});
const firstSeed = Number(values.seed);
const seedCount = Number(values.count);
if (
  !Number.isInteger(firstSeed) ||
  !Number.isInteger(seedCount) ||
  seedCount < 1
) {
  throw new Error('--seed must be an integer, and --count a positive integer');
}

// Outside production, redux-persist logs each injected write failure.
process.env.NODE_ENV = 'production';
const server = await startTestServer();
const eventCounts = {};
const failedSeeds = [];
let isInterrupted = false;
let runCount = 0;
process.once('SIGINT', () => (isInterrupted = true));

while (runCount < seedCount && !isInterrupted) {
  const seed = firstSeed + runCount;
  try {
    for (const {kind} of await runSimulation(server, seed)) {
      eventCounts[kind] = (eventCounts[kind] ?? 0) + 1;
    }
  } catch (error) {
    failedSeeds.push(seed);
    if (seedCount === 1) {
      error.events?.forEach(event =>
        console.log(Object.values(event).join(' ')),
      );
      console.error(error.cause?.stack);
    }
    console.error(error.message);
  }
  runCount += 1;
  if (runCount % PROGRESS_INTERVAL_SEEDS === 0) {
    console.log(
      `${runCount} of ${seedCount} seeds run, ${failedSeeds.length} failed`,
    );
  }
}
await server.close();

console.log('Operations and faults:', JSON.stringify(eventCounts));
console.log(`${runCount - failedSeeds.length} of ${seedCount} seeds passed`);
if (failedSeeds.length > 0) {
  console.log(`Failed seeds: ${failedSeeds.join(', ')}`);
}
process.exitCode = failedSeeds.length > 0 || isInterrupted ? 1 : 0;
