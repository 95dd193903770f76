import { fromIso } from '../../src/domain/day';
import { estimateOf, WEEKLY } from './modelDay';

// What hangs where, at what light, one day at a time. It knows nothing of entries, splits or periods' edges, and shares
// no code with the product but the calendar.

export const FIRST_TODAY = fromIso('2027-01-06');
/** An ongoing display has its days up to here, which no run's clock or plan reaches. */
export const FAR = FIRST_TODAY + 11 * 366;

export const weeklyOf = (light, names = WEEKLY) => Object.fromEntries(names.map(name => [name, light[name]]));
export const firstDay = display => display.days[0].day;
export const lastDay = display => display.days.at(-1).day;
export const runsOn = display => lastDay(display) === FAR;
export const modelEnd = end => (end === null || end > FAR ? FAR : end);
export const dayOf = (display, day) => display.days[day - firstDay(display)];
const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** Days are never changed in place, so a copy for an undo can share them. */
export function copyOf({ objects, rooms }) {
  const copy = display => ({ ...display, days: [...display.days] });
  return {
    rooms: new Map(rooms),
    objects: new Map([...objects].map(([id, object]) => [id, { ...object, displays: object.displays.map(copy) }])),
  };
}

/** Each day that has light, with the display that it belongs to, in date order. */
export function daysOfObject(object, rooms, until) {
  const owners = new Map();
  for (const display of object.displays) {
    for (const each of display.days) {
      if (each.day > until(display)) break;
      if (!(owners.get(each.day)?.each.rank < each.rank)) owners.set(each.day, { display, each });
    }
  }
  return [...owners.values()]
    .sort((a, b) => a.each.day - b.each.day)
    .map(({ display, each }) => {
      const { open, extra, dose } = estimateOf(display, each, rooms.get(display.room));
      const figure = each.logger ?? each.brought;
      const logger = figure === undefined || (open && each.logger * 4 < dose) ? dose : Math.max(figure, extra);
      return { day: each.day, each, display, open, estimate: dose, dose: each.share ?? logger };
    });
}

/** A day that two displays claim goes to the one that is not ongoing. */
function claimed(object, display, start, end, fields) {
  const rivals = object.displays.filter(other => other.id !== display.id && other.days.length);
  return Array.from({ length: Math.max(0, end - start + 1) }, (_, offset) => {
    const day = start + offset;
    const holders = rivals.filter(other => dayOf(other, day));
    const ranks = holders.map(other => dayOf(other, day).rank);
    const losers = holders.filter(runsOn);
    const winners = holders.filter(other => !losers.includes(other)).map(other => dayOf(other, day).rank);
    const rank = !ranks.length ? 0 : winners.length ? Math.max(...winners) + 1 / 1024 : Math.min(...ranks) - 1;
    return { ...fields, day, rank };
  });
}

export function typedDays(object, display, fields, byHand = []) {
  const measured = fields.measuredTotal === null ? undefined : { total: fields.measuredTotal, fresh: true };
  return claimed(object, display, fields.start, modelEnd(fields.end), {
    lux: fields.displayLux,
    readOn: fields.readOn,
    part: fields.part,
    week: weeklyOf(fields),
    logged: fields.status === 'logged',
    byHand,
    measured,
  });
}

let displayIds = 0;

export function addDisplay(object, fields, facts = {}) {
  const display = {
    id: ++displayIds,
    room: null,
    spot: null,
    follows: false,
    opensWith: false,
    takenDown: false,
    days: [],
    readings: [],
  };
  Object.assign(
    display,
    { holidays: facts.room ? [] : fields.holidays, events: facts.room ? [] : fields.extraLight },
    facts,
  );
  display.days = typedDays(object, display, fields);
  object.displays.push(display);
  return display;
}

/** New days get the room's light as it is now, with the object's own level and whatever was edited by hand. */
export function setDates(object, display, start, end, rooms) {
  display.days = display.days.filter(({ day }) => day >= start && day <= end);
  const room = rooms.get(display.room);
  const like = ({ lux, readOn, part, week, byHand }) => ({
    lux,
    part,
    readOn,
    byHand,
    logged: false,
    week: room ? { ...weeklyOf(room), ...weeklyOf(week, byHand) } : week,
  });
  display.days = [
    ...claimed(object, display, start, firstDay(display) - 1, like(display.days[0])),
    ...display.days,
    ...claimed(object, display, lastDay(display) + 1, end, like(display.days.at(-1))),
  ];
  keepOwnReadings(display);
}

export function modelEndOn(object, display, end, rooms) {
  setDates(object, display, firstDay(display), end, rooms);
  Object.assign(display, { takenDown: false, follows: end === FAR && rooms.get(display.room)?.end === null });
}

export function changeDays(display, applies, change) {
  display.days = display.days.map(each => (applies(each) ? { ...each, ...change(each) } : each));
}

export const modelLogUpTo = (display, last) =>
  changeDays(
    display,
    ({ day }) => day <= last,
    () => ({ logged: true }),
  );

const countingOn = (display, day) =>
  display.readings.filter(each => each.day === day && !each.spotCheck).sort((a, b) => b.lux - a.lux)[0];
const isTwin = (a, b) =>
  ['day', 'lux', 'spotCheck'].every(name => a[name] === b[name]) &&
  ['readBy', 'meter'].every(name => !a[name] || !b[name] || a[name] === b[name]);

/** A display has the readings of its own time, and those that its days have their level from. */
export function keepOwnReadings(display, after = -Infinity) {
  const named = new Set(display.days.map(({ readOn }) => readOn));
  display.readings = display.readings.filter(
    ({ day, spotCheck }) => (day > after && day <= lastDay(display)) || (!spotCheck && named.has(day)),
  );
  return display;
}

export function modelRead(display, { day, lux, readBy = null, meter = null, spotCheck = false, applyBack }) {
  const reading = { day, lux, readBy, meter, spotCheck };
  const twin = display.readings.find(each => isTwin(each, reading));
  const isHighest = !spotCheck && lux > (countingOn(display, day)?.lux ?? -1);
  const under = dayOf(display, Math.max(day, firstDay(display))) ?? display.days.at(-1);
  const planned = under.readOn ? countingOn(display, under.readOn).planned : under.lux;
  const kept = twin ? { ...twin, readBy: twin.readBy ?? readBy, meter: twin.meter ?? meter } : { ...reading, planned };
  display.readings = [...display.readings.filter(each => each !== twin), kept];
  if (spotCheck) return;
  const next = Math.min(...display.readings.map(each => (each.day > day && !each.spotCheck ? each.day : Infinity)));
  const applies = each =>
    each.day < day ? (applyBack && !each.logged) || (isHighest && each.readOn === day) : isHighest && each.day < next;
  const level = { lux: countingOn(display, day).lux, readOn: day };
  changeDays(display, applies, () => level);
}

/** Corrects a reading or, with null, removes it. */
export function modelChangeReading(display, mistaken, given) {
  const old = display.readings.find(each => isTwin(each, mistaken));
  const inPlace = given?.day === old.day && given.spotCheck === old.spotCheck;
  display.readings = display.readings.filter(each => each !== old && !(inPlace && isTwin(each, given)));
  if (inPlace) display.readings.push({ ...old, ...given });
  const eve = dayOf(display, old.day - 1);
  const earlier = display.readings.filter(each => !each.spotCheck && each.day < old.day).map(({ day }) => day);
  const levelOn = ({ day }) => {
    if (countingOn(display, old.day)) return { lux: countingOn(display, old.day).lux };
    if (day >= old.day && earlier.length && eve && !eve.readOn) return { lux: eve.lux, readOn: null };
    const before = countingOn(display, Math.max(...earlier.filter(each => each <= day)));
    return before ? { lux: before.lux, readOn: before.day } : { lux: old.planned, readOn: null };
  };
  changeDays(display, ({ readOn }) => !old.spotCheck && readOn === old.day, levelOn);
  if (given && !inPlace) modelRead(display, given);
}

/** What is left of a display is one display for each unbroken run. */
export function modelRemoveDays(object, display, doomed) {
  const [first, last] = [firstDay(display), lastDay(display)];
  const runs = [];
  for (const each of display.days.filter(one => !doomed(one))) {
    if (runs.at(-1)?.at(-1).day === each.day - 1) runs.at(-1).push(each);
    else runs.push([each]);
  }
  const parts = runs.map(days => {
    const [opens, closes] = [days[0].day === first, days.at(-1).day === last];
    const has = day => (opens || day >= days[0].day) && (closes || day <= days.at(-1).day);
    return {
      ...display,
      id: ++displayIds,
      days,
      holidays: display.holidays.filter(has),
      events: display.events.filter(({ day }) => has(day)),
      opensWith: opens && display.opensWith,
      follows: closes && display.follows,
      takenDown: closes && display.takenDown,
    };
  });
  parts.forEach((part, index) => keepOwnReadings(part, index ? lastDay(parts[index - 1]) : -Infinity));
  object.displays.splice(object.displays.indexOf(display), 1, ...parts);
  return parts;
}

export const displaysInRoom = (object, room) => object.displays.filter(display => display.room === room.id);

export function freeFrom(object, room, from) {
  for (const display of displaysInRoom(object, room))
    modelRemoveDays(object, display, ({ day, logged }) => day >= from && !logged);
}

export function leaveRoom(object, room, from) {
  freeFrom(object, room, from);
  for (const display of displaysInRoom(object, room)) {
    const holidays = [...display.holidays, ...room.holidays.filter(day => dayOf(display, day))];
    const events = [...display.events, ...room.extraLight.filter(({ day }) => dayOf(display, day))];
    Object.assign(display, { holidays, events, room: null, spot: null, follows: false, opensWith: false });
  }
}

export function relight(object, before, after, from) {
  const changed = WEEKLY.filter(name => !same(before[name], after[name]));
  for (const display of changed.length ? displaysInRoom(object, before) : []) {
    const relit = ({ week, byHand }) => ({
      week: {
        ...week,
        ...weeklyOf(
          after,
          changed.filter(name => !byHand.includes(name)),
        ),
      },
    });
    changeDays(display, ({ day, logged }) => day >= from && !logged, relit);
  }
}

export function byHandAfter(old, week, room) {
  return room
    ? WEEKLY.filter(name =>
        same(week[name], old.week[name]) ? old.byHand.includes(name) : !same(week[name], room[name]),
      )
    : [];
}

export function followRoom(object, before, after, { movedBy, endsOwnDates }, rooms) {
  const own = displaysInRoom(object, after);
  if (movedBy) {
    const old = own.map(display => display.days.splice(0));
    own.forEach((display, index) => {
      const days = old[index];
      const end = days.at(-1).day === FAR ? FAR : days.at(-1).day + movedBy;
      display.events = display.events.map(event => ({ ...event, day: event.day + movedBy }));
      display.days = claimed(object, display, days[0].day + movedBy, end, {}).map((each, offset) => ({
        ...(days[offset] ?? days.at(-1)),
        ...each,
      }));
    });
  }
  const end = modelEnd(after.end);
  const endsSooner = end < (before.end === null ? FAR : before.end + movedBy);
  for (const display of own) {
    if (endsOwnDates && endsSooner && !display.takenDown && lastDay(display) > end) display.follows = true;
    const start = display.opensWith ? after.start : firstDay(display);
    if (display.follows && end < start) object.displays.splice(object.displays.indexOf(display), 1);
    else setDates(object, display, start, display.follows ? end : lastDay(display), rooms);
  }
}

export function newPart(display, days, holidays, events) {
  return { ...display, id: ++displayIds, days, holidays, events, opensWith: false, follows: false, takenDown: false };
}
