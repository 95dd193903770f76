import { expect } from '@playwright/test';
import { hangInCases, takeCasesFromLocations } from '../test/journeys/rounds';
import { printed } from './printers';
import { test } from './user';

test('Return walks a round of 1,000 objects, of which only a few are drawn', async ({ page, user }) => {
  await hangInCases(user, 1000, 12);
  const fields = page.getByLabel(/^Reading for/);
  await page.getByLabel('Reading for 1998.1', { exact: true }).click();
  for (let number = 1; number <= 40; number++) {
    const field = page.getByLabel(`Reading for 1998.${number}`, { exact: true });
    await expect(field).toBeFocused();
    await expect(field).toBeInViewport();
    await page.keyboard.type(`${number}\n`);
  }
  await user.see('40 of 1,000 objects read');
  expect(await fields.count()).toBeLessThan(40);
  // The last key needs a moment to reach the disk.
  await page.waitForTimeout(500);
  await user.restart();
  await user.holds('Reading for 1998.2', '2');
  await user.see('40 of 1,000 objects read');
});

test('a round sheet keeps its cases in order, and names the case on every page', async ({ page, user }) => {
  await hangInCases(user, 70, 2, { limit: '50' });
  await takeCasesFromLocations(user);
  await user.tap('Share the round');
  for (const [engine, pages] of await printed(page, await user.print(/^Round sheet to print/), 'round')) {
    const numbers = pages
      .join('')
      .match(/(?<=1998\.)\d+/g)
      .map(Number);
    expect(numbers, engine).toEqual([1, 2].flatMap(first => Array.from({ length: 35 }, (_, at) => first + 2 * at)));
    for (const text of pages.filter(each => each.includes('1998.')))
      expect(text, engine).toMatch(/Objects in Case \d +Limit +Last reading +Reading \(lux\)/);
  }
});
