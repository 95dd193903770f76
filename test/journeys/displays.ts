import assert from 'node:assert/strict';
import {
  act,
  addAllObjects,
  addBudgetedObject,
  addChosen,
  addEntry,
  addNextPeriods,
  addObject,
  addPolicy,
  chooseToAdd,
  discard,
  fillAll,
  fillEntry,
  importTable,
  ledgerOf,
  newExhibition,
  openEntries,
  printList,
  startAct,
  step,
} from './steps';

// Light is always counted, never lost unseen, and the app says what happened. Unless stated: 50 lux for 8 hours every day.

export const lightIsCounted = {
  async 'a new period never hangs again what came down on its eve'(user) {
    await importTable(
      user,
      ledgerOf(['P.1', 2027, 150000, 'planned', '2027-12-01', '2027-12-31'], ['P.2', 2027, 150000]),
    );
    await newExhibition(user, '1 Dec 2027', '31 Dec 2027');
    await addChosen(user, ['Print P.2']);
    await user.tap('Back');
    await user.setToday('2027-12-31');
    await openEntries(user, 'P.1');
    await step(user, 'Take down today');
    await user.see(/Taken down$/);
    await user.tap('Periods', 'tab');
    await user.tap('Next period');
    await user.tap('Save');
    await user.tap('Forecast', 'tab');
    await user.see('Nothing is planned. 150,000 lux-hours left.');
    await user.tap('Back');
    await user.see('On display now (1)');
    await addNextPeriods(user);
    await user.setToday('2028-02-01');
    await user.see('On display now (0)');
    await user.seeNo(/received, not yet logged/);
  },
  async 'a permanent room counts on after its periods end, and a later period takes that in'(user) {
    await importTable(user, printList([150000]));
    await newExhibition(user, '1 May 2027', null);
    await addChosen(user, ['Print 1']);
    await user.see('The object fits until 31 Dec 2027.');
    await user.setToday('2028-01-10');
    await user.see('No allowance for the days from 1 Jan 2028.');
    await user.see('50 lux · 1 May 2027 – ongoing · 102,000 lux-hours so far');
    await user.tap(/Print 1/);
    await user.tap('Forecast', 'tab');
    await user.figure('Received outside periods', '4,000 lux-hours');
    await user.tap('Add a period for these days');
    await user.tap('Save');
    await user.figure('Of that, received and not yet logged', '4,000 lux-hours');
    await user.see('The plan fits until 31 Dec 2028, with 3,600 lux-hours to spare.');
  },
  async 'the days after a logged year get the room’s light as it is now'(user) {
    await importTable(user, printList([250000]));
    await newExhibition(user, '1 May 2027', null);
    await addChosen(user, ['Print 1']);
    await user.setToday('2027-12-31');
    await act(user, 'Log up to a date', {}, 'Log');
    await user.tap('Edit room');
    await fillAll(user, { 'Display hours per open day': '10', 'Background lux': '5' });
    await user.see('1 object changes');
    await user.tap('Save');
    await user.tap('Add the next periods');
    await user.see('1 object changes');
    await user.tap('Add periods');
    await user.setToday('2028-01-01');
    await user.tap(/Print 1/);
    await user.tap('Forecast', 'tab');
    await user.figure('Planned exposure', '208,620 lux-hours');
  },
  async 'a display cannot be taken down before it went up, and an earlier date says what it loses'(user) {
    await importTable(user, ledgerOf(['P.2', 2027, 50000, 'planned', '2027-01-10', '2027-03-07']));
    await user.tap('Ended, not logged (1)', 'checkbox');
    await user.tap('Taken down');
    await user.fill('Last day on display', '7 Mar 2026');
    await user.see('Its first day is 10 Jan 2027, so it cannot end before that');
    await user.fill('Last day on display', '2 Feb 2027');
    await user.see('P.2 loses 13,200 lux-hours that it has already received, 3 Feb 2027 – 7 Mar 2027.');
    await user.tap('Save');
    await user.see('Taken down and logged');
    await user.tap('Ended, not logged (0)', 'checkbox');
    await user.tap(/Print P\.2/);
    await user.tap('History');
    await user.see('13,200 lux-hours fewer, 3 Feb 2027 – 7 Mar 2027');
  },
  async 'closing early and a rotation from a past date say what they lose, and a form asks once'(user) {
    await importTable(user, printList([50000, 50000]));
    await newExhibition(user, '1 Apr 2027', '30 Jun 2027');
    await addChosen(user, ['Print 1']);
    await startAct(user, 'Close early', { 'Last open day': '20 Apr 2027' });
    await user.see('P.1 loses 4,000 lux-hours that it has already received, 21 Apr 2027 – 30 Apr 2027.');
    await discard(user);
    await startAct(user, 'Plan a rotation', {});
    await user.tap(/Print 2/, 'checkbox');
    await user.tap(/Print 1/, 'checkbox');
    await user.tap('Continue with 2 objects');
    await fillAll(user, { Spot: 'Wall', 'Display lux': '50', 'Start date': '26 Apr 2027' });
    await user.see('P.1 loses 2,000 lux-hours that it has already received, 26 Apr 2027 – 30 Apr 2027.');
    await user.tap('Accept this plan');
    await user.tap(/Print 1/);
    await user.tap(/Every day/);
    await user.fill('Display lux', '25');
    await user.tap('Save');
    await user.see('P.1 loses 5,000 lux-hours that it has already received, 1 Apr 2027 – 25 Apr 2027.');
    await user.tap('Save anyway');
    await user.see('5,000 lux-hours');
    await user.tap(/Every day/);
    await user.fill('Display lux', '20');
    await user.tap('Mark as logged');
    await user.see(/^P\.1 loses 1,000 lux-hours/);
    await user.tap('Log it');
    await user.see('Entry logged');
  },
  async 'an end date of its own outlasts the show, and an earlier close asks about it'(user) {
    await importTable(user, printList([30000, 30000]));
    await newExhibition(user, '1 Jun 2027', '30 Jun 2027');
    await addAllObjects(user, 2);
    await user.tap(/Print 1/);
    await step(user, 'Extend', { 'New end date': '31 Aug 2027' }, /does not fit/);
    await user.tap('Back');
    await act(user, 'Extend', { 'New end date': '14 Jul 2027' }, 'Extend');
    await user.see('50 lux · 1 Jun 2027 – 31 Aug 2027 · 36,800 lux-hours');
    await user.see('1 of 2 objects does not fit.');
    await startAct(user, 'Close early', { 'Last open day': '20 Jun 2027' });
    await user.see('It keeps its own dates, 1 Jun 2027 – 31 Aug 2027.');
    await user.tap(/End 1 object with the exhibition too/, 'checkbox');
    await user.see('After this: All 2 objects fit.');
    await user.tap('Close on this day');
    await user.see('Exhibition closed early');
  },
  async 'a postponed show takes every display along, checked on the new dates'(user) {
    await importTable(
      user,
      ledgerOf(['P.1', 2028, 40000, 'planned', '2028-05-01', '2028-05-05'], ['P.2', 2028, 15000]),
    );
    await newExhibition(user, '1 Feb 2028', '30 Apr 2028');
    await addChosen(user, ['Print P.1']);
    await addChosen(user, ['Print P.2'], { 'Start date': '1 Mar 2028', 'End date': '31 Mar 2028' });
    await user.tap('Edit exhibition');
    await fillAll(user, { 'Start date': '1 Jul 2028', 'End date': '30 Sep 2028' });
    await user.see('Every display moves 151 days later.');
    await user.tap('Save');
    await user.see('50 lux · 1 Jul 2028 – 30 Sep 2028 · 36,800 lux-hours');
    await user.see('50 lux · 30 Jul 2028 – 29 Aug 2028 · 12,400 lux-hours');
    await act(user, 'Postpone', { 'New start date': '2 Jul 2028' }, 'Postpone');
    await user.see('50 lux · 31 Jul 2028 – 30 Aug 2028 · 12,400 lux-hours');
  },
  async 'an object joins an old room today, unless told otherwise'(user) {
    await importTable(user, printList([150000]));
    await newExhibition(user, '1 Jan 2020', null);
    await chooseToAdd(user, ['Print 1']);
    await user.see('1 May 2027 – ongoing');
    await user.tap('Since 1 Jan 2020', 'radio');
    await user.see('1 Jan 2020 – ongoing');
    await user.tap('From today', 'radio');
    await user.see('1 May 2027 – ongoing');
    await user.tap('Add to room');
    await user.see('50 lux · 1 May 2027 – ongoing · 400 lux-hours so far');
  },
  async 'removing the samples keeps one that the user has made their own'(user) {
    await user.tap('Load a sample collection');
    await user.tap(/Painted fan/);
    await user.tap('Edit object');
    await user.fill('Title', 'Our own fan');
    await user.tap('Save');
    await user.see('Object saved');
    await user.tap('Back');
    await user.tap('Settings', 'tab');
    await user.tap(/Remove the sample collection/);
    await user.see('You have changed SAMPLE.5 Our own fan.');
    await user.tap('Remove');
    await user.seeNo('Remove the sample collection');
    await user.tap('Objects', 'tab');
    await user.see('Our own fan');
    await user.seeNo('Silk evening dress');
  },
  async 'a later entry offers to end an ongoing display, and never hides behind it'(user) {
    await addBudgetedObject(user, { Allowance: '200000' });
    await fillEntry(user, '1 Apr 2027', '');
    await user.tap('Until further notice');
    await user.figure('Total', '12,400');
    await user.see('This fits until 31 Dec 2027.');
    await user.tap('Save');
    await fillEntry(user, '1 Jun 2027', '10 Jun 2027', { 'Display lux': '200' });
    await user.tap('Save');
    await user.tap('End the ongoing display on 31 May 2027', 'checkbox');
    await user.tap('Save entry');
    await user.see('16,000 lux-hours');
    await user.see(/^Overlaps 1 Jun 2027/);
    await user.tap('Undo');
    await fillEntry(user, '1 Jun 2027', '10 Jun 2027', { 'Display lux': '200' });
    await user.tap('Save');
    await user.tap('Save entry');
    await user.see('1 Apr 2027 – 31 May 2027');
  },
  async 'under a rolling limit an object needs no period'(user) {
    await addObject(user);
    await user.see('Add a budget period');
    await user.tap('Back');
    await addPolicy(user, { Name: 'Rolling year', Years: '1', 'Most lux-hours': '15000' });
    await user.tap(/Sampler/, 'checkbox');
    await user.tap('Assign to 1 object');
    await user.see(/^1 object ·/);
    await user.tap('Back');
    await user.tap('Objects', 'tab');
    await user.see('No current period (0)');
    await user.tap(/Sampler/);
    await addEntry(user, '21 Apr 2027', '30 Jun 2027');
    await user.tap('Forecast', 'tab');
    await user.see('Breaks the limit of 15,000 lux-hours in any year on 28 May 2027. Take it down by 27 May 2027.');
    await user.figure('Received outside periods', '4,400 lux-hours');
    await user.tap('Export');
    assert.match(await user.print(/Printable report/), /Days outside any budget period/);
  },
};

export const saysWhatHappened = {
  async 'events and readings in logged days correct them, and two identical events both count'(user) {
    await importTable(user, printList([50000]));
    await newExhibition(user, '1 Apr 2027', '10 May 2027');
    await addChosen(user, ['Print 1']);
    await act(user, 'Log up to a date', {}, 'Log');
    for (const total of ['16,300', '16,600']) {
      await startAct(user, 'Add an evening event', {
        'Event date': '10 Apr 2027',
        'Extra lux': '100',
        'Extra hours': '3',
      });
      await user.see('This corrects logged days of P.1: 10 Apr 2027.');
      await user.tap('Correct the logged days');
      await user.see(`50 lux · 1 Apr 2027 – 10 May 2027 · ${total} lux-hours`);
    }
    await startAct(user, 'Reading round', { 'Date of the readings': '3 May 2027', 'Reading for P.1': '100' });
    await user.tap('Save readings');
    await user.see('P.1: A reading cannot be dated after today');
    await user.fill('Date of the readings', '21 Apr 2027');
    await user.tap('Save readings');
    await user.see('This corrects logged days of P.1: 21 Apr 2027 – 1 May 2027.');
    await user.tap('Correct them');
    await user.see('100 lux · 1 Apr 2027 – 10 May 2027 · 24,600 lux-hours');
  },
  async 'a show that was logged and closed early is extended for every object that can follow'(user) {
    await importTable(
      user,
      ledgerOf(['P.1', 2027, 50000], ['P.2', 2027, 50000, 'planned', '2027-07-05', '2027-07-06']),
    );
    await newExhibition(user, '1 Apr 2027', '30 Jun 2027');
    await addAllObjects(user, 2);
    await act(user, 'Log up to a date', {}, 'Log');
    await act(user, 'Close early', { 'Last open day': '25 Apr 2027' }, 'Correct the logged days');
    await user.see('50 lux · 1 Apr 2027 – 25 Apr 2027 · 10,000 lux-hours');
    await act(user, 'Extend', { 'New end date': '10 Jul 2027' }, 'Extend');
    await user.see('Exhibition extended, except for P.2');
    await user.see('50 lux · 1 Apr 2027 – 10 Jul 2027 · 40,400 lux-hours');
    await user.see('It could not follow the exhibition’s dates, and still has 1 Apr 2027 – 25 Apr 2027.');
    await user.see('1 of 2 objects does not fit.');
  },
  async 'a rotation frees an object that it does not need, and extending the show leaves rotated-out ones down'(user) {
    await importTable(user, printList([6000, 50000, 15000]));
    await newExhibition(user, '7 Jun 2027', '29 Aug 2027');
    await addChosen(user, ['Print 3']);
    await user.see('1 of 1 object does not fit.');
    await startAct(user, 'Plan a rotation', {});
    await user.tap('Choose all that match');
    await user.tap('Continue with 3 objects');
    await fillAll(user, { Spot: 'Wall', 'Display lux': '50' });
    await user.see('It gets no stay: the others cover every day.');
    await user.tap('Accept this plan');
    await user.see('All 2 objects fit.');
    await act(user, 'Extend', { 'New end date': '5 Sep 2027' }, 'Extend');
    await user.see('50 lux · 7 Jun 2027 – 20 Jun 2027 · 5,600 lux-hours');
    await user.see('50 lux · 21 Jun 2027 – 5 Sep 2027 · 30,800 lux-hours');
    await chooseToAdd(user, ['Print 3'], { 'Start date': '1 Jul 2027', 'End date': '5 Jul 2027', Spot: 'wall' });
    await user.see('Not saved. Wall holds P.2 for 21 Jun 2027 – 5 Sep 2027');
    await user.fill('Spot', 'Case');
    await user.see(/^After this/);
    await user.tap('Add to exhibition');
    await user.see('Case is empty: 7 Jun 2027 – 30 Jun 2027, 6 Jul 2027 – 5 Sep 2027.');
    await user.tap('Export');
    assert.deepEqual((await user.print(/Exhibition report/)).match(/(?<=class="figure">)[\d,]+(?=<)/g).sort(), [
      '2,000',
      '2,000',
      '30,800',
      '30,800',
      '5,600',
      '5,600',
    ]);
  },
  async 'pasted numbers, a step back and a year in a title lose nothing'(user) {
    await importTable(user, printList([50000, 50000]));
    await newExhibition(user, '1 Jun 2027', '30 Jun 2027');
    await user.tap('Add objects');
    await user.tap(/Print 1/, 'checkbox');
    await user.tap('Paste numbers', 'radio');
    await user.fill('Accession numbers', 'p.2');
    await user.tap('Continue with 2 objects');
    await fillAll(user, { 'Display lux': '40', 'Own lux for P.2': '30' });
    await user.tap('Back');
    await user.tap('New objects', 'radio');
    await user.fill('New objects, a line each', '1901.4, View of Delft, 1660');
    await user.see(/1660 could be a year or a light level/);
    await user.fill('New objects, a line each', '1901.4, View of Delft, 1660,');
    await user.tap('Continue with 3 objects');
    await user.holds('Display lux', '40');
    await user.holds('Own lux for P.2', '30');
    await user.see('View of Delft, 1660');
  },
  async 'a week pattern keeps typed holidays and shows its late Friday, and a typed label stays'(user) {
    await user.tap('Settings', 'tab');
    await user.tap(/Week patterns/);
    await user.tap('New week pattern');
    await fillAll(user, {
      Name: 'Late',
      'Display hours per open day': '8',
      'Hours by weekday: Friday': '11',
      'Add a holiday': '8 Jun 2027',
    });
    await user.tap('Save');
    await user.see(/1 holiday/);
    await user.tap('Back');
    await user.tap('Objects', 'tab');
    await addObject(user);
    await user.tap('Add a budget period');
    await fillAll(user, { 'Start date': '1 Apr 2027', 'End date': '31 Mar 2028', Allowance: '15000' });
    await user.holds('Label', '2027–28');
    await user.fill('Label', '2027');
    await user.tap('Save');
    await user.see('2027');
    await fillEntry(user, '7 Jun 2027', '13 Jun 2027', { 'Add a holiday': '7 Jun 2027' });
    await user.tap('Add this holiday');
    await user.tap('Use a week pattern');
    await user.tap(/Late/);
    await user.holds('Hours by weekday: Friday', '11');
    await user.figure('Total', '2,150');
  },
  async 'a slip in the year is refused, and problems under “More light” are named'(user) {
    await addBudgetedObject(user);
    await fillEntry(user, '1 Jun 2027', '7 Jun 2072');
    await user.tap('Save');
    await user.see(/at most 3,660 days long/);
    await user.fill('End date', '7 Jun 2027');
    await user.tap('More light');
    await user.fill('Hours by weekday: Friday', 'late');
    await user.tap('Friday', 'checkbox');
    await user.holds('Hours by weekday: Friday', 'late');
    await user.see(/^No total until this is mended\. Hours by weekday: Enter a number/);
    await user.fill('Hours by weekday: Friday', '');
    await fillAll(user, { 'Service lux': '10', 'Service hours a day': '2' });
    await user.tap('Differs by weekday');
    await user.fill('Service hours: Monday', '4');
    await user.tap('Save');
    await user.tap(/Mon–Thu/);
    await user.holds('Service hours a day', '2');
    await user.holds('Service hours: Monday', '4');
    await user.holds('Service hours: Tuesday', '');
  },
  async 'the history has a renamed period and a restored entry'(user) {
    await importTable(user, ledgerOf(['P.1', 2027, 15000, 'logged', '2027-03-01', '2027-03-04']));
    await openEntries(user, 'P.1');
    await user.tap(/Every day/);
    await user.tap('Delete entry');
    await user.see('P.1 loses 1,600 lux-hours that it has already received, 1 Mar 2027 – 4 Mar 2027.');
    await user.tap('Delete');
    await user.tap('Undo');
    await user.see(/^Undone/);
    await user.tap('Periods', 'tab');
    await user.tap(/No approval/);
    await user.fill('Label', 'FY27');
    await user.tap('Save');
    await user.tap('History');
    await user.see('Label: 2027 → FY27');
    await user.see('Undo: Entry 1 Mar 2027 – 4 Mar 2027 restored');
  },
};

const WINTER = ledgerOf(
  ['P.1', 2026, 15000],
  ['P.1', 2027, 15000],
  ['P.1', null, null, 'planned', '2026-12-20', '2027-04-30'],
);

export const screensAgree = {
  async 'a display across New Year is one thing to the list, the forecast, the report and the form'(user) {
    await user.setToday('2027-01-06');
    await importTable(user, WINTER);
    await user.see('Ended, not logged (0)');
    await openEntries(user, 'P.1');
    await user.tap(/^Budget period: 2027/);
    await user.tap(/^2026/);
    await user.seeNo(/Ended and not logged/);
    await user.tap('Forecast', 'tab');
    const verdict = 'Over the allowance for 2027 on 7 Feb 2027. Take it down by 6 Feb 2027.';
    await user.see(verdict);
    await user.tap('Export');
    assert.ok((await user.print(/Printable report/)).includes(verdict));
    await user.tap('Entries', 'tab');
    await user.tap(/Every day/);
    await user.holds('End date', '30 Apr 2027');
    await user.fill('End date', '6 Feb 2027');
    await user.tap('Save');
    await user.tap('Split and save');
    await user.see(/Display 20 Dec 2026 – 6 Feb 2027/);
    await step(user, 'End on a date', { 'Last day on display': '20 Jan 2027' }, 'This fits.');
    await user.see(/Display 20 Dec 2026 – 20 Jan 2027/);
    await step(user, 'Take down today');
    await user.see('Taken down and logged');
    await user.tap('Back');
    await user.see('On display now (0)');
    await user.tap(/Print P\.1/);
    await user.tap('Entries', 'tab');
    await user.tap(/Every day/);
    await user.tap('Delete entry');
    await user.see('P.1 loses 6,800 lux-hours that it has already received, 20 Dec 2026 – 5 Jan 2027.');
    await user.tap('Delete');
    await user.see('No entries yet');
  },
  async '“Still up” keeps counting, and a step on one object speaks of no tally'(user) {
    await importTable(user, ledgerOf(['P.1', 2027, 150000, 'planned', '2027-04-01', '2027-04-10']));
    await user.tap('Ended, not logged (1)', 'checkbox');
    await user.tap('Still up');
    await user.see('This fits until 31 Dec 2027.');
    await user.seeNo(/objects? changes?/);
    await user.tap('Save');
    await user.tap('Ended, not logged (0)', 'checkbox');
    await user.see('12,400 received, not yet logged: 8% in all');
  },
  async 'mid-show, the level that fits does so when it is entered'(user) {
    await importTable(user, printList([20000]));
    await newExhibition(user, '1 Apr 2027', '19 Jun 2027');
    await addChosen(user, ['Print 1']);
    await user.see('Latest end: 20 May 2027 · Level that fits from today: 20 lux');
    await user.tap(/Print 1/);
    await user.tap(/Every day/);
    await user.tap('What fits?');
    await user.see('It is already up.');
    await user.tap('Level that fits from today: 20 lux');
    await user.see('This fits.');
    await user.tap('Save');
    await user.see('12,000 lux-hours');
    await user.see('8,000 lux-hours');
    await user.tap('Undo');
    await user.see(/^Undone/);
    await user.tap('Back');
    await startAct(user, 'Reading round', { 'Reading for P.1': '20' });
    await user.tap('Save readings');
    await user.see('The object fits.');
  },
  async '“What fits?” says where the periods end, moves an event along and answers in foot-candles'(user) {
    await importTable(user, ledgerOf(['P.1', 2027, 200000, 'planned', '2027-05-01', '2027-06-09']));
    await openEntries(user, 'P.1');
    await fillEntry(user, '1 Jul 2027', '10 Jul 2027');
    await user.tap('More light');
    await user.tap('Add extra light');
    await fillAll(user, { 'Extra light date': '2 Jul 2027', 'Extra lux': '100', 'Extra hours': '2' });
    await user.tap('What fits?');
    await user.see('Its periods end there. With the next one it may go on.');
    await user.tap('Earliest start: 10 Jun 2027');
    await user.holds('Extra light date', '11 Jun 2027');
    await user.figure('Total', '4,200');
    await discard(user);
    await user.tap('Back');
    await addPolicy(user, { Name: 'Paper', 'Highest lux': '50' });
    await user.tap(/Print P\.1/, 'checkbox');
    await user.tap('Assign to 1 object');
    await user.see(/^1 object ·/);
    await user.tap('Back');
    await user.tap('Foot-candles', 'radio');
    await user.see('Setting changed');
    await openEntries(user, 'P.1');
    await user.tap(/Every day/);
    await user.fill('Display light', '6');
    await user.see(/Breaks the limit of 4.64 fc/);
    await user.tap('What fits?');
    await user.see('Level that fits: 4.64 fc');
    await user.fill('Display light', '4.64');
    await user.see('This fits.');
  },
  async 'an entry in a new period is shown there, and Next periods reaches today'(user) {
    await importTable(user, ledgerOf(['P.1', 2027, 15000], ['P.2', 2023, 9000]));
    await openEntries(user, 'P.1');
    await fillEntry(user, '1 Mar 2028', '10 Mar 2028');
    await user.tap('Save');
    await user.tap('Save entry');
    await user.see('1 Mar 2028 – 10 Mar 2028');
    await user.tap('Back');
    await user.tap('More');
    await user.tap(/^Next periods/);
    await user.see('New period 2027: 9,000 lux-hours');
    await user.tap('Add periods');
    await user.see('No current period (0)');
  },
  async 'the bar turns amber at three quarters, and the report gives the lifetime total'(user) {
    await importTable(
      user,
      ledgerOf(
        ['P.1', 2026, 16000, 'logged', '2026-03-01', '2026-03-10'],
        ['P.1', 2027, 16000, 'logged', '2027-03-01', '2027-03-30'],
      ),
    );
    await user.see('75% used · 2027');
    await user.tap(/Print P\.1/);
    await user.tap('Export');
    const html = await user.print(/Printable report/);
    assert.match(html, /verdict amber/);
    assert.match(html, /Lifetime total since 1 Jan 2026<\/span><b[^>]*>16,000 lux-hours/);
  },
};
