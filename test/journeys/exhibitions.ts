import assert from 'node:assert/strict';
import { act, addAllObjects, counting, fillAll, importTable, newExhibition, printList } from './steps';

export const exhibitions = {
  async 'forty objects are planned, checked, extended, logged and reported in at most 30 steps'(anyone) {
    await importTable(anyone, printList(Array.from({ length: 40 }, (_, index) => (index === 16 ? 15000 : 50000))));
    const user = counting(anyone);
    await newExhibition(user, '1 Apr 2027', '30 Apr 2027');
    await addAllObjects(user, 40);
    await user.see('All 40 objects fit.');
    await user.tap('Actions');
    await user.tap('Extend');
    await user.tap('+ 2 weeks');
    await user.see('After this: 1 of 40 objects does not fit.');
    await user.tap('Extend');
    await user.see('Latest end: 7 May 2027 · Level that fits from today: 26 lux');
    await act(user, 'Log up to a date', {}, 'Log');
    await user.see('Exhibition logged');
    await user.tap('Export');
    const html = await user.print(/Exhibition report/);
    assert.equal(html.match(/>Logged</g).length, 40);
    assert.ok(html.indexOf('Print 17') < html.indexOf('Print 1<'));
    assert.ok(user.steps <= 30, `${user.steps} steps`);
  },
  async 'a permanent room of thirty new objects takes their lines and at most 20 steps more'(anyone) {
    const user = counting(anyone);
    await newExhibition(user, '1 Jan 2027', null);
    await user.tap('Add objects');
    await user.tap('New objects', 'radio');
    await anyone.fill(
      'New objects, a line each',
      Array.from({ length: 30 }, (_, index) => `N.${index}, Bowl, glazed, 50`).join('\n'),
    );
    await user.tap('Continue with 30 objects');
    await user.tap('Since 1 Jan 2027', 'radio');
    await user.fill('Allowance for new periods', '150000');
    await user.see('After this: All 30 objects fit until 31 Dec 2027.');
    await user.tap('Add to room');
    await user.see('All 30 objects fit until 31 Dec 2027.');
    assert.ok(user.steps <= 20, `${user.steps} steps`);

    await user.setToday('2027-11-15');
    await user.tap('Add the next periods');
    await user.see('30 objects change');
    await user.tap('Add periods');
    await user.see('All 30 objects fit until 31 Dec 2028.');
    await user.see('50 lux · 1 Jan 2027 – ongoing · 127,600 lux-hours so far');
    await user.seeNo('Add the next periods');
  },
  async 'readings, a closure day, an event and an early close reach the ledgers, and deleting keeps what is logged'(
    user,
  ) {
    await importTable(user, printList([15000, 15000, 15000]));
    await newExhibition(user, '22 Apr 2027', '21 May 2027');
    await addAllObjects(user, 3);
    await user.tap('Actions');
    await user.tap('Reading round');
    await user.fill('Reading for P.1', '25');
    await user.fill('Reading for P.2', '25');
    await user.tap('Save readings');
    await user.see('25 lux · 22 Apr 2027 – 21 May 2027 · 7,800 lux-hours');
    await act(user, 'Log up to a date', {}, 'Log');
    await act(user, 'Add a closure day', { 'Closed on': '3 May 2027' }, 'Add closure day');
    await act(
      user,
      'Add an evening event',
      { 'Event date': '4 May 2027', 'Extra lux': '100', 'Extra hours': '3' },
      'Add event',
    );
    await act(user, 'Close early', { 'Last open day': '11 May 2027' }, 'Close on this day');
    await user.see('25 lux · 22 Apr 2027 – 11 May 2027 · 5,900 lux-hours');
    await user.see('50 lux · 22 Apr 2027 – 11 May 2027 · 7,900 lux-hours');
    await user.tap('Export');
    await user.tap(/Report on chosen objects/);
    await user.tap(/Print 2/, 'checkbox');
    const html = await user.print('Report on 1 object');
    assert.deepEqual([/P\.1/.test(html), /P\.2/.test(html), /P\.3/.test(html)], [false, true, false]);
    await user.tap('Back');
    await act(user, 'Delete exhibition', {}, 'Delete');
    await user.see('No exhibitions yet');
    await user.tap('Objects', 'tab');
    await user.see('11,000 lux-hours left');
  },
  async 'a rotation gives each object its longest stay and names what is left'(user) {
    await importTable(user, printList([15000, 6000]));
    await newExhibition(user, '7 Jun 2027', '29 Aug 2027');
    await user.tap('Actions');
    await user.tap('Plan a rotation');
    await user.tap('Paste numbers', 'radio');
    await user.fill('Accession numbers', 'p.2, P.1\nX.9');
    await user.see('Not in the collection: X.9');
    await user.tap('Continue with 2 objects');
    await fillAll(user, { Spot: 'North wall', 'Display lux': '50' });
    await user.see('Left uncovered: 26 Jul 2027 – 29 Aug 2027.');
    await user.tap('Accept this plan');
    await user.see('North wall is empty: 26 Jul 2027 – 29 Aug 2027.');
    await user.tap('Timeline', 'tab');
    await user.see('7 Jun 2027 – 20 Jun 2027');
    await user.see('21 Jun 2027 – 25 Jul 2027');
    await user.tap('Export');
    assert.match((await user.share(/Calendar file/)).text, /Changeover: North wall/);

    await user.tap('Add objects');
    await user.tap(/Print 1/, 'checkbox');
    await user.tap('Continue with 1 object');
    await user.fill('Display lux', '50');
    await user.see('Not saved. Overlaps the planned entry 21 Jun 2027 – 25 Jul 2027');
  },
};
