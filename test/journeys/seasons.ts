import { WEEKDAY_NAMES } from '../../src/domain/records/light';
import {
  addAllObjects,
  addBudgetedObject,
  fillAll,
  fillEntry,
  importTable,
  newExhibition,
  printList,
  startAct,
} from './steps';

export const seasons = {
  async 'a season is behind “More light”, may not overlap another, and is kept when the entry is opened again'(user) {
    await addBudgetedObject(user, { Allowance: '150000' });
    await fillEntry(user, '1 Oct 2027', '31 Dec 2027');
    await user.seeNo('Add a season');
    await user.tap('More light');
    await user.tap('Add a season');
    await fillAll(user, { 'Season from': 'Dec', 'Season to': 'february' });
    await user.see('1 Dec – 28 Feb, every year');
    await user.see('Total 24,400');
    await user.tap('Add a season');
    await fillAll(user, { 'Season 2 from': 'Nov', 'Season 2 to': '31 Nov' });
    await user.tap('Save');
    await user.see('Enter a month, or a day such as 15 Nov');
    await user.fill('Season 2 to', '1 Dec');
    await user.tap('Save');
    await user.see('Seasons cannot overlap');
    await user.fill('Season 2 to', '30 Nov');
    await user.tap('Other days or hours', 'radio');
    await user.tap('Season 2: Monday', 'checkbox');
    await user.fill('Season 2 hours', '25');
    await user.tap('Save');
    await user.see('Hours must be from 0 to 24');
    await user.fill('Season 2 hours', '4');
    // October's 31 days at 400, and the 25 of November that are not Mondays at 200.
    await user.see('Total 17,400');
    await user.tap('Save');
    await user.seeNo('New entry');
    await user.tap(/Every day, 8 hours; 1 Nov – 30 Nov: Tue–Sun, 4 hours; 1 Dec – 28 Feb: dark/);
    await user.holds('Season 2 from', '1 Dec');
    await user.tap('Remove season');
    await user.see('Total 24,400');
  },

  async 'a closure is typed or picked as a range, and a slip in the year is refused'(user) {
    await addBudgetedObject(user);
    await fillEntry(user, '1 Aug 2027', '31 Aug 2027', { 'Add a holiday': '1 Aug 2027 to 21 Aug 2028' });
    await user.tap('Save');
    await user.see('A closure can be at most 366 days long. Check the year');
    await user.fill('Add a holiday', '1-21 Aug 2027');
    await user.tap('Add these 21 days');
    await user.see('1 Aug 2027 – 21 Aug 2027');
    await user.see('Total 4,000');
    await user.tap('Closed from 1 Aug 2027 until…');
    await user.tap('Tuesday 10 August 2027');
    await user.see('Total 8,400');
    await user.tap('Remove 1 Aug 2027 – 10 Aug 2027');
    await user.see('Total 12,400');
  },

  async 'a week pattern brings its seasons to an entry that is open only in summer'(user) {
    await user.tap('Settings', 'tab');
    await user.tap(/Week patterns/);
    await user.tap('New week pattern');
    await fillAll(user, { Name: 'Summer house', 'Display hours per open day': '6' });
    await user.tap('Add a season');
    await fillAll(user, { 'Season from': 'Jun', 'Season to': 'Aug' });
    await user.tap('Other days or hours', 'radio');
    for (const weekday of WEEKDAY_NAMES) await user.tap(weekday, 'checkbox');
    await user.see('Closed outside its seasons.');
    await user.tap('Save');
    await user.see('1 Jun – 31 Aug: Every day, 6 hours; otherwise closed · 0 holidays');
    await user.tap('Back');
    await user.tap('Objects', 'tab');
    await addBudgetedObject(user);
    await fillEntry(user, '22 Aug 2027', '30 Sep 2027', { 'Display lux': '' });
    await user.tap('Use a week pattern');
    await user.tap(/Summer house/);
    await user.holds('Season to', '31 Aug');
    await user.tap('Save');
    await user.see('Enter the light level');
    await user.fill('Display lux', '50');
    await user.see('Total 3,000');
  },

  async 'a room’s dark season and its closure reach its objects'(user) {
    await importTable(user, printList([70000, 70000]));
    await newExhibition(user, '1 Jun 2027', '31 Dec 2027');
    await addAllObjects(user, 2);
    await user.see(/2 .*do not fit/);
    await user.tap('Edit exhibition');
    await user.tap('Add a season');
    await fillAll(user, { 'Season from': 'Nov', 'Season to': 'Mar' });
    await user.see('2 objects change');
    await user.tap('Save');
    await user.see(/Every day, 8 hours; 1 Nov – 31 Mar: dark/);
    await user.seeNo(/do not fit/);
    await startAct(user, 'Add a closure day', { 'Closed on': '1 Aug 2027', 'Closed until': '21 Jul 2027' });
    await user.see('A closure cannot end before it starts');
    await user.fill('Closed until', '21 Aug 2027');
    await user.see('2 objects change');
    await user.tap('Add closure');
    await user.see('Closure added');
    await user.tap('Back');
    await user.tap('Objects', 'tab');
    await user.tap(/Print 1/);
    await user.tap('Entries', 'tab');
    // June to October is 153 days, of which 21 are closed.
    await user.see(/52,800/);
  },
};
