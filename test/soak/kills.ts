import assert from 'node:assert';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {cpSync} from 'node:fs';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import fc from 'fast-check';
import {DATABASE_FILE} from '../../src/services/sqlite/SqlConnection';
import {chunk} from '../../src/utils/collections';
import {connectToSqlite} from '../support/nodeConnection';
import {inTempFolder} from '../support/tempFolder';

/** A new file now and then lets kills land in its creation too. */
const KILLS_PER_FILE = 50;

const timing = fc.noBias(
  fc.record({
    cue: fc.constantFrom('saved', 'saved', 'saved', 'saved', 'opening'),
    delayMs: fc.nat(30),
  }),
);

export interface KillReport {
  kills: number;
  /** Reported as saved, and all found. */
  sales: number;
  /** Kills that fell between a commit and its report. The next run confirmed that cart again. */
  unreported: number;
}

/** Resolves with how many sales the seller reported as saved. */
async function sellUntilKilled(
  file: string,
  first: number,
  {cue, delayMs}: {cue: string; delayMs: number},
) {
  const seller = spawn(
    process.execPath,
    ['--import', 'tsx', join(__dirname, 'seller.ts'), file, String(first)],
    {stdio: ['ignore', 'pipe', 'inherit']},
  );
  let saved = 0;
  let timer: unknown;
  createInterface(seller.stdout).on('line', line => {
    saved += Number(line === 'saved');
    if (line === cue) {
      timer ??= setTimeout(() => seller.kill('SIGKILL'), delayMs);
    }
  });
  const [, signal] = await once(seller, 'close');
  assert.strictEqual(signal, 'SIGKILL', 'The seller stopped by itself');
  return saved;
}

/** Checks that every sale is there once, whole and in every total. Returns how many there are. */
function countSales(file: string) {
  const {database} = connectToSqlite(file);
  const row = (sql: string) => database.prepare(sql).raw().get();
  try {
    assert.deepEqual(row('PRAGMA integrity_check'), ['ok']);
    if (database.pragma('user_version', {simple: true}) === 0) {
      return 0;
    }
    const ids = database
      .prepare('SELECT id FROM sales ORDER BY seq')
      .pluck()
      .all();
    ids.forEach((id, index) => assert.strictEqual(id, `sale ${index}`));
    for (const totals of [
      'SELECT total(qty), total(qty * unit_price) FROM sale_lines',
      'SELECT total(sold_alone), total(revenue) FROM items',
      'SELECT total(units), total(revenue) FROM hour_totals',
    ]) {
      assert.deepEqual(row(totals), [ids.length * 3, ids.length * 1_000]);
    }
    return ids.length;
  } finally {
    database.close();
  }
}

export async function killWhileSelling({
  seed,
  kills,
}: {
  seed: number;
  kills: number;
}): Promise<KillReport> {
  const report = {kills: 0, sales: 0, unreported: 0};
  for (const timings of chunk(
    fc.sample(timing, {seed, numRuns: kills}),
    KILLS_PER_FILE,
  )) {
    await inTempFolder(async folder => {
      let reported = 0;
      for (const moment of timings) {
        reported += await sellUntilKilled(
          join(folder, DATABASE_FILE),
          reported,
          moment,
        );
        // A copy is checked, so that the next seller has to recover the file by itself.
        const found = await inTempFolder(async copy => {
          cpSync(folder, copy, {recursive: true});
          return countSales(join(copy, DATABASE_FILE));
        });
        assert(
          found === reported || found === reported + 1,
          `${reported} sales were reported as saved, and ${found} found`,
        );
        report.kills += 1;
        report.unreported += found - reported;
      }
      report.sales += reported;
    });
  }
  return report;
}
