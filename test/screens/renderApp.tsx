import {act, render, screen} from '@testing-library/react-native';
import App from '../../App';
import type {RegisterStore} from '../../src/services/RegisterStore';
import type {Services} from '../../src/services/Services';
import {createMemoryImages} from '../support/memoryImages';

export function testServices(store: RegisterStore) {
  const saved = new Map<string, string>();
  return {
    store,
    images: createMemoryImages(),
    photoLibrary: {pick: jest.fn()},
    camera: {requestAccess: jest.fn(), Viewfinder: () => null},
    sharing: {createFile: jest.fn(), shareDatabase: jest.fn(async () => {})},
    filePicker: {pick: jest.fn()},
    settingsStorage: {
      getItem: async key => saved.get(key) ?? null,
      setItem: async (key, value) => {
        saved.set(key, value);
      },
    },
    haptics: {play: jest.fn()},
    system: {
      preferredLocale: () => 'en',
      setKeepAwake: jest.fn(),
      openAppSettings: jest.fn(async () => {}),
      interceptBack: () => () => {},
    },
  } satisfies Services;
}

/** Needs fake timers. Ten milliseconds let the store answer and the screen redraw. */
export function pass(milliseconds = 10) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function renderApp(services: Services) {
  render(<App services={services} />);
  await pass();
}

export async function restartApp(services: Services) {
  screen.unmount();
  await renderApp(services);
}
