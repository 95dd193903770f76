import assert from 'node:assert/strict';
import { importTable, ledgerOf, openEntries, step } from './steps';

const PLAN = ledgerOf(['P.1', 2027, 50000, 'planned', '2027-04-01', '2027-05-31']);

async function openReadings(user) {
  await openEntries(user, 'P.1');
  await step(user, 'Readings');
}

export const readings = {
  async 'a mistaken reading is corrected, then removed, and the planned level holds again'(user) {
    await importTable(user, PLAN);
    await openEntries(user, 'P.1');
    await step(user, 'New reading', { 'From date': '11 Apr 2027', 'Display lux': '500', 'Read by': 'AB' }, /more/);
    await step(user, 'Readings');
    await user.see('Read by AB');
    await user.tap('New reading');
    await user.fill('From date', '11 Apr 2027');
    await user.fill('Display lux', '40');
    await user.see('Does not count: 500 lux was read on the same date');
    await user.tap(/^Spot check/, 'checkbox');
    await user.seeNo(/^Does not count/);
    await user.tap('Save');
    await user.see('40 lux on 11 Apr 2027');

    await user.tap('Actions for 500 lux on 11 Apr 2027');
    await user.tap('Correct it');
    await user.fill('Display lux', '60');
    await user.see(/P\.1 loses 70,400 lux-hours/);
    await user.tap('Save');
    await user.see('Reading corrected');
    await user.tap('Actions for 60 lux on 11 Apr 2027');
    await user.tap('Remove it');
    await user.see('Its days then count at 50 lux.');
    await user.see(/P\.1 loses 1,600 lux-hours/);
    await user.tap('Remove');
    await user.see('Reading removed');
    await user.seeNo('60 lux on 11 Apr 2027');
    await user.tap('Back');
    await user.tap('History');
    await user.see('Was: 500 lux on 11 Apr 2027, by AB');
    await user.see('40 lux on 11 Apr 2027, spot check');
  },
  async 'a round sheet comes back partly filled in, and a workbook carries its readings'(user) {
    await importTable(user, 'Policy,Max lux\nPaper,50');
    await importTable(user, PLAN.replace('\n', ',Policy\n') + ',Paper');
    await user.tap('Settings', 'tab');
    await user.tap(/Import a file/);
    const sheet = ['Accession number,Read on,Display lux,Read by,Meter', 'P.1,,80,AB,LM-1', 'P.1,,45,CD,', 'P.2,,,,'];
    await user.pick('Choose a file', 'round.csv', sheet.join('\n'));
    await user.figure('With a problem', '2');
    await user.fill('Date for rows that have none', '21 Apr 2027');
    await user.figure('Readings', '2 added');
    await user.figure('Header, or passed over', '2');
    await user.tap('Import');
    await user.see('File imported');
    await openReadings(user);
    await user.see('Read by AB · Meter: LM-1');
    await user.see('Above the limit of 50 lux');
    await user.see('Does not count: 80 lux was read on the same date');
    await user.tap('Back');
    await user.tap('Export');
    const { name, bytes } = await user.share(/Share workbook/);
    assert.match(name, /\.xlsx$/);
    await user.tap('Back');
    await user.tap('Settings', 'tab');
    await user.tap(/Import a file/);
    await user.pick('Choose a file', name, bytes);
    await user.see('Columns of Readings');
    await user.see('Nothing new: all of this is already recorded.');
  },
};
