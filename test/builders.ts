import { AS_TYPED, saveEntry } from '../src/domain/actions/entries';
import { byStart, fromIso, isOngoing, NO_END, toIso } from '../src/domain/day';
import { toDose } from '../src/domain/quantities';
import { plannedEntry } from '../src/domain/records/entry';
import { blanksOf, namesOf, pick } from '../src/domain/records/field';
import { byId } from '../src/domain/records/ledger';
import { EVERY_WEEKDAY, ROOM_FIELDS } from '../src/domain/records/light';
import { BLANK_ENTRY, BLANK_POLICY, ENTRY_FIELDS, RECORDS } from '../src/domain/records/records';

// Records for tests. Overrides are in the records' own units: see `day`, `toHundredths` and `toDose`.

export const NOW = '2027-05-01T09:00:00.000Z';
export const day = iso => (iso === 'ongoing' ? NO_END : fromIso(iso));
export const TODAY = day('2027-05-01');
export const range = (start, end) => ({ start: day(start), end: day(end) });
export const weekdays = names =>
  names.split(' ').reduce((mask, name) => mask | (1 << ('MonTueWedThuFriSatSun'.indexOf(name) / 3)), 0);

let ids = 0;
export const newId = () => `test-${++ids}`;
export const aContext = (today = TODAY) => ({
  today,
  now: `${toIso(today)}T09:00:00.000Z`,
  newId,
  showDate: toIso,
  exhibitions: [],
  allowance: null,
});

export const anObject = (fields = {}) => ({
  ...blanksOf(RECORDS.objects),
  id: newId(),
  accessionNo: 'A-001',
  title: 'Sampler',
  createdAt: NOW,
  updatedAt: NOW,
  ...fields,
});

/** A calendar year with 15,000 lux-hours. */
export const aPeriod = (year = 2027, fields = {}) => ({
  id: newId(),
  objectId: '',
  label: String(year),
  ...range(`${year}-01-01`, `${year}-12-31`),
  allowance: toDose(15_000),
  prior: 0,
  priorCarriedOver: false,
  priorEnteredOn: TODAY,
  approvedBy: null,
  createdAt: NOW,
  ...fields,
});

/** Planned, every day at 50 lux for 8 hours with no background: 400 lux-hours a day. */
export const aDisplay = (start, end, fields = {}) => ({
  ...plannedEntry(range(start, end), {
    ...blanksOf(ROOM_FIELDS),
    displayLux: 5000,
    displayHours: 800,
    openWeekdays: EVERY_WEEKDAY,
    holidays: [],
    backgroundLux: 0,
  }),
  ...fields,
});

export const aPolicy = (fields = {}) => ({
  id: newId(),
  name: 'Works on paper',
  ...BLANK_POLICY,
  ...fields,
});

/** Each display becomes one entry in the period that holds it, if any. Overlaps are kept, as an import keeps them. */
export function aLedger({ object = {}, policy = null, periods = [aPeriod()], displays = [], loggerImports = [] } = {}) {
  const owner = anObject({ policyId: policy?.id ?? null, ...object });
  const objectId = owner.id;
  const entries = displays.map((display, index) => {
    const id = display.id ?? newId();
    const periodId = periods.find(period => period.start <= display.start && display.end <= period.end)?.id ?? null;
    const loggedAt = display.status === 'logged' ? NOW : null;
    const fields = pick(display, namesOf(ENTRY_FIELDS));
    return {
      ...BLANK_ENTRY,
      ...fields,
      id,
      objectId,
      displayId: id,
      periodId,
      sequence: index + 1,
      loggedAt,
      updatedAt: NOW,
    };
  });
  return {
    object: owner,
    policy,
    periods: periods.map(period => ({ ...period, objectId })).sort(byStart),
    displays: entries
      .map((entry, index) => ({
        ...blanksOf(RECORDS.displays),
        id: entry.id,
        objectId,
        ending: isOngoing(entry) ? 'whenTakenDown' : 'onDate',
        exhibitionId: displays[index].exhibitionId ?? null,
      }))
      .sort(byId),
    entries,
    loggerImports,
  };
}

/** Adds a display as the entry form does. */
export const withDisplay = (ledger, fields, today = TODAY) =>
  saveEntry(ledger, { ...AS_TYPED, fields }, aContext(today));

/** One step on each of its displays. */
export const onEachDisplay = (ledger, step) => ledger.displays.reduce((edited, { id }) => step(edited, id), ledger);

/** Every day for 8 hours, with no background. */
export const anExhibition = (fields = {}) => ({
  id: newId(),
  name: 'Prints',
  place: null,
  caseOrder: [],
  ...range('2027-06-01', '2027-08-31'),
  ...blanksOf(ROOM_FIELDS),
  displayHours: 800,
  openWeekdays: EVERY_WEEKDAY,
  holidays: [],
  backgroundLux: 0,
  createdAt: NOW,
  updatedAt: NOW,
  ...fields,
});
