import assert from 'node:assert/strict';
import { means } from './imports';
import { addAllObjects, addEntry, addObject, fillAll, importTable, newExhibition } from './steps';

const CLASSES = ['High', 'medium', 'Low sensitivity', 'None'];
const UNAPPROVED = /Not approved\. From CIE 157:2004, high sensitivity/;

const houseList = count =>
  [
    'Inventory number,Title,Room,Sensitivity',
    ...Array.from({ length: count }, (_, at) => `H.${at + 1},Piece ${at + 1},Room ${at % 12},${CLASSES[at % 4]}`),
  ].join('\n');

async function openPolicies(user) {
  await user.tap('Settings', 'tab');
  await user.tap(/Policies/);
}

async function backToObjects(user) {
  await user.tap('Back');
  await user.tap('Objects', 'tab');
}

async function addStarters(user) {
  await openPolicies(user);
  await user.tap('Add the starter policies');
  await user.see('Starter policies added');
}

async function choose(user, label, option) {
  await user.tap(label);
  await user.tap(option);
}

async function reportOf(user) {
  await user.tap('Export');
  return user.print(/^Printable report/);
}

export const starters = {
  async 'a list of 3,000 objects gets policies and periods in eight taps'(user) {
    let taps = 0;
    const counted =
      step =>
      (...given) => (taps++, step(...given));
    const hand = { ...user, tap: counted(user.tap), pick: counted(user.pick) };
    await hand.tap('Import a list');
    await hand.pick('Choose a file', 'house.csv', houseList(3000));
    await means(hand, 'Sensitivity', 'Policy');
    await user.figure('With a problem', '3,000');
    await hand.tap(/^Add the starter policies/, 'checkbox');
    await user.figure('With a problem', '750');
    await choose(hand, /^Policy for “None”/, /^Needs no allowance/);
    await user.figure('Objects', '3,000 added');
    await user.figure('Policies', '3 added');
    await user.figure('Periods', '2,250 added');
    await hand.tap('Import');
    await user.see('File imported');
    assert.equal(taps, 8);

    for (const text of ['15,000', '150,000', '600,000']) await user.see(`${text} lux-hours left`);
    await user.see('Needs no allowance');
    await user.see('No current period (0)');
    await openPolicies(user);
    await user.see(/^750 objects · Not approved\. From CIE 157:2004, medium sensitivity/);
    await user.seeNo('Add the starter policies');
  },
  async 'an import’s starter policies can be changed or declined, and a later list uses them again'(user) {
    await user.tap('Import a list');
    await user.pick('Choose a file', 'a.csv', 'Accession,Title,Policy\nA1,Fan,High\nA2,Oil,Low');
    await user.tap(/^Add the starter policies/, 'checkbox');
    await user.figure('To import', '2');
    await user.tap(/^Add the starter policies/, 'checkbox');
    await user.figure('With a problem', '2');
    await user.see('Nothing can be imported yet.');
    await user.tap(/^Add the starter policies/, 'checkbox');
    await choose(user, /^Policy for “Low”.*Low sensitivity/, /^Medium sensitivity/);
    await user.tap('Import');
    await user.see('150,000 lux-hours left');
    await user.seeNo('600,000 lux-hours left');

    await choose(user, 'More', 'Import a file');
    await user.pick('Choose a file', 'b.csv', 'Number,Title,Policy\nA3,Chair,low');
    await means(user, 'Number', 'Accession number');
    await user.tap('Use the starter policies');
    await user.tap('Import');
    await user.see('600,000 lux-hours left');
    assert.equal(await user.countRows('policies'), 3);
  },
  async 'a starter policy and its periods are not approved until someone is named'(user) {
    await addStarters(user);
    await backToObjects(user);
    await user.tap('Add object');
    await fillAll(user, { 'Accession number': 'T.1', Title: 'Sampler' });
    await choose(user, /^Policy/, /^High sensitivity/);
    await user.see(/^1 Jan 2027 – 31 Dec 2027: 15,000 lux-hours\. Not approved/);
    await user.tap('Save');
    await user.tap('Periods', 'tab');
    await user.see(UNAPPROVED);
    await user.seeNo(/Blue Wool/);
    assert.equal((await reportOf(user)).split(UNAPPROVED).length, 3);
    await user.tap('Back');
    await newExhibition(user, '1 Jun 2027', '10 Jun 2027');
    await user.tap('Add objects');
    await user.tap(/Sampler/, 'checkbox');
    await user.tap(/^Continue with/);
    await user.fill('Display lux', '50');
    await user.see(/^After this/);
    await user.tap('Add to exhibition');
    await user.see('Judged by limits that are not approved: High sensitivity.');
    await user.tap('Back');

    await openPolicies(user);
    for (let others = 2; others > 0; others--) {
      await user.tap('Edit');
      await user.holds('Source', `CIE 157:2004, ${others === 2 ? 'medium' : 'low'} sensitivity`);
      await choose(user, 'Delete policy', 'Delete');
      await user.see('Add the starter policies');
    }
    await user.tap('Edit');
    await user.see('Not approved');
    await fillAll(user, { 'Approved by': 'Trustees', 'Highest lux': '60' });
    await user.see('Approve its objects’ periods too');
    await user.tap('Save');
    await user.see('1 object · Approved by Trustees. Adapted from CIE 157:2004, high sensitivity');
    await user.tap('Add the starter policies');
    await user.see('Medium sensitivity and Low sensitivity added');
    await backToObjects(user);
    await user.tap(/Sampler/);
    assert.doesNotMatch(await reportOf(user), /not approved|No approval/i);
  },
  async 'assigning a policy gives its period to those that have none, in one step'(user) {
    await importTable(
      user,
      'Accession,Title,Period start,Period end,Allowance\nA1,Fan,,,\nA2,Map,2027-01-01,2027-12-31,900',
    );
    await addStarters(user);
    await user.tap('Assign to objects');
    await user.tap('Choose all that match');
    await user.tap('Assign to 2 objects');
    await user.see('Policy assigned to 2 objects, and 1 period added');
    await user.tap('Undo');
    await user.tap('Assign to objects');
    await user.tap('Choose all that match');
    await user.tap(/^Give its period/, 'checkbox');
    await user.tap('Assign to 2 objects');
    await user.see('Policy assigned to 2 objects');
    await backToObjects(user);
    await user.see('No budget period');
    await user.see('900 lux-hours left');
  },
  async 'nothing asks for a period for an object that needs no allowance'(user) {
    await importTable(user, 'Accession,Title\nC1,Bowl\nC2,Vase');
    await openPolicies(user);
    await user.tap(/^Objects that need no allowance/);
    await user.tap('Choose all that match');
    await user.tap('Mark 2 objects');
    await user.see('2 objects need no allowance');
    await backToObjects(user);
    await user.see('No current period (0)');
    await user.tap(/Bowl/);
    await user.see('You can still record when it is on display, and in what light.');
    await addEntry(user, '1 Mar 2027', '10 Mar 2027');
    await user.tap('Forecast', 'tab');
    await user.see('It needs no allowance. Its light is still recorded.');
    await user.figure('Received outside periods', '4,000 lux-hours');
    await user.tap('Periods', 'tab');
    await user.see('This object needs no allowance.');
    await user.seeNo(/Add a (budget )?period|What fits/);
    assert.doesNotMatch(await reportOf(user), /policy|No allowance for/);
    await user.tap('Back');

    await newExhibition(user, '1 May 2027');
    await addAllObjects(user, 2);
    await user.see('Needs no allowance');
    await user.seeNo(/Latest end|[Nn]ext periods|No allowance for/);
    await backToObjects(user);
    await user.tap(/Bowl/);
    await user.tap('Edit object');
    await user.tap(/^Needs no allowance/, 'checkbox');
    await user.tap('Save');
    await user.see(/^No allowance for/);
  },
  async 'a Blue Wool rating says how much of a fade the recorded light is'(user) {
    await addObject(user);
    await user.tap('Add a budget period');
    await fillAll(user, { Allowance: '15000', 'Prior exposure': '11000' });
    await user.tap('Save');
    await addEntry(user, '22 Apr 2027', '5 May 2027');
    await user.tap('Edit object');
    await user.seeNo('Blue Wool rating');
    await user.tap('More about it');
    await choose(user, /^Blue Wool rating/, 'Blue Wool 3');
    await user.tap('Save');
    await user.tap('Periods', 'tab');
    const sentences = [
      'The recorded light, 15,000 lux-hours, amounts to 0.5% to 1% of a just-noticeable fade.',
      'At 15,000 lux-hours a year, a just-noticeable fade takes 100 to 200 years.',
    ];
    for (const sentence of sentences) await user.see(sentence);
    const report = await reportOf(user);
    for (const text of [...sentences, 'Canadian Conservation Institute']) assert.ok(report.includes(text), text);
  },
};
