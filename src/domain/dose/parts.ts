import { uniqueKey } from '../accession';
import type { Day } from '../day';
import type { Dose } from '../quantities';
import { runningDose, type Stretch } from './timeline';

// A part, such as an opening of a book, is a filter on an object's days: its own, and those that name no part.

/** Null is the whole of an object that names no parts. */
export type Part = string | null;

const WHOLE: readonly Part[] = [null];

export function partKey(name: string): string {
  return uniqueKey(name).replace(/\s+/g, '');
}

export function samePart(a: Part, b: Part): boolean {
  return a === b || (a !== null && b !== null && partKey(a) === partKey(b));
}

/** In the order of these days, each as it was first spelled. */
export function namedParts(stretches: readonly Stretch[]): string[] {
  const names = new Map<string, string>();
  for (const { doses } of stretches) {
    const { part } = doses.entry;
    if (part !== null && !names.has(partKey(part))) names.set(partKey(part), part);
  }
  return [...names.values()];
}

/** All that has a dose of its own. */
export function partsIn(stretches: readonly Stretch[]): readonly Part[] {
  return stretches.some(({ doses }) => doses.entry.part !== null) ? namedParts(stretches) : WHOLE;
}

export function ofPart<T extends Stretch>(stretches: readonly T[], part: Part): readonly T[] {
  if (part === null) return stretches;
  return stretches.filter(({ doses: { entry } }) => entry.part === null || samePart(entry.part, part));
}

/** The first of those with the largest amount. */
export function largest<T>(items: readonly T[], amountOf: (item: T) => number): T {
  return items.reduce((best, item) => (amountOf(item) > amountOf(best) ? item : best));
}

/** The most that any one part of these days has received up to a day. */
export function largestDose(stretches: readonly Stretch[], day: Day): Dose {
  return Math.max(...partsIn(stretches).map(part => runningDose(ofPart(stretches, part))(day)));
}
