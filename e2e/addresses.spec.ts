import { expect } from '@playwright/test';
import { ROUTES } from '../src/screens/routeTable';
import { addAllObjects, importTable, newExhibition, printList, step } from '../test/journeys/steps';
import { test } from './user';

const PATHS = Object.keys(ROUTES).map(name => name.replace(/\B[A-Z]/g, '-$&').toLowerCase());
const NAMES =
  'id objectId periodId entryId displayId repeatId exhibitionId policyId patternId step purpose page day ask';
const everyParameter = text =>
  NAMES.split(' ')
    .map(name => `${name}=${text}`)
    .join('&');

/** Goes there as Forward does, which is much quicker than loading the app afresh. */
async function visit(page, address) {
  await page.evaluate(to => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
    return new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done)));
  }, address);
  await expect(page.getByRole('heading', { level: 1 }).last(), address).not.toHaveText(/^(Loading|Museum Light)$/);
  await expect(page.getByText(/Something went wrong|Could not read the records/), address).toHaveCount(0);
}

/** Makes an exhibition, and returns the parameters that name it, an object and its display. */
async function realParameters(page, user) {
  await importTable(user, printList([50000, 50000]));
  await newExhibition(user, '1 Apr 2027', '30 Jun 2027');
  await addAllObjects(user, 2);
  const exhibitionId = new URL(page.url()).searchParams.get('exhibitionId');
  await user.tap(/Print 1/);
  await step(user, 'New reading');
  await expect(page).toHaveURL(/displayId/);
  const { objectId, displayId } = Object.fromEntries(new URL(page.url()).searchParams);
  return new URLSearchParams({ exhibitionId, objectId, displayId });
}

test('no address with missing or nonsensical parameters crashes the app', async ({ page, user }) => {
  const real = await realParameters(page, user);
  const queries = [
    '',
    everyParameter('constructor'),
    `${everyParameter(1)}&${everyParameter(2)}`,
    'screen=x&state=x&params=x',
    `${real}`,
    `${real}&step=fly&purpose=fly&day=9999-12-31&repeatId=x`,
  ];
  for (const path of [...PATHS, '', 'no-such-screen'])
    for (const query of queries) await visit(page, `/${path}?${query}`);
  // Steps that exist, whether or not the records offer them.
  for (const [path, route] of [
    ['display-step', ROUTES.DisplayStep],
    ['exhibition-step', ROUTES.ExhibitionStep],
  ])
    for (const name of route.shape.step.options) await visit(page, `/${path}?${real}&step=${name}`);
});

test('a wrong address says so, and leads back to the records', async ({ page, user }) => {
  const real = await realParameters(page, user);
  for (const address of ['/object-detail', `/exhibition-step?${real}&step=fly`, `/display-step?${real}&step=log`]) {
    await page.goto(address);
    await user.see('This address leads nowhere');
    await user.tap('Back');
    await user.see('Print 1');
  }
  for (const address of ['/object-detail?objectId=%E0%A4%A', '/no/such/screen', '/?screen=x&state=x&params=x']) {
    await page.goto(address);
    await user.see(/^(Print 1|Not found)$/);
  }
});
