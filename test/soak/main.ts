// npm run soak -- --seed 1 --kills 1000 --operations 1000000 --monkey 10000
import {parseArgs} from 'node:util';
import {mapValues, sumOf} from '../../src/utils/collections';
import {formatCount} from '../../src/utils/numbers';
import {simulate} from '../support/simulation/simulate';
import {killWhileSelling} from './kills';
import {soakWithMonkey} from './monkey';

interface Soak {
  /** Unless the option of the same name gives another. 0 leaves the soak out. */
  size: number;
  /** Throws at the first fault. Resolves with its figures, by label. */
  run(seed: number, size: number): Promise<Record<string, number>>;
}

const SOAKS: Record<string, Soak> = {
  kills: {
    size: 1_000,
    async run(seed, size) {
      const {kills, sales, unreported} = await killWhileSelling({
        seed,
        kills: size,
      });
      return {
        kills,
        'sales reported as saved, each found once': sales,
        'kills that left a sale committed but not yet reported': unreported,
      };
    },
  },
  operations: {
    size: 1_000_000,
    async run(seed, operations) {
      const counts = Object.values(await simulate({seed, operations}));
      const ended = (outcome: string) =>
        sumOf(counts, count => count[outcome] ?? 0);
      const attempts = sumOf(
        counts.flatMap(count => Object.values(count)),
        Number,
      );
      const performed = attempts - ended('fault') - ended('full');
      return {
        'operations that matched the recount': performed,
        'of them refused, as the rules require': performed - ended('done'),
        'failed statements, rolled back and retried': ended('fault'),
        'full disks, rolled back and retried': ended('full'),
      };
    },
  },
  monkey: {size: 10_000, run: soakWithMonkey},
};

function readOptions(defaults: Record<string, number>): Record<string, number> {
  const {values} = parseArgs({
    options: Object.fromEntries(
      Object.keys(defaults).map(name => [name, {type: 'string' as const}]),
    ),
  });
  const given = Object.entries(values).map(([name, typed]) => {
    if (!/^\d{1,9}$/.test(String(typed))) {
      throw new Error(`--${name} takes a whole number of up to nine digits.`);
    }
    return [name, Number(typed)];
  });
  return {...defaults, ...Object.fromEntries(given)};
}

async function main() {
  const {seed = 1, ...sizes} = readOptions({
    seed: 1,
    ...mapValues(SOAKS, soak => soak.size),
  });
  for (const [name, {run}] of Object.entries(SOAKS)) {
    const size = sizes[name];
    if (size) {
      console.log(`${name}: ${formatCount(size)}, seed ${seed}`);
      const start = Date.now();
      const figures = await run(seed, size);
      figures.seconds = Math.round((Date.now() - start) / 1_000);
      for (const [label, figure] of Object.entries(figures)) {
        console.log(`${formatCount(figure).padStart(12)} ${label}`);
      }
    }
  }
}

main().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
