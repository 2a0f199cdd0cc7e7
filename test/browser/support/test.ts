import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';

export {expect};

/** A growing list of page errors, console errors and requests that leave the app's own host. */
export function watchForFaults(context: BrowserContext, baseURL: string) {
  const faults: string[] = [];
  const ownHost = new URL(baseURL).host;
  const checkAddress = (connection: {url(): string}) => {
    const {host, href} = new URL(connection.url());
    if (host !== '' && host !== ownHost) {
      faults.push(`Request to ${href}`);
    }
  };
  context.on('request', checkAddress);
  context.on('page', page => page.on('websocket', checkAddress));
  context.on('weberror', thrown =>
    faults.push(`Page error: ${thrown.error().stack || thrown.error()}`),
  );
  context.on('console', message => {
    if (message.type() === 'error') {
      faults.push(`Console error: ${message.text()}`);
    }
  });
  return faults;
}

/** Fails a test on any fault. */
export const test = base.extend<{faults: string[]}>({
  faults: [
    async ({context, baseURL}, use) => {
      const faults = watchForFaults(context, baseURL!);
      await use(faults);
      expect(faults).toEqual([]);
    },
    {auto: true},
  ],
});

/** Cuts the network, once the page holds all that a phone would have installed. */
export async function goOffline(page: Page) {
  await page.locator('html[data-offline-ready]').waitFor();
  await page.context().setOffline(true);
}
