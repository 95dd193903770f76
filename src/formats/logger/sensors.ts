import { searchKey } from '../../domain/accession';
import { intervalOf } from '../../domain/dose/readings';
import type { Refusal } from '../../domain/records/changes';
import { columnNamed } from '../table/pointing';
import { Question, quoted, textOf } from '../table/table';
import type { Header } from './headers';
import { namesIdentifier, namesSensor, namesState, namesUnit } from './headings';
import type { Guess } from './layout';
import { meansNoValue, splitLevel } from './levels';
import { Spellings } from './spellings';

/** The answer for a file whose rows are all from one sensor, whatever a column seems to say. */
export const ALL_ROWS = '*';

export interface Label {
  readonly place: number;
  /** `named`: the heading or the user says that it names sensors. The others must show it by how their rows fall. */
  readonly kind: 'named' | 'text' | 'number';
}

/** Each row's value in a label's column, as a place in `names`. */
export interface LabelValues extends Label {
  readonly names: readonly string[];
  readonly at: (index: number) => number;
}

export interface Sensors extends Pick<Guess, 'sensorColumns' | 'sensors' | 'sensor'> {
  readonly has: (index: number) => boolean;
  readonly refusal?: Refusal;
}

const MOST_LABELS = 12;
const FEW = 200;
const BLANK = '(blank)';

export function holdsWords({ sample }: Header, place: number): boolean {
  const texts = sample.map(row => textOf(row[place])).filter(text => !meansNoValue(text));
  return texts.filter(text => !splitLevel(text).isNumber).length * 2 > texts.length;
}

export function labelsOf(header: Header, taken: readonly number[], pointed?: string): Label[] {
  const { headings, sample } = header;
  if (pointed !== undefined) return [{ place: columnNamed(headings, pointed, 'sensor'), kind: 'named' }];
  const labels = headings.flatMap((heading, place): Label | [] => {
    if (taken.includes(place) || namesState(heading) || namesUnit(heading)) return [];
    const named = namesSensor(heading);
    if (holdsWords(header, place)) return { place, kind: named && !/^id$/i.test(heading) ? 'named' : 'text' };
    // Under “Room” or “Sensor 2”, figures are more often readings than names.
    if (!named || !sample.every(row => /^\d*$/.test(textOf(row[place])))) return [];
    return { place, kind: namesIdentifier(heading) ? 'text' : 'number' };
  });
  return labels.sort((a, b) => Number(b.kind === 'named') - Number(a.kind === 'named')).slice(0, MOST_LABELS);
}

/**
 * Whether a column's few values divide the rows into series. One sensor's rows keep their step where the value changes,
 * as with “open” and “closed”. Those of several go back in time, break step or take turns.
 */
function divides({ kind, names, at }: LabelValues, count: number, timesOf: () => Float64Array): boolean {
  if (kind === 'named') return names.length > 1;
  if (names.filter(Boolean).length < 2 || names.length > Math.min(FEW, count * 0.75)) return false;
  const times = timesOf();
  const [forwards, backwards] = [times, times.slice().reverse()].map(intervalOf) as [number, number];
  const falls = times.reduce((sum, time, index) => sum + (Math.sign(time - times[index - 1]!) || 0), 0) < 0;
  const step = falls ? -backwards : forwards;
  let [blanks, changes, outOfStep] = [0, 0, 0];
  for (let index = 1; index < count; index++) {
    if (!names[at(index)]) blanks += 1;
    if (at(index) === at(index - 1)) continue;
    changes += 1;
    if (!step || Math.abs(times[index]! - times[index - 1]! - step) > Math.abs(step) / 4) outOfStep += 1;
  }
  if (blanks * 2 > count) return false;
  return kind === 'number' ? outOfStep * 2 >= changes : outOfStep * 4 > changes || changes >= (count - 1) * 0.6;
}

/** Finds the series that the rows fall into, and the one that was asked for. */
export function chooseSensor(
  labels: readonly LabelValues[],
  count: number,
  timesOf: () => Float64Array,
  asked?: string,
): Sensors {
  const isAsked = (name: string): boolean => asked !== undefined && searchKey(name) === searchKey(asked);
  const dividing = labels
    .filter(label => divides(label, count, timesOf) || label.names.some(isAsked))
    .sort((a, b) => b.names.length - a.names.length);
  // Sensor 1 of one room is not sensor 1 of another, so a further column is used where it divides a series again.
  let used: LabelValues[] = [];
  let series: string[][] = [[]];
  let seriesAt = new Int32Array(dividing.length ? count : 0);
  for (const label of dividing) {
    const pairs = new Spellings<number>();
    const size = label.names.length;
    const finer = seriesAt.map((place, index) => pairs.placeOf(place * size + label.at(index)));
    if (used.length && pairs.all.length === series.length && !label.names.some(isAsked)) continue;
    series = pairs.all.map(pair => [...series[Math.floor(pair / size)]!, label.names[pair % size] || BLANK]);
    [used, seriesAt] = [[...used, label], finer];
  }

  const sensors = used.length ? series.map(parts => parts.join(' · ')) : [];
  const found = { sensorColumns: used.map(({ place }) => place), sensors: sensors.slice(0, FEW) };
  const all = { ...found, sensor: null, has: () => true };
  if (asked === ALL_ROWS) return { ...all, sensorColumns: [], sensor: ALL_ROWS };
  if (asked === undefined && sensors.length < 2) return all;
  const where = (test: (name: string, place: number) => boolean): number[] =>
    sensors.flatMap((name, place) => (test(name, place) ? place : []));
  const matches =
    [where(name => name === asked), where((name, place) => isAsked(name) || series[place]!.some(isAsked))].find(
      places => places.length,
    ) ?? [];
  if (matches.length === 1)
    return { ...found, sensor: sensors[matches[0]!]!, has: index => seriesAt[index] === matches[0] };
  const cause =
    asked === undefined || matches.length
      ? 'This file holds the readings of several sensors.'
      : `No sensor in this file is called ${quoted(asked)}.`;
  return { ...all, refusal: new Question('sensor', cause, sensorOptions(found.sensors)) };
}

export function sensorOptions(sensors: readonly string[]): Question['options'] {
  return [
    ...sensors.map(name => ({ value: name, label: name })),
    { value: ALL_ROWS, label: 'All rows, as one sensor' },
  ];
}
