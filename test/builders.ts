import { saveDisplay } from '../src/domain/actions/entries';
import { withEntries, withPeriods } from '../src/domain/actions/ledgerEdit';
import { fromIso, toIso } from '../src/domain/day';
import { plannedDisplay } from '../src/domain/dose/display';
import { toDose } from '../src/domain/quantities';
import { blanksOf } from '../src/domain/records/field';
import { EVERY_WEEKDAY, ROOM_FIELDS } from '../src/domain/records/light';
import { BLANK_POLICY } from '../src/domain/records/records';

// Records for tests. Overrides are in the records' own units: see `day`, `toHundredths` and `toDose`.

export const NOW = '2027-05-01T09:00:00.000Z';
export const day = iso => fromIso(iso);
export const TODAY = day('2027-05-01');
export const range = (start, end) => ({ start: day(start), end: day(end) });
export const weekdays = names =>
  names.split(' ').reduce((mask, name) => mask | (1 << ('MonTueWedThuFriSatSun'.indexOf(name) / 3)), 0);

let ids = 0;
export const newId = () => `test-${++ids}`;
export const aContext = (today = TODAY) => ({ today, now: `${toIso(today)}T09:00:00.000Z`, newId, showDate: toIso });

export const anObject = (fields = {}) => ({
  id: newId(),
  accessionNo: 'A-001',
  title: 'Sampler',
  location: null,
  notes: null,
  policyId: null,
  isSample: false,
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
  ...plannedDisplay(range(start, end), {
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

/** Each display becomes one entry in the period that holds its start. Overlaps are kept, as an import keeps them. */
export function aLedger({ object = {}, policy = null, periods = [aPeriod()], displays = [], loggerImports = [] } = {}) {
  const owner = anObject({ policyId: policy?.id ?? null, ...object });
  const entries = displays.map((display, index) => ({
    id: newId(),
    objectId: owner.id,
    periodId: periods.find(period => period.start <= display.start && display.start <= period.end).id,
    sequence: index + 1,
    loggedAt: display.status === 'logged' ? NOW : null,
    updatedAt: NOW,
    ...display,
  }));
  const ledger = { object: owner, policy, periods: [], entries: [], loggerImports };
  return withEntries(
    withPeriods(
      ledger,
      periods.map(period => ({ ...period, objectId: owner.id })),
    ),
    entries,
  );
}

/** Adds a display as the entry form does. */
export const withDisplay = (ledger, display, today = TODAY) => saveDisplay(ledger, null, display, aContext(today));

/** Every day for 8 hours, with no background. */
export const anExhibition = (fields = {}) => ({
  id: newId(),
  name: 'Prints',
  place: null,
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
