import assert from 'node:assert/strict';
import { addAllObjects, addChosen, counting, importTable, newExhibition, printList, startAct } from './steps';
import { hangSaloon } from './house';

/** Objects in the Saloon, and two in places whose names only contain that word. */
function houseList(count) {
  const row = (index, place) => `H.${index},Chair ${index},${place},2027-01-01,2027-12-31,150000`;
  return [
    'Accession number,Title,Room,Period start,Period end,Allowance',
    ...Array.from({ length: count }, (_, index) => row(index + 1, index % 2 ? 'Saloon' : 'SALOON')),
    row(count + 1, 'Saloon store'),
    row(count + 2, 'Little Saloon'),
  ].join('\n');
}

/** Each receives 400 lux-hours a day, 24,400 in all and 12,400 up to today. */
async function springShow(user, allowances) {
  await importTable(user, printList(allowances));
  await newExhibition(user, '1 Apr 2027', '31 May 2027');
  await addAllObjects(user, allowances.length);
}

export const rooms = {
  async 'a room of 237 objects is hung in at most 12 steps, and takes a dosimeter in at most 6'(anyone) {
    await importTable(anyone, houseList(237));
    const user = counting(anyone);
    await hangSaloon(user, 237);
    await user.see('All 237 objects fit until 31 Dec 2027.');
    assert.ok(user.steps <= 12, `${user.steps} steps`);

    user.steps = 0;
    await startAct(user, 'Record a dosimeter', { 'First day': '1 Feb 2027', 'Last day': '31 Mar 2027' });
    await user.fill('Dosimeter total', '30000');
    await user.see('237 objects change');
    await user.tap('Record');
    await user.see('Dosimeter recorded');
    assert.ok(user.steps <= 6, `${user.steps} steps`);
    await user.see('50 lux · 1 Jan 2027 – ongoing · 54,800 lux-hours so far');
  },
  async 'a dosimeter goes on from the last, states a loss, and leaves an object’s own figure unless ticked'(user) {
    await importTable(user, houseList(3));
    await hangSaloon(user, 3);
    await startAct(user, 'Record a dosimeter', { 'Dosimeter total': '1000' });
    await user.holds('First day', '1 Jan 2027');
    await user.holds('Last day', '30 Apr 2027');
    await user.fill('Last day', '2 May 2027');
    await user.see('A dosimeter’s last day cannot be after today');
    await user.fill('Last day', '10 Jan 2027');
    await user.tap(/^For every object/);
    await user.tap(/Chair 2/, 'checkbox');
    await user.tap('Continue with 1 object');
    await user.see(/H.2 loses 3,000 lux-hours/);
    await user.tap('Record');
    await user.see('Dosimeter recorded');

    await startAct(user, 'Record a dosimeter', { 'Last day': '20 Jan 2027', 'Dosimeter total': '10000' });
    await user.see(/It keeps its own figure for 1 Jan 2027 – 10 Jan 2027/);
    await user.see('5,000 lux-hours for 11 Jan 2027 – 20 Jan 2027');
    await user.tap('Use the dosimeter for H.2', 'checkbox');
    await user.seeNo(/It keeps its own figure/);
    await user.tap('Correct the logged days');
    await user.see('Dosimeter recorded');
    await user.see('50 lux · 1 Jan 2027 – ongoing · 50,400 lux-hours so far');
    await startAct(user, 'Record a dosimeter', {});
    await user.holds('First day', '21 Jan 2027');
  },
  async 'the checklist ends or dims one object, or all, and names what has no remedy'(user) {
    await springShow(user, [15000, 18200, 5000, 50000]);
    await user.see('3 of 4 objects do not fit.');
    await user.tap('End on 7 May 2027');
    await user.see('Ends on 7 May 2027');
    await user.tap('End sooner');
    await user.see('2 of 4 objects do not fit.');
    await user.tap('Make them fit');
    await user.tap('Dim', 'radio');
    await user.see('Dimmed to 25 lux');
    await user.see(/No lower level makes it fit/);
    await user.tap('Dim');
    await user.see('Dimmed to the level that fits, except for P.3');
    await user.see('25 lux · 1 Apr 2027 – 31 May 2027 · 18,200 lux-hours');
    await user.see('1 of 4 objects does not fit.');
    await user.tap('Undo');
    await user.see('Dim to 25 lux');
  },
  async 'an object is swapped for a facsimile made in the same step, which then shows where it hangs'(user) {
    await springShow(user, [15000, 50000]);
    await user.tap('Swap');
    await user.see('Goes up on 8 May 2027, in place of P.1');
    await user.tap('Swap');
    await user.see('All 3 objects fit.');
    await user.tap('Back');
    await user.tap('Objects', 'tab');
    await user.see('Needs no allowance');
    await user.see(/^P\.1\s+·\s+Prints$/);
    await user.setToday('2027-05-10');
    await user.see(/^P\.1 facsimile\s+·\s+Prints$/);
    await user.seeNo(/^P\.1\s+·\s+Prints$/);
  },
  async 'a swap takes the first chosen object that fits'(user) {
    await importTable(user, printList([15000, 1000, 50000]));
    await newExhibition(user, '1 Apr 2027', '31 May 2027');
    await addChosen(user, ['Print 1']);
    await user.tap('Swap');
    await user.tap('Another object', 'radio');
    await user.tap(/^Choose objects/);
    await user.tap(/Print 2/, 'checkbox');
    await user.tap(/Print 3/, 'checkbox');
    await user.tap('Continue with 2 objects');
    await user.see('Gives way to P.3 on 8 May 2027');
    await user.see(/It does not fit on those days/);
    await user.tap('Swap');
    await user.see('All 2 objects fit.');
    await user.see('50 lux · 8 May 2027 – 31 May 2027 · 9,600 lux-hours');
  },
  async 'a room is called a room, and its objects are said to hang there'(user) {
    await importTable(user, houseList(2));
    await hangSaloon(user, 2);
    await addChosen(user, ['Chair 3']);
    await user.tap('Export');
    const html = await user.print(/Room report/);
    assert.deepEqual([/Room light report/.test(html), /exhibition/i.test(html)], [true, false]);
    await user.tap('Edit room');
    await user.tap('Back');
    await user.tap('Back');
    await user.tap('Objects', 'tab');
    await user.see(/^H\.3\s+·\s+Saloon$/);
    await user.tap(/Chair 3/);
    await user.tap('Periods', 'tab');
    await user.see('On display: Saloon');
    await user.see('Usual location: Saloon store');
    await user.tap('Export');
    assert.match(await user.print(/Printable report/), /On display: Saloon/);
  },
};
