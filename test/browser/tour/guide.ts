import type {FileChooser, Locator, Page} from '@playwright/test';
import {WINTER_FAIR} from '../../../dev/demo/words';
import {createI18n} from '../../../src/i18n/createI18n';
import type {Locale} from '../../../src/types/settings';
import {button, field, tile} from '../support/booth';

/** A Sunday afternoon, so that the demo's day is well under way. */
const NOW = '2027-01-10T14:40:00+09:00';
const DOUBLE_TAP_MS = 500;
const LONGEST_TOAST_MS = 5_000;

type Values = Record<string, string | number>;
type Files = Parameters<FileChooser['setFiles']>[0];

function startingWith(text: string) {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}`);
}

/** Resolves once fonts and pictures are in, and the page has stood still for a few frames. */
function settle(page: Page) {
  return page.evaluate(async () => {
    let stillFrames = 0;
    const watcher = new MutationObserver(() => (stillFrames = 0));
    watcher.observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    while (stillFrames++ < 6) {
      await document.fonts.ready;
      await Promise.allSettled(
        document
          .getAnimations()
          .filter(({effect}) => effect?.getTiming().iterations !== Infinity)
          .map(({finished}) => finished),
      );
      await Promise.allSettled(
        [...document.images].map(image => image.decode()),
      );
      await new Promise(requestAnimationFrame);
    }
    watcher.disconnect();
  });
}

/** Works the app in the page's language. Controls are named by their keys in src/i18n. */
export async function createGuide(
  page: Page,
  atStop: (name: string) => Promise<unknown>,
) {
  const locale = (await page.evaluate(() =>
    navigator.language.slice(0, 2),
  )) as Locale;
  const t: (key: string, values?: Values) => string = createI18n(locale).t;
  await page.clock.install({time: NOW});

  async function tap(target: Locator) {
    await page.clock.fastForward(DOUBLE_TAP_MS);
    await target.tap();
  }
  const row = (text: string) => button(page, startingWith(text)).first();
  const named = (role: 'tab' | 'radio' | 'switch', text: string) =>
    page.getByRole(role, {name: startingWith(text)});

  return {
    page,
    locale,
    t,
    tap,
    /** The first button whose name starts with this text. */
    row,
    press: (key: string, values?: Values) =>
      tap(button(page, t(key, values)).first()),
    /** For a button whose name goes on after these words. */
    open: (key: string, values?: Values) => tap(row(t(key, values))),
    choose: (key: string, values?: Values) =>
      tap(named('radio', t(key, values))),
    toggle: (key: string) => tap(named('switch', t(key))),
    tab: (name: string) => tap(named('tab', t(`register.tabs.${name}`))),
    tapId: (testId: string) =>
      tap(page.getByTestId(testId).filter({visible: true}).first()),
    back: () => tap(button(page, t('common.back'))),
    dismiss: () => page.keyboard.press('Escape'),
    fill: (key: string, text: string, values?: Values) =>
      field(page, t(key, values)).first().fill(text),
    async ringUp(...names: string[]) {
      for (const name of names) {
        await tap(tile(page, name).first());
      }
    },
    /** A wide window shows the cart all the time. */
    async toggleCart() {
      const toggle = page.getByTestId('cart-toggle');
      if (await toggle.isVisible()) {
        await tap(toggle);
        await settle(page);
      }
    },
    async pickFiles(key: string, files: Files) {
      const chooser = page.waitForEvent('filechooser');
      await tap(button(page, t(key)));
      await (await chooser).setFiles(files);
    },
    async openDemo() {
      await page.goto('/?demo');
      await tap(row(WINTER_FAIR.name[locale]));
    },
    async scrollToEnd() {
      await settle(page);
      await page.evaluate(() => {
        for (const element of document.querySelectorAll('div')) {
          if (getComputedStyle(element).overflowY === 'auto') {
            element.scrollTop = element.scrollHeight;
          }
        }
      });
    },
    /** A place to look at. `sign` proves that the tour got there: a key whose words show, or an element. */
    async stop(name: string, sign: string | Locator) {
      const proof = typeof sign === 'string' ? page.getByText(t(sign)) : sign;
      await proof.filter({visible: true}).first().waitFor();
      await settle(page);
      await atStop(name);
      await page.clock.fastForward(LONGEST_TOAST_MS);
    },
  };
}

export type Guide = Awaited<ReturnType<typeof createGuide>>;
