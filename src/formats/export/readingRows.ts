import { contains } from '../../domain/day';
import { fromHundredths } from '../../domain/quantities';
import { displaysOf, type WholeDisplay } from '../../domain/records/display';
import type { Ledger } from '../../domain/records/ledger';
import type { LightReading } from '../../domain/records/reading';
import { readingsOf, setsLevel } from '../../domain/records/readingsOf';
import type { MuseumObject } from '../../domain/records/records';
import type { Id } from '../../domain/records/values';
import type { ExportRow } from './ledgerRows';

export const READING_HEADER = [
  'Accession number',
  'Title',
  'Case or wall',
  'Read on',
  'Display lux',
  'Read by',
  'Meter',
  'Spot check',
];

/** Without a reading, it is a row to fill in. */
export function readingRow(
  { accessionNo, title }: MuseumObject,
  caseName: string | null,
  reading: LightReading | null,
): ExportRow {
  const read: ExportRow = reading
    ? [
        { day: reading.day },
        fromHundredths(reading.lux),
        reading.readBy,
        reading.meter,
        reading.spotCheck ? 'yes' : null,
      ]
    : [null, null, null, null, null];
  return [accessionNo, title, caseName, ...read];
}

function displaysRead(ledger: Ledger, onlyExhibition?: Id): WholeDisplay[] {
  return displaysOf(ledger).filter(({ exhibitionId }) => !onlyExhibition || exhibitionId === onlyExhibition);
}

export function readingRows(ledger: Ledger, onlyExhibition?: Id): ExportRow[] {
  return displaysRead(ledger, onlyExhibition).flatMap(display =>
    readingsOf(display).map(reading => readingRow(ledger.object, display.caseName, reading)),
  );
}

/** Beside a ledger, two more columns let the readings come back without changing its levels. */
export const READING_SHEET_HEADER = [...READING_HEADER, 'Planned lux', 'Record only'];

export function readingSheetRows(ledger: Ledger, onlyExhibition?: Id): ExportRow[] {
  return displaysRead(ledger, onlyExhibition).flatMap(display =>
    readingsOf(display).map(reading => [
      ...readingRow(ledger.object, display.caseName, reading),
      reading.plannedLux === undefined ? null : fromHundredths(reading.plannedLux),
      (reading.spotCheck ? contains(display, reading.day) : setsLevel(display, reading)) ? null : 'yes',
    ]),
  );
}
