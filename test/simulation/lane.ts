// One process of the simulation: `lane FIRST_SEED RUNS`. It prints what it did as JSON, or the shortest failing run.
import '../phone/sqlite';
import { toIso } from '../../src/domain/day';
import { Refusal } from '../../src/domain/records/changes';
import { exhibitionSteps } from './exhibitionSteps';
import { objectSteps } from './objectSteps';
import { partSteps } from './partSteps';
import { policySteps } from './policySteps';
import { readingSteps } from './readingSteps';
import { roomSteps } from './roomSteps';
import { roundSteps } from './roundSteps';
import { recordSteps } from './recordSteps';
import { NotNow, World } from './world';

const STEPS = {
  ...objectSteps,
  ...exhibitionSteps,
  ...recordSteps,
  ...readingSteps,
  ...roundSteps,
  ...roomSteps,
  ...policySteps,
  ...partSteps,
};
const WEIGHTS = {
  addObject: 3,
  addEntry: 6,
  editEntry: 6,
  displayStep: 10,
  wait: 7,
  addObjects: 7,
  exhibitionStep: 9,
  editExhibition: 4,
  newExhibition: 2,
  readingRound: 2,
  readTwice: 3,
  changeReading: 4,
  importReadings: 3,
  rotation: 2,
  turnPage: 2,
  dosimeter: 3,
  endToFit: 3,
  dimToFit: 3,
  swap: 2,
  undo: 2,
  importRows: 2,
  addOfferedPeriod: 2,
};
const BAG = Object.keys(STEPS).flatMap(name => Array(WEIGHTS[name] ?? 1).fill(name));
const STEPS_IN_RUN = 100;

/** Plays steps until `enough` have been taken, and resolves to those taken and to the error that stopped it, if any. */
async function play(steps, enough = Infinity) {
  const world = new World();
  const taken = [];
  await world.start();
  try {
    for (const step of steps) {
      if (taken.length >= enough) break;
      world.roll(step.seed);
      taken.push(Object.assign(step, { on: toIso(world.today), refused: null, log: (world.log = []) }));
      try {
        await STEPS[step.name](world);
      } catch (error) {
        if (error instanceof NotNow) taken.pop();
        else if (error instanceof Refusal && !/have changed/.test(error.message)) step.refused = error.message;
        else throw error;
      }
    }
    return { taken };
  } catch (error) {
    return { taken, error };
  } finally {
    await world.stop();
  }
}

function* stepsOf(seed) {
  const dice = new World();
  dice.roll(seed);
  for (;;) yield { name: dice.one(BAG), seed: 1 + ((dice.int(1, 2_000_000_000) * 7919) % 2_147_483_646) };
}

async function shortest(failure) {
  for (let index = failure.taken.length - 2; index >= 0; index--) {
    const shorter = await play(failure.taken.filter((_, at) => at !== index).map(step => ({ ...step })));
    if (shorter.error) failure = shorter;
    index = Math.min(index, failure.taken.length - 1);
  }
  return failure;
}

const [first, runs] = process.argv.slice(2).map(Number);
const counts = Object.fromEntries(Object.keys(STEPS).map(name => [name, { done: 0, refused: 0 }]));
for (let seed = first; seed < first + runs; seed++) {
  const run = await play(stepsOf(seed), STEPS_IN_RUN);
  for (const { name, refused } of run.taken) counts[name][refused ? 'refused' : 'done'] += 1;
  if (!run.error) continue;
  const { taken, error } = await shortest(run);
  console.error(
    `Seed ${seed} fails. The shortest run found:\n${taken.map(({ name, on, log }) => [`  ${on} ${name}`, ...log].join('\n      ')).join('\n')}\n`,
    error.stack,
  );
  process.exit(1);
}
console.log(JSON.stringify(counts));
