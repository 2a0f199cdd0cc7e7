import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {StorageFull} from '../../src/domain/errors';
import {filePicker} from '../../src/services/device/filePicker';
import {
  CachesDirectoryPath,
  disk,
  TemporaryDirectoryPath,
} from './support/fakeFs';
import {onBothPhones} from './support/platforms';

jest.mock('react-native-fs', () => require('./support/fakeFs'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const DIGITS = '0123456789';

const leftovers = () =>
  [CachesDirectoryPath, TemporaryDirectoryPath].flatMap(disk.filesIn);

onBothPhones(os => {
  function choose(content: string, size: number | null, copyError?: string) {
    const uri =
      os === 'ios'
        ? disk.put(`${TemporaryDirectoryPath}/Inbox/控え 1.zip`, content)
        : 'content://downloads/document/7';
    (pick as jest.Mock).mockResolvedValue([{uri, size}]);
    jest.mocked(keepLocalCopy).mockImplementation(async ({files}) => {
      const path = `${CachesDirectoryPath}/random/${files[0].fileName}`;
      const localUri = disk.put(path, content);
      return copyError
        ? [{status: 'error', sourceUri: uri, copyError}]
        : [{status: 'success', sourceUri: uri, localUri}];
    });
  }

  test('reads every range of the file, also past its end', async () => {
    choose(DIGITS, 10);
    const file = (await filePicker.pick(10))!;
    expect(file.size).toBe(10);
    for (let offset = 0; offset <= 11; offset++) {
      for (let length = 0; length <= 11; length++) {
        const text = String(Buffer.from(await file.read(offset, length)));
        expect(text).toBe(DIGITS.slice(offset, offset + length));
      }
    }
  });

  test('releasing drops the copy and nothing else', async () => {
    disk.put(`${CachesDirectoryPath}/outbox/sales.csv`, 'a');
    choose(DIGITS, 10);
    await (await filePicker.pick(10))!.release();
    expect(leftovers()).toEqual(['outbox/sales.csv']);
  });

  test.each([10, null])(
    'refuses a large file whose size is given as %j',
    async size => {
      choose(DIGITS, size);
      await expect(filePicker.pick(9)).rejects.toMatchObject({
        problem: {code: 'fileTooLarge', maxBytes: 9},
      });
      expect(keepLocalCopy).toHaveBeenCalledTimes(size === null ? 1 : 0);
      expect(leftovers()).toEqual([]);
    },
  );

  test('hands over an empty file, which Android would not copy', async () => {
    choose('', 0, 'No data was copied to the destination file');
    expect(await filePicker.pick(10)).toMatchObject({size: 0});
    expect(leftovers()).toEqual([]);
  });

  test('a full disk leaves no partial copy', async () => {
    choose(DIGITS, 10, 'The file could not be saved');
    disk.leaveRoom(0);
    await expect(filePicker.pick(10)).rejects.toThrow(StorageFull);
    expect(leftovers()).toEqual([]);
  });

  test('another failure to copy keeps its message', async () => {
    choose(DIGITS, 10, 'No input stream was found for the source file');
    await expect(filePicker.pick(10)).rejects.toThrow('No input stream');
  });

  test('tells cancelling from failing', async () => {
    jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});
    expect(await filePicker.pick(10)).toBeNull();
    jest.mocked(pick).mockRejectedValue({code: 'NULL_PRESENTER'});
    await expect(filePicker.pick(10)).rejects.toEqual({code: 'NULL_PRESENTER'});
  });
});
