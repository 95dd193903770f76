import { expect } from '@playwright/test';
import { importTable, printList } from '../test/journeys/steps';
import { closeApp, HEADER, nameOf, openWithPool, readPool } from './pool';
import { test } from './user';

const COPIES = 'safety-copies.db';
const PAGE = 4096;
const FAILED = 'Your records could not be opened.';
const DAMAGE = {
  'header damaged': file => Buffer.from(file).fill(7, HEADER, HEADER + 100),
  'later pages damaged': file => Buffer.from(file).fill(7, HEADER + PAGE),
  emptied: file => file.subarray(0, HEADER),
  missing: () => [],
};
const spoil = (files, names, how) => files.flatMap(file => (names.includes(nameOf(file)) ? DAMAGE[how](file) : file));
const prints = count => printList(Array(count).fill(15000));

async function restore(user, bytes) {
  await user.pick('Restore from a file', 'kept.mlbackup', bytes);
  await user.tap('Restore');
  await user.see('Restored');
}

async function backUpPrints(user, count) {
  await importTable(user, prints(count));
  await user.tap('Settings', 'tab');
  return (await user.share(/Back up now/)).bytes;
}

for (const recovered of [false, true]) {
  for (const how of Object.keys(DAMAGE)) {
    test(`${how}, ${recovered ? 'after' : 'before'} an earlier recovery`, async ({ page, user }) => {
      // The backup has one print, the newest copy two, and the records three.
      const backup = await backUpPrints(user, 1);
      if (recovered) {
        await openWithPool(page, spoil(await readPool(page), ['museum-light.db'], 'emptied'));
        await restore(user, backup);
      }
      const two = await backUpPrints(user, 2);
      await user.tap('Restore and safety copies');
      await restore(user, two);
      await user.tap('Back');
      await importTable(user, prints(3));
      const files = await readPool(page);
      const records = recovered ? 'museum-light-1.db' : 'museum-light.db';

      await openWithPool(page, spoil(files, [COPIES], how));
      await user.see('Print 3');
      await user.see('The safety copies were damaged or missing.');

      await openWithPool(page, spoil(files, [records], how));
      await user.see(FAILED);
      await user.tap(/Before a restore · 2 objects/);
      await user.tap('Restore');
      await user.see('Restored');
      await page.goto('/');
      await user.see('Print 2');

      await openWithPool(page, spoil(files, [records, COPIES], how));
      await user.see(FAILED);
      await user.restart();
      await user.see(FAILED);
      await restore(user, backup);
      await page.goto('/');
      await user.see('Print 1');
    });
  }
}

test('a browser recovers any number of times', async ({ page, user }) => {
  const backup = await backUpPrints(user, 1);
  for (let times = 0; times < 8; times++) {
    const name = times ? `museum-light-${times}.db` : 'museum-light.db';
    await openWithPool(page, spoil(await readPool(page), [name], 'header damaged'));
    await restore(user, backup);
    await user.see('Print 1');
  }
});

test('a first start that was cut short does no lasting harm', async ({ page, user }) => {
  await user.see('No objects yet');
  await openWithPool(page, (await readPool(page)).filter(file => !nameOf(file)).slice(0, 1));
  await user.tap('Load a sample collection');
  await user.see('Painted fan');
});

test('with storage full the app opens, says so and backs up', async ({ page, user, baseURL }) => {
  await importTable(user, prints(1));
  await closeApp(page);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1000 });
  await page.goto('/');
  await user.see('Storage is full.');
  expect((await user.share(/Back up now/)).text).toContain('Print 1');
  await user.tap('Add object');
  await user.fill('Accession number', 'A-001');
  await user.fill('Title', 'Sampler');
  await user.tap('Save');
  await user.see(/^Storage is full. Nothing was changed/);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await user.tap('Save');
  await user.see('Add a budget period');
});

test('a window that may store nothing says so', async ({ page, user }) => {
  // Firefox and Safari refuse the folder in a private window.
  const refuse = `navigator.storage.getDirectory = () => Promise.reject(new DOMException('', 'SecurityError'));`;
  await page
    .context()
    .route(/pool\.web.*\.js$/, async route =>
      route.fulfill({ contentType: 'text/javascript', body: refuse + (await (await route.fetch()).text()) }),
    );
  await user.restart();
  await user.see('This window cannot keep records.');
});

test('a browser that may erase the records says so from the first one on', async ({ page, user }) => {
  const warning = /^This browser has not agreed to keep your records/;
  await page.addInitScript(() => delete navigator.storage.persist);
  await user.restart();
  await user.see('No objects yet');
  await user.seeNo(warning);
  await importTable(user, prints(1));
  await user.see(warning);
  await user.share(/Back up before you leave/);
  await user.seeNo(warning);
});
