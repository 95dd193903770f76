import Papa from 'papaparse';
import { toIso } from '../../domain/day';
import { FORMULA_START } from '../import/values';
import { type ExportCell, type ExportRow, plainNumber } from './ledgerRows';

/** Without it, Excel reads UTF-8 as the local code page. */
export const BYTE_ORDER_MARK = '\ufeff';
export const CSV_TYPE = 'text/csv';

function textOf(cell: ExportCell): string {
  if (typeof cell === 'string' || cell === null) return cell ?? '';
  return typeof cell === 'number' ? plainNumber(cell) : toIso(cell.day);
}

export function csvLines(rows: readonly ExportRow[]): string {
  return rows.length
    ? `${Papa.unparse(
        rows.map(row => row.map(textOf)),
        { escapeFormulae: FORMULA_START },
      )}\r\n`
    : '';
}
