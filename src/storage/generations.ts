import { Database } from './database';
import { driver } from './driver';

// A database that will not open is left as it is, and the next generation takes its place. Which one is in use is read
// from the names of the files alone, so that no damage inside a file can lead back to one that was given up.

export const fileOf = (generation: number): string =>
  generation ? `museum-light-${generation}.db` : 'museum-light.db';

/** An empty file, which outlives its database and so shows that records were once kept in it. */
const markOf = (generation: number): string => `in-use-${generation}`;

export async function markInUse(generation: number): Promise<void> {
  for (let each = generation; each >= 0; each--) await (await driver.open(markOf(each))).close();
}

/** A restore that was cut short leaves a database into which nothing was ever saved. */
async function isUnfinished(generation: number): Promise<boolean> {
  const database = await Database.open(fileOf(generation));
  try {
    return await database.read(async sql => !(await sql.value('SELECT count(*) FROM device_state')));
  } finally {
    await database.close();
  }
}

export interface Generation {
  readonly number: number;
  readonly wasUsed: boolean;
}

export async function currentGeneration(): Promise<Generation> {
  const isThere = async (each: number): Promise<boolean> =>
    (await driver.exists(markOf(each))) || driver.exists(fileOf(each));
  let number = 0;
  while (await isThere(number + 1)) number++;
  if (await driver.exists(markOf(number))) return { number, wasUsed: true };
  if (number > 0 && (await isUnfinished(number).catch(() => false))) return { number: number - 1, wasUsed: true };
  return { number, wasUsed: number > 0 };
}
