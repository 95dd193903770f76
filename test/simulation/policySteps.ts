import assert from 'node:assert/strict';
import { approvePeriods, givePolicy, markNeedingNoAllowance } from '../../src/domain/actions/assign';
import { savePolicy } from '../../src/domain/actions/library';
import { editObject } from '../../src/domain/actions/objects';
import { addStarters, missingStarters } from '../../src/domain/actions/starters';
import { contains } from '../../src/domain/day';
import { finish } from '../../src/domain/work';
import { mustSucceed } from './objectSteps';

const idsOf = ledgers => ledgers.map(({ object }) => object.id).sort();
const holdersOf = (world, { id }) => world.ledgers.filter(({ policy }) => policy?.id === id);
const markedIn = world => world.ledgers.filter(({ object }) => object.needsNoAllowance);
const commit = (world, summary, changes) => mustSucceed(() => world.commit({ summary, changes }));

export const policySteps = {
  async addStarters(world) {
    await mustSucceed(() => world.commit(addStarters(world.collection.library.policies, world.context())));
    assert.deepEqual(missingStarters(world.collection.library.policies), []);
  },
  async givePolicy(world) {
    const policy = world.one(world.collection.library.policies);
    const objects = { chosen: world.some(world.ledgers), held: holdersOf(world, policy) };
    const withPeriod = world.chance(70);
    await commit(world, 'Assigned', finish(givePolicy(objects, policy, withPeriod, world.context())));
    assert.deepEqual(idsOf(holdersOf(world, policy)), idsOf(objects.chosen));
    for (const { object, periods } of objects.chosen) {
      const now = world.ledgers.find(each => each.object.id === object.id).periods;
      if (withPeriod && policy.periodAllowance && !periods.length && !object.needsNoAllowance)
        assert.deepEqual(
          now.map(each => [contains(each, world.today), each.allowance]),
          [[true, policy.periodAllowance]],
        );
      else assert.deepEqual(now, periods);
    }
  },
  async markObjects(world) {
    const chosen = world.chance(50) ? [world.one(world.ledgers)] : [];
    await commit(world, 'Marked', finish(markNeedingNoAllowance({ chosen, held: markedIn(world) }, world.context())));
    assert.deepEqual(idsOf(markedIn(world)), idsOf(chosen));
  },
  async approvePolicy(world) {
    const { policies } = world.collection.library;
    const { id, ...old } = world.one(policies.filter(({ approvedBy }) => !approvedBy));
    const fields = { ...old, approvedBy: 'Trustees', blueWool: world.one([null, 2, 7]) };
    await commit(world, 'Approved', [
      ...savePolicy(policies, id, fields, world.context()).changes,
      ...finish(approvePeriods(holdersOf(world, { id }), fields, world.context())),
    ]);
    for (const period of holdersOf(world, { id }).flatMap(({ periods }) => periods))
      assert.ok(period.approvedBy || period.end < world.today || period.allowance !== fields.periodAllowance);
  },
  async rateObject(world) {
    const blueWool = world.one([null, 1, 3, 8]);
    await mustSucceed(() =>
      world.edit(world.one(world.ledgers), held =>
        editObject(held, { ...held.object, blueWool }, held.policy, world.context()),
      ),
    );
  },
};
