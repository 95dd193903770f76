import assert from 'node:assert/strict';
import { strFromU8, unzipSync } from 'fflate';
import { addAllObjects, addChosen, addPolicy, fillAll, importTable, newExhibition, printList, startAct } from './steps';

/** Objects 1998.1, 1998.2 and so on, dealt in turn into Case 1, Case 2 and so on by their location. */
export async function hangInCases(user, count, cases, { limit } = {}) {
  const rows = Array.from(
    { length: count },
    (_, index) => `1998.${index + 1},Print ${index + 1},Case ${(index % cases) + 1},2027-01-01,2027-12-31,500000`,
  );
  await importTable(user, ['Accession number,Title,Location,Period start,Period end,Allowance', ...rows].join('\n'));
  const shown = count.toLocaleString('en');
  if (limit) {
    await addPolicy(user, { Name: 'Paper', 'Highest lux': limit });
    await user.tap('Choose all that match');
    await user.tap(`Assign to ${shown} objects`);
    await user.see(new RegExp(`^${shown} objects ·`));
    await user.tap('Back');
  }
  await newExhibition(user, '22 Apr 2027', '21 May 2027');
  await addAllObjects(user, shown);
  await startAct(user, 'Reading round', {});
}

export async function takeCasesFromLocations(user) {
  await user.tap('Cases and walls');
  await user.tap(/^Take cases from “Location”/);
  await user.see(/objects now in \d+ cases$/);
  await user.seeNo(/^Take cases from/);
  await user.tap('Back');
}

const sheetOf = ({ bytes }) => strFromU8(unzipSync(new Uint8Array(bytes))['xl/worksheets/sheet1.xml']);

export const rounds = {
  async 'a round of 237 objects in 12 remembered cases takes at most 20 taps and fields'(user) {
    await hangInCases(user, 237, 12);
    await takeCasesFromLocations(user);
    await user.tap('Back');

    let inputs = 0;
    const counted = { tap: name => (inputs++, user.tap(name)), fill: (...typed) => (inputs++, user.fill(...typed)) };
    await startAct(counted, 'Reading round', {});
    for (let number = 1; number <= 12; number++) await counted.fill(`Reading for Case ${number}`, `${20 + number}`);
    await user.see('237 of 237 objects read');
    await counted.tap('Save readings');
    await user.see('237 readings saved');
    assert.ok(inputs <= 20, `${inputs} taps and fields`);

    await user.setToday('2027-05-08');
    await startAct(user, 'Reading round', {});
    await user.see('Last 21 lux on 1 May 2027');
    await user.see('Last 23 lux on 1 May 2027');
    await user.see('0 of 237 objects read');
  },
  async 'a round flags a figure above a limit, gives one object its own, and survives a restart'(user) {
    await hangInCases(user, 4, 2, { limit: '50' });
    await takeCasesFromLocations(user);
    await user.fill('Reading for Case 1', '50');
    await user.seeNo(/^Above/);
    await user.fill('Reading for Case 1', '60');
    await user.see('Above the limit of 50 lux for 1998.1, 1998.3');
    await user.tap(/^Case 1/);
    await fillAll(user, { 'Reading for 1998.3': '25', 'Reading for Case 2': 'dim' });
    await user.see('Above the limit of 50 lux for 1998.1');
    await user.tap('Back');
    await user.tap(/^Keep it for later/);
    await user.see('A reading round is under way, with 3 figures not yet saved.');
    await user.tap('Back');

    await user.setToday('2027-05-03');
    await user.restart();
    await user.tap('Exhibitions', 'tab');
    await user.tap(/Prints/);
    await user.tap('Go on with the round');
    await user.holds('Date of the readings', '1 May 2027');
    await user.holds('Reading for 1998.3', '25');
    await user.tap('Save readings');
    await user.see(/^Case 2: /);
    await user.fill('Reading for Case 2', '');
    await user.tap('Save readings');
    await user.see(/^1998.3 loses 400 lux-hours/);
    await user.tap('Save anyway');
    await user.see('60 lux · 22 Apr 2027 – 21 May 2027 · 13,680 lux-hours');
    await user.see('25 lux · 22 Apr 2027 – 21 May 2027 · 7,800 lux-hours');
    await user.seeNo(/under way/);

    await startAct(user, 'Reading round', { 'Reading for Case 2': '30' });
    await user.see('Last 25 lux to 60 lux on 1 May 2027 · Limit 50 lux');
    await user.tap('Back');
    await user.tap('Discard');
    await startAct(user, 'Reading round', {});
    await user.holds('Reading for Case 2', '');
    await user.holds('Date of the readings', '3 May 2027');
  },
  async 'cases are made by searching, put in walking order, undone, and shared as sheets'(user) {
    await hangInCases(user, 11, 1);
    await user.tap('Cases and walls');
    await user.seeNo(/^Take cases from/);
    await user.fill('Search the objects', 'print 1');
    await user.tap('Choose all that match');
    await user.tap('Put 3 objects in it');
    await user.see('Name the case or wall');
    await user.fill('Case or wall', 'Door <b>');
    await user.tap('Put 3 objects in it');
    await user.see('3 objects now in Door <b>');
    await user.tap('Undo');
    await user.seeNo(/In Door/);
    for (const [search, name, count] of [
      ['print 1', 'Door <b>', '3 objects'],
      ['print 2', 'Window', '1 object'],
    ]) {
      await user.fill('Search the objects', search);
      await user.tap('Choose all that match');
      await user.fill('Case or wall', name);
      await user.tap(`Put ${count} in it`);
      await user.see(`${count} now in ${name}`);
    }
    await user.tap('Walking order', 'tab');
    await user.tap(/^Window/);
    await user.tap('To the start');
    await user.see('Window comes first');
    await user.tap('Back');

    await user.tap('Share the round');
    assert.match(
      await user.print(/^Round sheet to print/),
      /Window.*1998\.2<.*Door &#60;b&#62;.*1998\.10<.*In no case.*1998\.3</s,
    );
    await user.tap('Share the round');
    assert.match(sheetOf(await user.share(/^Round sheet to fill in/)), />1998\.2<\/t>.*>1998\.10<\/t>.*>1998\.3<\/t>/s);
    await user.fill('Reading for Window', '33');
    await user.tap('Save readings');
    await user.see('1 reading saved');
    await startAct(user, 'Reading round', {});
    await user.tap('Share the round');
    const sent = sheetOf(await user.share(/^Send the saved readings/));
    assert.match(sent, />1998\.2<\/t>.*Window.*<v>33<\/v>/s);
    assert.doesNotMatch(sent, /1998\.10/);
  },
  async 'a case’s figure passes over an object that is not up yet, and one that serves nothing is asked about'(user) {
    await importTable(user, printList([50000, 50000, 50000]));
    await newExhibition(user, '22 Apr 2027', '21 May 2027');
    await addChosen(user, ['Print 1', 'Print 3']);
    await addChosen(user, ['Print 2'], { 'Start date': '12 May 2027' });
    await startAct(user, 'Reading round', {});
    const put = async (titles, name) => {
      await user.tap('Cases and walls');
      for (const title of titles) await user.tap(title, 'checkbox');
      await user.fill('Case or wall', name);
      await user.tap(/^Put \d/);
      await user.see(new RegExp(`now in ${name}`));
      await user.tap('Back');
    };
    await put([/Print 3/], 'Door');
    await user.fill('Reading for Door', '10');
    await put([/Print 1/, /Print 2/, /Print 3/], 'Wall');
    await user.see('2 objects, 1 not up');
    await user.fill('Reading for Wall', '25');
    await user.tap('Save readings');
    await user.see('Nothing was up on 1 May 2027 for Door.');
    await user.tap('Save the rest');
    await user.see('2 readings saved');
    await user.see('50 lux · 12 May 2027 – 21 May 2027 · 4,000 lux-hours');
  },
  async 'a round of spot checks is kept and changes no dose'(user) {
    await hangInCases(user, 2, 1);
    await user.tap(/^Spot checks/, 'checkbox');
    await user.fill('Reading for 1998.1', '80');
    await user.tap('Save spot checks');
    await user.see('1 spot check saved');
    await user.seeNo(/^80 lux ·/);
    await startAct(user, 'Reading round', {});
    await user.see('Last 80 lux on 1 May 2027 (spot check)');
  },
};
