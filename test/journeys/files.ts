import assert from 'node:assert/strict';
import { addAllObjects, fillAll, importTable, LEDGER_HEADER, newExhibition, printList } from './steps';

export const ONE_ENTRY = `${LEDGER_HEADER}\nA.1,Map,2027-01-01,2027-12-31,15000,logged,2027-03-01,2027-03-04,50,8,Mon-Sun,0`;

/** Hourly readings from this hour of 1 March on. */
export function loggerFile(levels, firstHour = 0) {
  const rows = levels.map(
    (lux, hour) => `${new Date(Date.UTC(2027, 2, 1, firstHour + hour)).toISOString().slice(0, 16)},${lux}`,
  );
  return ['Time,Lux', ...rows].join('\n');
}

const hours = (count, lux) => Array(count).fill(lux);

export async function openEntry(user) {
  await importTable(user, ONE_ENTRY);
  await user.tap(/Map/);
  await user.tap('Entries', 'tab');
}

export async function attach(user, text) {
  await user.tap(/^Actions for/);
  await user.tap('Import a logger file');
  await user.pick('Choose a file', 'case-4.csv', text);
  await user.tap('Import');
  await user.seeNo('Ready to import.');
}

export const files = {
  async 'a logger replaces full days, never lowers a part day, and can be removed'(user) {
    await openEntry(user);
    // 720 measured; 24 from a covered sensor; half a day at 12; no readings.
    await attach(user, loggerFile([...hours(24, 30), ...hours(36, 1)]));
    await user.see('1,920 lux-hours');
    await user.see(/Measured by logger on 1 day · 1 low day keeps the estimate/);
    await user.tap(/^Actions for/);
    await user.tap('Logger readings');
    await user.tap(/2 Mar 2027/, 'checkbox');
    await user.see('A.1 loses 376 lux-hours that it has already received, 2 Mar 2027.');
    await user.tap('Save anyway');
    await user.figure('Measured by logger on 2 days', '1,544');
    await user.tap('Remove this import');
    await user.tap('Remove');
    await user.figure('Total', '1,600');
  },
  async 'downloads that overlap in mid-day add up as one file, and a typed total replaces them'(user) {
    await openEntry(user);
    await attach(user, loggerFile(hours(38, 10)));
    await attach(user, loggerFile(hours(12, 10), 36));
    await user.see('1,280 lux-hours');
    await user.tap(/Every day/);
    await user.tap('More light');
    await fillAll(user, { 'Measured total': '2000.1234' });
    await user.tap('Save');
    await user.see('2,000.12 lux-hours');
    await user.tap(/Measured total/);
    await user.fill('End date', '5 Mar 2027');
    await user.tap('Save');
    await user.see('Is the measured total still right?');
  },
  async 'one logger file serves chosen objects of an exhibition'(user) {
    await importTable(user, printList([15000, 15000]));
    await newExhibition(user, '1 Mar 2027', '2 Mar 2027');
    await addAllObjects(user, 2);
    await user.tap('Actions');
    await user.tap('Import a logger file');
    await user.tap(/Print 2/, 'checkbox');
    await user.tap('Continue with 1 object');
    await user.pick(
      'Choose a file',
      'wall.csv',
      'Date,Case 1 (lux),Case 2 (lux)\n01/03/2027 10:00,1,500\n01/03/2027 11:00,1,500',
    );
    await user.tap('Case 2 (lux)');
    await user.tap(/Day, month, year/);
    await user.figure('P.2', '800 → 1,400');
    await user.tap('Import');
    await user.see('50 lux · 1 Mar 2027 – 2 Mar 2027 · 1,400 lux-hours');
    await user.see('50 lux · 1 Mar 2027 – 2 Mar 2027 · 800 lux-hours');
  },
  async 'an import takes one value for a missing column, keeps the good rows and offers to replace'(user) {
    const header = 'Object No.;Title;Period start;Period end;Artist';
    await user.tap('Import a list');
    await user.pick(
      'Choose a file',
      'list.csv',
      `${header}\n1985.10;Shawl;01.01.2027;31.12.2027;\n1985.1;Fan;01.01.2027;soon;`,
    );
    await user.tap(/^Allowance.*Not in this file/);
    await user.tap('One value for all rows');
    await user.fill('Allowance (lux-hours) for all rows', '15000');
    await user.figure('Objects', '1 added');
    await user.figure('31.12.2027', '31 Dec 2027');
    await user.see('Not used: Artist');
    await user.see('Period end: “soon” is not a date.');
    await user.tap('Import the good rows');
    await user.see('1 row was left out.');
    assert.match((await user.share('Save 1 row to mend')).name, /\.xlsx$/);
    await user.tap('Done');
    await user.see('15,000 lux-hours left');

    await user.tap('More');
    await user.tap('Import a file');
    await user.pick('Choose a file', 'again.csv', `${header};Allowance\n1985.10;;2027-01-01;2027-12-31;;12000`);
    await user.see(/differs from what is already recorded/);
    await user.tap(/Replace what is already recorded/, 'checkbox');
    await user.figure('Periods', '1 updated');
    await user.tap('Import');
    await user.see('12,000 lux-hours left');
    await user.tap('Undo');
    await user.see('15,000 lux-hours left');
  },
  async 'an exported workbook imports again as nothing new'(user) {
    await user.tap('Load a sample collection');
    await user.tap('More');
    const { bytes } = await user.share(/Share workbook/);
    await user.tap('More');
    await user.tap('Import a file');
    await user.pick('Choose a file', 'collection.xlsx', bytes);
    await user.see('Nothing new: all of this is already recorded.');
    await user.pick('Choose another file', 'photo.png', Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0, 0, 1]));
    await user.see(/This file is not a table/);
  },
  async 'a backup is asked for, checked before it is restored, and leaves a safety copy'(user) {
    await importTable(user, ONE_ENTRY);
    await user.seeNo('Your latest changes are on this device alone.');
    await user.setToday('2027-06-01');
    const { text } = await user.share(/Your latest changes are on this device alone/);
    await user.seeNo('Your latest changes are on this device alone.');
    await importTable(user, printList([9000]));
    await user.tap('Settings', 'tab');
    await user.see(/Last backup 1 Jun 2027.*with changes since/);
    await user.tap('Restore and safety copies');
    const refusals = [
      [text.slice(0, -200), /cut off/],
      [text.replace('Map', 'Mop'), /checksum does not match/],
      [text.replace(/"version":\d+/, '"version":99'), /newer version/],
      [ONE_ENTRY, /not a Museum Light backup/],
    ];
    for (const [content, reason] of refusals) {
      await user.pick('Restore from a file', 'bad.mlbackup', content);
      await user.see(reason);
    }
    await user.pick('Restore from a file', 'good.mlbackup', text);
    await user.see(/holds 1 object, 1 period, 1 entry.*replace the 2 objects/);
    await user.tap('Restore');
    await user.tap(/Before a restore/);
    await user.tap('Restore this copy');
    await user.see(/holds 2 objects.*replace the 1 object/);
    await user.tap('Restore');
    await user.see(/with changes since/);
    await user.tap('Back');
    await user.tap('Objects', 'tab');
    await user.see('9,000 lux-hours left');
  },
};
