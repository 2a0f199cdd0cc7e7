import type {Locator, Page} from '@playwright/test';
import {
  button,
  field,
  openTab,
  ringUp,
  sell,
  setUpBooth,
} from './support/booth';
import {reserve} from './support/reservations';
import {expect, test} from './support/test';

async function openCashBox(page: Page) {
  await openTab(page, 'Sales');
  await button(page, 'Cash box').tap();
}

async function leaveFor(page: Page, tab: Parameters<typeof openTab>[1]) {
  await button(page, 'Back').tap();
  await openTab(page, tab);
}

async function saveFloat(page: Page, opener: string, typed: string) {
  await button(page, opener).tap();
  await field(page, 'Amount').fill(typed);
  await button(page, 'Save').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function expectFigures(scope: Page | Locator, ...names: string[]) {
  for (const name of names) {
    await expect(
      scope.getByRole('group', {name, exact: true}).first(),
    ).toBeVisible();
  }
}

test.beforeEach(({page}) =>
  setUpBooth(page, [{name: 'Book', price: 700, stock: 10}]),
);

test(
  'a count is checked against the float and the cash taken since, and is kept',
  {tag: '@tablet'},
  async ({page}) => {
    await sell(page, 'Book');
    await openCashBox(page);
    await button(page, 'Enter the float').tap();
    await expect(page.getByRole('alert')).toContainText('earlier sales');
    await page.getByRole('radio', {name: 'By coin and note'}).tap();
    await field(page, '¥1,000 notes').fill('5');
    await field(page, '¥100 coins').fill('３０');
    await expectFigures(page, 'Total ¥8,000');
    await button(page, 'Save').tap();
    await expectFigures(page, 'Expected ¥8,000');

    await leaveFor(page, 'Register');
    await ringUp(page, 'Book', 'Book');
    await page.getByTestId('checkout').tap();
    await page.getByTestId('quick-5000').tap();
    await page.getByTestId('confirm').tap();
    await openCashBox(page);
    await expectFigures(
      page,
      'Change float ¥8,000',
      'Cash taken +¥1,400',
      'Expected ¥9,400',
    );

    await expect(button(page, 'Save the count')).toBeDisabled();
    await field(page, '¥5,000 notes').fill('1');
    await field(page, '¥1,000 notes').fill('2');
    await field(page, '¥100 coins').fill('23');
    await expectFigures(page, 'Counted ¥9,300', 'Difference −¥100');
    await button(page, 'Save the count').tap();
    await expect(button(page, 'Save the count')).toBeDisabled();
    await field(page, '¥100 coins').tap();
    await field(page, '¥100 coins').fill('24');
    await button(page, 'Save the count').tap();
    await expect(page.getByTestId('past-count')).toHaveCount(2);

    await page.reload();
    await openCashBox(page);
    await expect(page.getByTestId('past-count')).toHaveText([
      /Matches.*Counted¥9,400/,
      /Short.*Difference−¥100/,
    ]);
  },
);

test('a corrected float keeps its starting point', async ({page}) => {
  await openCashBox(page);
  await saveFloat(page, 'Enter the float', '1000');
  await leaveFor(page, 'Register');
  await sell(page, 'Book');
  await openCashBox(page);
  await saveFloat(page, 'Correct float', '￥10,000');
  await expectFigures(page, 'Cash taken +¥700', 'Expected ¥10,700');
});

test('a new day starts a new float, and its refund of yesterday’s sale counts today', async ({
  page,
}) => {
  await page.clock.setSystemTime('2027-01-09T11:00:00+09:00');
  await openCashBox(page);
  await saveFloat(page, 'Enter the float', '5000');
  await leaveFor(page, 'Register');
  await sell(page, 'Book');

  await page.clock.setSystemTime('2027-01-10T09:00:00+09:00');
  await openCashBox(page);
  await expect(page.getByRole('alert')).toContainText('from an earlier day');
  await saveFloat(page, 'New float', '3000');
  await expectFigures(page, 'Cash taken ¥0', 'Expected ¥3,000');

  await leaveFor(page, 'Sales');
  await page.getByRole('radio', {name: 'History'}).tap();
  await button(page, /Book ×1/).tap();
  await button(page, /^Void/).tap();
  await button(page.getByRole('dialog'), /^Void/).tap();
  await expect(button(page, /^Void/)).toHaveCount(0);
  await leaveFor(page, 'Sales');
  await openCashBox(page);
  await expectFigures(page, 'Cash given back −¥700', 'Expected ¥2,300');
});

test('closing lists prepayments to tick, who is waiting and what is in hand', async ({
  page,
}) => {
  await openCashBox(page);
  await saveFloat(page, 'Enter the float', '5000');
  await leaveFor(page, 'Register');
  await sell(page, 'Book');
  await reserve(page, 'Aoi', ['Book'], {prepaid: true});
  await reserve(page, 'Rin', ['Book']);

  await openCashBox(page);
  await expectFigures(page, 'Expected ¥5,700');
  await field(page, '¥1,000 notes').fill('6');
  await button(page, /^Prepayments/).tap();
  await page.getByRole('checkbox', {name: 'Aoi'}).tap();
  await expect(page.getByRole('checkbox')).toBeChecked();
  await button(page, 'Done').tap();
  await expectFigures(page, 'Ticked prepayments +¥700', 'Expected ¥6,400');

  await page.getByRole('radio', {name: 'Waiting 2'}).tap();
  await expect(button(page, 'Aoi Book ×1 Paid')).toBeVisible();
  await expect(button(page, 'Rin Book ×1 ¥700')).toBeVisible();
  await page.getByRole('radio', {name: 'In hand'}).tap();
  await expect(
    button(page, 'Book, 9 in hand, including 2 set aside'),
  ).toBeVisible();

  await page.getByRole('radio', {name: 'Cash'}).tap();
  await expect(field(page, '¥1,000 notes')).toHaveValue('6');
  await expectFigures(page, 'Difference −¥400');
});

test('bad input names its cause, and nothing typed is lost without a question', async ({
  page,
}) => {
  await openCashBox(page);
  await button(page, 'Enter the float').tap();
  await field(page, 'Amount').fill('1,50');
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toContainText(
    'A comma is out of place',
  );
  await page.getByRole('radio', {name: 'By coin and note'}).tap();
  await field(page, '¥500 coins').fill('3');
  await button(page, 'Save').tap();
  await expectFigures(page, 'Change float ¥1,500');

  await field(page, '¥1,000 notes').tap();
  await field(page, '¥1,000 notes').fill('1');
  await field(page, '¥500 coins').fill('1.5');
  await button(page, 'Save the count').tap();
  await expect(page.getByRole('alert')).toContainText('whole number');
  await expectFigures(page, 'Counted —');
  await expect(page.getByTestId('past-count')).toHaveCount(0);

  await button(page, 'Back').tap();
  await button(page, 'Keep editing').tap();
  await expect(field(page, '¥500 coins')).toHaveValue('1.5');
});
