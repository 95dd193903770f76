import { addMonths, calendarDate } from '../day';
import { periodLabel } from '../planning/periodDrafts';
import { toDose, toHundredths } from '../quantities';
import type { ActionContext, ChangeSet } from '../records/changes';
import { plannedEntry } from '../records/entry';
import type { Ledger } from '../records/ledger';
import { BLANK_ENTRY, type EntryStatus } from '../records/records';
import { AS_TYPED, saveEntry } from './entries';
import { ledgerChanges } from './ledgerEdit';
import { newLedger } from './objects';
import { savePeriod } from './periods';

type SampleDisplay = [status: EntryStatus, firstDayFromToday: number, lastDayFromToday: number, lux: number];

const OBJECTS: [title: string, location: string, allowance: number, displays: SampleDisplay[]][] = [
  [
    'Embroidered sampler',
    'Textile gallery',
    15_000,
    [
      ['logged', -110, -97, 50],
      ['planned', -14, 42, 50],
    ],
  ],
  [
    'Harbour at dawn, watercolour',
    'Print room',
    50_000,
    [
      ['logged', -100, -60, 50],
      ['planned', 30, 85, 50],
    ],
  ],
  ['Silk evening dress', 'Store', 15_000, [['logged', -90, -50, 50]]],
  ['Hand-coloured estate map', 'Library', 15_000, [['logged', -115, -75, 80]]],
  ['Painted fan', 'Case 4', 150_000, [['planned', -70, -7, 120]]],
];

/** A few objects that show each state of a budget, dated from today. */
export function sampleCollection(context: ActionContext): ChangeSet {
  const { today } = context;
  const start = addMonths(today - calendarDate(today).dayOfMonth + 1, -4);
  const dates = { start, end: addMonths(start, 12) - 1 };
  const room = { ...BLANK_ENTRY, openWeekdays: 0b1111110, displayHours: 700, holidays: [], backgroundLux: 100 };
  const changes = OBJECTS.flatMap(([title, location, allowance, displays], index) => {
    const notes = 'Sample object. Its allowance is an illustration, not advice.';
    const bare = newLedger({ accessionNo: `SAMPLE.${index + 1}`, title, location, notes }, null, context);
    const period = {
      ...dates,
      label: periodLabel(dates),
      allowance: toDose(allowance),
      prior: 0,
      priorCarriedOver: false,
      approvedBy: null,
    };
    let ledger = savePeriod({ ...bare, object: { ...bare.object, isSample: true } }, null, period, context);
    for (const [status, first, last, lux] of displays) {
      const display = plannedEntry(
        { start: today + first, end: today + last },
        { ...room, displayLux: toHundredths(lux) },
      );
      ledger = saveEntry(ledger, { ...AS_TYPED, fields: { ...display, status } }, { ...context, allowance: null });
    }
    return ledgerChanges(null, ledger);
  });
  return { summary: 'Sample collection loaded', changes };
}

/** With `keepsEdited`, one that a user has changed stays, as an ordinary object. */
export function withoutSample(ledger: Ledger, keepsEdited: boolean): Ledger | null {
  const { object } = ledger;
  return keepsEdited && object.sampleEdited
    ? { ...ledger, object: { ...object, isSample: false, sampleEdited: false } }
    : null;
}
