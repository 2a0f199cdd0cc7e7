import {
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {StorageFull} from '../../src/domain/errors';
import {photoLibrary} from '../../src/services/device/photoLibrary';
import {disk, TemporaryDirectoryPath} from './support/fakeFs';
import {onBothPhones} from './support/platforms';

jest.mock('react-native-fs', () => require('./support/fakeFs'));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

function asset(name: string) {
  const uri = disk.put(`${TemporaryDirectoryPath}/${name}`, 'photo');
  return {uri, fileSize: 5, width: 960, height: 1280};
}

function pickWith(response: ImagePickerResponse, limit = 20) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return photoLibrary.pick('item', limit);
}

onBothPhones(os => {
  /** What each platform reports for a file that it could not write or decode. */
  const unreadable = () => ({
    ...asset('broken.jpg'),
    ...(os === 'ios' ? {fileSize: undefined} : {width: -1, height: -1}),
  });

  test('asks for scaled photos on iOS and originals on Android, and no more than Android allows', async () => {
    await pickWith({didCancel: true}, 500);
    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 100,
      ...(os === 'ios' && {maxWidth: 1280, maxHeight: 1280, quality: 0.9}),
    });
  });

  test('says so when a chooser that ignores the limit returns too many', async () => {
    const assets = ['1.jpg', '2.png', '3.jpg'].map(asset);
    await expect(pickWith({assets}, 2)).rejects.toMatchObject({
      problem: {code: 'tooManyPhotos', max: 2},
    });
    expect(await pickWith({assets}, 3)).toEqual(assets.map(({uri}) => uri));
  });

  test('cancelling picks nothing', async () => {
    expect(await pickWith({didCancel: true})).toEqual([]);
  });

  test.each([
    [{errorCode: 'permission'}, {problem: {code: 'photosDenied'}}],
    [
      {errorCode: 'others', errorMessage: 'Unsupported file type'},
      {problem: {code: 'notAnImage'}},
    ],
    [
      {errorCode: 'others', errorMessage: 'Activity error'},
      {message: 'Activity error'},
    ],
    [{errorCode: 'others'}, {message: 'others'}],
  ] as const)(
    'rejects when the picker resolves with %j',
    async (response, error) => {
      await expect(pickWith(response)).rejects.toMatchObject(error);
    },
  );

  test('one unreadable photo does not lose the others', async () => {
    expect(
      await pickWith({assets: [unreadable(), asset('fine.jpg')]}),
    ).toHaveLength(2);
  });

  test('notices a write that the picker lost to a full disk', async () => {
    disk.leaveRoom(0);
    await expect(pickWith({assets: [unreadable()]})).rejects.toThrow(
      StorageFull,
    );
  });

  test('clears temporary photos, except those that a form may still hold', async () => {
    await pickWith({assets: [asset('first.jpg')]});
    [
      'rn_image_picker_lib_temp_1.heic',
      'VisionCamera_1.jpg',
      'EARLIER-RUN.jpeg',
      'other.lock',
    ].forEach(asset);
    await pickWith({assets: [asset('second.png')]});
    expect(disk.filesIn(TemporaryDirectoryPath)).toEqual([
      'first.jpg',
      'other.lock',
      'second.png',
    ]);
  });
});
