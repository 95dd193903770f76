import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { FileCollection } from '../../src/cli/collection';
import { commandFigures } from '../../src/cli/forecast';
import { AS_TYPED, saveEntry } from '../../src/domain/actions/entries';
import { timelineOf } from '../../src/domain/dose/timeline';
import { Refusal } from '../../src/domain/records/changes';
import { displaysOf } from '../../src/domain/records/display';
import { readingsOf } from '../../src/domain/records/readingsOf';
import { finish } from '../../src/domain/work';
import { csvLines } from '../../src/formats/export/csv';
import { LEDGER_HEADER as EXPORT_HEADER, ledgerRows } from '../../src/formats/export/ledgerRows';
import { READING_SHEET_HEADER, readingSheetRows } from '../../src/formats/export/readingRows';
import { importTables, openImport } from '../../src/formats/import/importTables';
import { changesOf } from '../../src/formats/import/mergeTables';
import { UNSAVED_TABLES } from '../../src/storage/migrations';
import { aTask, backupText, openSession, readBackup } from '../collection';
import { dump, storage } from '../phone/sqlite';
import { workbookOf } from '../tables';
import { checkJson } from './checks';
import { anyEntry } from './light';
import {
  addDisplay,
  byHandAfter,
  changeDays,
  dayOf,
  FIRST_TODAY,
  firstDay,
  lastDay,
  modelEnd,
  weeklyOf,
} from './model';
import { WEEKLY } from './modelDay';
import { mustSucceed } from './objectSteps';
import { NotNow } from './world';

// Time, restarts, undo, and the records' ways out of the app and back in.

const LAST_TODAY = FIRST_TODAY + 5 * 366;

export async function imported(world, content, ledgers, replace = false) {
  const { policies } = world.collection.library;
  const merge = await importTables(
    { mappings: await openImport(Buffer.from(content)), answers: {}, replace },
    { policies, ledgersFor: async () => ledgers, context: world.context(), run: finish },
  );
  return { ...merge, changes: finish(changesOf(merge, policies)) };
}

function rowsFor(world, ledger, entries) {
  const bare = { ...ledger, periods: [], displays: [], entries: [], loggerImports: [] };
  const context = { ...world.context(), allowance: null };
  return entries.flatMap(fields =>
    ledgerRows(saveEntry(bare, { ...AS_TYPED, fields, addsPeriods: false }, context), context),
  );
}

export const recordSteps = {
  async wait(world) {
    const day = world.chance(60) ? world.today + world.int(1, 20) : world.dayNear(-1, 200);
    if (day > LAST_TODAY) throw new NotNow();
    world.setToday(day);
    await world.check();
  },
  async restart(world) {
    await world.session.close();
    world.session = await openSession();
    await world.check();
  },
  async undo(world) {
    const { latest } = world.collection;
    if (!latest) throw new NotNow();
    await mustSucceed(() => world.collection.undo(latest));
    world.model = world.beforeLatest;
    await world.check(true);
  },
  async backUpAndRestore(world) {
    const before = dump(...UNSAVED_TABLES);
    const text = await backupText(world.collection);
    await mustSucceed(async () => world.session.restore(await readBackup(text), null, aTask()));
    assert.deepEqual(dump(...UNSAVED_TABLES), before);
    await world.check();

    const file = join(storage.folder, 'kept.mlbackup');
    writeFileSync(file, text);
    const command = new FileCollection();
    await command.add(file, { today: world.today });
    assert.deepEqual([command.problems, command.ledgers.length], [[], world.ledgers.length]);
    for (const ledger of command.ledgers)
      checkJson(commandFigures(ledger, world.today), world.checked.get(ledger.object.id).figures);
  },
  async exportAndImport(world) {
    const rows = world.ledgers.flatMap(ledger => ledgerRows(ledger, world.context()));
    if (!rows.length) throw new NotNow();
    const isWorkbook = world.chance(50);
    const file = isWorkbook
      ? workbookOf({
          Ledger: [EXPORT_HEADER, ...rows],
          Readings: [READING_SHEET_HEADER, ...world.ledgers.flatMap(each => readingSheetRows(each))],
        })
      : csvLines([EXPORT_HEADER, ...rows]);
    const [fresh, again] = [await imported(world, file, []), await imported(world, file, world.ledgers)];
    assert.deepEqual([fresh.problems, again.problems, again.changes], [[], [], []]);
    for (const { after } of fresh.edits) {
      const held = world.ledgers.find(({ object }) => object.accessionNo === after.object.accessionNo);
      const read = ledger =>
        new Set(
          displaysOf(ledger)
            .flatMap(readingsOf)
            .map(({ day, lux, spotCheck }) => `${day} ${lux} ${spotCheck}`),
        );
      if (isWorkbook) assert.deepEqual(read(after), read(held));
      // A table does not say where one display ends and a touching one begins, which moves how far an ongoing one is planned.
      const horizon = ledger => timelineOf(ledger, world.today).stretches.at(-1)?.end;
      if (horizon(after) === horizon(held))
        checkJson(commandFigures(after, world.today), world.checked.get(held.object.id).figures);
    }
  },
  async importRows(world) {
    const ledger = world.one(world.ledgers);
    const object = world.objectOf(ledger);
    const fields = { ...anyEntry(world), holidays: [], extraLight: [], measuredTotal: null };
    const end = modelEnd(fields.end);
    const held = object.displays.filter(each => firstDay(each) <= end && lastDay(each) >= fields.start);
    const file = csvLines([EXPORT_HEADER, ...rowsFor(world, ledger, [fields])]);
    const plain = await imported(world, file, [ledger]);
    if (!held.length)
      return world.commit({ summary: 'Imported', changes: plain.changes }, () => addDisplay(object, fields));

    assert.deepEqual(plain.changes, [], 'held days changed without Replace');
    const [twin] = held;
    if (held.length > 1 || !dayOf(twin, fields.start) || !dayOf(twin, end)) throw new NotNow();
    const { changes, problems } = await imported(world, file, [ledger], true);
    if (problems.length) throw new Refusal(problems[0].message);
    // An export leaves unused additions blank, and a blank never erases.
    const given = WEEKLY.filter(
      name =>
        ({
          service: fields.serviceLux,
          dayligh: fields.daylightLux,
          hoursBy: fields.hoursByWeekday[4],
          seasons: fields.seasons.length,
        })[name.slice(0, 7)] ?? name !== 'hoursByWeekday',
    );
    await world.commit({ summary: 'Imported', changes }, () => {
      if (fields.status === 'planned' && changes.length) twin.takenDown = false;
      changeDays(
        twin,
        ({ day }) => day >= fields.start && day <= end,
        each => {
          const week = { ...each.week, ...weeklyOf(fields, given) };
          return {
            week,
            lux: fields.displayLux,
            readOn: each.lux === fields.displayLux ? each.readOn : null,
            logged: fields.status === 'logged',
            byHand: byHandAfter(each, week, world.model.rooms.get(twin.room)),
          };
        },
      );
    });
  },
};
