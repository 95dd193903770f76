import { LIGHT_UNIT_NAMES } from './headings';
import { type Guess, titleOfColumn } from './layout';
import { ALL_ROWS } from './sensors';
import { placesOf } from './timeColumns';

const TIME_FORMS = { printed: '', serial: ', as spreadsheet serial numbers', unix: ', as Unix time in UTC' };

/** What was made of a file, as labels and values. What is not yet known is left out. */
export function describeGuess(guess: Guess): [label: string, value: string][] {
  const { table, headerRow, headerEnd, headings, time, light, unit, sensor, sensorColumns, unusedSheets } = guess;
  const titles = (places: readonly number[]): string =>
    places.map(place => titleOfColumn(headings, place)).join(' and ');
  const lines: [string, string | null][] = [
    ['Sheet', table.sheet],
    ['Header', headerEnd > headerRow ? `Rows ${headerRow} to ${headerEnd}` : `Row ${headerRow}`],
    ['Time', time && titles(placesOf(time)) + TIME_FORMS[time.form]],
    ['Light', light === null ? null : titles([light])],
    ['Unit', unit && LIGHT_UNIT_NAMES[unit]],
    ['Sensor column', titles(sensorColumns)],
    ['Sensor', sensor === ALL_ROWS ? 'All rows' : sensor],
    ['Sheets not used', unusedSheets.join(', ')],
  ];
  return lines.flatMap(([label, value]) => (value ? [[label, value]] : []));
}
