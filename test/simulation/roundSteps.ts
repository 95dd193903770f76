import assert from 'node:assert/strict';
import { moveCase, putInCases } from '../../src/domain/actions/cases';
import { readingRound } from '../../src/domain/actions/exhibitions';
import { caseKey, levelsOf, roundDay, roundOf } from '../../src/domain/planning/round';
import { displaysIn } from '../../src/domain/records/display';
import { anyLux } from './light';
import { displaysInRoom, firstDay, lastDay, modelRead } from './model';
import { mustSucceed } from './objectSteps';

// Cases change no dose, so the model stays as it is, until a case's figure reaches its objects.

function walk(world, id = world.one(world.collection.library.exhibitions).id) {
  const exhibition = world.collection.library.exhibitions.find(each => each.id === id);
  const ledgers = world.ledgers.filter(ledger => displaysIn(ledger, exhibition).length);
  const day = roundDay(exhibition, world.today);
  return { exhibition, ledgers, day, round: roundOf(exhibition, ledgers, day) };
}

async function putSome(world) {
  const before = walk(world);
  const placings = world
    .some(before.round.stops)
    .map(({ ledger }) => ({ ledger, caseName: world.one(['Case 2', 'case 2 ', 'Case 10', 'Wall', null]) }));
  await mustSucceed(() => world.commit(putInCases(before, placings, world.context())));
  const after = walk(world, before.exhibition.id);
  for (const { ledger, caseName } of placings) {
    const stop = after.round.stops.find(each => each.ledger.object.id === ledger.object.id);
    assert.equal(stop.caseName?.toLowerCase(), caseName?.trim().toLowerCase());
  }
  return after;
}

export const roundSteps = {
  putInCases: putSome,
  async moveCase(world) {
    const before = await putSome(world);
    const names = before.round.cases.map(({ name }) => name);
    const name = world.one(names);
    const others = names.filter(other => other !== name);
    const after = world.one([null, ...others]);
    await mustSucceed(() => world.commit(moveCase(before, name, after, world.context())));
    assert.deepEqual(
      walk(world, before.exhibition.id).round.cases.map(each => each.name),
      others.toSpliced(others.indexOf(after) + 1, 0, name),
    );
  },
  async readCase(world) {
    const { exhibition, day, round } = await putSome(world);
    const { name, stops } = world.one(round.cases);
    const reading = { day, lux: anyLux(world), readBy: 'AB', meter: null, applyBack: false };
    const levels = levelsOf(round, new Map([[caseKey(name), reading.lux]]));
    await world.commit(readingRound(exhibition, levels, reading, world.context()), () => {
      for (const { ledger } of stops) {
        const display = displaysInRoom(world.objectOf(ledger), exhibition)
          .sort((a, b) => firstDay(a) - firstDay(b))
          .find(each => lastDay(each) >= day);
        const hangs = on => display && firstDay(display) <= on && on <= lastDay(display);
        if (hangs(day) || hangs(Math.max(day, exhibition.start))) modelRead(display, reading);
      }
    });
  },
};
