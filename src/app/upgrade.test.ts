import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { day } from '../../test/builders';
import { readBackup } from '../../test/collection';
import { dump, storage, useNewFolder } from '../../test/phone/sqlite';
import { stop, user, withFreshInstall } from '../../test/phone/user';
import { commandFigures } from '../cli/forecast';
import { rangeText, toIso } from '../domain/day';
import { displaysOf } from '../domain/records/display';
import { UNSAVED_TABLES } from '../storage/migrations';

// The fixture was made by format 1's own actions, on 6 January 2027, and its figures are what that release printed.
const FIXTURE = 'test/fixtures/format-1-rooms';
const released = JSON.parse(readFileSync(`${FIXTURE}.json`, 'utf8'));

withFreshInstall();

async function openOld(put) {
  await stop();
  useNewFolder();
  jest.setSystemTime(new Date('2027-01-06T10:00:00'));
  put();
  await user.start();
}

const openOldDatabase = () => openOld(() => copyFileSync(`${FIXTURE}.db`, join(storage.folder, 'museum-light.db')));

async function ledgersHeld() {
  await user.tap('Settings', 'tab');
  const { ledgers } = await readBackup((await user.share(/Back up now/)).text);
  await user.tap('Objects', 'tab');
  return ledgers;
}

test('its database, backup and safety copy open alike, with the same figures in every period', async () => {
  await openOldDatabase();
  const opened = dump(...UNSAVED_TABLES);
  const ledgers = await ledgersHeld();
  for (const { accessionNo, lifetime, periods } of released.objects) {
    const ledger = ledgers.find(({ object }) => object.accessionNo === accessionNo);
    expect(commandFigures(ledger, day('2027-01-06'))).toMatchObject({ lifetime, periods });
  }
  await user.tap('Settings', 'tab');
  await user.tap('Restore and safety copies');
  await user.tap(/Before an upgrade/);
  await user.tap('Restore');
  await user.see('Restored');
  expect(dump(...UNSAVED_TABLES)).toEqual(opened);

  await openOld(() => {});
  await user.tap('Restore a backup');
  await user.pick('Restore from a file', 'old.mlbackup', readFileSync(`${FIXTURE}.mlbackup`));
  await user.tap('Restore');
  await user.see('Restored');
  expect(dump(...UNSAVED_TABLES)).toEqual(opened);
});

test('it records how each display ends, and asks once where it cannot tell', async () => {
  await openOldDatabase();
  const endings = async () =>
    Object.fromEntries(
      (await ledgersHeld()).map(ledger => [
        ledger.object.title,
        displaysOf(ledger).map(each => `${rangeText(each, toIso)} ${each.ending} ${each.review ?? ''}`.trim()),
      ]),
    );
  expect(await endings()).toEqual({
    'Planned to the last day': ['2026-03-01 – ongoing withExhibition madeOngoing'],
    'Logged to the last day': ['2026-03-01 – 2026-12-31 onDate endUnknown'],
    'Period lengthened': ['2026-03-01 – 2026-12-31 onDate endUnknown'],
    'Taken down': ['2026-03-01 – 2026-06-30 onDate'],
    'First in a spot': ['2026-03-01 – 2026-12-31 onDate'],
    'Second in a spot': ['2026-12-01 – ongoing withExhibition madeOngoing'],
    'Ends with the show': ['2026-12-01 – 2027-02-28 withExhibition'],
    'Leaves the show early': ['2026-12-01 – 2027-01-15 onDate'],
    'Read in the future': ['2027-01-01 – 2027-03-31 onDate'],
    'Slip in the year': ['2027-02-01 – 2039-02-10 onDate'],
  });
  await user.tap(/^Check 4 displays after the upgrade/);
  await user.see('In Long gallery since 1 Mar 2026. It now counts as up until you take it down.');
  await user.see('4 objects change');
  await user.tap('Save');
  await user.seeNo(/after the upgrade/);
  expect(await endings()).toMatchObject({
    'Logged to the last day': ['2026-03-01 – 2026-12-31 onDate'],
    'Period lengthened': ['2026-03-01 – ongoing withExhibition'],
  });
  await user.restart();
  await user.see('Taken down');
  await user.seeNo(/after the upgrade/);
});

test('records that today’s rules would refuse are flagged', async () => {
  await openOldDatabase();
  await user.fill('Search objects', 'future');
  await user.see('A reading is dated after today, on 1 Feb 2027.');
  await user.fill('Search objects', 'slip');
  await user.see('It is planned for more than 3,660 days. Check the year of its end.');
  await user.tap('Exhibitions', 'tab');
  await user.tap(/Long gallery/);
  await user.see('Wall holds both R.5 and R.6: 1 Dec 2026 – 31 Dec 2026.');
});
