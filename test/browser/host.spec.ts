import {expect, goOffline, test} from './support/test';

const SMALL_BOOTH = '/?demo&items=3&sales=0&reservations=0';

async function sellFirstItem(page) {
  await page.getByTestId('tile').first().tap();
  await page.getByTestId('paid-exact').tap();
  await expect(page.getByTestId('today-total')).toContainText('¥800');
}

test('quick reloads keep a sale and do not load the demo again', async ({
  page,
}) => {
  await page.goto(SMALL_BOOTH);
  await sellFirstItem(page);
  for (let reloads = 0; reloads < 4; reloads++) {
    await page.reload({waitUntil: 'domcontentloaded'});
  }
  await expect(page.getByTestId('today-total')).toContainText('¥800');
  await expect(page.getByTestId('tile')).toHaveCount(3);
});

test('a second tab says why it waits, then takes over', async ({
  page,
  context,
}) => {
  await page.goto(SMALL_BOOTH);
  await sellFirstItem(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByRole('alert')).toContainText('open in another tab');
  await page.close();
  await expect(second.getByTestId('today-total')).toContainText('¥800');
});

test('the register sells with the network cut', async ({page}) => {
  await page.goto(SMALL_BOOTH);
  await goOffline(page);
  await sellFirstItem(page);
});

test('a demo size that is no number is named', async ({page}) => {
  await page.goto('/?demo&sales=many');
  await expect(page.getByRole('alert')).toContainText(
    '“sales” takes a whole number',
  );
});
