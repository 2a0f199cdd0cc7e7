import lazyModules from 'virtual:lazy-modules';
import {delay} from './delay';

/** The page is also idle while it waits for the database, which is too early. */
const HEAD_START_MS = 1_000;

/** A phone holds the whole app. The page fetches the rest of it once the first screen is up. */
export async function prepareForOffline(): Promise<void> {
  await delay(HEAD_START_MS);
  await Promise.all([
    ...lazyModules.map(load => load()),
    ...[...document.fonts].map(font => font.load()),
  ]);
  document.documentElement.toggleAttribute('data-offline-ready', true);
}
