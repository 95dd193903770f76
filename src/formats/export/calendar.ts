import { createEvents, type DateArray, type EventAttributes } from 'ics';
import { calendarDate, type Day, isOngoing } from '../../domain/day';
import type { Member } from '../../domain/planning/checklist';
import type { Exhibition } from '../../domain/records/records';
import type { Timestamp } from '../../domain/records/values';

const SEQUENCE_EPOCH = Date.UTC(2025, 0, 1);

function dateArray(day: Day): DateArray {
  const { year, month, dayOfMonth } = calendarDate(day);
  return [year, month, dayOfMonth];
}

function nameOf({ ledger: { object } }: Member): string {
  return `${object.accessionNo} ${object.title}`;
}

/**
 * Installs, changeovers and take-downs as all-day events. An event's id names what happens and not when, and its sequence
 * rises with the time of export, so a calendar moves it when the file is imported again.
 */
export function calendarFile(exhibition: Exhibition, members: readonly Member[], now: Timestamp): string {
  const events: EventAttributes[] = [];
  const plain = (text: string): string => text.replace(/\p{Cc}+/gu, ' ');
  const add = (key: string, day: Day, title: string, lines: readonly string[]): void => {
    events.push({
      uid: `${exhibition.id}-${key}@museum-light`,
      sequence: Math.max(0, Math.floor((Date.parse(now) - SEQUENCE_EPOCH) / 1000)),
      title: plain(title),
      description: lines.map(plain).join('\n'),
      location: plain(exhibition.place ?? ''),
      start: dateArray(day),
      end: dateArray(day + 1),
      transp: 'TRANSPARENT',
    });
  };

  const stays = members.flatMap(member =>
    member.displays.map((display, index) => ({ ...display, member, key: `${member.ledger.object.id}-${index}` })),
  );
  type Stay = (typeof stays)[number];
  const follows = (next: Stay, stay: Stay): boolean =>
    next.spot !== null && next.spot === stay.spot && next.start === stay.end + 1;
  const closes = (stay: Stay): boolean => stay.end === exhibition.end;
  const names = (some: readonly Stay[]): string[] => some.map(({ member }) => nameOf(member));

  add(
    'install',
    exhibition.start,
    `Install: ${exhibition.name}`,
    names(stays.filter(({ start }) => start === exhibition.start)),
  );
  for (const stay of stays) {
    const previous = stays.find(other => follows(stay, other));
    const { accessionNo } = stay.member.ledger.object;
    if (previous)
      add(`${stay.key}-up`, stay.start, `Changeover: ${stay.spot}, ${exhibition.name}`, [
        `Down: ${nameOf(previous.member)}`,
        `Up: ${nameOf(stay.member)}`,
      ]);
    else if (stay.start !== exhibition.start)
      add(`${stay.key}-up`, stay.start, `Install ${accessionNo}: ${exhibition.name}`, names([stay]));
    if (!closes(stay) && !isOngoing(stay) && !stays.some(other => follows(other, stay)))
      add(`${stay.key}-down`, stay.end, `Take down ${accessionNo}: ${exhibition.name}`, names([stay]));
  }
  if (exhibition.end !== null)
    add('take-down', exhibition.end, `Take down: ${exhibition.name}`, names(stays.filter(closes)));

  const { error, value } = createEvents(events, { productId: '-//Museum Light//EN' });
  if (!value) throw error;
  return value;
}
