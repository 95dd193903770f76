import assert from 'node:assert/strict';
import { means } from './imports';
import { counting, fillAll, startAct } from './steps';

const CLASSES = ['High', 'medium', 'Low sensitivity', 'None'];

/** The first `inSaloon` objects are in the Saloon. */
const houseList = (count, inSaloon) =>
  [
    'Inventory number,Title,Room,Sensitivity',
    ...Array.from(
      { length: count },
      (_, at) => `H.${at + 1},Piece ${at + 1},${at < inSaloon ? 'Saloon' : `Room ${at % 12}`},${CLASSES[at % 4]}`,
    ),
  ].join('\n');

/** `describe` may add to the room's form before it is saved. */
export async function hangSaloon(user, count, background = '0', describe = () => {}) {
  await user.tap('Exhibitions', 'tab');
  await user.tap('New room');
  await fillAll(user, {
    Name: 'Saloon',
    'Start date': '1 Jan 2027',
    'Display hours per open day': '8',
    'Background lux': background,
  });
  await describe();
  await user.tap('Save');
  await user.tap('Add objects');
  await user.tap(`The ${count} objects located in Saloon`);
  await user.fill('Display lux', '50');
  await user.tap('Since 1 Jan 2027', 'radio');
  await user.see(/^After this/);
  await user.tap('Add to room');
  await user.see('Objects added');
}

/** From an empty app to a room that is shuttered from November to March, with its objects up since New Year. */
export async function furnishHouse(user, count, stop = (_, text) => user.see(text)) {
  const inSaloon = Math.min(count, 237);
  await user.tap('Import a list');
  await user.pick('Choose a file', 'house.csv', houseList(count, inSaloon));
  await means(user, 'Sensitivity', 'Policy');
  await user.figure('With a problem', count.toLocaleString('en'));
  await user.tap(/^Add the starter policies/, 'checkbox');
  await user.figure('With a problem', String(count / 4));
  await user.tap(/^Policy for “None”/);
  await user.tap(/^Needs no allowance/);
  await stop('import-policies', 'Ready to import.');
  await user.tap('Import');
  await user.see('File imported');
  await hangSaloon(user, inSaloon, '5', async () => {
    await user.tap('Add a season');
    await fillAll(user, { 'Season from': 'Nov', 'Season to': 'Mar' });
    await stop('season', '1 Nov – 31 Mar, every year');
  });
  await stop('room-remedies', 'Make them fit');
}

export const house = {
  async 'a spreadsheet of 3,000 objects becomes a seasonal room on display in at most 35 steps'(anyone) {
    const user = counting(anyone);
    await furnishHouse(user, 3000);
    assert.equal(user.steps, 23);
    // Only the 60 of high sensitivity go over. Each has had 31 open days of 480 lux-hours, and none before April.
    await user.see(/^60 of 237 objects do not fit/);
    await user.see('50 lux · 1 Jan 2027 – ongoing · 14,880 lux-hours so far');
    await startAct(user, 'Record a dosimeter', {
      'First day': '2 Mar 2027',
      'Last day': '10 Apr 2027',
      'Dosimeter total': '9000',
    });
    await user.see('237 objects change');
    await user.tap('Record');
    await user.see('50 lux · 1 Jan 2027 – ongoing · 19,080 lux-hours so far');
  },
};
