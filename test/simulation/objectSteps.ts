import assert from 'node:assert/strict';
import { deletePeriod } from '../../src/domain/actions/deletePeriod';
import { offeredSteps, planDisplayStep, stepDefaults } from '../../src/domain/actions/displaySteps';
import { AS_TYPED, saveEntry } from '../../src/domain/actions/entries';
import { ledgerChanges, replaceEntries } from '../../src/domain/actions/ledgerEdit';
import { assignPolicy, deletePolicy, savePolicy } from '../../src/domain/actions/library';
import { importLogger, removeImportedLoggerDays, unlinkLogger } from '../../src/domain/actions/loggers';
import { newLedger } from '../../src/domain/actions/objects';
import { renewPeriods, savePeriod, withPeriodsFor } from '../../src/domain/actions/periods';
import { answersFor, proposalOf } from '../../src/domain/actions/proposal';
import { deleteEntries } from '../../src/domain/actions/running';
import { addMonths, contains, isOngoing, NO_END } from '../../src/domain/day';
import { measure } from '../../src/domain/dose/loggerDays';
import { packReadings } from '../../src/domain/dose/readings';
import { runOf, wholeOf } from '../../src/domain/dose/split';
import { fitOf } from '../../src/domain/limits/fit';
import { unbudgetedDays } from '../../src/domain/limits/outlook';
import { nextPeriods, periodsNeeded } from '../../src/domain/planning/periodDrafts';
import { toDose } from '../../src/domain/quantities';
import { attempt, Refusal, sameValue } from '../../src/domain/records/changes';
import { displaysOf } from '../../src/domain/records/display';
import { moved } from '../../src/domain/records/entry';
import { namesOf, pick } from '../../src/domain/records/field';
import { BLANK_POLICY, ENTRY_FIELDS } from '../../src/domain/records/records';
import { finish } from '../../src/domain/work';
import { daysOf } from '../oracle';
import { anyEntry, anyLux, isOwnDay, ROOM_EVENT_LUX } from './light';
import {
  addDisplay,
  byHandAfter,
  changeDays,
  dayOf,
  FAR,
  firstDay,
  keepOwnReadings,
  lastDay,
  modelEnd,
  modelEndOn,
  modelLogUpTo,
  modelRead,
  modelRemoveDays,
  newPart,
  runsOn,
  typedDays,
} from './model';
import { NotNow } from './world';

// What a user does to one object. Each step calls what its screen calls, and says what that means in days.

const MOST_OBJECTS = 4;
const POLICIES = [
  { maxLux: 5000, rollingYears: 1, rollingDose: toDose(40_000) },
  { restDays: 30, periodAllowance: toDose(150_000), periodMonths: 12 },
  { rollingYears: 2, rollingDays: 200, lifetimeDose: toDose(300_000) },
  { periodAllowance: toDose(60_000), periodMonths: 6 },
];

export function anyDisplayOf(world) {
  const ledger = world.one(world.ledgers.filter(({ entries }) => entries.length));
  const display = world.one(displaysOf(ledger));
  return { ledger, display, object: world.objectOf(ledger), twin: world.twinOf(ledger, display) };
}

/** The ongoing display that is ended to make room is the last to have gone up. */
export function endOngoingBefore(world, object, start, except) {
  const canEnd = each =>
    each !== except &&
    runsOn(each) &&
    firstDay(each) < start &&
    !each.days.some(({ day, logged, measured }) => day >= start && (logged || measured));
  const ongoing = object.displays
    .filter(canEnd)
    .sort((a, b) => firstDay(a) - firstDay(b))
    .at(-1);
  if (ongoing) modelEndOn(object, ongoing, start - 1, world.model.rooms);
}

function relightFromToday(world, display, { fields, fromToday }) {
  const { displayLux, displayHours } = fromToday;
  changeDays(
    display,
    ({ day, measured }) =>
      day >= Math.max(world.today, fields.start) &&
      day <= fields.end &&
      !measured &&
      (displayLux ?? displayHours) !== undefined,
    each => {
      const week = { ...each.week, displayHours: displayHours ?? each.week.displayHours };
      return { ...(displayLux !== undefined && { lux: displayLux, readOn: null }), week };
    },
  );
}

/** Now and then the user takes one of the answers of "What fits?". The plan must then fit. */
function withAnswer(world, ledger, request, context) {
  if (!world.chance(25)) return { request, promised: false };
  const { fields } = request;
  const [name, { value }] = world.one(
    Object.entries(answersFor(proposalOf(ledger, request, context), world.one(['lux', 'fc']))),
  );
  if (
    value === null ||
    (name.endsWith('Start') && value > world.today + 700) ||
    (name === 'latestEnd' && value > world.today + 900)
  )
    return { request, promised: false };
  const light = { highestLux: { displayLux: value }, mostHours: { displayHours: value } }[name];
  const typed = { latestEnd: { end: value }, earliestStart: moved(fields, value - fields.start) }[name];
  const changes =
    light && fields.start < world.today ? { fromToday: light } : { fields: { ...fields, ...light, ...typed } };
  return { request: { ...request, ...changes }, promised: !name.endsWith('Start') || !ledger.entries.some(isOngoing) };
}

function checkFits(after, day, today) {
  const display = displaysOf(after)
    .filter(each => contains(each, day))
    .at(-1);
  assert.deepEqual(fitOf(after, [display], today).obstacles, [], 'an answer does not fit');
}

export const objectSteps = {
  async addObject(world) {
    if (world.ledgers.length >= MOST_OBJECTS) throw new NotNow();
    const policy = world.one([null, null, ...world.collection.library.policies]);
    const context = world.context();
    let ledger = newLedger(
      { accessionNo: `P.${world.ids}`, title: 'Print', location: null, notes: null },
      policy,
      context,
    );
    if (world.chance(70))
      ledger = withPeriodsFor(ledger, { start: world.today, end: world.today }, context.allowance, context);
    await world.commit({ summary: 'Added', changes: ledgerChanges(null, ledger) }, () =>
      world.model.objects.set(ledger.object.id, { displays: [] }),
    );
  },
  async deleteObject(world) {
    const ledger = world.one(world.ledgers);
    await world.edit(
      ledger,
      () => null,
      () => world.model.objects.delete(ledger.object.id),
    );
  },
  async savePolicy(world) {
    const { policies } = world.collection.library;
    const old = policies.length > 2 ? world.one(policies) : null;
    const fields = { ...BLANK_POLICY, name: old?.name ?? `Policy ${world.ids}`, ...world.one(POLICIES) };
    await world.commit(savePolicy(policies, old?.id ?? null, fields, world.context()));
  },
  async assignPolicy(world) {
    const policy = world.one([null, ...world.collection.library.policies]);
    const objects = world.some(world.ledgers).map(({ object }) => object);
    await world.commit({ summary: 'Assigned', changes: assignPolicy(objects, policy?.id ?? null, world.context()) });
  },
  async deletePolicy(world) {
    const policy = world.one(world.collection.library.policies);
    const holders = world.ledgers.map(({ object }) => object).filter(({ policyId }) => policyId === policy.id);
    await world.commit(deletePolicy(policy, holders, world.context()));
  },
  async addOfferedPeriod(world) {
    const ledger = world.one(world.ledgers);
    const days = unbudgetedDays(ledger, world.today);
    const [offered] = days
      ? periodsNeeded(ledger, { start: days.start, end: days.start })
      : nextPeriods(ledger, world.today);
    if (offered.end > world.today + 1000) throw new NotNow();
    const fields = {
      ...offered,
      allowance: offered.allowance ?? toDose(50_000),
      prior: world.one([0, 0, toDose(3000)]),
    };
    await mustSucceed(() => world.edit(ledger, held => savePeriod(held, null, fields, world.context())));
  },
  async editPeriod(world) {
    const ledger = world.one(world.ledgers);
    const period = world.one(ledger.periods);
    const changes = world.one([
      { start: period.start + world.int(-90, 60) },
      { end: period.end + world.int(-90, 120) },
      { prior: toDose(world.int(0, 5000)) },
      { priorCarriedOver: !period.priorCarriedOver },
      { allowance: toDose(world.int(1000, 200_000)), label: 'Renamed' },
    ]);
    await world.edit(ledger, held => savePeriod(held, period.id, { ...period, ...changes }, world.context()));
  },
  async deletePeriod(world) {
    const ledger = world.one(world.ledgers);
    const period = world.one(ledger.periods);
    const withDays = world.chance(40);
    const object = world.objectOf(ledger);
    const remove = () =>
      withDays &&
      [...object.displays].forEach(each => modelRemoveDays(object, each, ({ day }) => contains(period, day)));
    await mustSucceed(() =>
      world.edit(ledger, held => deletePeriod(held, period.id, withDays, world.context()), remove),
    );
  },
  async nextPeriods(world) {
    const { queries } = world.collection;
    const ledgers = await queries.ledgers(await queries.idsWithLastPeriodEndingBy(addMonths(world.today, 2)));
    const plan = finish(renewPeriods(ledgers, { allowance: toDose(20_000), approvedBy: null }, world.context()));
    for (const { after } of plan.rows) assert.ok(after.periods.at(-1).end >= world.today, 'renewed into the past');
    await mustSucceed(() => world.commit(plan));
  },
  async addEntry(world) {
    const ledger = world.one(world.ledgers);
    const object = world.objectOf(ledger);
    const context = world.context();
    const typed = {
      ...AS_TYPED,
      fields: anyEntry(world),
      endsOngoing: world.chance(75),
      addsPeriods: world.chance(85),
    };
    const { request, promised } = withAnswer(world, ledger, typed, context);
    const { fields } = request;
    const after = attempt(() => saveEntry(ledger, request, context));
    if (after instanceof Refusal) {
      assert.ok(
        object.displays.some(each => firstDay(each) <= fields.end && lastDay(each) >= fields.start),
        after.message,
      );
      throw after;
    }
    if (promised) checkFits(after, fields.start, world.today);
    await world.edit(
      ledger,
      () => after,
      () => {
        if (request.endsOngoing) endOngoingBefore(world, object, fields.start);
        relightFromToday(world, addDisplay(object, fields), request);
      },
    );
  },
  async editEntry(world) {
    const { ledger, display, object, twin } = anyDisplayOf(world);
    const entry = world.one(display.entries);
    const old = pick(wholeOf(runOf(ledger, entry)), namesOf(ENTRY_FIELDS));
    const changes = world.one([
      { end: Math.max(old.start, world.dayNear(100, 300)) },
      { end: NO_END },
      { start: Math.min(old.end, old.start + world.int(-20, 20)) },
      { displayLux: anyLux(world), readOn: null },
      { displayHours: 400 },
      { backgroundLux: 200 },
      { status: old.status === 'logged' ? 'planned' : 'logged' },
      { measuredTotal: old.measuredTotal === null ? world.int(0, 9000_0000) : null },
      { note: 'Checked' },
    ]);
    const context = world.context();
    const typed = { ...AS_TYPED, entryId: entry.id, fields: { ...old, ...changes }, keepsLater: world.chance(30) };
    const { request, promised } = display.exhibitionId ? { request: typed } : withAnswer(world, ledger, typed, context);
    const { fields } = request;
    const after = saveEntry(ledger, request, context);
    if (promised) checkFits(after, fields.start, world.today);
    await world.edit(
      ledger,
      () => after,
      () => {
        endOngoingBefore(world, object, fields.start, twin);
        if (!Object.keys(request.fromToday).length && sameValue(fields, old)) return;
        replaceRun(world, object, twin, old, request);
      },
    );
  },
  async deleteEntry(world) {
    const { ledger, display, object, twin } = anyDisplayOf(world);
    const entries = world.chance(50) ? display.entries : runOf(ledger, world.one(display.entries));
    const days = wholeOf(entries);
    await mustSucceed(() =>
      world.edit(
        ledger,
        held => deleteEntries(held, entries, world.context()),
        () => modelRemoveDays(object, twin, ({ day }) => contains(days, day)),
      ),
    );
  },
  async displayStep(world) {
    const { ledger, display, object, twin } = anyDisplayOf(world);
    const { today, model } = world;
    const step = world.one(offeredSteps(ledger, display, today));
    const defaults = { ...stepDefaults(step, ledger, display, today), lux: anyLux(world) };
    const keepsDefaults = defaults.day !== null && (world.chance(50) || step === 'log' || step === 'takeDownToday');
    const day = step === 'extend' && world.chance(30) ? NO_END : world.dayNear(200, 300);
    const values = keepsDefaults
      ? defaults
      : { ...defaults, day, applyBack: world.chance(30), spotCheck: world.chance(20), leavesSpot: world.chance(50) };
    const take = async () => {
      const plan = planDisplayStep(
        step,
        { ledger, displayId: display.id, neighbours: world.ledgers },
        values,
        world.context(),
      );
      await world.commit(plan, () => {
        if (step === 'reading') return modelRead(twin, values);
        if (step !== 'log') modelEndOn(object, twin, modelEnd(values.day), model.rooms);
        if (step === 'log' || step.startsWith('takeDown')) modelLogUpTo(twin, values.day);
        if (step.startsWith('takeDown')) twin.takenDown = true;
        if (/gives up that spot/.test(plan.rows[0].leftOut)) twin.spot = null;
      });
    };
    await (keepsDefaults ? mustSucceed(take) : take());
  },
  async importLogger(world) {
    const { ledger, display, object, twin } = anyDisplayOf(world);
    const last = Math.min(display.end, world.today - 1);
    if (ledger.loggerImports.length || last < display.start) throw new NotNow();
    const first = world.int(display.start, last);
    const days = daysOf({ start: first, end: Math.min(last, first + 5) });
    const lux = world.one([1, 10, 40]);
    const times = Float64Array.from(
      days.flatMap(day => daysOf({ start: 0, end: 23 }).map(hour => day * 86_400 + hour * 3600)),
    );
    const readings = { times, lux: times.map(() => lux), secondPass: [] };
    const file = { fileName: 'case.csv', column: 'Lux', readings: packReadings(readings) };
    await world.commit(
      importLogger([{ ledger, entries: display.entries }], file, measure(readings).days, world.context()),
      () => {
        object.logger = new Map(days.map(day => [day, toDose(lux * 24)]));
        changeDays(
          twin,
          ({ day }) => object.logger.has(day),
          () => ({ logger: toDose(lux * 24) }),
        );
      },
    );
  },
  /** As a table's “Logger days” leave them. */
  async bringLoggerDays(world) {
    const ledger = world.one(world.ledgers);
    const entry = world.one(ledger.entries.filter(({ start }) => start < world.today));
    const object = world.objectOf(ledger);
    if (object.brought) throw new NotNow();
    const twin = world.twinOf(
      ledger,
      displaysOf(ledger).find(({ id }) => id === entry.displayId),
    );
    const days = daysOf({ start: entry.start, end: Math.min(entry.end, world.today - 1, entry.start + 5) });
    const dose = toDose(world.one([20, 2000]));
    const importedLoggerDays = days.map(day => ({ day, dose }));
    await world.edit(
      ledger,
      held => replaceEntries(held, [entry], each => ({ ...each, importedLoggerDays }), world.context()),
      () => {
        object.brought = new Map(days.map(day => [day, dose]));
        changeDays(
          twin,
          ({ day }) => object.brought.has(day),
          () => ({ brought: dose }),
        );
      },
    );
  },
  async removeLoggerDays(world) {
    const ledger = world.one(world.ledgers.filter(each => world.objectOf(each).brought));
    const object = world.objectOf(ledger);
    await world.edit(
      ledger,
      held => held.entries.reduce((each, { id }) => removeImportedLoggerDays(each, id, world.context()), held),
      () => {
        object.brought = undefined;
        for (const each of object.displays)
          changeDays(
            each,
            ({ brought }) => brought !== undefined,
            () => ({ brought: undefined }),
          );
      },
    );
  },
  async removeLogger(world) {
    const ledger = world.one(world.ledgers);
    const { id } = world.one(ledger.loggerImports);
    const object = world.objectOf(ledger);
    await world.edit(
      ledger,
      held => unlinkLogger(held, id, world.context()),
      () => {
        object.logger = undefined;
        for (const each of object.displays)
          changeDays(
            each,
            ({ logger }) => logger !== undefined,
            () => ({ logger: undefined }),
          );
      },
    );
  },
};

/** The form's days take the place of the edited ones. What no longer touches them is a display of its own. */
function replaceRun(world, object, twin, old, request) {
  const { fields, keepsLater } = request;
  const room = world.model.rooms.get(twin.room);
  const [first, last] = [firstDay(twin), lastDay(twin)];
  const end = modelEnd(fields.end);
  const was = dayOf(twin, old.start);
  const oldDays = twin.days;
  const parts = modelRemoveDays(
    object,
    twin,
    ({ day }) => day >= old.start && (day <= old.end || (fields.end < old.end && !keepsLater)),
  );
  const holidays = room ? fields.holidays.filter(isOwnDay) : fields.holidays;
  const typed = newPart(
    twin,
    [],
    holidays,
    fields.extraLight.filter(({ lux }) => !room || lux !== ROOM_EVENT_LUX),
  );
  typed.days = typedDays(object, typed, fields).map(each => ({
    ...each,
    logger: oldDays[each.day - first]?.logger,
    brought: oldDays[each.day - first]?.brought,
  }));
  relightFromToday(world, typed, request);
  changeDays(
    typed,
    () => true,
    ({ week }) => ({ byHand: byHandAfter(was, week, room) }),
  );
  const touching = parts.filter(part => lastDay(part) === fields.start - 1 || firstDay(part) === end + 1);
  const whole = [...touching, typed].sort((a, b) => firstDay(a) - firstDay(b));
  const all = name => whole.flatMap(part => part[name]);
  const joined = newPart(twin, all('days'), all('holidays'), all('events'));
  joined.opensWith = firstDay(joined) === first && twin.opensWith;
  object.displays = [...object.displays.filter(each => !touching.includes(each)), joined];
  const pieces = [...parts.filter(part => !touching.includes(part)), joined].sort((a, b) => lastDay(a) - lastDay(b));
  pieces.forEach((piece, index) => {
    piece.readings = twin.readings;
    keepOwnReadings(piece, index ? lastDay(pieces[index - 1]) : -Infinity);
  });
  const closing = pieces.at(-1);
  const keepsEnd = lastDay(closing) === last;
  closing.follows = keepsEnd ? twin.follows : lastDay(closing) === FAR && room?.end === null;
  closing.takenDown = keepsEnd && twin.takenDown && !(old.status === 'logged' && fields.status === 'planned');
}

/** For a step that a screen offers, with the values that it starts from. */
export async function mustSucceed(step) {
  try {
    return await step();
  } catch (error) {
    if (error instanceof Refusal) assert.fail(`An offered step was refused: ${error.message}`);
    throw error;
  }
}
