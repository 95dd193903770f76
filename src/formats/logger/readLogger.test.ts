import fc from 'fast-check';
import { seeded } from '../../../test/arbitraries';
import { aDisplay, day } from '../../../test/builders';
import { loggerFile } from '../../../test/journeys/files';
import { loggerOf } from '../../../test/tables';
import { EntryDoses } from '../../domain/dose/entryDoses';
import { toDose } from '../../domain/quantities';
import { loggerDays, measure } from '../../domain/dose/loggerDays';
import { packReadings } from '../../domain/dose/readings';

const at = (...rows) => ['Time,Lux', ...rows.map(row => `2026-10-25 ${row}`)].join('\n');
const importOf = async (id, text) => ({ id, readings: packReadings((await loggerOf(text)).readings) });

test.each([
  ['a blank reading is skipped', at('10:00,60', '11:00,NaN', '12:00,60', '13:00,60', '14:00,60'), 300, 0],
  ['a gap holds for one interval', at('08:00,50', '09:00,50', '10:00,50', '18:00,50', '19:00,50'), 250, 7],
  [
    'a changed interval is no gap',
    at('09:56,60', '09:57,60', '09:58,60', '09:59,60', '10:00,60', '12:00,60', '14:00,60', '16:00,60'),
    365,
    0,
  ],
  ['newest first', at('12:00,30', '11:00,20', '10:00,10'), 60, 0],
  [
    'the hour when the clocks go back counts twice',
    at('01:30,10', '02:00,10', '02:30,10', '02:00,10', '02:30,10', '03:00,10'),
    30,
    0,
  ],
  ['any other repeat counts once', at('10:00,10', '11:00,10', '12:00,10', '11:00,10', '12:00,10', '13:00,10'), 40, 0],
  ['a small negative is nought', at('10:00,50', '11:00,-0.4', '12:00,50'), 100, 0],
  [
    'foot-candles',
    '#,"Date Time, GMT-05:00","Temp, °F (LBL: lux)","Intensity, lum/ft² (LGR S/N: 1)"\n1,01/25/26 11:00:00 AM,70,5\n2,01/25/26 12:00:00 PM,70,5',
    107.639,
    0,
  ],
  [
    'a header of several rows',
    'Date/Time,No.1,No.2,No.3\n,Light,UV,Cumulative\n,lx,mW/cm2,lxh\n2026-01-05 10:00,20,1,20\n2026-01-05 11:00,40,1,60',
    60,
    0,
  ],
  [
    'notes above, date and time apart, decimal commas',
    'Start:;25.01.2026 10:00\n\nDatum;Zeit;Lux\n25.01.2026;10:00;1.048,5\n25.01.2026;11:00;51,5',
    1100,
    0,
  ],
  [
    'an order that only midnight shows',
    'Time,Lux\n06/07/2026 22:00,10\n06/07/2026 23:00,10\n06/08/2026 00:00,10',
    30,
    0,
  ],
])('%s', async (_, text, luxHours, gapHours) => {
  const { readings, problems } = await loggerOf(text);
  expect(problems).toEqual([]);
  expect(measure(readings)).toMatchObject({ luxHours: expect.closeTo(luxHours), gapHours });
});

test.each([
  [at('10:00,50', '11:00,-888.88', '12:00,50'), /logger fault/],
  [at('10:00,50', '11:00,over', '12:00,50'), /not a light level/],
  [at('10:00,50', '10:00,70', '12:00,50'), /repeats an earlier time/],
  [at('10:00,50', '11:00,48,5', '12:00,50'), /more cells/],
])('a bad row is a problem', async (text, message) => {
  expect((await loggerOf(text)).problems).toMatchObject([{ row: 3, message: expect.stringMatching(message) }]);
});

test.each([
  ['dateOrder', 'Time,Lux\n03/04/25 10:00,50\n03/04/25 11:00,50', 'dmy'],
  ['unit', 'Time,Light\n2026-01-05 10:00,50\n2026-01-05 11:00,50', 'lux'],
  ['column', 'Time,A (lux),B (lux)\n2026-01-05 10:00,1,50\n2026-01-05 11:00,1,50', 'B (lux)'],
  ['sensor', 'Sensor,Time,Lux\nA,2026-01-05 10:00,1\nB,2026-01-05 10:00,50\nB,2026-01-05 11:00,50', 'B'],
])('it asks about %s', async (about, text, answer) => {
  await expect(loggerOf(text)).rejects.toMatchObject({ about });
  expect(measure((await loggerOf(text, { [about]: answer })).readings).luxHours).toBe(100);
});

test('downloads that meet or overlap add up to the same as one file', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(500), { minLength: 30, maxLength: 80 }),
      fc.integer({ min: 5, max: 25 }),
      fc.nat(3),
      async (levels, cut, overlap) => {
        const parts = [
          await importOf('b', loggerFile(levels.slice(cut), cut)),
          await importOf('a', loggerFile(levels.slice(0, cut + overlap))),
        ];
        expect(loggerDays(parts)).toEqual(loggerDays([await importOf('whole', loggerFile(levels))]));
      },
    ),
    seeded(40),
  ));

const FIRST = day('2027-03-01');
const hourly = (count, lux) => loggerFile(Array(count).fill(lux));

test.each([
  ['23 hours of readings replace the estimate of 400', hourly(23, 10), {}, 230],
  ['22 hours count the estimate if that is larger', hourly(22, 10), {}, 400],
  ['22 hours count the readings if those are larger', hourly(22, 20), {}, 440],
  [
    'one reading covers at most two hours',
    'Time,Lux\n2027-03-01 00:00,10\n2027-03-01 08:00,10\n2027-03-01 16:00,10',
    {},
    400,
  ],
  [
    'a day never counts less than its extra light',
    hourly(24, 10),
    { extraLight: [{ day: FIRST, lux: 15_000, hours: 200 }] },
    300,
  ],
  ['an open day under a quarter keeps the estimate', hourly(24, 4), {}, 400],
  ['unless it is confirmed', hourly(24, 4), { confirmedLowDays: [FIRST] }, 96],
  ['a closed day may be as dark as it reads', hourly(24, 1), { holidays: [FIRST], backgroundLux: 1000 }, 24],
  ['a typed total replaces logger days', hourly(24, 100), { measuredTotal: toDose(12.3456) }, 12.3456],
  ['readings outside the dates are ignored', hourly(72, 10), {}, 240],
])('%s', async (_, text, fields, luxHours) => {
  const display = aDisplay('2027-03-01', '2027-03-01', { ...fields, loggerImportIds: ['logger'] });
  expect(new EntryDoses(display, [await importOf('logger', text)]).total).toBe(toDose(luxHours));
});
