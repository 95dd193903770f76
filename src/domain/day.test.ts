import { aDisplay, day, range } from '../../test/builders';
import { addMonths, dayCount, fromIso, localDay, toIso, weekdayOf } from './day';
import { EntryDoses } from './dose/entryDoses';
import { toDose } from './quantities';

// CI runs this file in London, New York and Auckland time. These are the Sundays on which their clocks change in 2027.
const CLOCK_CHANGES = ['2027-03-14', '2027-03-28', '2027-04-04', '2027-09-26', '2027-10-31', '2027-11-07'];

test.each(CLOCK_CHANGES)('the week of %s has seven whole days', iso => {
  expect(weekdayOf(day(iso))).toBe(6);
  expect(new EntryDoses(aDisplay(toIso(day(iso) - 3), toIso(day(iso) + 3), { backgroundLux: 500 }), []).total).toBe(
    toDose(7 * 480),
  );
  for (const time of ['00:00', '03:30', '23:59']) expect(toIso(localDay(new Date(`${iso}T${time}`)))).toBe(iso);
});

test('a range includes both ends', () => {
  expect(dayCount(range('2028-01-01', '2028-12-31'))).toBe(366);
});

test('28 February stands in for a missing 29th', () => {
  expect(toIso(addMonths(day('2028-02-29'), -12))).toBe('2027-02-28');
});

test.each(['2027-02-29', '2027-13-01', '2027-1-1', '0027-01-01'])('%s is no date', text => {
  expect(fromIso(text)).toBeNull();
});
