import { patchDisplay } from '../../domain/actions/ledgerEdit';
import { addReading, checkReadingDate, keepReading } from '../../domain/actions/readings';
import { contains, rangeText } from '../../domain/day';
import { correctedDays } from '../../domain/dose/received';
import { checked } from '../../domain/records/checks';
import { displaysOf, type WholeDisplay } from '../../domain/records/display';
import { pick, schemaOf } from '../../domain/records/field';
import type { Ledger } from '../../domain/records/ledger';
import { isOnDisplay } from '../../domain/records/light';
import { countingOn, isSameFigure, isSameReading, type LightReading } from '../../domain/records/reading';
import { readingsOf, setsLevel } from '../../domain/records/readingsOf';
import { RECORDS } from '../../domain/records/records';
import type { ReadingRow } from './columns';
import { inGroup, RowRefusal } from './mergeFields';
import type { MergeContext } from './objectDraft';

const CASE_NAME = schemaOf(pick(RECORDS.displays, ['caseName']));

/** The display that has this reading already, or else the one that was up on its date, or else the nearest to come. */
function displayFor(ledger: Ledger, reading: LightReading): WholeDisplay | undefined {
  const displays = displaysOf(ledger);
  const having = (isSame: typeof isSameFigure): WholeDisplay | undefined =>
    displays.find(display => readingsOf(display).some(each => isSame(each, reading)));
  const up = ledger.entries.filter(entry => contains(entry, reading.day));
  const owner = up.find(isOnDisplay) ?? up[0];
  return (
    having(isSameReading) ??
    having(isSameFigure) ??
    displays.find(display => setsLevel(display, reading)) ??
    displays.find(({ id }) => id === owner?.displayId) ??
    displays.find(({ start }) => start > reading.day) ??
    displays[displays.length - 1]
  );
}

/** One row of a table of readings. A row that says nothing new gives the same ledger back. */
export function withReadingRow(
  ledger: Ledger,
  { caseName, recordOnly, ...given }: ReadingRow,
  context: MergeContext,
): Ledger {
  const reading = { readBy: null, meter: null, spotCheck: false, ...given } as LightReading;
  const display = displayFor(ledger, reading);
  if (!display)
    throw new RowRefusal(`${ledger.object.accessionNo} has no display to add a reading to.`, 'object', 'accessionNo');
  const after = inGroup('reading', () => {
    if (recordOnly && reading.day > display.end && !countingOn(readingsOf(display), reading.day))
      checkReadingDate(display, reading.day, context);
    return (recordOnly || setsLevel(display, reading) ? keepReading : addReading)(ledger, display.id, reading, context);
  });
  const corrected =
    context.replace || after === ledger ? null : correctedDays({ before: ledger, after }, context.today);
  if (corrected)
    throw new RowRefusal(
      `This would correct days that are already logged, ${rangeText(corrected, context.showDate)}.`,
      'reading',
      'lux',
      true,
    );
  if (!caseName || display.caseName !== null) return after;
  return patchDisplay(
    after,
    display.id,
    inGroup('reading', () => checked(CASE_NAME, { caseName })),
  );
}
