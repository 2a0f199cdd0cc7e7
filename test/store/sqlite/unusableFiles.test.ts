import {
  copyFileSync,
  cpSync,
  readdirSync,
  readFileSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import {createHash} from 'node:crypto';
import {join} from 'node:path';
import {createSqliteStore} from '../../../src/services/sqlite/createSqliteStore';
import {MIGRATIONS} from '../../../src/services/sqlite/migrations';
import {DATABASE_FILE} from '../../../src/services/sqlite/SqlConnection';
import type {RegisterStore} from '../../../src/services/RegisterStore';
import {EVENT_ID, eventDraft} from '../../support/builders';
import {connectToSqlite} from '../../support/nodeConnection';
import {refusalCode} from '../../support/refusals';
import {inTempFolder} from '../../support/tempFolder';
import {openWatchedBooth} from './watchedBooth';

const PAGE = 4_096;
const NEWER = `PRAGMA user_version = ${MIGRATIONS.length + 1}`;

function runSql(file: string, sql: string) {
  connectToSqlite(file).database.exec(sql).close();
}

function scribble(file: string, start: number, end: number) {
  writeFileSync(file, readFileSync(file).fill(0xa5, start, end));
}

function scribbleOnSaleLines(file: string) {
  const {database} = connectToSqlite(file);
  const page = Number(
    database
      .prepare("SELECT rootpage FROM sqlite_schema WHERE name = 'sale_lines'")
      .pluck()
      .get(),
  );
  database.close();
  scribble(file, (page - 1) * PAGE, page * PAGE);
}

function replaceWithForeign(file: string, version: number) {
  truncateSync(file);
  runSql(file, `CREATE TABLE notes (text); PRAGMA user_version = ${version}`);
}

/** SQLite makes an empty log just by looking, so empty files are left out. */
function fingerprints(folder: string) {
  return readdirSync(folder).flatMap(name => {
    const bytes = readFileSync(join(folder, name));
    return bytes.length > 0
      ? `${name} ${createHash('sha256').update(bytes).digest('hex')}`
      : [];
  });
}

async function expectUntouchedBy(
  folder: string,
  attempt: (store: RegisterStore) => Promise<void>,
) {
  const before = fingerprints(folder);
  const connection = connectToSqlite(join(folder, DATABASE_FILE));
  await attempt(createSqliteStore(connection));
  expect(fingerprints(folder)).toEqual(before);
  connection.close();
}

async function savedBoothIn(folder: string) {
  const file = join(folder, DATABASE_FILE);
  (await openWatchedBooth(file)).database.close();
  return file;
}

test.each<[string, string, (file: string) => void]>([
  ['from a newer version', 'databaseNewer', file => runSql(file, NEWER)],
  [
    'that is no database',
    'databaseDamaged',
    file => writeFileSync(file, 'お品書き'.repeat(500)),
  ],
  ['with a ruined header', 'databaseDamaged', file => scribble(file, 0, 16)],
  [
    'with a ruined schema',
    'databaseDamaged',
    file => scribble(file, 100, PAGE),
  ],
  ['cut short', 'databaseDamaged', file => truncateSync(file, 10 * PAGE)],
  [
    'that lost a table',
    'databaseDamaged',
    file => runSql(file, 'DROP TABLE sale_lines'),
  ],
  [
    'that lost its format',
    'databaseDamaged',
    file => runSql(file, 'PRAGMA user_version = 0'),
  ],
  ['of another app', 'databaseDamaged', file => replaceWithForeign(file, 0)],
  [
    'of another app that numbers its formats alike',
    'databaseDamaged',
    file => replaceWithForeign(file, 1),
  ],
  [
    'that is damaged and due an upgrade',
    'databaseDamaged',
    file => {
      copyFileSync(join(__dirname, '../../fixtures/format1.sqlite'), file);
      scribbleOnSaleLines(file);
    },
  ],
])('a file %s is refused and stays byte for byte as it was', (_, code, spoil) =>
  inTempFolder(async folder => {
    spoil(await savedBoothIn(folder));
    await expectUntouchedBy(folder, async store => {
      expect(await refusalCode(store.open())).toBe(code);
      expect(await refusalCode(store.saveEvent(eventDraft({id: 'new'})))).toBe(
        code,
      );
      expect(await refusalCode(store.open())).toBe(code);
    });
  }),
);

test('a newer file that was never closed keeps its log as well', () =>
  inTempFolder(source =>
    inTempFolder(async folder => {
      const {database} = await openWatchedBooth(join(source, DATABASE_FILE));
      database.exec(NEWER);
      cpSync(source, folder, {recursive: true});
      database.close();
      await expectUntouchedBy(folder, async store => {
        expect(await refusalCode(store.open())).toBe('databaseNewer');
      });
    }),
  ));

test('damage deep in the history stops the first write, and what is sound stays readable', () =>
  inTempFolder(async folder => {
    scribbleOnSaleLines(await savedBoothIn(folder));
    await expectUntouchedBy(folder, async store => {
      await store.open();
      expect(await refusalCode(store.adjustStock('book', 1, 'Restock'))).toBe(
        'databaseDamaged',
      );
      expect(await refusalCode(store.listSales(EVENT_ID))).toBe(
        'databaseDamaged',
      );
      expect(await store.listEvents()).toMatchObject([{revenue: 3_500}]);
    });
  }));
