import { loggerFile } from '../../test/journeys/files';
import { addAllObjects, fillAll, fillEntry, importTable, newExhibition, printList } from '../../test/journeys/steps';
import { dump, fillDisk, freeDisk } from '../../test/phone/sqlite';
import { user, withFreshInstall } from '../../test/phone/user';

withFreshInstall();

const FULL = 'Storage is full. Nothing was changed. Make room, then try again.';
const taps = async (...names) => {
  for (const name of names) await (Array.isArray(name) ? user.tap(...name) : user.tap(name));
};

/** Fails on a full disk with the input kept and nothing changed, and then saves that same input once there is room. */
async function saveOnFullDisk(save, fields = {}, message = FULL) {
  await fillAll(user, fields);
  const before = dump();
  fillDisk();
  await taps(...[save].flat());
  await user.see(message);
  for (const [label, text] of Object.entries(fields)) await user.holds(label, text);
  expect(dump('ballast')).toEqual(before);
  freeDisk();
  await taps(...[save].flat());
  await user.seeNo(message);
  expect(dump()).not.toEqual(before);
}

test('a full database loses nothing from the forms of an object', async () => {
  await user.tap('Add object');
  await saveOnFullDisk('Save', { 'Accession number': 'A-001', Title: 'Sampler' });
  await user.tap('Add a budget period');
  await saveOnFullDisk('Save', { Allowance: '15000' });
  await fillEntry(user, '1 Mar 2027', '10 Mar 2027');
  await saveOnFullDisk('Save', { Note: 'North wall' });
  await taps(/^Actions for/, 'New reading');
  await saveOnFullDisk('Save', { 'From date': '5 Mar 2027', 'Display lux': '60' });
  await taps(/^Actions for/, 'Extend');
  await saveOnFullDisk('Save', { 'New end date': '20 Mar 2027' });
  await taps(/^Actions for/, 'Import a logger file');
  await user.pick('Choose a file', 'case.csv', loggerFile([5, 5, 5]));
  await saveOnFullDisk('Import');
  await user.tap('Edit object');
  await saveOnFullDisk(['Delete object', 'Delete']);
});

test('nor from policies, patterns, imports, next periods and a restore', async () => {
  await user.tap('Import a list');
  await user.pick('Choose a file', 'list.csv', printList([15000, 15000]));
  await saveOnFullDisk('Import');
  await taps('More', /^Next periods/);
  await saveOnFullDisk('Add periods', { 'Periods that end by': '31 Dec 2027' });
  await taps(['Settings', 'tab'], /Week patterns/, 'New week pattern');
  await saveOnFullDisk('Save', { Name: 'Print room', 'Display hours per open day': '7' });
  await user.tap('Back');
  const { text } = await user.share(/Back up now/);
  await taps(/Policies/, 'New policy');
  await saveOnFullDisk('Save', { Name: 'Prints' });
  await taps('Assign to objects', 'Choose all that match');
  await saveOnFullDisk('Assign to 2 objects');

  await taps('Back', 'Restore and safety copies');
  const before = dump();
  fillDisk();
  await user.pick('Restore from a file', 'kept.mlbackup', text);
  await user.tap('Restore');
  await user.see(FULL);
  expect(dump('ballast')).toEqual(before);
});

test('nor from an exhibition’s forms and bulk changes', async () => {
  await importTable(user, printList([50000, 50000]));
  await newExhibition(user, '1 Apr 2027', '31 May 2027');
  await addAllObjects(user, 2);
  await user.tap('Edit exhibition');
  await saveOnFullDisk('Save', { 'Background lux': '2' });
  const steps = [
    ['Reading round', 'Save readings', { 'Reading for P.1': '40' }],
    ['Extend', 'Extend', { 'New end date': '14 Jun 2027' }],
    ['Add a closure day', 'Add closure day', { 'Closed on': '3 May 2027' }],
    ['Add an evening event', 'Add event', { 'Event date': '4 May 2027', 'Extra lux': '100', 'Extra hours': '3' }],
    ['Log up to a date', 'Log'],
    ['Close early', 'Close on this day', { 'Last open day': '20 May 2027' }],
  ];
  for (const [name, save, fields] of steps) {
    await taps('Actions', name);
    await saveOnFullDisk(save, fields);
  }
  await taps('Actions', 'Plan a rotation', 'Choose all that match', 'Continue with 2 objects');
  await saveOnFullDisk('Accept this plan', { Spot: 'Wall', 'Display lux': '50' });
  await taps('Add objects', ['New objects', 'radio']);
  await user.fill('New objects, a line each', 'N.1, Bowl, 50');
  await user.tap('Continue with 1 object');
  await saveOnFullDisk('Add to exhibition', { 'Allowance for new periods': '50000' });
  await taps('Actions', 'Delete exhibition');
  await saveOnFullDisk('Delete');
});

test('a round says when its figures cannot be kept on the device, and keeps them once there is room', async () => {
  await importTable(user, printList([50000, 50000]));
  await newExhibition(user, '1 Apr 2027', '31 May 2027');
  await addAllObjects(user, 2);
  await taps('Actions', 'Reading round');
  fillDisk();
  await user.fill('Reading for P.1', '40');
  await user.see(/^These figures could not be kept/);
  freeDisk();
  await user.fill('Reading for P.2', '30');
  await user.seeNo(/^These figures could not be kept/);
  await user.restart();
  await taps(['Exhibitions', 'tab'], /Prints/, 'Go on with the round');
  await user.holds('Reading for P.1', '40');
});
