import { copyFileSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { anyLedger, seeded } from '../../test/arbitraries';
import { aDisplay, aLedger, anExhibition, aPeriod, aPolicy, NOW, onEachDisplay, TODAY } from '../../test/builders';
import { adding, aTask, backupText, device, openSession, readBackup } from '../../test/collection';
import { dump, mainDatabase, storage, useNewFolder } from '../../test/phone/sqlite';
import { deletePeriod } from '../domain/actions/deletePeriod';
import { ledgerChanges } from '../domain/actions/ledgerEdit';
import { changeSettings, deletePolicy, savePolicy } from '../domain/actions/library';
import { savePeriod } from '../domain/actions/periods';
import { applyReading, deleteEntries, logDays } from '../domain/actions/running';
import { lossesOf, UnstatedLoss } from '../domain/dose/received';
import { standing } from '../domain/limits/standing';
import { toDose } from '../domain/quantities';
import { change } from '../domain/records/changes';
import { displayOf } from '../domain/records/display';
import { weekOf } from '../domain/records/light';
import { STORED } from '../domain/records/stored';
import { historyText } from '../formats/wording/history';
import { Database } from '../storage/database';
import { migrate, MIGRATIONS, schemaVersion, UNSAVED_TABLES } from '../storage/migrations';
import { FILTERS } from '../storage/objectIndex';
import { makeDailyCopy, readSafetyCopy } from './backups';

let session;
const collection = () => session.state.collection;
const all = async () => collection().queries.ledgers(await collection().queries.ids());
const mainFile = () => join(storage.folder, 'museum-light.db');
const editAll = edit => async (_, context) => {
  const edits = (await all()).map(before => ({ before, after: edit(before, context) }));
  return {
    summary: 'Edited',
    changes: edits.flatMap(({ before, after }) => ledgerChanges(before, after)),
    stated: lossesOf(edits, TODAY),
  };
};

async function reopen(meanwhile = () => {}) {
  await session.close();
  meanwhile();
  session = await openSession();
}

async function install() {
  await uninstall();
  device.moment = new Date('2027-05-01T10:00:00');
  useNewFolder();
  session = await openSession();
}

async function uninstall() {
  await session?.close();
  if (storage.folder) rmSync(storage.folder, { recursive: true, force: true });
}

beforeEach(install);
afterAll(uninstall);

/** A row in every table. */
function everything() {
  const show = anExhibition();
  const logger = {
    id: 'logger',
    fileName: 'case.csv',
    column: 'Lux',
    importedAt: NOW,
    readings: '[[[1803859200,1],[3600,1]],[500,500],[]]',
  };
  const displays = [
    aDisplay('2027-03-01', '2027-03-02', { status: 'logged', loggerImportIds: [logger.id] }),
    aDisplay('2027-06-01', '2027-06-10', { exhibitionId: show.id }),
  ];
  const pattern = { ...weekOf(show), id: 'pattern', name: 'Print room' };
  const ledger = aLedger({ object: { title: 'Étude "blå"\n浮世絵' }, policy: aPolicy({ maxLux: 5000 }), displays });
  return adding(
    [ledger],
    [change('exhibitions', null, show), change('loggerImports', null, logger), change('weekPatterns', null, pattern)],
  );
}

const anyCollection = fc
  .array(fc.tuple(anyLedger(), fc.string({ unit: 'grapheme' })), { minLength: 1, maxLength: 4 })
  .map(items =>
    items.map(([ledger, text], index) => ({
      ...ledger,
      object: { ...ledger.object, accessionNo: `R.${index}`, title: `T${text}` },
    })),
  );

test('a backup leaves out no table, and restores every row', async () => {
  await collection().run(everything());
  await collection().run(() => changeSettings(collection().library.settings, { lightUnit: 'fc' }));
  const before = dump(...UNSAVED_TABLES);
  expect(Object.keys(before).filter(table => !before[table].length)).toEqual([]);
  const text = await backupText(collection());
  await install();
  await session.restore(await readBackup(text), null, aTask());
  expect(dump(...UNSAVED_TABLES)).toEqual(before);
  expect(UNSAVED_TABLES).toEqual(['object_index', 'device_state']);
});

test('backup then restore gives identical records and figures', () =>
  fc.assert(
    fc.asyncProperty(anyCollection, async ledgers => {
      await install();
      await collection().run(adding(ledgers));
      const before = dump('device_state');
      const text = await backupText(collection());
      await collection().run(editAll(() => null));
      await session.restore(await readBackup(text), null, aTask());
      expect(dump('device_state')).toEqual(before);
      expect((await all()).map(ledger => standing(ledger, TODAY))).toEqual(
        ledgers.map(ledger => standing(ledger, TODAY)),
      );
    }),
    seeded(30),
  ));

const ACTIONS = [
  editAll(() => null),
  editAll((ledger, context) => deletePeriod(ledger, ledger.periods[0].id, true, context)),
  editAll((ledger, context) => deleteEntries(ledger, ledger.entries, context)),
  editAll((ledger, context) => logDays(ledger, ledger.entries, TODAY - 20, context)),
  editAll((ledger, context) =>
    onEachDisplay(ledger, (held, id) =>
      applyReading(
        held,
        id,
        { day: Math.min(TODAY, displayOf(held, id).end), lux: 700, readBy: null, meter: null, applyBack: false },
        context,
      ),
    ),
  ),
  editAll((ledger, context) =>
    savePeriod(ledger, ledger.periods[0].id, { ...ledger.periods[0], allowance: toDose(1) }, context),
  ),
  async (_, context) => {
    const { policy, object } = (await all()).find(ledger => ledger.policy);
    return deletePolicy(policy, [object], context);
  },
  () => adding([aLedger({ object: { accessionNo: 'New' }, policy: aPolicy() })])(),
];

test('any action followed by its undo gives identical records, and only adds to the history', () =>
  fc.assert(
    fc.asyncProperty(anyCollection, async ledgers => {
      await install();
      await collection().run(everything());
      await collection().run(adding(ledgers));
      for (const action of ACTIONS) {
        const { history, ...before } = dump('device_state');
        const done = await collection().run(action);
        if (done) await collection().undo(done);
        expect(dump('device_state', 'history')).toEqual(before);
        expect(dump().history).toEqual(expect.arrayContaining(history));
      }
    }),
    seeded(12),
  ));

test('a deleted object leaves nothing behind, not even its logger readings', async () => {
  await collection().run(everything());
  await collection().run(editAll(() => null));
  const { objects, budget_periods, exposure_entries, logger_imports, object_index, history } = dump();
  expect(
    [
      objects,
      budget_periods,
      exposure_entries,
      logger_imports,
      object_index,
      history.filter(row => row.object_id),
    ].flat(),
  ).toEqual([]);
});

test('history records old and new values, policy changes and undos, and outlives its period', async () => {
  await collection().run(adding([aLedger({ policy: aPolicy({ restDays: 30 }) })]));
  const [{ object, policy, periods }] = await all();
  await collection().undo(await collection().run(ACTIONS[5]));
  await collection().run((_, context) => savePolicy([policy], policy.id, { ...policy, restDays: 60 }, context));
  await collection().run(editAll((ledger, context) => deletePeriod(ledger, periods[0].id, false, context)));
  const texts = (await collection().queries.history(object.id))
    .map(event => historyText(event, collection().show))
    .map(({ title, lines }) => `${title}: ${lines.at(-1)}`);
  expect(texts).toEqual([
    'Policy assignment added: Policy: Works on paper',
    'Period 2027 added: Allowance: 15,000 lux-hours',
    'Period 2027 changed: Allowance: 15,000 lux-hours → 1 lux-hour',
    'Undo: Period 2027 changed back: Allowance: 1 lux-hour → 15,000 lux-hours',
    'Policy Works on paper changed: Rest days: 30 → 60',
    'Period 2027 deleted: Allowance: 15,000 lux-hours',
  ]);
  expect(() => mainDatabase().exec('UPDATE history SET undo = 0')).toThrow('append-only');
});

test('the list’s filters equal recomputation as days pass, and when the clock goes back', () =>
  fc.assert(
    fc.asyncProperty(anyCollection, async ledgers => {
      await install();
      await collection().run(adding(ledgers));
      for (const date of ['2027-05-01', '2027-05-02', '2027-08-15', '2027-02-01']) {
        device.moment = new Date(`${date}T10:00:00`);
        collection().checkDay();
        await collection().refreshIndex();
        for (const filter of FILTERS) {
          expect(await collection().queries.ids({ filter })).toEqual(
            ledgers.filter(ledger => standing(ledger, collection().today)[filter]).map(({ object }) => object.id),
          );
        }
      }
    }),
    seeded(15),
  ));

test('a preview of records that have since changed is refused', async () => {
  await collection().run(everything());
  const stale = await ACTIONS[2](null, collection().context());
  await collection().run(ACTIONS[4]);
  await expect(collection().run(() => stale)).rejects.toThrow('have changed');
});

test('a change that is cancelled half way changes nothing', async () => {
  const task = aTask();
  const step = task.step;
  task.step = progress => (progress > 0.3 && task.cancel(), step(progress));
  const before = dump();
  await expect(
    collection().run(
      adding(Array.from({ length: 600 }, (_, index) => aLedger({ object: { accessionNo: `N${index}` } }))),
      task,
    ),
  ).rejects.toThrow();
  expect(dump()).toEqual(before);
});

test('a safety copy is made once a day, only after a change, and three are kept', async () => {
  const copyOn = async (date, changed) => {
    device.moment = new Date(`2027-05-${date}T10:00:00`);
    collection().checkDay();
    if (changed) await collection().run(adding([aLedger({ object: { accessionNo: device.newId() } })]));
    await makeDailyCopy(collection(), session.copies);
    return (await session.copies.list()).length;
  };
  const counts = [];
  for (const [date, changed] of [
    ['01', false],
    ['01', true],
    ['01', true],
    ['02', false],
    ['03', false],
    ['04', true],
    ['05', true],
  ])
    counts.push(await copyOn(date, changed));
  expect(counts).toEqual([0, 1, 1, 2, 2, 3, 3]);
});

test.each([
  ['overwritten', 'not a database at all'.repeat(100)],
  ['emptied', ''],
])('a database that was %s is reported and kept, and a safety copy takes its place', async (_, content) => {
  await collection().run(everything());
  await makeDailyCopy(collection(), session.copies);
  await reopen(() => writeFileSync(mainFile(), content));
  expect(session.state.kind).toBe('failed');
  const [copy] = await session.copies.list();
  await session.restore(await readSafetyCopy(session.copies, copy, aTask()), copy, aTask());
  await reopen();
  expect((await all())[0].entries).toHaveLength(2);
  expect(readFileSync(mainFile(), 'utf8')).toBe(content);
});

test('a newer database is refused', async () => {
  mainDatabase().pragma('user_version = 99');
  await reopen();
  expect(session.state).toMatchObject({ kind: 'refused', reason: expect.stringContaining('newer version') });
});

test('a migration is preceded by a copy, and one that fails leaves no trace', async () => {
  const database = await Database.open('museum-light.db');
  const keepCopy = jest.fn();
  await expect(
    migrate(database, { keepCopy }, [...MIGRATIONS, ['CREATE TABLE added (id)', 'NONSENSE']]),
  ).rejects.toThrow();
  expect([keepCopy.mock.calls.length, await schemaVersion(database), dump().added]).toEqual([
    1,
    MIGRATIONS.length,
    undefined,
  ]);
});

test('a backup whose records contradict each other is refused', async () => {
  await collection().run(adding([aLedger({ periods: [aPeriod(2027), aPeriod(2028)] })]));
  mainDatabase().exec(`UPDATE budget_periods SET start_date = '2027-01-01'`);
  await expect(readBackup(await backupText(collection()))).rejects.toThrow('do not agree');
});

test('the database and backup of each format open whole', async () => {
  // A new format gets its fixtures the first time that this runs. They are then committed and never change.
  const fixture = `test/fixtures/format-${MIGRATIONS.length}`;
  if (!existsSync(`${fixture}.db`) && !process.env.CI) {
    await collection().run(everything());
    writeFileSync(`${fixture}.mlbackup`, await backupText(collection()));
    copyFileSync(mainFile(), `${fixture}.db`);
  }
  for (let version = 1; version <= MIGRATIONS.length; version++) {
    await reopen(() => copyFileSync(`test/fixtures/format-${version}.db`, mainFile()));
    const opened = dump(...UNSAVED_TABLES);
    const [ledger] = await all();
    expect([ledger.object.title, standing(ledger, TODAY).shown.forecast]).toMatchObject([
      'Étude "blå"\n浮世絵',
      { logged: toDose(1400), planned: toDose(4000) },
    ]);
    await install();
    await session.restore(await readBackup(readFileSync(`test/fixtures/format-${version}.mlbackup`)), null, aTask());
    expect(dump(...UNSAVED_TABLES)).toEqual(opened);
  }
});

test('every field has its column, and every column its field', () => {
  for (const { name, columns } of Object.values(STORED)) {
    const held = mainDatabase()
      .prepare(`SELECT name, type = 'JSON_TEXT' AS isList FROM pragma_table_info(?) ORDER BY name`)
      .all(name);
    expect(held).toEqual(
      columns
        .map(column => ({ name: column.name, isList: Number(column.isList) }))
        .sort((a, b) => (a.name < b.name ? -1 : 1)),
    );
  }
});

test('a backup that lacks a column restores with that field’s blank', async () => {
  await collection().run(everything());
  const before = dump(...UNSAVED_TABLES);
  mainDatabase().exec('ALTER TABLE exposure_entries DROP COLUMN service_hours');
  const text = await backupText(collection());
  await install();
  await session.restore(await readBackup(text), null, aTask());
  expect(dump(...UNSAVED_TABLES)).toEqual(before);
});

test('the write path refuses a loss that was not stated, or was stated too small', async () => {
  await collection().run(everything());
  const { changes, stated } = await ACTIONS[2](null, collection().context());
  const before = dump();
  for (const told of [undefined, [{ ...stated[0], dose: stated[0].dose - 1 }]])
    await expect(collection().run(() => ({ summary: 'Deleted', changes, stated: told }))).rejects.toBeInstanceOf(
      UnstatedLoss,
    );
  expect(dump()).toEqual(before);
});

test('a stale change that only adds rows is checked too', async () => {
  await collection().run(adding([aLedger()]));
  const nextYear = editAll((ledger, context) => savePeriod(ledger, null, aPeriod(2028), context));
  const stale = await nextYear(null, collection().context());
  await collection().run(nextYear);
  await expect(collection().run(() => stale)).rejects.toThrow('have changed');
});
