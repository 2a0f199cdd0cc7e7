import fc from 'fast-check';
import {SHELF_OPERATIONS} from './shelfOperations';
import {openSimulatedBooth, type Outcome} from './simulatedBooth';
import {TRADE_OPERATIONS} from './tradeOperations';

const OPERATIONS = {...TRADE_OPERATIONS, ...SHELF_OPERATIONS};
type Kind = keyof typeof OPERATIONS;

export const KINDS = Object.keys(OPERATIONS) as Kind[];
const STEPS_PER_BOOTH = 100;

const die = fc.noBias(fc.nat(839));
const seldom = <T>(value: fc.Arbitrary<T>) =>
  fc.oneof(
    {arbitrary: fc.constant(null), weight: 9},
    {arbitrary: value, weight: 1},
  );

const step = fc.record({
  kind: fc.noBias(
    fc.oneof(
      ...KINDS.map(kind => ({
        arbitrary: fc.constant(kind),
        weight: kind in TRADE_OPERATIONS ? 3 : 1,
      })),
    ),
  ),
  target: die,
  amount: die,
  picks: fc.array(
    fc.record({item: die, qty: fc.constantFrom(1, 1, 1, 1, 1, 2, 2, 3, 11)}),
    {minLength: 1, maxLength: 3},
  ),
  flag: fc.boolean(),
  throughBox: fc.boolean(),
  slip: seldom(fc.constantFrom('staleTotal', 'underpaid')),
  minutes: fc.integer({min: -10, max: 15}),
  utcOffset: seldom(fc.constantFrom(-480, 345)).map(offset => offset ?? 540),
  failAfter: seldom(fc.nat(9)),
});

/** How often each kind of operation ended in each way. */
export type OutcomeCounts = Record<Kind, Record<Outcome, number>>;

/** Works fresh booths with random operations. A failure names its seed and shows the steps, simplified. */
export async function simulate({
  seed,
  operations,
}: {
  seed: number;
  operations: number;
}): Promise<OutcomeCounts> {
  const counts = Object.fromEntries(
    KINDS.map(kind => [kind, {}]),
  ) as OutcomeCounts;
  const steps = fc.array(step, {maxLength: 2 * STEPS_PER_BOOTH, size: 'max'});
  let performed = 0;
  const property = fc.asyncProperty(steps, async sequence => {
    const booth = await openSimulatedBooth();
    try {
      for (const {kind, ...dice} of sequence) {
        const outcomes = await booth.perform(OPERATIONS[kind], dice);
        for (const outcome of outcomes) {
          counts[kind][outcome] = (counts[kind][outcome] ?? 0) + 1;
        }
        performed += Math.min(outcomes.length, 1);
      }
      await booth.audit();
    } finally {
      booth.close();
    }
  });
  // Sequences vary in length, so a few more rounds may be needed to reach the number.
  for (let round = 0; performed < operations; round++) {
    const numRuns = Math.ceil((operations - performed) / STEPS_PER_BOOTH);
    await fc.assert(property, {
      seed: seed + round * 1_000_003,
      numRuns,
      includeErrorInReport: true,
    });
  }
  return counts;
}
