import assert from 'node:assert/strict';
import { commandFigures, commandRows } from '../../src/cli/forecast';
import { toIso } from '../../src/domain/day';
import { timelineOf } from '../../src/domain/dose/timeline';
import { hasDaysOutside, outlook } from '../../src/domain/limits/outlook';
import { standing } from '../../src/domain/limits/standing';
import { memberFits, memberOf } from '../../src/domain/planning/checklist';
import { displaysOf } from '../../src/domain/records/display';
import { pick } from '../../src/domain/records/field';
import { groupBy } from '../../src/domain/records/ledger';
import { objectReport } from '../../src/formats/report/objectReport';
import { PLAIN_OPTIONS, Show } from '../../src/formats/wording/show';
import { verdictOf, warningsOf } from '../../src/formats/wording/verdict';
import { FILTERS } from '../../src/state/listing';
import { daysOf } from '../oracle';
import { modelDays, modelFigures } from './figures';
import { dayOf, daysOfObject, displaysInRoom, firstDay, lastDay, modelEnd } from './model';
import { isShownIn } from './modelDay';

// After each step: the product's records and every way of reading them, against the model.

const isFinished = display => display.days.every(({ logged }) => logged);
export const keyOfModel = display => `${firstDay(display)} ${lastDay(display)}`;
export const keyOfDisplay = ({ start, end }) => `${start} ${modelEnd(end)}`;

/**
 * A typed total is spread by the estimate and rounded, and each split or new light spreads its parts afresh. So the model
 * holds the product to the total, and to the first spreading, and then takes the shares as they are.
 */
function takeMeasuredShares(days, doseOn) {
  const groups = groupBy(
    days.filter(({ each }) => each.measured),
    ({ each }) => each.measured,
  );
  for (const [{ total, fresh }, own] of groups) {
    const sum = valueOf => own.reduce((all, at) => all + valueOf(at), 0);
    const found = sum(({ day }) => doseOn(day));
    const whole = sum(({ estimate }) => estimate);
    if (fresh)
      for (const { day, estimate } of own)
        assert.ok(
          Math.abs(doseOn(day) - (whole ? (total * estimate) / whole : total / own.length)) < 3,
          'share of a typed total',
        );
    assert.equal(found, fresh ? total : sum(({ dose }) => dose), 'typed total');
    const measured = { total: found };
    for (const at of own) {
      at.dose = doseOn(at.day);
      at.each = at.display.days[at.day - firstDay(at.display)] = { ...at.each, measured, share: at.dose };
    }
  }
}

/** A logger's day that was dropped from a display may come back with it. Either figure is then right. */
function takeLoggerDays(object, days, doseOn) {
  for (const kind of ['logger', 'brought']) {
    for (const at of object[kind] ? days : []) {
      const figure = object[kind].get(at.day);
      if (figure === undefined || at.each[kind] !== undefined || at.each.measured || doseOn(at.day) === at.dose)
        continue;
      at.each = at.display.days[at.day - firstDay(at.display)] = { ...at.each, [kind]: figure };
      at.dose = daysOfObject(object, object.rooms, () => at.day).at(-1).dose;
    }
  }
}

function checkDays(object, ledger, days, rooms, today) {
  const stretches = timelineOf(ledger, today).stretches;
  const found = new Map(stretches.flatMap(({ doses, ...range }) => daysOf(range).map(day => [day, doses])));
  const doseOn = day => found.get(day)?.doseOn(day);
  takeMeasuredShares(days, doseOn);
  takeLoggerDays({ ...object, rooms }, days, doseOn);
  const facts = (key, room, spot, follows, takenDown) => JSON.stringify([key, room, spot, follows, takenDown]);
  assert.deepEqual(
    displaysOf(ledger)
      .map(each =>
        facts(keyOfDisplay(each), each.exhibitionId, each.spot, each.ending === 'withExhibition', each.takenDown),
      )
      .sort(),
    object.displays.map(each => facts(keyOfModel(each), each.room, each.spot, each.follows, each.takenDown)).sort(),
    undefined,
  );
  for (const { day, dose, each } of days) {
    if (doseOn(day) !== dose || (found.get(day).entry.status === 'logged') !== each.logged)
      assert.fail(
        `${toIso(day)}: ${doseOn(day)}, ${found.get(day)?.entry.status}; the model has ${dose}, logged ${each.logged}`,
      );
  }
  assert.equal(found.size, days.length, 'days with light');
}

export function expectedJson({ periods, lifetime, received, outsidePeriods, breaches }) {
  const iso = day => day && toIso(day);
  return {
    lifetime: lifetime / 1e4,
    received: received / 1e4,
    outsidePeriods: outsidePeriods / 1e4,
    breaches: Object.fromEntries(
      Object.entries(breaches).map(([name, { logged, planned }]) => [
        name,
        { logged: iso(logged), planned: iso(planned) },
      ]),
    ),
    periods: periods.map(({ figures: { logged, planned, notYetLogged, ...rest } }) => ({
      logged: logged / 1e4,
      planned: planned / 1e4,
      notYetLogged: notYetLogged / 1e4,
      ...rest,
    })),
  };
}

export function checkJson({ lifetime, received, outsidePeriods, breaches, periods }, figures) {
  const expected = expectedJson(figures);
  const shown = periods.map(period => pick(period, Object.keys(expected.periods[0] ?? {})));
  assert.deepEqual({ lifetime, received, outsidePeriods, breaches, periods: shown }, expected);
}

function checkVerdicts(object, ledger, figures, { today, show, library }, flags) {
  const live = object.displays.filter(display => !isFinished(display));
  const isWrong = display => live.includes(display) && (figures.over.has(display) || figures.unbudgeted.has(display));
  const clashes = object.displays.some(a => object.displays.some(b => a !== b && dayOf(a, firstDay(b))));
  const isSound =
    !figures.over.size && !figures.hasOutside && !clashes && figures.periods.every(each => each.figures.planFits);

  const stands = standing(ledger, today);
  const isUp = display => !display.takenDown && isShownIn(dayOf(display, today)?.week);
  assert.equal(flags.onDisplayNow, object.displays.some(isUp), 'on display now');
  assert.equal(
    flags.endedNotLogged,
    live.some(display => lastDay(display) < today),
    'ended, not logged',
  );
  assert.deepEqual(flags, pick(stands, FILTERS), 'the list’s filters');
  if (live.some(display => figures.over.has(display))) assert.ok(flags.overOrDue, 'the list misses an overrun');
  if (figures.unbudgeted.size) assert.match(warningsOf(stands, ledger, today, show).join(), /No allowance/);

  const printed = commandRows(ledger, today).map(row => row.at(-1));
  const context = { show, today, paperSize: 'A4' };
  figures.periods.forEach(({ period, displays, figures: { logged } }, index) => {
    const ahead = outlook(ledger, period, today);
    const { state, headline } = verdictOf(ahead, ledger.policy, today, show);
    if ([...displays].some(isWrong))
      assert.ok(state === 'red' && !/fits/.test(headline), `${period.label}: ${headline}`);
    if (isSound && period.prior + logged < period.allowance)
      assert.notEqual(state, 'red', `${period.label}: ${headline}`);
    assert.equal(printed[index], verdictOf(ahead, ledger.policy, today, new Show(PLAIN_OPTIONS)).headline);
    if (period !== stands.shown.forecast.period) return;
    const report = objectReport(ledger, period, null, context);
    assert.ok(
      report.includes(headline) &&
        new RegExp(`Lifetime total[^<]*</span><b[^>]*>${show.luxHours(figures.lifetime)}<`).test(report),
      'the report',
    );
  });
  if (hasDaysOutside(ledger, today))
    assert.match(objectReport(ledger, null, null, context), /Received outside periods/);

  for (const exhibition of library.exhibitions) {
    const member = memberOf(ledger, exhibition, today);
    const own = displaysInRoom(object, exhibition);
    assert.equal(member !== null, own.length > 0);
    const lags = own.some(display => display.follows && lastDay(display) !== modelEnd(exhibition.end));
    if (own.some(isWrong) || lags) assert.ok(!memberFits(member), 'the checklist says that it fits');
    if (member && isSound) assert.deepEqual(member.obstacles, []);
  }
}

/** Resolves to the object's days and figures in the model. */
export function checkObject(object, ledger, rooms, collection, flags) {
  const { today } = collection;
  const days = modelDays(object, ledger, rooms, today);
  checkDays(object, ledger, days, rooms, today);
  const figures = modelFigures(days, ledger, today);
  checkJson(commandFigures(ledger, today), figures);
  checkVerdicts(object, ledger, figures, collection, flags);
  return { days, figures };
}

export function checkSpotsSingle({ objects }) {
  const hung = [...objects.values()].flatMap(object =>
    object.displays.filter(({ spot }) => spot).map(display => ({ object, display })),
  );
  for (const a of hung) {
    const clash = hung.find(
      b =>
        a.object !== b.object &&
        a.display.room === b.display.room &&
        a.display.spot === b.display.spot &&
        dayOf(a.display, firstDay(b.display)),
    );
    assert.ok(!clash, 'two objects hold one spot');
  }
}
