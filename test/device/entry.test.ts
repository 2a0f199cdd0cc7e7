import {open} from '@op-engineering/op-sqlite';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {AppRegistry, BackHandler} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import {findBestLanguageTag} from 'react-native-localize';
import {createDeviceServices} from '../../src/services/device/createDeviceServices';
import {eventDraft} from '../support/builders';
import {connectToSqlite} from '../support/nodeConnection';

jest.mock('../../App', () => 'App');
jest.mock('react-native-fs', () => require('./support/fakeFs'));
jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({}),
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-localize', () => ({findBestLanguageTag: jest.fn()}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-nitro-image', () => {
  throw new Error('The image library was loaded at start');
});
jest.mock('react-native-vision-camera', () => {
  throw new Error('The camera library was loaded at start');
});

const {haptics, system} = createDeviceServices();

beforeEach(() => jest.clearAllMocks());

test('registers the app with its services, without the camera or the database', () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [name, provide] = register.mock.lastCall!;
  const root = (provide() as Function)();
  expect(name).toBe('Kanbai');
  expect(root).toMatchObject({
    type: 'App',
    props: {services: {haptics, system}},
  });
  expect(open).not.toHaveBeenCalled();
});

test('a database that fails to open rejects, and opens once on the next try', async () => {
  const sqlite = connectToSqlite();
  (open as jest.Mock)
    .mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    })
    .mockReturnValue({
      execute: async (sql: string, params?: []) => ({
        rowsAffected: 0,
        rows: await sqlite.execute(sql, params),
      }),
    });
  const {store} = createDeviceServices();

  await expect(store.open()).rejects.toThrow();
  await store.open();
  await store.saveEvent(eventDraft());
  expect(await store.listEvents()).toHaveLength(1);
  expect(open).toHaveBeenCalledTimes(2);
  expect(open).toHaveBeenLastCalledWith({
    name: 'kanbai.sqlite',
    location: '/app data/documents',
  });
});

test('follows the language of the device, or else uses English', () => {
  jest
    .mocked(findBestLanguageTag)
    .mockReturnValueOnce({languageTag: 'ja', isRTL: false})
    .mockReturnValueOnce(undefined);
  expect(system.preferredLocale()).toBe('ja');
  expect(system.preferredLocale()).toBe('en');
});

test('keeps the screen awake only while asked', () => {
  system.setKeepAwake(true);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  system.setKeepAwake(false);
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('takes the back button until it is given back', () => {
  const remove = jest.fn();
  const listen = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockReturnValue({remove});
  const handler = jest.fn();
  const giveBack = system.interceptBack(handler);

  const press = listen.mock.lastCall![1] as () => boolean;
  expect(press()).toBe(true);
  expect(handler).toHaveBeenCalledTimes(1);
  giveBack();
  expect(remove).toHaveBeenCalledTimes(1);
});

test.each([
  ['tap', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
] as const)('plays %s as %s', (feel, effect) => {
  haptics.play(feel);
  expect(trigger).toHaveBeenCalledWith(effect);
});
