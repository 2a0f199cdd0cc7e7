import {
  button,
  createEvent,
  field,
  sell,
  setUpBooth,
  tile,
} from './support/booth';
import {
  chooseForEvent,
  countStoredImages,
  deleteEvent,
  eventRow,
} from './support/events';
import {expect, test} from './support/test';
import {doubleTap, drag, pointIn} from './support/touch';

const DEMO = 'Winter Zine Fair 12';

test('a new event needs a name, opens its hub, and is saved once', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByText('No events yet')).toBeVisible();
  await button(page, 'New event').tap();
  await field(page, 'Venue').fill('Bay Hall');
  await field(page, 'Booth').fill('A'.repeat(201));
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toHaveText([
    'This can’t be empty.',
    'Use 200 characters or fewer.',
  ]);

  await field(page, 'Event name').tap();
  await field(page, 'Event name').fill('  𠮷祥寺 Fair 🎉 ');
  await field(page, 'Booth').fill('A-08');
  await doubleTap(page, button(page, 'Save'));
  await expect(
    page.getByRole('tab', {name: 'Register', selected: true}),
  ).toBeVisible();
  await button(page, 'Back').tap();
  await expect(eventRow(page, '𠮷祥寺 Fair 🎉')).toHaveAccessibleName(
    /, Today, .* · A-08 · Bay Hall, 0 sold, ¥0$/,
  );
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Kiritimati']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({timezoneId});

    test('the calendar gives the day that was tapped, and the list is newest first', async ({
      page,
    }) => {
      await page.goto('/');
      await button(page, 'New event').tap();
      await field(page, 'Event name').fill('Later');
      await button(page, /^Date, /).tap();
      await button(page, 'Next month').tap();
      const first = page.getByRole('radio', {name: / 1, /}).first();
      await expect(first).toHaveText('1');
      const day = await first.getAttribute('aria-label');
      await first.tap();
      await expect(button(page, `Date, ${day}`)).toBeVisible();
      await button(page, 'Save').tap();
      await page.getByRole('tab', {name: 'Register'}).waitFor();
      await button(page, 'Back').tap();
      await createEvent(page, 'Sooner');
      await button(page, 'Back').tap();
      await expect(button(page, /sold, ¥0$/)).toContainText([
        `Later${day}`,
        'SoonerToday',
      ]);
    });
  });
}

test('editing keeps the sales, and leaving a changed form asks first', async ({
  page,
}) => {
  await setUpBooth(page, [{name: 'Book', price: 500, stock: 10}]);
  await sell(page, 'Book', 'Book');
  await button(page, 'Back').tap();
  await chooseForEvent(page, 'Winter Fair', 'Edit');
  await field(page, 'Event name').fill('Snow Fair');
  await button(page, 'Back').tap();
  await button(page, 'Keep editing').tap();
  await button(page, 'Save').tap();
  await expect(page.getByRole('heading', {name: 'Snow Fair'})).toBeVisible();
  await button(page, 'Back').tap();
  await expect(eventRow(page, 'Snow Fair')).toHaveAccessibleName(
    /2 sold, ¥1,000$/,
  );
});

test('a duplicate starts with what was left, and copied items can start as before', async ({
  page,
}) => {
  await setUpBooth(page, [{name: 'Book', price: 500, stock: 10}]);
  await sell(page, 'Book', 'Book');
  await button(page, 'Back').tap();
  await button(page, 'New event').tap();
  await field(page, 'Event name').fill('Spring Fair');
  await button(page, /^Copy items from event…/).tap();
  await button(page.getByRole('dialog'), /^Winter Fair/).tap();
  await page.getByRole('radio', {name: 'Same as before'}).tap();
  await button(page, 'Save').tap();
  await expect(tile(page, 'Book')).toHaveAccessibleName(/10 left/);

  await button(page, 'Back').tap();
  await chooseForEvent(page, 'Winter Fair', 'Duplicate');
  await expect(field(page, 'Event name')).toHaveValue('Winter Fair (copy)');
  await button(page, 'Save').tap();
  await expect(tile(page, 'Book')).toHaveAccessibleName(/8 left/);
  await expect(page.getByTestId('today-total')).toHaveText('¥0');
});

test('a duplicate owns its photos, and says that reservations stay behind', async ({
  page,
}) => {
  await page.goto('/?demo');
  await chooseForEvent(page, DEMO, 'Duplicate');
  await expect(page.getByRole('alert')).toContainText(
    /\d waiting reservations stay behind/,
  );
  const before = await countStoredImages(page);
  await button(page, 'Save').tap();
  await page.getByRole('tab', {name: 'Register'}).waitFor();
  expect(await countStoredImages(page)).toBeGreaterThan(before);

  await button(page, 'Back').tap();
  await deleteEvent(page, DEMO);
  await expect.poll(() => countStoredImages(page)).toBe(before);
  await eventRow(page, `${DEMO} (copy)`).tap();
  await page.getByRole('radio', {name: 'Grid'}).tap();
  await expect(page.getByTestId('tile').first().locator('img')).toHaveAttribute(
    'src',
    /^blob:/,
  );
});

test(
  'a swipe offers Delete, which says what will go',
  {tag: '@tablet'},
  async ({page}) => {
    await setUpBooth(page, [{name: 'Book', price: 500, stock: 10}]);
    await sell(page, 'Book');
    await button(page, 'Back').tap();
    const row = eventRow(page, 'Winter Fair');
    const start = await pointIn(row, 0.85, 0.7);
    const swipeToDelete = async () => {
      await row.tap({trial: true});
      await drag(page, start, {...start, x: start.x - 260});
      await button(page, 'Delete').tap();
    };

    await drag(page, start, {...start, x: start.x - 260});
    await button(page, 'Duplicate').tap({trial: true});
    await page.touchscreen.tap(start.x - 280, start.y);
    await expect(button(page, 'Duplicate')).toBeHidden();

    await swipeToDelete();
    await expect(page.getByRole('dialog')).toContainText(
      '1 sale and 0 waiting reservations will be deleted',
    );
    await button(page, 'Cancel').tap();
    await swipeToDelete();
    await button(page.getByRole('dialog'), 'Delete').tap();
    await expect(page.getByText('No events yet')).toBeVisible();
    await page.reload();
    await expect(page.getByText('No events yet')).toBeVisible();
  },
);
