import assert from 'node:assert/strict';
import { ledgerChanges } from '../../src/domain/actions/ledgerEdit';
import { planReadingChange } from '../../src/domain/actions/readings';
import { applyReading } from '../../src/domain/actions/running';
import { contains, toIso } from '../../src/domain/day';
import { correctedDays } from '../../src/domain/dose/received';
import { displaysOf } from '../../src/domain/records/display';
import { pick } from '../../src/domain/records/field';
import { readingsOf } from '../../src/domain/records/readingsOf';
import { csvLines } from '../../src/formats/export/csv';
import { READING_HEADER, readingRow } from '../../src/formats/export/readingRows';
import { anyLux } from './light';
import { modelChangeReading, modelRead } from './model';
import { anyDisplayOf, mustSucceed } from './objectSteps';
import { imported } from './recordSteps';
import { NotNow } from './world';

// Readings as facts: several at once, mistaken ones, and a table of them.

function checkReadings(world) {
  const listed = readings => readings.map(({ day, lux, spotCheck }) => `${toIso(day)} ${lux} ${spotCheck}`).sort();
  for (const ledger of world.ledgers)
    assert.deepEqual(
      listed(displaysOf(ledger).flatMap(readingsOf)),
      listed(world.objectOf(ledger).displays.flatMap(({ readings }) => readings)),
    );
}

/** Often on a date that has one already. */
function anyReading(world, display, others = []) {
  const last = Math.min(display.end, world.today);
  if (last < display.start) throw new NotNow();
  const dates = [...display.readings, ...others]
    .map(({ day }) => day)
    .filter(day => day >= display.start && day <= last);
  const day = dates.length && world.chance(40) ? world.one(dates) : world.int(display.start, last);
  return { day, lux: anyLux(world), readBy: world.one(['AB', 'CD']), meter: null, spotCheck: world.chance(25) };
}

export const readingSteps = {
  async readTwice(world) {
    const { ledger, display, twin } = anyDisplayOf(world);
    const reading = { ...anyReading(world, display), applyBack: false };
    const read = held => applyReading(held, display.id, reading, world.context());
    await mustSucceed(() => world.edit(ledger, read, () => modelRead(twin, reading)));
    const saved = world.ledgers.find(({ object }) => object.id === ledger.object.id);
    assert.deepEqual(ledgerChanges(saved, read(saved)), []);
    checkReadings(world);
  },
  async changeReading(world) {
    const ledger = world.one(world.ledgers.filter(({ displays }) => displays.some(({ readings }) => readings.length)));
    const display = world.one(displaysOf(ledger).filter(({ readings }) => readings.length));
    const twin = world.twinOf(ledger, display);
    const old = world.one(readingsOf(display));
    const given = world.chance(50)
      ? null
      : world.chance(50)
        ? { ...pick(old, ['day', 'readBy', 'meter', 'spotCheck']), lux: anyLux(world) }
        : anyReading(world, display);
    await mustSucceed(() =>
      world.commit(planReadingChange(ledger, display.id, old, given, world.context()), () =>
        modelChangeReading(twin, old, given),
      ),
    );
    checkReadings(world);
  },
  async importReadings(world) {
    const { ledger, display, twin } = anyDisplayOf(world);
    const readings = [];
    while (readings.length < 4) readings.push(anyReading(world, display, readings));
    const isShared = ({ day }) =>
      displaysOf(ledger).some(
        other => other.id !== display.id && (contains(other, day) || other.readings.some(each => each.day === day)),
      );
    if (readings.some(isShared)) throw new NotNow();
    const fileOf = some => csvLines([READING_HEADER, ...some.map(each => readingRow(ledger.object, null, each))]);
    const file = fileOf([...readings, null, readings[0]]);
    const [plain] = (await imported(world, file, [ledger])).edits;
    assert.equal(plain ? correctedDays(plain, world.today) : null, null, 'logged days changed without Replace');
    const { changes, problems, counts } = await imported(world, file, [ledger], true);
    assert.deepEqual([problems, counts.imported + counts.unchanged, counts.passedOver], [[], 5, 2]);
    // The model takes them by date, whatever the file's order.
    const byDate = [...readings].sort((a, b) => a.day - b.day || b.lux - a.lux);
    await world.commit({ summary: 'Imported', changes }, () => byDate.forEach(each => modelRead(twin, each)));
    const again = await imported(world, fileOf(byDate), world.ledgers);
    assert.deepEqual([again.problems, again.changes], [[], []]);
    checkReadings(world);
  },
};
