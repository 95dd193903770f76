import { copyFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { importTable, printList } from '../../test/journeys/steps';
import { storage } from '../../test/phone/sqlite';
import { stop, user, withFreshInstall } from '../../test/phone/user';

withFreshInstall();
afterEach(() => (storage.full = false));

const path = name => join(storage.folder, name);
const damage = name => writeFileSync(path(name), 'damaged'.repeat(1000));
const COPIES_LOST = 'The safety copies were damaged or missing.';

async function whileClosed(job) {
  await stop();
  job();
  await user.start();
}

async function backUpPrints(count) {
  await importTable(user, printList(Array(count).fill(15000)));
  await user.tap('Settings', 'tab');
  return (await user.share(/Back up now/)).text;
}

async function restore(text) {
  await user.pick('Restore from a file', 'kept.mlbackup', text);
  await user.tap('Restore');
  await user.see('Restored');
}

async function openBackups() {
  await user.tap('Settings', 'tab');
  await user.tap('Restore and safety copies');
}

async function recover() {
  const text = await backUpPrints(1);
  await whileClosed(() => writeFileSync(path('museum-light.db'), ''));
  await user.see('Your records could not be opened.');
  await restore(text);
  await user.see('Print 1');
  return text;
}

test('200 objects are imported, undone and restored with no folder for temporary files', async () => {
  await importTable(user, printList(Array(200).fill(15000)));
  await user.tap('Undo');
  await user.see('No objects yet');
  const text = await backUpPrints(200);
  await openBackups();
  await restore(text);
  expect(await user.countRows('objects')).toBe(200);
});

test('damaged safety copies lock nobody out, and never lead back to a database that was given up', async () => {
  const text = await recover();
  await whileClosed(() => damage('safety-copies.db'));
  await user.see('Print 1');
  await user.see(COPIES_LOST);
  await openBackups();
  await restore(text);
  await user.see(/^Before a restore · 1 object/);
});

test('damage that shows only when a copy is written is mended, and the restore keeps its copy', async () => {
  const text = await backUpPrints(1);
  await importTable(user, printList([15000, 15000]));
  await whileClosed(() =>
    writeFileSync(path('safety-copies.db'), readFileSync(path('safety-copies.db')).fill(7, 8192)),
  );
  await openBackups();
  await restore(text);
  await user.see(/^Before a restore · 2 objects/);
});

test('a recovery made before files were marked is still found, and one that was cut short is not', async () => {
  await recover();
  await whileClosed(() => {
    for (const name of ['in-use-0', 'in-use-1', 'safety-copies.db']) rmSync(path(name));
    copyFileSync(path('museum-light-1.db'), path('museum-light-2.db'));
    new Sqlite(path('museum-light-2.db')).exec('DELETE FROM device_state; UPDATE objects SET title = 0').close();
  });
  await user.see('Print 1');
});

test('with every file gone the app says so, and starts empty only when told to', async () => {
  await backUpPrints(1);
  await whileClosed(() => ['museum-light.db', 'safety-copies.db'].forEach(name => rmSync(path(name))));
  await user.see('The database is empty or missing.');
  await user.tap('Start with no records');
  await user.tap('Start empty');
  await user.restart();
  await user.see('No objects yet');
});

test('records that no backup holds outlast any number of wrong restores, and come back as not backed up', async () => {
  const wrong = await backUpPrints(1);
  await user.setToday('2027-05-03');
  await importTable(user, printList([15000, 15000, 15000]));
  await openBackups();
  await user.pick('Restore from a file', 'kept.mlbackup', wrong);
  await user.see(/This device has newer changes, made up to 3 May 2027/);
  await user.tap('Cancel');
  for (let times = 0; times < 5; times++) await restore(wrong);
  await user.tap(/Before a restore · 3 objects · last changed 3 May 2027.* · kept until you delete it/);
  await user.tap('Restore this copy');
  await user.tap('Restore');
  await user.see(/^Last backup 1 May 2027.*, with changes since$/);
  expect(await user.countRows('objects')).toBe(3);
  await user.tap(/kept until you delete it/);
  await user.tap('Delete this copy');
  await user.tap('Delete');
  await user.seeNo(/kept until you delete it/);
});

test('going back to a safety copy forgets the date of the file that was rejected', async () => {
  await importTable(user, printList([15000]));
  await openBackups();
  await restore(readFileSync('test/fixtures/format-1.mlbackup'));
  await user.see(/^Last backup/);
  await user.tap(/Before a restore/);
  await user.tap('Restore this copy');
  await user.tap('Restore');
  await user.seeNo(/^Last backup/);
  await user.see('No backup yet');
});

test('a clock that was a year ahead does not silence the reminder', async () => {
  await user.setToday('2028-05-01');
  await importTable(user, printList([15000]));
  await user.seeNo('Your latest changes are on this device alone.');
  await user.setToday('2027-07-01');
  await user.see('Your latest changes are on this device alone.');
});

test('with storage full the app opens, says so and backs up', async () => {
  await importTable(user, printList([15000]));
  await whileClosed(() => (storage.full = true));
  await user.see('Storage is full.');
  await user.see('Print 1');
  expect((await user.share(/Back up now/)).text).toContain('Print 1');
  storage.full = false;
  await importTable(user, printList([15000, 15000]));
  await user.seeNo('Storage is full.');
});

test('records that there is no room to upgrade can be backed up', async () => {
  await whileClosed(() => {
    copyFileSync('test/fixtures/format-1.db', path('museum-light.db'));
    storage.full = true;
  });
  await user.see('Storage is full.');
  const { text } = await user.share('Back up now');
  storage.full = false;
  await user.tap('Try again');
  await openBackups();
  await restore(text);
  expect(await user.countRows('objects')).toBe(1);
});
