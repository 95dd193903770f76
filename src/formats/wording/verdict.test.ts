import { aDisplay, aLedger, aPeriod, aPolicy, TODAY, weekdays } from '../../../test/builders';
import { outlook } from '../../domain/limits/outlook';
import { toDose } from '../../domain/quantities';
import { PLAIN_OPTIONS, Show } from './show';
import { verdictOf } from './verdict';

const logged = { status: 'logged' };

test.each([
  [
    'Over on 2027-06-12. Take it down by 2027-06-11.',
    {
      periods: [aPeriod(2027, { allowance: toDose(2500) })],
      displays: [
        aDisplay('2027-06-07', '2027-06-13', { openWeekdays: weekdays('Mon Tue Wed Thu Fri'), backgroundLux: 500 }),
      ],
    },
  ],
  ['Went over on 2027-02-07. Take it down now.', { displays: [aDisplay('2027-01-01', '2027-06-30')] }],
  [
    'Already over by 33,400 lux-hours. It reached its allowance on 2027-02-07. Take it down now.',
    { displays: [aDisplay('2027-01-01', '2027-05-01', logged), aDisplay('2027-05-02', '2027-06-30')] },
  ],
  [
    'Already over by 1,000 lux-hours. It reached its allowance through prior exposure alone.',
    { periods: [aPeriod(2027, { prior: toDose(16_000) })] },
  ],
  [
    'Breaks the limit of 40 lux on 2027-06-01. No planned day is safe.',
    { policy: aPolicy({ maxLux: 4000 }), displays: [aDisplay('2027-06-01', '2027-06-02')] },
  ],
  [
    'Breaks the limit of 10 days on display in any 5 years on 2027-06-11. Take it down by 2027-06-10.',
    { policy: aPolicy({ rollingYears: 5, rollingDays: 10 }), displays: [aDisplay('2027-06-01', '2027-08-31')] },
  ],
  [
    'The plan fits, with nothing to spare.',
    {
      periods: [aPeriod(2027, { allowance: toDose(12_450) })],
      displays: [aDisplay('2027-06-01', '2027-06-30', { displayHours: 830 })],
    },
  ],
])('%s', (headline, fields) => {
  const ledger = aLedger(fields);
  expect(
    verdictOf(outlook(ledger, ledger.periods[0], TODAY), ledger.policy, TODAY, new Show(PLAIN_OPTIONS)).headline,
  ).toBe(headline);
});
