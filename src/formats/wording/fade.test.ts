import { aLedger, aPeriod, aPolicy, day, TODAY } from '../../../test/builders';
import { fadeOf } from '../../domain/planning/fade';
import { toDose } from '../../domain/quantities';
import { fadeText } from './fade';
import { PLAIN_OPTIONS, Show } from './show';

function textOf(fields) {
  const ledger = aLedger(fields);
  const fade = fadeOf(ledger, ledger.periods[0] ?? null, TODAY);
  return fade && fadeText(fade, new Show(PLAIN_OPTIONS));
}
const rated = (blueWool, period) =>
  textOf({ object: { blueWool }, periods: [aPeriod(2027, { allowance: toDose(15_000), ...period })] });

test.each([
  [1, '15 to 20'],
  [2, '40 to 67'],
  [3, '100 to 200'],
  [4, '230 to 670'],
  [5, '530 to 2,000'],
  [6, '1,300 to 6,700'],
  [7, '3,300 to 20,000'],
  [8, '8,000 to 67,000'],
])('Blue Wool %d fades in %s years', (blueWool, years) =>
  expect(rated(blueWool).sentences[1]).toBe(`At 15,000 lux-hours a year, a just-noticeable fade takes ${years} years.`),
);

test.each([
  [3, 15_000, '0.5% to 1% of a just-noticeable fade'],
  [8, 400, '0.00004% to 0.00033% of a just-noticeable fade'],
  [1, 260_000, '0.87 to 1.2 just-noticeable fades'],
])('at Blue Wool %d, %d lux-hours are %s', (blueWool, prior, text) =>
  expect(rated(blueWool, { prior: toDose(prior) }).sentences[0]).toContain(`amounts to ${text}.`),
);

test('an allowance for another length is taken by the year', () => {
  const yearly = text => /^At (\S+)/.exec(text.sentences[1])[1];
  const under = policy => textOf({ periods: [], policy: aPolicy({ blueWool: 3, ...policy }) });
  expect(yearly(rated(3, { end: day('2031-12-31') }))).toBe('3,000');
  expect(yearly(under({ periodAllowance: toDose(15_000), periodMonths: 6 }))).toBe('30,000');
  expect(yearly(under({ rollingDose: toDose(50_000), rollingYears: 10 }))).toBe('5,000');
  expect(under({}).sentences).toEqual(['No light is recorded yet.']);
});

test('the object’s rating comes before its policy’s, and without either there is nothing', () => {
  const policy = aPolicy({ blueWool: 2 });
  expect(textOf({ policy }).title).toBe('Fade: Blue Wool 2, from its policy');
  expect(textOf({ policy, object: { blueWool: 5 } }).title).toBe('Fade: Blue Wool 5');
  expect(textOf({ policy: aPolicy() })).toBeNull();
});
