import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { addBudgetedObject, addEntry, addObject, addPeriod, fillAll, fillEntry } from './steps';

const rowsOf = text => Papa.parse(text.replace(/^\ufeff/, ''), { header: true, skipEmptyLines: true }).data;

async function twoEntries(user, title = 'Sampler') {
  await addObject(user, 'A-001', title);
  await addPeriod(user, { 'Approved by': 'Head of Conservation' });
  await addEntry(user, '1 Mar 2027', '10 Mar 2027');
  await addEntry(user, '7 Jun 2027', '13 Jun 2027', { 'Background lux': '5', closed: ['Sat', 'Sun'] });
  await user.tap('Export');
}

export const acceptance = {
  async 'acceptance 1: an empty start offers to add an object'(user) {
    await user.see('No objects yet');
    await user.tap('Add object');
    await user.see('New object');
  },
  async 'acceptance 2: a duplicate accession number is blocked'(user) {
    await addObject(user);
    await user.see('Add a budget period');
    await user.tap('Back');
    await addObject(user, ' a-001', 'Another');
    await user.see('Accession number already used');
    await user.holds('Title', 'Another');
  },
  async 'acceptance 3: an entry’s total includes background light'(user) {
    await addBudgetedObject(user);
    await fillEntry(user, '7 Jun 2027', '13 Jun 2027', { 'Background lux': '5', closed: ['Sat', 'Sun'] });
    await user.figure('Display', '2,000');
    await user.figure('Background', '640');
    await user.figure('Total', '2,640');
  },
  async 'acceptance 4: the forecast says how many days fit'(user) {
    await addBudgetedObject(user, { Allowance: '40 000', 'Prior exposure': '10,600' });
    await addEntry(user, '1 Jun 2027', '26 Jun 2027', { 'Display lux': '150' });
    await user.tap('Forecast', 'tab');
    await user.figure('Remaining allowance', '29,400 lux-hours');
    await user.see('24 of 26 days fit');
    await user.figure('Allowance reached', '25 Jun 2027');
    await user.see('Over on 25 Jun 2027. Take it down by 24 Jun 2027.');
  },
  async 'acceptance 5: an overlap is blocked and named'(user) {
    await addBudgetedObject(user);
    await addEntry(user, '1 Mar 2027', '10 Mar 2027');
    await fillEntry(user, '8 Mar 2027', '15 Mar 2027');
    await user.tap('Save');
    await user.see('Overlaps the planned entry 1 Mar 2027 – 10 Mar 2027');
    await user.tap('Back');
    await user.tap('Discard');
    await user.see('1 Mar 2027 – 10 Mar 2027');
    await user.seeNo(/15 Mar 2027/);
  },
  async 'acceptance 6: marking as logged moves the total from planned to logged'(user) {
    await addBudgetedObject(user);
    await addEntry(user, '21 Apr 2027', '30 Apr 2027');
    await user.tap('Forecast', 'tab');
    await user.figure('Planned exposure', '4,000 lux-hours');
    await user.figure('Remaining allowance', '15,000 lux-hours');
    await user.tap('Entries', 'tab');
    await user.tap(/Ended and not logged/);
    await user.tap('Mark as logged');
    await user.tap('Log it');
    await user.seeNo('Edit entry');
    await user.tap('Logged', 'radio');
    await user.see('21 Apr 2027 – 30 Apr 2027');
    await user.tap('Forecast', 'tab');
    await user.figure('Remaining allowance', '11,000 lux-hours');
    await user.figure('Planned exposure', '0 lux-hours');
  },
  async 'acceptance 7: an entry that has not ended cannot be logged'(user) {
    await addBudgetedObject(user);
    await addEntry(user, '21 Apr 2027', '8 May 2027');
    await user.tap(/Every day/);
    await user.see('Edit entry');
    await user.seeNo('Mark as logged');
    await user.tap('Logged', 'radio');
    await user.tap('Save');
    await user.see('A logged entry cannot end after today');
  },
  async 'acceptance 8: a holiday counts background for 24 hours'(user) {
    await addBudgetedObject(user);
    await fillEntry(user, '7 Jun 2027', '13 Jun 2027', { 'Background lux': '5', closed: ['Sat', 'Sun'] });
    await user.see('5 open days, 2 closed days');
    await user.fill('Add a holiday', '9 Jun 2027');
    await user.tap('Add this holiday');
    await user.see('4 open days, 3 closed days');
    await user.figure('Background', '680');
    await user.figure('Total', '2,280');
  },
  async 'acceptance 9: the CSV has a header and a row for each entry'(user) {
    await twoEntries(user, '=SUM(A1)');
    const { name, bytes, text } = await user.share(/Share CSV/);
    assert.equal(name, 'A-001-2027-05-01.csv');
    assert.deepEqual([...bytes.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
    const rows = rowsOf(text).map(row => [row.Title, row['Start date'], row['Total (lux-hours)']].join());
    assert.deepEqual([...rows], ["'=SUM(A1),2027-03-01,4000", "'=SUM(A1),2027-06-07,2640"]);
  },
  async 'acceptance 10: the report has the object, period, entries and forecast'(user) {
    await twoEntries(user, 'Sampler <script>');
    const html = await user.print(/Printable report/);
    const parts = [
      'A-001',
      'Sampler &#60;script&#62;',
      'Budget period 2027',
      'Approved by Head of Conservation',
      '1 Mar 2027 – 10 Mar 2027',
      '2,640',
      'The plan fits, with 8,360 lux-hours to spare.',
      '15 of 15 days fit',
      '<svg',
      'Method',
      'Signature',
      'size: A4',
    ];
    assert.deepEqual(
      parts.filter(part => !html.includes(part)),
      [],
    );
  },
  async 'acceptance 11: everything works offline'(user) {
    await user.see('No objects yet');
    await user.goOffline();
    await twoEntries(user);
    assert.equal(rowsOf((await user.share(/Share CSV/)).text).length, 2);
    await user.tap('Export');
    assert.match(await user.print(/Printable report/), /Sampler/);
  },
  async 'acceptance 12: deleting an object leaves no rows behind'(user) {
    await addBudgetedObject(user);
    await addEntry(user, '1 Mar 2027', '10 Mar 2027');
    await user.tap('Edit object');
    await user.tap('Delete object');
    await user.tap('Delete');
    await user.see('No objects yet');
    await user.restart();
    await user.see('No objects yet');
    for (const table of ['objects', 'budget_periods', 'exposure_entries', 'history'])
      assert.equal(await user.countRows(table), 0);
  },
};

const SOURCES = { 'P-1': '350', 'P-2': '436,800', 'P-3': '172,800', 'P-4': '230,400', 'P-5': '120,000' };

export const published = Object.fromEntries(
  rowsOf(readFileSync('test/fixtures/published.csv', 'utf8')).map(row => [
    `the published example “${row.Title}” gives its source’s figure`,
    async user => {
      await addObject(user, row['Accession number'], row.Title);
      await addPeriod(user, {
        'Start date': row['Period start'],
        'End date': row['Period end'],
        Allowance: row['Allowance (lux-hours)'],
      });
      await fillEntry(user, row['Start date'], row['End date'], {
        closed: row['Weekly open days'].includes('Sun') ? [] : ['Sun'],
      });
      await fillAll(user, { 'Display lux': row['Display lux'], 'Display hours per open day': row['Display hours'] });
      await user.tap('Save');
      await user.tap('Forecast', 'tab');
      await user.figure('Planned exposure', `${SOURCES[row['Accession number']]} lux-hours`);
      // Nine six-day weeks, or 432 hours.
      if (row['Accession number'] === 'P-4') await user.see('54 of 72 days fit');
    },
  ]),
);
