// Seeded random years of every action, through the real write path, against a day-by-day model.
//   npm run test:simulation                       3,000 steps on fixed seeds
//   npm run test:simulation -- --steps 100000 --seed fresh
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { parseArgs, promisify } from 'node:util';
import { bundleForNode } from '../phone/bundle.mjs';

const { values } = parseArgs({
  options: { steps: { type: 'string', default: '3000' }, seed: { type: 'string', default: '1' } },
});
const seed = values.seed === 'fresh' ? randomInt(1e3, 2e9) : Number(values.seed);
const runs = Math.ceil(values.steps / 100);
const each = Math.ceil(runs / availableParallelism());
const lane = await bundleForNode('test/simulation/lane.ts');
console.log(`${runs} runs of 100 steps, from seed ${seed}`);

const lanes = await Promise.allSettled(
  Array.from({ length: Math.ceil(runs / each) }, (_, index) =>
    promisify(execFile)(process.execPath, [lane, seed + index * each, Math.min(each, runs - index * each)]),
  ),
);
const failures = lanes.filter(({ reason }) => reason);
for (const { reason } of failures) console.error(reason.stderr);
if (failures.length) process.exit(1);

const counts = {};
for (const [name, { done, refused }] of lanes.flatMap(({ value }) => Object.entries(JSON.parse(value.stdout))))
  counts[name] = { done: done + (counts[name]?.done ?? 0), refused: refused + (counts[name]?.refused ?? 0) };
console.table(counts);
if (runs >= 30)
  assert.deepEqual(
    Object.keys(counts).filter(name => !counts[name].done),
    [],
    'Some steps never succeeded',
  );
console.log(`${runs} passed, 0 failed`);
