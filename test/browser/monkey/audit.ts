import {expect, type Locator, type Page} from '@playwright/test';
import {parse} from 'csv-parse/sync';
import {sumOf} from '../../../src/utils/collections';
import {formatYen} from '../../../src/utils/numbers';
import {button, openTab} from '../support/booth';
import {exportAs, historyRows, showOnSales} from '../support/sales';
import {press, tap} from '../support/taps';
import {controlsInReach, isNamed} from './reach';

const MOST_STEPS_HOME = 30;
/** Longer than a double tap. */
const CALM_MS = 600;
/** Tall enough for a list to draw all its rows. */
const TALL_WINDOW = {width: 600, height: 12_000};

/** Backs out to the event list as a lost user would. */
async function goHome(page: Page) {
  for (let step = 0; step < MOST_STEPS_HOME; step++) {
    await page.waitForTimeout(CALM_MS);
    const controls = await controlsInReach(page);
    const find = (words: Parameters<typeof isNamed>[1]) =>
      controls.find(control => isNamed(control, words));
    if (find(words => words.settings.title)) {
      return;
    }
    const exit =
      find(words => words.common.discard.confirm) ??
      find(words => words.common.back);
    await (exit
      ? page.touchscreen.tap(exit.x, exit.y)
      : page.keyboard.press('Escape'));
  }
  throw new Error('Dead end: going back never reaches the event list.');
}

/** Adds up the last amount that each row names. */
async function sumOfRows(rows: Locator) {
  const names = await rows.evaluateAll(all =>
    all.map(row => row.ariaLabel ?? row.innerText),
  );
  return sumOf(names, name =>
    Number(/.*¥([\d,]*\d)/s.exec(name)![1].replaceAll(',', '')),
  );
}

async function auditEvent(page: Page, card: Locator) {
  const total = await sumOfRows(card);
  await tap(card);
  await openTab(page, 'Sales');
  await expect(page.getByTestId('sales-total')).toHaveText(formatYen(total));
  if (total > 0) {
    const itemRows = page.getByRole('group', {name: / sold, ¥[\d,]+, /});
    await expect.poll(() => sumOfRows(itemRows), 'the items').toBe(total);
    await showOnSales(page, 'History');
    const completed = historyRows(page).filter({hasNotText: 'Voided'});
    await expect
      .poll(() => sumOfRows(completed), {
        message: 'the history',
        timeout: 30_000,
      })
      .toBe(total);
    const lines = parse((await exportAs(page, 'CSV')).bytes, {
      bom: true,
      columns: true,
    });
    expect(
      sumOf(lines, line => Number(line['line total'])),
      'the CSV',
    ).toBe(total);
  }
  await press(page, 'Back');
}

/** Each event's card, total, items, history and CSV must name the same money. Resolves with the number of events. */
export async function auditMoney(page: Page) {
  await goHome(page);
  await page.setViewportSize(TALL_WINDOW);
  await press(page, /^(Settings|設定)$/);
  await tap(page.getByRole('radio', {name: 'English'}));
  await press(page, 'Back');
  const cards = button(page, /(sold|items?|yet), ¥[\d,]+$/);
  await cards.or(page.getByText('No events yet')).first().waitFor();
  const all = await cards.all();
  for (const card of all) {
    await auditEvent(page, card);
  }
  return all.length;
}
