import { type DateRange, type Day, onwardsFrom, upTo } from '../day';
import { withRoomDays } from '../records/datedLight';
import { datedDetails } from '../records/entry';
import { pick } from '../records/field';
import { WEEKLY_FIELDS } from '../records/light';
import type { Entry, Exhibition } from '../records/records';

/** The light of days that are added to a display. */

/** In an exhibition they get the room's light as it is now, with the object's own level and what was edited by hand. */
function daysLike(model: Entry, days: DateRange, reach: DateRange, room: Exhibition | undefined): Entry {
  const light =
    room &&
    pick(
      room,
      WEEKLY_FIELDS.filter(name => !model.editedByHand.includes(name)),
    );
  const planned = { status: 'planned', loggedAt: null, measuredTotal: null, periodId: null } as const;
  return withRoomDays({ ...model, ...datedDetails(model, reach), ...light, ...planned, ...days }, room, days);
}

export function daysAfter(last: Entry, end: Day, room: Exhibition | undefined): Entry {
  return daysLike(last, { start: last.end + 1, end }, onwardsFrom(last.end + 1), room);
}

export function daysBefore(first: Entry, start: Day, room: Exhibition | undefined): Entry {
  return daysLike(first, { start, end: first.start - 1 }, upTo(first.start - 1), room);
}
