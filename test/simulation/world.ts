import { storage, useNewFolder } from '../phone/sqlite';
import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { isIncomplete } from '../../src/domain/actions/bulk';
import { editLedgers } from '../../src/domain/actions/ledgerEdit';
import { calendarDate, NO_END, toIso, yearRange } from '../../src/domain/day';
import { UnstatedLoss } from '../../src/domain/dose/received';
import { toDose } from '../../src/domain/quantities';
import { sameValue } from '../../src/domain/records/changes';
import { FILTERS } from '../../src/state/listing';
import { device, openSession } from '../collection';
import { checkObject, checkSpotsSingle, keyOfDisplay, keyOfModel } from './checks';
import { doseUpTo, litFor, ownPriorOf, partsOf } from './figures';
import { copyOf, FIRST_TODAY } from './model';

/** Thrown by a step that has nothing to act on. */
export class NotNow extends Error {}

function describe({ table, before, after }) {
  const shown = (name, value) =>
    /^(start|end|day|readOn|holidays)$/.test(name) && value
      ? [value]
          .flat()
          .map(day => (day === NO_END ? 'ongoing' : toIso(day)))
          .join()
      : value;
  const fields = Object.entries(after ?? {}).filter(
    ([name, value]) =>
      !/^(id|objectId)$|At$/.test(name) && (before ? !sameValue(value, before[name]) : [value].flat().some(Boolean)),
  );
  const text = JSON.stringify(Object.fromEntries(fields), shown).replaceAll('"', '');
  return `${before ? (after ? '~' : '-') : '+'} ${table} ${(after ?? before).id} ${text}`;
}

/** The app's stores on a real database, the model beside them, and the dice. */
export class World {
  model = { objects: new Map(), rooms: new Map() };
  ledgers = [];
  /** By object: what the last check found. */
  checked = new Map();
  beforeLatest = null;
  ids = 0;
  /** What the present step has written, for the report of a failure. */
  log = [];

  async start() {
    useNewFolder();
    device.newId = () => `id-${String(++this.ids).padStart(6, '0')}`;
    this.setToday(FIRST_TODAY);
    this.session = await openSession();
  }

  async stop() {
    await this.session.close();
    rmSync(storage.folder, { recursive: true });
  }

  get collection() {
    return this.session.state.collection;
  }

  get today() {
    return this.collection.today;
  }

  setToday(day) {
    device.moment = new Date(`${toIso(day)}T10:00:00`);
    this.session?.state.collection.checkDay();
  }

  /** Each step has dice of its own, so that leaving one out does not change the others. */
  roll(seed) {
    this.seed = seed;
    for (let warm = 0; warm < 3; warm++) this.int(0, 1);
  }

  int(least, most) {
    this.seed = (this.seed * 48_271) % 2_147_483_647;
    return least + Math.floor((this.seed / 2_147_483_647) * (most - least + 1));
  }

  chance(percent) {
    return this.int(1, 100) <= percent;
  }

  one(items) {
    if (!items.length) throw new NotNow();
    return items[this.int(0, items.length - 1)];
  }

  some(items) {
    const first = this.one(items);
    return [first, ...items.filter(item => item !== first && this.chance(50))];
  }

  /** Often a day on which something begins or ends, where faults live. */
  dayNear(before, after) {
    const [least, most] = [this.today - before, this.today + after];
    const { year } = calendarDate(this.today);
    const ranges = [
      yearRange(year - 1),
      yearRange(year),
      { start: this.today, end: this.today },
      ...this.ledgers.flatMap(({ entries }) => entries),
    ];
    const edges = ranges
      .flatMap(({ start, end }) => [start - 1, start, end, end + 1])
      .filter(day => day >= least && day <= most);
    return edges.length && this.chance(45) ? this.one(edges) : this.int(least, most);
  }

  context() {
    return { ...this.collection.context(), allowance: this.chance(70) ? toDose(this.one([15_000, 150_000])) : null };
  }

  objectOf(ledger) {
    return this.model.objects.get(ledger.object.id);
  }

  /** The model's twin of one of the product's displays. */
  twinOf(ledger, display) {
    const twins = this.objectOf(ledger).displays.filter(each => keyOfModel(each) === keyOfDisplay(display));
    if (twins.length > 1) throw new NotNow();
    return twins[0];
  }

  /**
   * Commits a change and does the same to the model. It is first sent with no loss stated: the write path must stop it
   * exactly when the model says that received light falls.
   */
  async commit(changeSet, applyToModel = () => {}) {
    const { collection, today } = this;
    this.log.push(changeSet.summary, ...changeSet.changes.map(describe));
    let stated = [];
    const done = await collection
      .run(() => changeSet)
      .catch(error => {
        if (!(error instanceof UnstatedLoss)) throw error;
        stated = error.losses;
        return collection.run(() => ({ ...changeSet, stated }));
      });
    const before = this.checked;
    if (done) this.beforeLatest = copyOf(this.model);
    applyToModel();
    await this.check();
    const received = (checked, part) =>
      checked ? ownPriorOf(checked.ledger) + doseUpTo(litFor(checked.days, part), today - 1) : 0;
    const lost = (was, is) =>
      Math.max(...partsOf([...was.days, ...(is?.days ?? [])]).map(part => received(was, part) - received(is, part)));
    const losses = [...before].map(([id, was]) => [id, lost(was, this.checked.get(id))]).filter(([, dose]) => dose > 0);
    const listed = some => some.map(({ objectId, dose }) => [objectId, dose]).sort();
    assert.deepEqual(listed(stated), losses.sort(), undefined);
    if (changeSet.losses) assert.deepEqual(listed(changeSet.losses), losses);
    for (const [id, dose] of losses.filter(([each]) => this.checked.has(each)))
      assert.deepEqual((await collection.queries.history(id)).at(-1).slice(4).at(-1), [['dose', dose, null]]);
    if (changeSet.rows?.length > 1) assert.equal(/except/.test(changeSet.summary), changeSet.rows.some(isIncomplete));
  }

  edit(ledger, edit, applyToModel) {
    return this.commit(editLedgers('Edited', [ledger], edit), applyToModel);
  }

  async check(all = false) {
    const { collection, model, today } = this;
    await collection.refreshIndex();
    this.ledgers = await collection.queries.ledgers(await collection.queries.ids());
    assert.deepEqual(this.ledgers.map(({ object }) => object.id).sort(), [...model.objects.keys()].sort());
    const listed = await Promise.all(FILTERS.map(filter => collection.queries.ids({ filter })));
    const checked = new Map();
    for (const ledger of this.ledgers) {
      const { id } = ledger.object;
      const object = model.objects.get(id);
      // An object is counted again only if the product, the model or the date has changed for it.
      const basis = [
        ledger,
        today,
        ...object.displays.flatMap(each => [each.days, each.events, each.follows, model.rooms.get(each.room)]),
      ];
      const last = this.checked.get(id);
      const flags = Object.fromEntries(FILTERS.map((filter, index) => [filter, listed[index].includes(id)]));
      const isSame =
        !all && last?.basis.length === basis.length && basis.every((part, index) => part === last.basis[index]);
      checked.set(
        id,
        isSame ? last : { ledger, basis, ...checkObject(object, ledger, model.rooms, collection, flags) },
      );
    }
    this.checked = checked;
    checkSpotsSingle(model);
  }
}
