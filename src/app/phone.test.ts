import { readdirSync, readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { act, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import { cacheFolder, phone } from '../../test/phone/fileModules';
import { user, withFreshInstall } from '../../test/phone/user';
import { nextTask } from '../platform/host';

withFreshInstall();
beforeEach(async () => {
  await user.tap('Load a sample collection');
  await user.see('Embroidered sampler');
});

const cached = () => readdirSync(cacheFolder());
const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
const backup = readFileSync('test/fixtures/format-1.mlbackup');

async function openExports() {
  await user.tap('Settings', 'tab');
  await user.tap('Export the collection');
}

async function openBackups() {
  await user.tap('Settings', 'tab');
  await user.tap('Restore and safety copies');
}

test('a backup is saved, recorded and leaves no copy in the cache', async () => {
  await user.tap('Settings', 'tab');
  expect(await user.share(/Back up now/)).toMatchObject({ way: 'saved', name: 'museum-light-2027-05-01.mlbackup' });
  await user.see(/^Backup made/);
  await user.see(/^Last backup.*1 May 2027/);
  expect(cached()).toEqual([]);
});

test.each([
  ['cancelled', 'No backup was kept.'],
  ['unwritten', /^Could not make the backup/],
  ['throws', /^Storage is full/],
])('a backup whose saving is %s does not count', async (saving, message) => {
  phone.saving = saving;
  await user.tap('Settings', 'tab');
  await user.tap(/Back up now/);
  await user.see(message);
  await user.seeNo(/^Last backup.*2027/);
  expect(cached()).toEqual([]);
});

test('a CSV keeps its byte-order mark, shared or saved', async () => {
  await openExports();
  const shared = await user.share(/Share CSV/);
  expect([shared.way, ...shared.bytes.subarray(0, 3)]).toEqual(['shared', 0xef, 0xbb, 0xbf]);
  await openExports();
  expect(await user.share(/Save CSV/)).toEqual({ ...shared, way: 'saved', type: 'text/csv' });
  await user.see('File saved');
});

test('a report has its own name, and can be saved after the share sheet', async () => {
  await user.tap(/Embroidered sampler/);
  await user.tap('Export');
  const shared = await user.share(/^Printable report/);
  expect(shared.name).toMatch(/-2027-05-01\.pdf$/);
  expect(await user.share('Save a copy')).toEqual({ ...shared, way: 'saved', type: 'application/pdf' });
});

test('a share sheet that never answers blocks nothing', async () => {
  phone.shareSheetAnswers = false;
  await openExports();
  await user.share(/Share CSV/);
  await openExports();
  expect((await user.share(/Share workbook/)).name).toBe('collection-2027-05-01.xlsx');
});

test('Android’s share sheet is given the type, and its "cancelled" is no failure', async () => {
  const { openShareSheet } = jest.requireActual('../platform/shareSheet.ts');
  await openShareSheet(pathToFileURL('test/fixtures/edges.csv').href, 'text/csv');
  expect(phone.received).toMatchObject([{ name: 'edges.csv', type: 'text/csv' }]);
});

test('shared and picked files outlast a restart, and are deleted after a day', async () => {
  await openExports();
  await user.share(/Share CSV/);
  await openBackups();
  await user.pick('Restore from a file', 'old.mlbackup', backup);
  await user.tap('Cancel');
  await user.restart();
  expect(cached()).toHaveLength(2);
  await user.setToday('2027-05-03');
  await user.restart();
  await waitFor(() => expect(cached()).toEqual([]));
});

test('a question that iOS drops while the picker closes is shown again', async () => {
  await openBackups();
  phone.pickerIsClosing = true;
  await user.pick('Restore from a file', 'old.mlbackup', backup);
  await act(() => new Promise(resolve => setTimeout(resolve, 1000)));
  await user.seeNo('Replace everything?');
  phone.pickerIsClosing = false;
  await user.tap('Restore');
  await user.see('Restored');
});

test('Back does nothing under the progress cover, and works again after it', async () => {
  await openBackups();
  const { writeFile } = FileSystem;
  let finish;
  const slow = new Promise(resolve => (finish = resolve));
  FileSystem.writeFile = (...args) => slow.then(() => writeFile(...args));
  try {
    await user.tap('Back up now');
    await user.see('Writing the backup…');
    await pressBack();
  } finally {
    FileSystem.writeFile = writeFile;
    finish();
  }
  await user.see(/^Backup made/);
  await user.see('Safety copies');
  await pressBack();
  await user.seeNo('Safety copies');
});

test('long work goes on while timers are stopped, as in Android’s background', async () => {
  const timers = jest.spyOn(globalThis, 'setTimeout').mockImplementation(() => 0);
  const next = nextTask().then(() => 'went on');
  timers.mockRestore();
  expect(await Promise.race([next, new Promise(resolve => setTimeout(resolve, 1000, 'stalled'))])).toBe('went on');
});

test('the calendar puts the keyboard away', async () => {
  await user.tap(/Embroidered sampler/);
  await user.tap('Add entry');
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await user.tap('Pick start date');
  expect(dismiss).toHaveBeenCalled();
});

test('Settings shows the libraries’ licences', async () => {
  await user.tap('Settings', 'tab');
  await user.tap('Open-source licences');
  await user.tap(/^react-native \d/);
  await user.see(/Copyright \(c\) Meta Platforms.*Permission is hereby granted/s);
});
