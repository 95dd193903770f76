import assert from 'node:assert/strict';
import { isIncomplete } from '../../src/domain/actions/bulk';
import {
  addObjects,
  createExhibition,
  readingRound,
  removeObjects,
  reviseExhibition,
} from '../../src/domain/actions/exhibitions';
import {
  dueForPeriods,
  exhibitionStepDefaults,
  offeredExhibitionSteps,
  planExhibitionStep,
} from '../../src/domain/actions/exhibitionSteps';
import { planRotation } from '../../src/domain/actions/rotation';
import { defaultStart } from '../../src/domain/actions/stay';
import { toDose } from '../../src/domain/quantities';
import { displaysIn } from '../../src/domain/records/display';
import { finish } from '../../src/domain/work';
import { device } from '../collection';
import { anyLux, anyWeek, ROOM_EVENT_LUX, roomClosure } from './light';
import {
  addDisplay,
  displaysInRoom,
  firstDay,
  followRoom,
  freeFrom,
  lastDay,
  leaveRoom,
  modelEnd,
  modelLogUpTo,
  modelRead,
  relight,
} from './model';
import { endOngoingBefore, mustSucceed } from './objectSteps';
import { NotNow } from './world';

// What a user does to an exhibition. The model does all that was asked, except for what the plan names as left out.

export function anyHanging(world) {
  const exhibition = world.one(world.collection.library.exhibitions);
  return { exhibition, ledgers: world.ledgers.filter(ledger => displaysIn(ledger, exhibition).length) };
}

const doneRows = (world, { rows }) =>
  rows.filter(({ refusal }) => !refusal).map(row => ({ ...row, object: world.objectOf(row.after) }));

function revise(world, plan, before, changed, { endsOwnDates, onlyFromToday }) {
  const { model, today } = world;
  const after = { ...before, ...changed };
  const isApart = modelEnd(after.end) < before.start || after.start > modelEnd(before.end);
  const moves = (after.end === null || after.end !== before.end) && (before.start > today || isApart);
  assert.equal(doneRows(world, plan).length, plan.rows.length, 'an object did not get the room’s light');
  model.rooms.set(after.id, after);
  for (const { object, leftOut } of doneRows(world, plan)) {
    relight(object, before, after, onlyFromToday ? today : -Infinity);
    if (!leftOut.some(text => text.startsWith('It keeps its dates')))
      followRoom(object, before, after, { movedBy: moves ? after.start - before.start : 0, endsOwnDates }, model.rooms);
  }
}

export function hang(object, exhibition, { start, end, lux, spot }) {
  const dates = { start: start ?? exhibition.start, end: modelEnd(end ?? exhibition.end) };
  const fields = { ...exhibition, ...dates, displayLux: lux, readOn: null, measuredTotal: null };
  addDisplay(object, fields, { room: exhibition.id, spot, follows: end === null, opensWith: start === null });
}

function changesOfStep(step, exhibition, { day, lastDay: until, lux, hours }) {
  const closed = Array.from({ length: (until ?? day) - day + 1 }, (_, offset) => day + offset);
  const days = day - exhibition.start;
  return {
    extend: { end: day },
    closeEarly: { end: day },
    postpone: {
      start: day,
      end: exhibition.end && exhibition.end + days,
      extraLight: exhibition.extraLight.map(each => ({ ...each, day: each.day + days })),
    },
    closure: { holidays: [...new Set([...exhibition.holidays, ...closed])] },
    event: { extraLight: [...exhibition.extraLight, { day, lux, hours }] },
  }[step];
}

export const exhibitionSteps = {
  async newExhibition(world) {
    if (world.model.rooms.size >= 2) throw new NotNow();
    const start = world.dayNear(200, 150);
    const end = world.chance(40) ? null : Math.max(start, world.dayNear(0, 300));
    const fields = { name: 'Prints', place: null, start, end, ...anyWeek(world), holidays: [], extraLight: [] };
    const id = device.newId();
    await mustSucceed(() =>
      world.commit(createExhibition(id, fields, world.context()), () => world.model.rooms.set(id, { ...fields, id })),
    );
  },
  async editExhibition(world) {
    const hanging = anyHanging(world);
    const { exhibition } = hanging;
    const start = exhibition.start + world.int(-60, 150);
    const changed = world.one([
      anyWeek(world),
      { displayHours: 1000, backgroundLux: 500 },
      { seasons: anyWeek(world).seasons },
      { start },
      { start, end: start + world.int(10, 200) },
      { end: null },
      { holidays: exhibition.holidays.slice(1), extraLight: exhibition.extraLight.slice(1) },
    ]);
    if (start > world.today + 600) throw new NotNow();
    const choices = { changed, endsOwnDates: world.chance(50), onlyFromToday: world.chance(50) };
    const plan = finish(reviseExhibition('Saved', hanging, choices, world.context()));
    await world.commit(plan, () => revise(world, plan, world.model.rooms.get(exhibition.id), changed, choices));
  },
  async addObjects(world) {
    const hanging = anyHanging(world);
    const { exhibition } = hanging;
    const own = world.chance(30);
    const start = own ? world.dayNear(100, 200) : defaultStart(exhibition, world.today);
    const end = own && world.chance(60) ? start + world.int(0, 60) : null;
    const request = { start, end, spot: world.chance(25) ? 'Wall' : null, endsOngoing: world.chance(80) };
    const objects = world.some(world.ledgers).map(ledger => ({ ledger, lux: anyLux(world), isNew: false }));
    const plan = finish(addObjects(hanging, { ...request, objects, namesakes: [] }, world.context()));
    if (!plan.changes.length) throw plan.rows[0].refusal;
    await world.commit(plan, () => {
      for (const { object, before } of doneRows(world, plan)) {
        if (request.endsOngoing) endOngoingBefore(world, object, start ?? exhibition.start);
        hang(object, exhibition, { ...request, lux: objects.find(({ ledger }) => ledger === before).lux });
      }
    });
  },
  async removeObjects(world) {
    const { exhibition, ledgers } = anyHanging(world);
    const keepsPast = world.chance(70);
    const chosen = world.some(ledgers);
    const plan = finish(removeObjects({ exhibition, ledgers: chosen }, keepsPast, world.context()));
    const from = keepsPast ? world.today + 1 : -Infinity;
    await mustSucceed(() =>
      world.commit(plan, () => chosen.forEach(ledger => leaveRoom(world.objectOf(ledger), exhibition, from))),
    );
  },
  async readingRound(world) {
    const { exhibition, ledgers } = anyHanging(world);
    const reading = {
      day: world.chance(60) ? world.today : world.dayNear(100, 5),
      readBy: 'AB',
      meter: null,
      applyBack: world.chance(20),
    };
    const levels = world.some(ledgers).map(ledger => ({ ledger, lux: anyLux(world) }));
    await world.commit(readingRound(exhibition, levels, reading, world.context()), () => {
      for (const { ledger, lux } of levels) {
        const displays = displaysInRoom(world.objectOf(ledger), exhibition).sort((a, b) => firstDay(a) - firstDay(b));
        modelRead(
          displays.find(each => lastDay(each) >= reading.day),
          { ...reading, lux },
        );
      }
    });
  },
  async rotation(world) {
    const hanging = anyHanging(world);
    const { exhibition } = hanging;
    const start = Math.max(exhibition.start, world.chance(70) ? world.today + 1 : world.dayNear(60, 60));
    const end = exhibition.end ?? start + world.int(20, 200);
    if (end < start) throw new NotNow();
    const objects = world.some(world.ledgers).map(ledger => ({ ledger, lux: 5000 }));
    const plan = planRotation(
      hanging,
      { start, end, spot: 'Wall', changeover: world.int(0, 6), objects },
      world.context(),
    );
    // The screen asks for the allowance, and saves nothing until it has one.
    for (const { refusal } of plan.rows) if (refusal?.field === 'allowance') throw refusal;
    await mustSucceed(() =>
      world.commit(plan, () => {
        for (const { object } of doneRows(world, plan)) freeFrom(object, exhibition, start);
        for (const stay of plan.stays) {
          const dates = {
            start: stay.start === exhibition.start ? null : stay.start,
            end: stay.end === exhibition.end ? null : stay.end,
          };
          hang(world.objectOf(stay.ledger), exhibition, { ...dates, lux: 5000, spot: 'Wall' });
        }
      }),
    );
    for (const stay of plan.stays) {
      const { figures, days } = world.checked.get(stay.ledger.object.id);
      const { display } = days.find(({ day }) => day === stay.start);
      assert.ok(!figures.over.has(display) && !figures.unbudgeted.has(display), 'a stay of a rotation does not fit');
    }
  },
  async exhibitionStep(world) {
    const hanging = anyHanging(world);
    const { model, today } = world;
    const room = model.rooms.get(hanging.exhibition.id);
    const step = world.one(
      offeredExhibitionSteps(hanging, today).filter(each => each !== 'delete' || world.chance(30)),
    );
    const defaults = exhibitionStepDefaults(step, hanging, today);
    const day =
      step === 'event' && room.extraLight.length && world.chance(30) ? room.extraLight[0].day : world.dayNear(120, 300);
    const isDefault = step === 'renew' || step === 'delete' || (step === 'log' && world.chance(60));
    const values = isDefault
      ? defaults
      : {
          ...defaults,
          ...(step === 'closure' ? roomClosure(world, day) : { day }),
          lux: ROOM_EVENT_LUX,
          hours: 200,
          endsOwnDates: world.chance(50),
        };
    const context = { ...world.context(), ...(step === 'renew' && { allowance: toDose(150_000) }) };
    const take = async () => {
      const plan = finish(planExhibitionStep(step, hanging, values, context));
      if (isDefault) assert.ok(plan.changes.length && !plan.rows.some(isIncomplete), `${step} does nothing`);
      const objects = hanging.ledgers.map(ledger => world.objectOf(ledger));
      await world.commit(plan, () => {
        const changed = changesOfStep(step, room, values);
        if (changed) revise(world, plan, room, changed, values);
        if (step === 'log')
          objects.flatMap(object => displaysInRoom(object, room)).forEach(each => modelLogUpTo(each, values.day));
        if (step === 'delete') objects.forEach(object => leaveRoom(object, room, today + 1));
        if (step === 'delete') model.rooms.delete(room.id);
      });
      if (step === 'renew') assert.deepEqual(dueForPeriods({ ...hanging, ledgers: world.ledgers }, today), []);
    };
    await (isDefault ? mustSucceed(take) : take());
  },
};
