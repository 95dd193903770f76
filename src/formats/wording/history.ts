import { fromIso, localDay } from '../../domain/day';
import { fromHundredths } from '../../domain/quantities';
import type { FieldKind, Fields } from '../../domain/records/field';
import type { HistoryEvent } from '../../domain/records/history';
import { RECORDS } from '../../domain/records/records';
import type { Season } from '../../domain/records/seasons';
import { fromCell, type StoredCell, type StoredRow } from '../../domain/records/stored';
import type { Timestamp } from '../../domain/records/values';
import { seasonsText } from './seasons';
import { shortWeekday, type Show } from './show';

function showCell(cell: StoredCell, kind: FieldKind, show: Show): string {
  if (cell === null && kind === 'lastDay') return 'ongoing';
  if (cell === null || (Array.isArray(cell) && !cell.length)) return 'none';
  const date = (iso: StoredCell | undefined): string => show.date(fromIso(String(iso)) ?? 0);
  const list = cell as StoredRow;
  switch (kind) {
    case 'text':
    case 'count':
    case 'status':
      return String(cell);
    case 'lux':
      return show.level(Number(cell));
    case 'hours':
      return show.hours(Number(cell));
    case 'dose':
    case 'exactDose':
      return show.luxHours(Number(cell));
    case 'flag':
      return cell ? 'yes' : 'no';
    case 'day':
    case 'lastDay':
      return date(cell);
    case 'days':
      return show.days(list.map(iso => fromIso(String(iso)) ?? 0));
    case 'weekdays':
      return show.weekdays({ openWeekdays: Number(cell) });
    case 'ownHours':
    case 'serviceHours':
      return (
        list
          .flatMap((hours, weekday) =>
            hours === null ? [] : `${shortWeekday(weekday)} ${show.number(fromHundredths(Number(hours)))}`,
          )
          .join(', ') || 'none'
      );
    case 'extras':
      return (list as StoredRow[])
        .map(([day, lux, hours]) => `${date(day)}: ${show.level(Number(lux))} for ${show.hours(Number(hours))}`)
        .join(', ');
    case 'seasons':
      return seasonsText(fromCell('seasons', cell) as Season[], show);
    case 'readings':
    case 'details':
    case 'names':
      return String(list.length);
    case 'dayDoses':
      return show.count(list.length, 'day');
  }
}

export interface HistoryText {
  readonly when: string;
  readonly title: string;
  readonly lines: readonly string[];
}

export function showMoment(at: Timestamp, show: Show): string {
  const moment = new Date(at);
  return `${show.date(localDay(moment))}, ${[moment.getHours(), moment.getMinutes()].map(part => String(part).padStart(2, '0')).join(':')}`;
}

function readingLine([day, lux, readBy, meter, spotCheck]: StoredRow, show: Show): string {
  const read = `${showCell(lux!, 'lux', show)} on ${showCell(day!, 'day', show)}`;
  return [read, spotCheck && 'spot check', readBy && `by ${readBy}`, meter && `with ${meter}`]
    .filter(Boolean)
    .join(', ');
}

const UNDONE = { added: 'restored', changed: 'changed back', deleted: 'removed' };

export function historyText([, , at, undo, kind, subject, action, fields]: HistoryEvent, show: Show): HistoryText {
  const when = showMoment(at, show);
  const dates = (): string =>
    subject
      .split('/')
      .map(iso => showCell(iso || null, 'lastDay', show))
      .join(' – ');
  const titleOf = (what: string): string => (undo ? `Undo: ${what} ${UNDONE[action]}` : `${what} ${action}`);
  if (kind === 'received') {
    const lost = `${showCell(fields[0]![1], 'dose', show)} fewer, ${subject ? dates() : 'as prior exposure'}`;
    return { when, title: `${undo ? 'Undo: ' : ''}Received light lowered`, lines: [lost] };
  }
  if (kind === 'readings') {
    const [went, came] = fields[0]!.slice(1) as [StoredRow[], StoredRow[]];
    const what = Math.max(went.length, came.length) > 1 ? 'Readings' : 'Reading';
    const lines = (rows: StoredRow[], label: string): string[] =>
      rows.map(row => (action === 'changed' ? label : '') + readingLine(row, show));
    return { when, title: titleOf(what), lines: [...lines(went, 'Was: '), ...lines(came, 'Now: ')] };
  }
  const what = {
    objects: fields.every(([name]) => name === 'policyId') ? 'Policy assignment' : 'Object',
    entries: kind === 'entries' ? `Entry ${dates()}` : '',
    periods: `Period ${subject}`,
    policies: `Policy ${subject}`,
  }[kind];
  return {
    when,
    title: titleOf(what),
    lines: fields.map(([name, ...cells]) => {
      const recorded = (RECORDS[kind] as Fields)[name];
      const [before, after] = cells.map(cell => showCell(cell, recorded?.kind ?? 'text', show));
      return `${recorded?.history ?? name}: ${{ added: after, deleted: before, changed: `${before} → ${after}` }[action]}`;
    }),
  };
}
