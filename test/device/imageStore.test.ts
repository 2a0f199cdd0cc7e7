import {StorageFull} from '../../src/domain/errors';
import {images} from '../../src/services/device/imageStore';
import {disk, TemporaryDirectoryPath} from './support/fakeFs';
import {
  liveBitmaps,
  putPhoto,
  shrinkFactors,
  UPRIGHT,
} from './support/fakeNitroImage';
import {onBothPhones} from './support/platforms';

jest.mock('react-native-fs', () => require('./support/fakeFs'));
jest.mock('react-native-nitro-image', () =>
  require('./support/fakeNitroImage'),
);

const BYTES = Uint8Array.of(0, 1, 127, 128, 255);

const pictureIn = (name: string) => String(disk.get(images.uriOf(name)));

onBothPhones(() => {
  test.each([
    ['item', 8064, 6048, 640, 480],
    ['menu', 6048, 8064, 1920, 2560],
    ['item', 300, 200, 300, 200],
    ['item', 5000, 1, 640, 1],
  ] as const)(
    'keeps a %s photo of %i × %i at %i × %i',
    async (use, fromWidth, fromHeight, width, height) => {
      const uri = putPhoto('写真 1.jpg', fromWidth, fromHeight);
      expect(await images.saveFromUri(uri, use)).toEqual({
        name: expect.stringMatching(/^[\da-f-]{36}\.jpg$/),
        width,
        height,
      });
      expect(liveBitmaps.size).toBe(0);
    },
  );

  test('shrinks by no more than half at a time', async () => {
    shrinkFactors.length = 0;
    await images.saveFromUri(putPhoto('large.jpg', 3840, 2880), 'item');
    expect(shrinkFactors).toEqual([1.5, 2, 2]);
  });

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'turns a photo with orientation %i upright and drops its tags',
    async tag => {
      const uri = putPhoto('turned.jpg', 480, 640, tag);
      const {name, ...size} = await images.saveFromUri(uri, 'item');
      expect(size).toEqual({width: 480, height: 640});
      expect(pictureIn(name)).toBe(`jpg ${UPRIGHT}`);
    },
  );

  test.each(['a.png', 'a.gif', 'a.webp'])(
    'stores %s as a PNG, which can be transparent',
    async file => {
      const {name} = await images.saveFromUri(putPhoto(file, 90, 90), 'item');
      expect(name).toMatch(/\.png$/);
      expect(pictureIn(name)).toBe(`png ${UPRIGHT}`);
    },
  );

  test('refuses a file that is no image, and saves the next one', async () => {
    const uri = disk.put(`${TemporaryDirectoryPath}/notes.jpg`, 'text');
    await expect(images.saveFromUri(uri, 'item')).rejects.toMatchObject({
      problem: {code: 'notAnImage'},
    });
    const {name} = await images.saveFromUri(putPhoto('b.jpg', 9, 9), 'item');
    expect(await images.list()).toEqual([name]);
  });

  test('leaves no partial file on a full disk, and can try again', async () => {
    const kept = await images.saveBytes(BYTES, 'jpg');
    const uri = putPhoto('cover.jpg', 900, 1200);
    for (const save of [
      () => images.saveFromUri(uri, 'item'),
      () => images.saveBytes(BYTES, 'png'),
      () => images.copy(kept),
    ]) {
      disk.leaveRoom(2);
      await expect(save()).rejects.toThrow(StorageFull);
      expect(await images.list()).toEqual([kept]);
    }
    disk.leaveRoom(100);
    await images.saveFromUri(uri, 'item');
    expect(await images.list()).toHaveLength(2);
  });

  test('a copy outlives its original', async () => {
    const original = await images.saveBytes(BYTES, 'png');
    const copy = await images.copy(original);
    await images.remove(original);
    expect(await images.list()).toEqual([expect.stringMatching(/\.png$/)]);
    expect(await images.readBytes(copy!)).toEqual(BYTES);
  });

  test('a missing file or folder is no error', async () => {
    expect(await images.list()).toEqual([]);
    expect(await images.readBytes('gone.jpg')).toBeNull();
    expect(await images.copy('gone.jpg')).toBeNull();
    await expect(images.remove('gone.jpg')).resolves.toBeUndefined();
  });
});

test('finds a name again after the documents folder has moved', () => {
  jest.resetModules();
  jest.doMock('react-native-fs', () => ({DocumentDirectoryPath: '/new home'}));
  const restarted = require('../../src/services/device/imageStore').images;
  expect(restarted.uriOf('a.jpg')).toBe('file:///new%20home/images/a.jpg');
});
