import { expect } from '@playwright/test';
import { addAllObjects, importTable, ledgerOf, newExhibition, printList } from '../test/journeys/steps';
import { test } from './user';

test('lists under other screens draw few rows, and come back up to date where they were', async ({ page, user }) => {
  await importTable(user, printList(Array(1000).fill(50000)));
  await newExhibition(user, '1 Jun 2027', '30 Jun 2027');
  await addAllObjects(user, '1,000');
  await page.getByRole('button', { name: /Print 2\b/ }).hover();
  await page.mouse.wheel(0, 3000);
  const row = page.getByRole('button', { name: /Print 30\b/ });
  await row.scrollIntoViewIfNeeded();
  const place = (await row.boundingBox()).y;

  await row.click();
  await user.tap('Edit object');
  await user.fill('Title', 'Harbour');
  await user.tap('Save');
  await user.seeNo('Edit object');
  await user.see('Harbour');
  expect(await page.getByText(/^Print \d+$/).count()).toBeLessThan(100);

  await user.tap('Back');
  const renamed = page.getByRole('button', { name: /Harbour/ });
  await expect(renamed).toBeInViewport();
  expect(Math.abs((await renamed.boundingBox()).y - place)).toBeLessThan(2);
  await renamed.hover();
  await page.mouse.wheel(0, 1e6);
  await user.see(/^Print 99\d$/);
});

test('a list that was covered comes back with all that changed meanwhile', async ({ page, user }) => {
  await importTable(user, ledgerOf(['A.1', 2027, 1000, 'planned', '2027-06-01', '2027-06-10']));
  const reminder = 'Your latest changes are on this device alone.';
  await user.setToday('2027-05-20');
  await user.see(reminder);
  await user.tap('Settings', 'tab');
  await user.tap(/^Date format/);
  await user.tap(/^2027-05-20/);
  await user.share(/Back up now/);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 1200, height: 800 });
  await user.tap('Objects', 'tab');
  await user.see('Due to go over on 2027-06-03.');
  await user.seeNo(reminder);
  const title = page.getByText('1,000 lux-hours left');
  await expect(title).toHaveCSS('color', 'rgb(231, 235, 241)');
  const left = async locator => Math.round((await locator.boundingBox()).x);
  await expect.poll(() => left(page.getByRole('group', { name: 'Filters' }))).toBe(await left(title));
});
