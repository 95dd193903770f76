import type { ReactElement } from 'react';
import { unitOf } from '../../formats/logger/headings';
import { type Guess, type LoggerAnswers, nameOfColumn } from '../../formats/logger/layout';
import { ALL_ROWS, sensorOptions } from '../../formats/logger/sensors';
import { placesOf } from '../../formats/logger/timeColumns';
import { ORDER_NAMES } from '../../formats/table/dates';
import type { Table } from '../../formats/table/table';
import { Button } from '../../ui/Button';
import type { Option } from '../../ui/choices';
import { Select } from '../../ui/fields';
import { Figure, Section } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { TablePreview } from '../import/TablePreview';

type Meaning = 'time' | 'light' | 'sensor';

const MEANINGS: readonly Option<Meaning>[] = [
  { value: 'time', label: 'Time' },
  { value: 'light', label: 'Light' },
  { value: 'sensor', label: 'Sensor' },
];
const NOT_USED = { value: null, label: 'Not used' };
const ANSWER_OF = { time: 'timeColumn', light: 'column', sensor: 'sensorColumn' } as const;

interface Props {
  readonly tables: readonly Table[];
  readonly guess: Guess;
  readonly answers: LoggerAnswers;
  readonly onChange: (answers: LoggerAnswers) => void;
  readonly onReset: () => void;
}

function meaningAt({ time, light, sensorColumns }: Guess, place: number): Meaning | null {
  if (place === light) return 'light';
  return placesOf(time).includes(place) ? 'time' : sensorColumns.includes(place) ? 'sensor' : null;
}

/** A column has one meaning, and what was said of the column that it replaces goes with that one. */
function withMeaning(answers: LoggerAnswers, name: string, meaning: Meaning | null): LoggerAnswers {
  if (meaning === null) return { ...answers, sensorColumn: undefined, sensor: ALL_ROWS };
  const freed = Object.values(ANSWER_OF).flatMap(about => (answers[about] === name ? [[about, undefined]] : []));
  return {
    ...answers,
    ...Object.fromEntries(freed),
    ...(meaning === 'light' && { unit: undefined }),
    ...((meaning === 'sensor' || answers.sensorColumn === name) && { sensor: undefined }),
    [ANSWER_OF[meaning]]: name,
  };
}

/** The file's first rows with all that was guessed, each of which can be changed. */
export function LoggerChoices({ tables, guess, answers, onChange, onReset }: Props): ReactElement {
  const { table, headerRow, headings, light, unit, sensors, time, unusedSheets } = guess;
  const isKilolux = light !== null && unitOf(headings[light]!) === 'klx';
  return (
    <Section title="How the file is read" gap="m">
      {tables.length > 1 && (
        <Select
          label="Sheet"
          value={table.sheet!}
          options={tables.map(({ sheet, hidden }) => ({
            value: sheet!,
            label: sheet!,
            detail: hidden ? 'Hidden' : undefined,
          }))}
          hint={`Sheets not used: ${unusedSheets.join(', ')}`}
          onChange={sheet => onChange({ sheet })}
        />
      )}
      {headings.length > 0 && (
        <TablePreview<Meaning>
          table={table}
          headerRow={headerRow}
          onHeaderRow={row => onChange({ sheet: table.sheet ?? undefined, headerRow: row })}
          meaning={place => {
            const value = meaningAt(guess, place);
            return {
              value,
              // There must be a time and a light column, so these change by choosing another.
              options: value === 'time' || value === 'light' ? MEANINGS : [...MEANINGS, NOT_USED],
              onChange: meaning => {
                if (meaning === value) return;
                const sheet = tables.length > 1 ? table.sheet! : undefined;
                onChange(withMeaning({ ...answers, sheet }, nameOfColumn(headings, place), meaning));
              },
            };
          }}
        />
      )}
      {time?.form === 'unix' && <Hint>The times are Unix times, so days run from midnight UTC.</Hint>}
      {unit && (
        <Select<'lux' | 'fc'>
          label="Unit"
          value={unit === 'fc' ? 'fc' : 'lux'}
          options={[
            { value: 'lux', label: isKilolux ? 'Kilolux' : 'Lux' },
            { value: 'fc', label: 'Foot-candles' },
          ]}
          onChange={chosen => onChange({ ...answers, unit: chosen })}
        />
      )}
      {sensors.length > 1 && guess.sensor !== null && (
        <Select
          label="Sensor"
          value={guess.sensor}
          options={sensorOptions(sensors)}
          onChange={sensor => onChange({ ...answers, sensor })}
        />
      )}
      {answers.dateOrder && <Figure label="Date order" value={ORDER_NAMES[answers.dateOrder]} />}
      {answers.decimal && <Figure label="Decimal mark" value={answers.decimal === 'point' ? 'Point' : 'Comma'} />}
      {Object.values(answers).some(answer => answer !== undefined) && (
        <Button kind="quiet" label="Clear my choices" onPress={onReset} />
      )}
    </Section>
  );
}
