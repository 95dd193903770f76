import { expect } from '@playwright/test';
import { test } from './user';

test.use({ timezoneId: 'Europe/Berlin', viewport: { width: 320, height: 640 } });

test('the calendar works by thumb on a narrow phone, and by keyboard', async ({ page, user }) => {
  await user.tap('Load a sample collection');
  await user.tap(/Embroidered sampler/);
  await user.tap('Add entry');
  await user.fill('Start date', '1 Mar 2027');
  await user.tap('Pick start date');
  for (const button of await page.getByRole('dialog').getByRole('button').all()) {
    const { x, width, height } = await button.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    expect(x >= 0 && x + width <= 320).toBe(true);
  }
  await user.tap('Sunday 28 March 2027');
  await user.holds('Start date', '28 Mar 2027');

  await user.tap('Pick start date');
  await page.getByRole('button', { name: 'Next year' }).focus();
  for (const [key, day] of [
    ['Tab', 'Monday 1 March 2027'],
    ['PageDown', 'Thursday 1 April 2027'],
    ['End', 'Sunday 4 April 2027'],
    ['Home', 'Monday 29 March 2027'],
    ['ArrowRight', 'Tuesday 30 March 2027'],
    ['Shift+PageDown', 'Thursday 30 March 2028'],
    ['PageUp', 'Tuesday 29 February 2028'],
  ]) {
    await page.keyboard.press(key);
    await expect(page.getByRole('button', { name: day, exact: true })).toBeFocused();
  }
  await page.keyboard.press('Enter');
  await user.holds('Start date', '29 Feb 2028');
});
