import { z } from 'zod';
import { type Day, FIRST_DAY, LAST_DAY } from '../day';
import { type Dose, HOURS_IN_DAY, MAX_LUX, toDose } from '../quantities';

/** The checks on single values, with the messages that a user reads. */

export type Id = string;

/** An ISO 8601 date and time in UTC. */
export type Timestamp = string;

export interface DayDose {
  readonly day: Day;
  readonly dose: Dose;
}

/** A fact that the app has no field for, such as an object's artist. */
export interface Detail {
  readonly name: string;
  readonly value: string;
}

export function bounded(least: number, most: number, message: string): z.ZodNumber {
  return z.number(message).int(message).min(least, message).max(most, message);
}

export function requiredText(name: string, most = 200): z.ZodString {
  return z.string().regex(/\S/, `${name} is required`).max(most, `${name} can have at most ${most} characters`);
}

export function optionalText(name: string, most = 2000): z.ZodNullable<z.ZodString> {
  return z.string().max(most, `${name} can have at most ${most} characters`).nullable();
}

export function listOf<T>(item: z.ZodType<T>, length?: number): z.ZodType<readonly T[]> {
  return length === undefined ? z.array(item) : z.array(item).length(length);
}

export const VALID = {
  id: z.string().min(1),
  timestamp: z.iso.datetime(),
  day: bounded(FIRST_DAY, LAST_DAY, 'Enter a date'),
  lux: bounded(0, MAX_LUX, 'Lux must be from 0 to 100,000'),
  hours: bounded(0, HOURS_IN_DAY, 'Hours must be from 0 to 24'),
  dose: bounded(0, toDose(1e10), 'Lux-hours must be from 0 to 10,000,000,000'),
  allowance: bounded(1, toDose(1e9), 'The allowance must be greater than 0 and at most 1,000,000,000'),
  doseLimit: bounded(1, toDose(1e10), 'The limit must be greater than 0 and at most 10,000,000,000'),
  dayLimit: bounded(0, 36_600, 'Days must be a whole number from 0 to 36,600'),
};
