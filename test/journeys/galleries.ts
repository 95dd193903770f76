import assert from 'node:assert/strict';
import {
  addBudgetedObject,
  addEntry,
  addPolicy,
  fillAll,
  fillEntry,
  importTable,
  LEDGER_HEADER,
  printList,
} from './steps';

export const galleries = {
  async 'late Fridays and cleaning light are counted'(user) {
    await addBudgetedObject(user, { Allowance: '150000' });
    await fillEntry(user, '7 Jun 2027', '29 Aug 2027', { 'Display hours per open day': '7', closed: ['Mon'] });
    await user.tap('More light');
    await user.fill('Hours by weekday: Friday', '11');
    await user.figure('Total', '27,600');
    await user.fill('Service lux', '150');
    await user.tap('Save');
    await user.see('Enter the hours');
    await user.fill('Service hours a day', '2');
    await user.figure('Service light', '25,200');
    await user.figure('Total', '52,800');
  },
  async 'a winter show is entered once, passes both years and is caught by a rolling limit'(user) {
    await addBudgetedObject(user);
    await fillEntry(user, '25 Nov 2027', '6 Feb 2028');
    await user.see('This fits.');
    await user.tap('Save');
    await user.tap('Split and save');
    await user.see('25 Nov 2027 – 31 Dec 2027');
    await user.tap('Forecast', 'tab');
    await user.see('The plan fits, with 200 lux-hours to spare.');
    await user.tap(/^Budget period: 2027/);
    await user.tap(/^2028/);
    await user.see('37 of 37 days fit');
    await user.see('The plan fits, with 200 lux-hours to spare.');
    await user.tap('Back');
    await addPolicy(user, { Name: 'Rolling year', Years: '1', 'Most lux-hours': '15000' });
    await user.tap(/Sampler/, 'checkbox');
    await user.tap('Assign to 1 object');
    await user.see(/^1 object ·/);
    await user.tap('Back');
    await user.tap('Objects', 'tab');
    await user.see('Breaks the limit of 15,000 lux-hours in any year on 1 Jan 2028.');
    await user.tap(/Sampler/);
    await user.see(/Take it down by 31 Dec 2027/);
    await user.tap('Export');
    assert.match(await user.print(/Printable report/), /The plan breaks it on 1 Jan 2028/);
  },
  async '“What fits?” puts an answer into the form'(user) {
    await addBudgetedObject(user);
    await fillEntry(user, '1 Jun 2027', '30 Jul 2027');
    await user.see('This does not fit. Over the allowance for 2027 by 9,000 lux-hours.');
    await user.tap('What fits?');
    await user.see('Level that fits: 31 lux');
    await user.see('Most hours a day: 5 hours');
    await user.figure('Earliest start', 'None');
    await user.tap('Latest end date: 7 Jul 2027');
    await user.holds('End date', '7 Jul 2027');
    await user.see('This fits.');
  },
  async 'a running display is logged, read again, extended and taken down'(user) {
    await addBudgetedObject(user, { Allowance: '50000' });
    await addEntry(user, '22 Apr 2027', '11 May 2027');
    await user.tap(/^Actions for/);
    await user.tap('New reading');
    await fillAll(user, { 'From date': '27 Apr 2027', 'Display lux': '100', Meter: 'Meter 2' });
    await user.tap('Save');
    await user.see('12,000 lux-hours');
    await user.see('2,000 lux-hours');
    await user.tap(/^Actions for/);
    await user.tap('Log up to today');
    await user.see('2 May 2027 – 11 May 2027');
    await user.tap(/^Actions for/);
    await user.tap('Extend');
    await user.fill('New end date', '21 May 2027');
    await user.tap('Save');
    await user.see('2 May 2027 – 21 May 2027');
    await user.tap(/^Actions for/);
    await user.tap('Take down today');
    await user.seeNo('2 May 2027 – 21 May 2027');
    await user.tap('Forecast', 'tab');
    await user.figure('Logged exposure', '6,000 lux-hours');
    await user.tap('Undo');
    await user.figure('Planned exposure', '16,000 lux-hours');
    await user.tap('History');
    await user.see('Entry 27 Apr 2027 – 1 May 2027 changed');
    await user.see('Status: planned → logged');
  },
  async 'a display that has been up since 2010 is entered once'(user) {
    await addBudgetedObject(user, { Allowance: '150000' });
    await fillEntry(user, '1 Jan 2010', '30 Apr 2027');
    await user.tap('Logged', 'radio');
    await user.tap('Save');
    await user.see(/split into 18 entries.*17 new periods, 2010 to 2026: 150,000 lux-hours each/);
    await user.tap('Split and save');
    await user.tap('Periods', 'tab');
    await user.figure('Lifetime total', '2,531,600 lux-hours');
  },
  async 'a permanent display takes one step a year'(user) {
    await importTable(
      user,
      `${LEDGER_HEADER}\nA.1,Map,2026-06-01,2027-05-31,150000,planned,2026-06-01,ongoing,50,8,Mon-Sun,0`,
    );
    await user.see('134,000 received, not yet logged: 89% in all');
    await user.tap('More');
    await user.tap(/^Next periods/);
    await user.see('New period 2027–28: 150,000 lux-hours');
    await user.tap('Add periods');
    await user.see('Next periods added');
    await user.setToday('2027-06-10');
    await user.see('4,000 received, not yet logged: 2% in all');
  },
  async 'a week pattern is copied, and foot-candles are never converted back'(user) {
    await importTable(user, printList([15000]));
    await user.tap('Settings', 'tab');
    await user.tap(/Week patterns/);
    await user.tap('New week pattern');
    await fillAll(user, { Name: 'Print room', 'Display hours per open day': '7:30', 'Add a holiday': '2 Jun 2027' });
    await user.tap('Save');
    await user.see('Every day, 7.5 hours · 1 holiday');
    await user.tap('Back');
    await user.tap('Objects', 'tab');
    await user.tap(/Print 1/);
    await fillEntry(user, '1 Jun 2027', '3 Jun 2027');
    await user.tap('Use a week pattern');
    await user.tap(/Print room/);
    await user.figure('Total', '750');
    await user.tap('Save');
    await user.see('750 lux-hours');
    await user.tap('Back');
    await user.tap('Settings', 'tab');
    await user.tap('Foot-candles', 'radio');
    await user.tap(/^Date format/);
    await user.tap(/MM\/DD\/YYYY/);
    await user.see('05/01/2027');
    await user.tap('Objects', 'tab');
    await user.tap(/Print 1/);
    await user.tap('Entries', 'tab');
    await user.see('06/01/2027 – 06/03/2027');
    await user.tap(/4.65 fc/);
    await user.figure('Total', '750');
    await user.fill('Display light', '5');
    await user.figure('Total', '807.3');
  },
  async 'the list filters, searches and asks about displays that have ended'(user) {
    await user.tap('Load a sample collection');
    await user.tap('Over or due to go over (2)', 'checkbox');
    await user.seeNo('Painted fan');
    await user.see(/^over by/);
    await user.tap('Ended, not logged (1)', 'checkbox');
    await user.tap('Taken down');
    await user.see(/logged$/);
    await user.tap('Save');
    await user.tap('Ended, not logged (0)', 'checkbox');
    await user.fill('Search objects', 'LIBRÄRY');
    await user.seeNo('Painted fan');
    await user.see('Hand-coloured estate map');
    await user.tap('Settings', 'tab');
    await user.tap(/Remove the sample collection/);
    await user.tap('Keep what I have changed', 'checkbox');
    await user.tap('Remove');
    await user.tap('Objects', 'tab');
    await user.see('No objects yet');
  },
  async 'a period cannot shed its entries, and logged goes back to planned only when confirmed'(user) {
    await importTable(
      user,
      `${LEDGER_HEADER}\nA.1,Map,2027-01-01,2027-12-31,15000,logged,2027-01-01,2027-02-19,50,8,Mon-Sun,0`,
    );
    await user.tap(/Map/);
    await user.see('Already over by 5,000 lux-hours. It reached its allowance on 7 Feb 2027.');
    await user.tap('Entries', 'tab');
    await user.tap(/Every day/);
    await user.tap('Planned', 'radio');
    await user.tap('Save');
    await user.tap('Change to planned');
    await user.see(/Ended and not logged/);
    await user.tap('Periods', 'tab');
    await user.tap(/No approval/);
    await user.fill('Start date', '1 Feb 2027');
    await user.tap('Save');
    await user.see('These dates leave out the planned entry 1 Jan 2027 – 19 Feb 2027');
    await user.fill('Allowance', '15.000');
    await user.see('15.000 could mean 15000 or 15. Type the one you mean.');
    await user.tap('Delete period');
    await user.seeNo(/loses/);
    await user.tap('Also delete its 1 entry', 'checkbox');
    await user.see(/loses 20,000 lux-hours/);
    await user.tap('Delete');
    await user.see('Add a budget period');
  },
};
