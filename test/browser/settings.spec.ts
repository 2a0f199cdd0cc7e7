import {version} from '../../package.json';
import {button, setUpBooth} from './support/booth';
import {eventRow} from './support/events';
import {expect, test} from './support/test';

test('each setting takes effect at once and survives a restart', async ({
  page,
}) => {
  const radio = (name: string) => page.getByRole('radio', {name, exact: true});
  await setUpBooth(page, [{name: 'Book', price: 500, stock: 10}]);
  await button(page, 'Back').tap();
  await button(page, 'Settings').tap();
  await radio('List').tap();
  await page.getByRole('switch', {name: 'Animation'}).tap();
  await button(page, 'Back').tap();
  await eventRow(page, 'Winter Fair').tap();
  await expect(radio('List')).toBeChecked();

  await button(page, 'Back').tap();
  await button(page, 'Settings').tap();
  await radio('日本語').tap();
  await expect(page.getByRole('heading', {name: '設定'})).toBeVisible();

  await page.reload();
  await button(page, '設定').tap();
  await expect(radio('リスト')).toBeChecked();
  await expect(
    page.getByRole('switch', {name: 'アニメーション'}),
  ).not.toBeChecked();
});

test('the animation switch says when the system holds it back', async ({
  page,
}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await page.goto('/');
  await button(page, 'Settings').tap();
  await expect(page.getByRole('switch')).toContainText('reduce motion');
});

test('About states that no data is collected, with the version and licences', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Settings').tap();
  await button(page, /^About Kanbai/).tap();
  await expect(page.getByText('No data is collected')).toBeVisible();
  await expect(page.getByText(`Version ${version}`)).toBeVisible();
  await button(page, /^Noto Sans JP/).tap();
  await expect(page.getByRole('dialog')).toContainText('SIL OPEN FONT LICENSE');
  await button(page, 'Close').tap();
  await button(page, /^zustand/).tap();
  await expect(page.getByRole('dialog')).toContainText('MIT License');
});
