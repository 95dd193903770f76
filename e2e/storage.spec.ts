import { expect } from '@playwright/test';
import { addBudgetedObject, addEntry, fillEntry } from '../test/journeys/steps';
import { test, userOf } from './user';

const figures = page => page.getByRole('button', { name: /SAMPLE/ }).allInnerTexts();

test('after the site’s data is cleared, a backup brings every figure back', async ({ page, user, baseURL }) => {
  await user.tap('Load a sample collection');
  await user.see('Painted fan');
  const before = await figures(page);
  expect(before).toHaveLength(5);
  await user.tap('Settings', 'tab');
  const { bytes } = await user.share(/Back up now/);

  await page.goto('about:blank');
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Storage.clearDataForOrigin', { origin: baseURL, storageTypes: 'all' });
  await page.goto('/');
  await user.tap('Restore a backup');
  await user.pick('Restore from a file', 'kept.mlbackup', bytes);
  await user.tap('Restore');
  await user.see('Restored');
  await user.tap('Back');
  await expect.poll(() => figures(page)).toEqual(before);
});

test('a second tab touches nothing', async ({ page, user }) => {
  await user.tap('Load a sample collection');
  await user.see('Painted fan');
  const second = await page.context().newPage();
  await second.goto('/');
  await userOf(second).see('The app is open elsewhere');
  await second.close();
  await user.restart();
  await user.see('Painted fan');
});

test('the browser’s Back and reload work, and Back asks before it drops a changed form', async ({ page, user }) => {
  await addBudgetedObject(user);
  await addEntry(user, '1 Mar 2027', '10 Mar 2027');
  await user.tap('Forecast', 'tab');
  await user.restart();
  await user.figure('Planned exposure', '4,000 lux-hours');
  await user.tap('Edit object');
  await user.fill('Title', 'Changed');
  await page.goBack();
  await user.tap('Keep editing');
  await user.holds('Title', 'Changed');
  await page.goBack();
  await user.tap('Discard');
  await user.figure('Planned exposure', '4,000 lux-hours');
});

test('a double tap on Save saves once', async ({ page, user }) => {
  await user.tap('Add object');
  await user.fill('Accession number', 'A-001');
  await user.fill('Title', 'Sampler');
  await page.getByRole('button', { name: 'Save' }).evaluate(button => [button.click(), button.click()]);
  await user.see('Add a budget period');
  await user.seeNo('Accession number already used');
  await user.tap('Back');
  expect(await user.countRows('objects')).toBe(1);
});

test('a double tap on Save does not answer the question that opens under it', async ({ page, user }) => {
  await addBudgetedObject(user);
  await fillEntry(user, '1 Jun 2027', '7 Jun 2032');
  await user.see(/5 new periods/);
  const { x, y, width, height } = await page.getByRole('button', { name: 'Save' }).boundingBox();
  await page.mouse.click(x + width - 30, y + height / 2);
  await page.getByRole('button', { name: 'Split and save' }).waitFor();
  await page.mouse.click(x + width - 30, y + height / 2);
  await user.tap('Cancel');
  await user.holds('End date', '7 Jun 2032');
});
