import { attach, loggerFile, ONE_ENTRY, openEntry } from './files';
import { importTable } from './steps';

const hours = (count, lux) => Array(count).fill(lux);
const twoCases = day =>
  [
    'Exported by,Facilities',
    '',
    'When,Where,state',
    ...['10', '11'].flatMap(hour => [`2027-03-0${day} ${hour}:00,Window,900`, `2027-03-0${day} ${hour}:05,Drawer,500`]),
  ].join('\n');

async function fromMenu(user, name) {
  await user.tap(/^Actions for/);
  await user.tap(name);
}

export const loggers = {
  async 'a logger file is read as the user points, and so is the next with the same headings'(user) {
    await openEntry(user);
    await fromMenu(user, 'Import a logger file');
    await user.pick('Choose a file', 'monday.csv', twoCases(1));
    await user.see(/No column is headed as light or lux/);
    await user.tap('state means: Not used');
    await user.tap('Light');
    await user.tap('Drawer');
    await user.tap('Lux');
    await user.figure('A.1', '1,600 → 2,200');
    await user.see('6 rows read');
    await user.figure('To import', '2');
    await user.tap('Import');
    await user.see('2,200 lux-hours');

    await fromMenu(user, 'Import a logger file');
    await user.pick('Choose a file', 'tuesday.csv', twoCases(2));
    await user.see(/Read as you chose for the last file with these headings: state, Drawer/);
    await user.tap('Sensor: Drawer');
    await user.tap('Window');
    await user.figure('Peak', '900 lux');
    await user.tap('Clear my choices');
    await user.see(/No column is headed as light or lux/);
  },
  async 'removing one logger import keeps the low days confirmed for another'(user) {
    await openEntry(user);
    await attach(user, loggerFile(hours(24, 1)));
    await attach(user, loggerFile(hours(24, 30), 48));
    await fromMenu(user, 'Logger readings');
    await user.tap('Confirm all');
    await user.tap('Save anyway');
    await user.figure('Measured by logger on 2 days', '1,544');
    await user.tap('Remove this import');
    await user.tap('Remove');
    await user.figure('Measured by logger on 1 day', '1,224');
  },
  async 'logger days from a table give way to a file, and can be removed'(user) {
    await importTable(user, `${ONE_ENTRY.replace('\n', ',Logger days\n')},2027-03-01=1000/1000`);
    await user.tap(/Map/);
    await user.tap('Entries', 'tab');
    await user.see('2,800 lux-hours');
    await attach(user, loggerFile(hours(24, 30)));
    await fromMenu(user, 'Logger readings');
    await user.figure('Measured by logger on 2 days', '2,520');
    await user.tap('Remove these days');
    await user.see('A.1 loses 600 lux-hours that it has already received, 2 Mar 2027.');
    await user.tap('Remove');
    await user.figure('Measured by logger on 1 day', '1,920');
  },
};
