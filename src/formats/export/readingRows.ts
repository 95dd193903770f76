import { fromHundredths } from '../../domain/quantities';
import { displaysOf } from '../../domain/records/display';
import type { Ledger } from '../../domain/records/ledger';
import type { LightReading } from '../../domain/records/reading';
import { readingsOf } from '../../domain/records/readingsOf';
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

export function readingRows(ledger: Ledger, onlyExhibition?: Id): ExportRow[] {
  return displaysOf(ledger)
    .filter(({ exhibitionId }) => !onlyExhibition || exhibitionId === onlyExhibition)
    .flatMap(display => readingsOf(display).map(reading => readingRow(ledger.object, display.caseName, reading)));
}
