import assert from 'node:assert/strict';
import { dosimeterDates, recordDosimeter } from '../../src/domain/actions/dosimeter';
import { adjustMembers } from '../../src/domain/actions/remedies';
import { facsimileNumber, swapMembers } from '../../src/domain/actions/swap';
import { memberFits, memberOf } from '../../src/domain/planning/checklist';
import { toDose } from '../../src/domain/quantities';
import { finish } from '../../src/domain/work';
import { slowShares, UNIT_LIGHT } from '../oracleDosimeter';
import { anyHanging, hang } from './exhibitionSteps';
import { changeDays, dayOf, displaysInRoom, firstDay, modelEndOn, weeklyOf } from './model';
import { estimateOf } from './modelDay';
import { mustSucceed } from './objectSteps';
import { NotNow } from './world';

// A room's dosimeter, and the checklist's remedies.

const MOST_WITH_FACSIMILES = 8;

function anyFaults(world) {
  const { exhibition, ledgers } = anyHanging(world);
  const faults = ledgers.map(ledger => memberOf(ledger, exhibition, world.today)).filter(each => !memberFits(each));
  const context = { ...world.context(), lightUnit: world.one(['lux', 'fc']) };
  return { exhibition, members: world.some(faults), context };
}

const pastOf = (world, id) =>
  world.checked.get(id).days.flatMap(({ day, dose }) => (day < world.today ? [[day, dose]] : []));

/** The model's twin of the one display that a row changes. */
function changedTwin(world, { before, after }, exhibition) {
  const kept = new Set(after.entries);
  const { displays } = memberOf(before, exhibition, world.today);
  return world.twinOf(
    before,
    displays.find(({ entries }) => entries.some(entry => !kept.has(entry))),
  );
}

/** No day before today changes, and whatever the plan does not name then fits, by the model's own count. */
async function commitRemedy(world, plan, exhibition, applyToModel) {
  if (!plan.changes.length) throw plan.rows[0].refusal;
  const held = plan.rows.flatMap(({ before }) => before?.object.id ?? []);
  const pasts = held.map(id => pastOf(world, id));
  await mustSucceed(() => world.commit(plan, applyToModel));
  assert.deepEqual(
    held.map(id => pastOf(world, id)),
    pasts,
  );
  for (const { after } of plan.rows.filter(({ refusal, leftOut }) => !refusal && !leftOut.length)) {
    const { over, unbudgeted } = world.checked.get(after.object.id).figures;
    for (const display of displaysInRoom(world.objectOf(after), exhibition))
      if (display.days.some(({ logged }) => !logged))
        assert.ok(!over.has(display) && !unbudgeted.has(display), 'it does not fit after its remedy');
  }
}

const adjust = how => async world => {
  const { exhibition, members, context } = anyFaults(world);
  const plan = finish(adjustMembers(how, members, exhibition, context));
  const done = plan.rows.filter(({ refusal }) => !refusal).map(row => [row, changedTwin(world, row, exhibition)]);
  await commitRemedy(world, plan, exhibition, () => {
    for (const [{ after }, display] of done) {
      const value = plan.values.get(after.object.id);
      if (how === 'end') modelEndOn(world.objectOf(after), display, value, world.model.rooms);
      else
        changeDays(
          display,
          ({ day, lux, logged, measured }) => day >= world.today && lux > value && !logged && !measured,
          () => ({ lux: value, readOn: null }),
        );
    }
  });
};

export const roomSteps = {
  async dosimeter(world) {
    const hanging = anyHanging(world);
    const room = world.model.rooms.get(hanging.exhibition.id);
    const offered = dosimeterDates(hanging, world.today);
    const isDefault = offered.start !== null && world.chance(50);
    const start = world.dayNear(200, 0);
    const dates = isDefault ? offered : { start, end: Math.min(world.today, start + world.int(0, 150)) };
    const someIds = () => world.some(hanging.ledgers).map(({ object }) => object.id);
    const request = {
      ...dates,
      total: toDose(world.int(0, 40_000)) + world.int(0, 9),
      objectIds: isDefault || world.chance(60) ? null : someIds(),
      replacedIds: world.chance(50) ? [] : someIds(),
    };
    const week = { ...weeklyOf(room), ...UNIT_LIGHT };
    const shares = slowShares(
      dates,
      request.total,
      day => estimateOf({ holidays: room.holidays, events: [] }, { day, lux: 1, week }).dose,
    );
    const take = () =>
      world.commit(finish(recordDosimeter(hanging, request, world.context())), () => {
        for (const { object } of hanging.ledgers.filter(each => request.objectIds?.includes(each.object.id) ?? true)) {
          const up = world.checked.get(object.id).days.filter(at => at.display.room === room.id && shares.has(at.day));
          const hasOwn = ({ each, open, estimate }) =>
            each.measured ||
            (each.logger === undefined ? each.brought !== undefined : !(open && each.logger * 4 < estimate));
          const taken = up.filter(at => request.replacedIds.includes(object.id) || !hasOwn(at));
          const set = (some, change) =>
            displaysInRoom(world.model.objects.get(object.id), room).forEach(display => {
              const days = new Set(some.flatMap(at => (at.display.id === display.id ? at.day : [])));
              changeDays(display, ({ day }) => days.has(day), change);
            });
          // The shares are checked as a sum: within an entry a total follows the object's own estimate.
          const measured = {};
          set(up, () => ({ logged: true }));
          set(taken, ({ day }) => ({ measured, share: shares.get(day) }));
        }
      });
    await (isDefault ? mustSucceed(take) : take());
  },
  endToFit: adjust('end'),
  dimToFit: adjust('dim'),
  async swap(world) {
    const { exhibition, members, context } = anyFaults(world);
    const facsimiles = world.chance(50);
    if (facsimiles && world.ledgers.length >= MOST_WITH_FACSIMILES) throw new NotNow();
    const others = facsimiles
      ? await world.collection.queries.ledgersByNumber(members.map(({ ledger }) => facsimileNumber(ledger.object)))
      : world.some(world.ledgers);
    const plan = finish(swapMembers({ members, facsimiles, others }, exhibition, context));
    // The screen asks for the allowance, and saves nothing until it has one.
    for (const { refusal } of plan.rows) if (refusal?.field === 'allowance') throw refusal;
    const twins = plan.swaps.map(({ down }) =>
      changedTwin(
        world,
        plan.rows.find(({ after }) => after.object.id === down.id),
        exhibition,
      ),
    );
    await commitRemedy(world, plan, exhibition, () => {
      const { objects, rooms } = world.model;
      plan.swaps.forEach(({ down, up, day, stay }, index) => {
        const [object, display] = [objects.get(down.id), twins[index]];
        const { lux } = dayOf(display, day);
        if (day > firstDay(display)) modelEndOn(object, display, day - 1, rooms);
        else object.displays.splice(object.displays.indexOf(display), 1);
        if (!objects.has(up.id)) objects.set(up.id, { displays: [] });
        hang(objects.get(up.id), exhibition, { ...stay, lux, spot: display.spot });
      });
    });
  },
};
