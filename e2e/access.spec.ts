import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { houseTour, tour } from './tour';
import { test } from './user';

const LOOKS = {
  light: { viewport: { width: 390, height: 844 } },
  dark: { viewport: { width: 390, height: 844 }, colorScheme: 'dark' },
  narrow: { viewport: { width: 320, height: 640 } },
  'large-text': { viewport: { width: 390, height: 844 } },
  tablet: { viewport: { width: 1024, height: 768 } },
};

/** Text or controls that reach past the side of the window, other than in a table that scrolls sideways. */
function sticksOut() {
  const scrolls = element =>
    element !== null && (getComputedStyle(element).overflowX === 'auto' || scrolls(element.parentElement));
  return [...document.querySelectorAll('button, input, [dir="auto"]')]
    .filter(element => element.checkVisibility() && element.getBoundingClientRect().right > window.innerWidth + 1)
    .filter(element => !scrolls(element.parentElement))
    .map(element => element.textContent || element.ariaLabel);
}

/** Whatever answers a pointer and cannot be reached with Tab. A sheet's backdrop has Close and Escape instead. */
function pointerOnly() {
  return [...document.querySelectorAll('#root *, [role="dialog"] *')]
    .filter(element => element.checkVisibility() && getComputedStyle(element).cursor === 'pointer')
    .filter(
      element =>
        !element.closest('[tabindex="0"], [aria-disabled="true"], [aria-hidden="true"]') ||
        element.matches('[role][tabindex="-1"]:not([aria-disabled="true"])'),
    )
    .map(element => element.outerHTML.slice(0, 160));
}

for (const [look, options] of Object.entries(LOOKS)) {
  test.describe(look, () => {
    test.use(options);
    for (const [which, walk] of Object.entries({ 'every screen': tour, 'every screen for a house': houseTour }))
      test(`${which} holds together`, async ({ page, user }) => {
        if (look === 'large-text') await page.addStyleTag({ content: 'html { font-size: 200% }' });
        await walk(user, async name => {
          await page.screenshot({ path: `test-results/screens/${look}/${name}.png` });
          expect.soft(await page.evaluate(sticksOut), name).toEqual([]);
          expect.soft(await page.evaluate(pointerOnly), name).toEqual([]);
          if (look !== 'light' && look !== 'dark') return;
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          expect
            .soft(
              violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`),
              name,
            )
            .toEqual([]);
        });
      });
  });
}

test('an object, its period and an entry are made by keyboard alone', async ({ page, user }) => {
  const reach = async name => {
    await expect(page.getByLabel(name, { exact: true }).filter({ visible: true }).last()).toBeVisible();
    for (let presses = 0; (await page.evaluate(() => document.activeElement.ariaLabel)) !== name; presses++) {
      expect(presses, `Tab does not reach ${name}`).toBeLessThan(60);
      await page.keyboard.press('Tab');
    }
  };
  const steps = [
    ['Add object', '\n'],
    ['Accession number', 'K.1'],
    ['Title', 'Key'],
    ['Save', '\n'],
    ['Add a budget period', '\n'],
    ['Allowance', '15000'],
    ['Save', '\n'],
    ['Add entry', '\n'],
    ['Start date', '7 Jun 2027'],
    ['End date', '13 Jun 2027'],
    ['Display lux', '50'],
    ['Display hours per open day', '8'],
    ['Monday', ' '],
    ['Background lux', '0'],
    ['Save', '\n'],
  ];
  for (const [name, keys] of steps) {
    await reach(name);
    await page.keyboard.type(keys);
  }
  await user.see('2,400 lux-hours');
});
