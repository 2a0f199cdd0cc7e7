import {act, renderAsync} from '@testing-library/react-native';
import {createRef, Suspense} from 'react';
import {AppState} from 'react-native';
import {StorageFull} from '../../src/domain/errors';
import {camera} from '../../src/services/device/camera';
import type {Shutter} from '../../src/services/photos';
import {disk, TemporaryDirectoryPath} from './support/fakeFs';

const mockOutput = {capturePhotoToFile: jest.fn()};
const mockLibrary = {
  VisionCamera: {
    cameraPermissionStatus: '',
    requestCameraPermission: jest.fn(),
  },
  CommonResolutions: {QHD_4_3: {width: 1944, height: 2592}},
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(() => mockOutput),
  Camera: jest.fn(),
};

jest.mock('react-native-fs', () => require('./support/fakeFs'));
jest.mock('react-native-vision-camera', () => mockLibrary);

const view = () => mockLibrary.Camera.mock.lastCall[0];

function fitCameras(...positions: string[]) {
  mockLibrary.getDefaultCameraDevice.mockImplementation(async position =>
    positions.includes(position) ? {position} : undefined,
  );
}

async function openViewfinder() {
  const shutter = createRef<Shutter>();
  const onStatus = jest.fn();
  await renderAsync(
    <Suspense>
      <camera.Viewfinder shutterRef={shutter} onStatus={onStatus} />
    </Suspense>,
  );
  return {
    shutter: shutter.current!,
    statuses: () => onStatus.mock.calls.flat(),
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  disk.reset();
  fitCameras('front', 'back');
});

test.each([
  ['authorized', false, true],
  ['not-determined', true, true],
  ['not-determined', false, false],
  ['denied', false, false],
])(
  'with status %s and the answer %s, access is %s',
  async (status, answer, access) => {
    mockLibrary.VisionCamera.cameraPermissionStatus = status;
    mockLibrary.VisionCamera.requestCameraPermission.mockResolvedValue(answer);
    expect(await camera.requestAccess()).toBe(access);
  },
);

test('is ready once the back camera has started, and captures to a URI', async () => {
  const {shutter, statuses} = await openViewfinder();
  expect(view().device).toEqual({position: 'back'});
  expect(statuses()).toEqual(['starting']);
  act(() => view().onStarted());
  expect(statuses()).toEqual(['starting', 'ready']);

  const filePath = `${TemporaryDirectoryPath}/VisionCamera_2.jpg`;
  const uri = disk.put(filePath, 'photo');
  disk.put(`${TemporaryDirectoryPath}/VisionCamera_1.jpg`, 'an earlier run');
  mockOutput.capturePhotoToFile.mockResolvedValue({filePath});
  expect(await shutter.capture()).toBe(uri);
  expect(disk.filesIn(TemporaryDirectoryPath)).toEqual(['VisionCamera_2.jpg']);
});

test('a capture onto a full disk says so', async () => {
  const {shutter} = await openViewfinder();
  disk.leaveRoom(0);
  mockOutput.capturePhotoToFile.mockRejectedValue(new Error('Failed to write'));
  await expect(shutter.capture()).rejects.toThrow(StorageFull);
});

test('uses the front camera of a tablet that has no other', async () => {
  fitCameras('front');
  await openViewfinder();
  expect(view().device).toEqual({position: 'front'});
});

test('reports a device without a camera', async () => {
  fitCameras();
  const {statuses} = await openViewfinder();
  expect(statuses()).toEqual(['starting', 'absent']);
  expect(mockLibrary.Camera).not.toHaveBeenCalled();
});

test('reports a camera service that does not answer', async () => {
  mockLibrary.getDefaultCameraDevice.mockRejectedValue(new Error('Disabled'));
  const {statuses} = await openViewfinder();
  expect(statuses()).toEqual(['starting', 'failed']);
});

test('stays failed when the session stops after an error', async () => {
  const {statuses} = await openViewfinder();
  act(() => view().onError(new Error('Camera in use')));
  act(() => view().onStopped());
  expect(statuses()).toEqual(['starting', 'failed']);
});

test('lets go of the camera in the background', async () => {
  await openViewfinder();
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  act(() => onChange('background'));
  expect(view().isActive).toBe(false);
  act(() => onChange('active'));
  expect(view().isActive).toBe(true);
});
