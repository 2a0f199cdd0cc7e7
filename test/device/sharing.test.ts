import {unzipSync} from 'fflate';
import Share from 'react-native-share';
import {StorageFull} from '../../src/domain/errors';
import {DATABASE_PATH} from '../../src/services/device/database';
import {sharing} from '../../src/services/device/sharing';
import {CachesDirectoryPath, disk} from './support/fakeFs';
import {onBothPhones} from './support/platforms';

jest.mock('react-native-fs', () => require('./support/fakeFs'));
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, dismissedAction: true};
  }),
}));

function shared() {
  const [{url = '', type}] = jest.mocked(Share.open).mock.lastCall!;
  return {url, type, content: disk.get(url)!};
}

onBothPhones(() => {
  test('shares text and bytes from the cache, and a closed sheet is no error', async () => {
    const file = await sharing.createFile('売上 1.csv', 'text/csv');
    await file.append('\ufeff𠮷');
    await file.append(Uint8Array.of(9, 0, 255, 9).subarray(1, 3));
    await file.share();
    expect(shared()).toEqual({
      url: 'file:///app%20data/cache/outbox/%E5%A3%B2%E4%B8%8A%201.csv',
      type: 'text/csv',
      content: Buffer.from('efbbbff0a0aeb700ff', 'hex'),
    });
  });

  test('a name with URI syntax in it still reaches the sheet', async () => {
    const file = await sharing.createFile('../#3 100%25?.csv', 'text/csv');
    await file.append('a');
    await file.share();
    expect(String(shared().content)).toBe('a');
    expect(disk.filesIn(CachesDirectoryPath)).toEqual([
      'outbox/..__3 100_25_.csv',
    ]);
  });

  test('a new file clears the one before', async () => {
    await sharing.createFile('first.csv', 'text/csv');
    await sharing.createFile('second.csv', 'text/csv');
    expect(disk.filesIn(CachesDirectoryPath)).toEqual(['outbox/second.csv']);
  });

  test('a full disk leaves no partial file', async () => {
    const file = await sharing.createFile('sales.csv', 'text/csv');
    disk.leaveRoom(3);
    await expect(file.append('too long')).rejects.toThrow(StorageFull);
    expect(disk.filesIn(CachesDirectoryPath)).toEqual([]);
  });

  test('a sheet that fails to open rejects', async () => {
    jest.mocked(Share.open).mockRejectedValueOnce(new Error('not_available'));
    const file = await sharing.createFile('sales.csv', 'text/csv');
    await expect(file.share()).rejects.toThrow('not_available');
  });

  test('shares a copy of a database that has no log', async () => {
    disk.put(DATABASE_PATH, 'damaged');
    await sharing.shareDatabase();
    expect(shared().url).toMatch(/cache\/outbox\/kanbai\.sqlite$/);
    expect(String(shared().content)).toBe('damaged');
    expect(String(disk.get(DATABASE_PATH))).toBe('damaged');
  });

  test.each(['latest sales', ''])(
    'zips the database with its log of %j',
    async log => {
      const database = Buffer.alloc(2_500_000, 'seven b');
      disk.put(DATABASE_PATH, database);
      disk.put(`${DATABASE_PATH}-wal`, log);
      await sharing.shareDatabase();

      const entries = unzipSync(shared().content);
      expect(shared().type).toBe('application/zip');
      expect(Object.keys(entries)).toEqual([
        'kanbai.sqlite',
        'kanbai.sqlite-wal',
      ]);
      expect(database.equals(entries['kanbai.sqlite']!)).toBe(true);
      expect(String(Buffer.from(entries['kanbai.sqlite-wal']!))).toBe(log);
      expect(database.equals(disk.get(DATABASE_PATH)!)).toBe(true);
    },
  );
});
