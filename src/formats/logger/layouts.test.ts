import fc from 'fast-check';
import { seeded } from '../../../test/arbitraries';
import { day, TODAY } from '../../../test/builders';
import { loggerOf } from '../../../test/tables';
import { measure } from '../../domain/dose/loggerDays';
import { finish } from '../../domain/work';
import { settleDates } from '../table/dates';
import { readNumber } from '../table/numbers';
import { readLogger } from './readLogger';

const [ONE, TWO] = ['2026-03-16 13:00', '2026-03-16 14:00'];
const headed = header => `${header}\n${ONE},40\n${TWO},60`;
const timed = (first, second, header = 'Time') => `${header},Lux\n${first},40\n${second},60`;

test.each([
  [timed('16-03-2026 13.00.00', '16-03-2026 14.00.00')],
  [timed('16.3.2026 klo 13.00', '16.3.2026 klo 14.00')],
  [timed('16.03.2026,13.00', '16.03.2026,14.00', 'Dato,Tid')],
  [timed('3/16/2026 13:0:0', '3/16/2026 14:0:0')],
  [timed('2026. 3. 16. 오후 1:00', '2026. 3. 16. 오후 2:00')],
  [timed('2026年3月16日 下午1:00', '2026年3月16日 下午2:00')],
  [timed('16/3/2026 1:00 μ.μ.', '16/3/2026 2:00 μ.μ.')],
  [timed('2026-03-16,1:00,PM', '2026-03-16,2:00,PM', 'Date,Time,Half')],
  [timed('20260316T130000Z', '20260316T140000Z')],
  [timed('1773666000', '1773669600')],
  [timed('1773666000000', '1773669600000')],
  [timed('46097.541666667', '46097.583333333')],
  [timed('46097,0.541666667', '46097,0.583333333', 'Date,Time')],
  [headed('Time,Light exposure (lux)')],
  [headed('Time,lumens_per_square_metre')],
  [headed('Interval,60\nTime,Light\n,lux\n,7')],
  [`Time,Lux,2\n${ONE},40,1\n${TWO},60,1`],
  [`Time,Light (kLux)\n${ONE},0.04\n${TWO},0.06`],
  [`Time,Light\n${ONE},40 lux\n${TWO},0.06 klx`],
  [`Time,Light,Unit\n${ONE},40,lx\n${TWO},0.06,klx`],
  [`Time,Case,Room\n${ONE},40,7\n${TWO},60,8`, { column: 'Case', unit: 'lux' }],
  [`Time,A lux,Time,B lux\n2026-01-01 09:00,1,${ONE},40\n2026-01-01 09:10,1,${TWO},60`, { column: 'B lux' }],
  [`A lux,Time,B lux,Time\n1,2026-01-01 09:00,40,${ONE}\n1,2026-01-01 09:10,60,${TWO}`, { column: 'B lux' }],
  [`Time,Sent,Lux\n${ONE},2026-04-01 09:00,40\n${TWO},2026-04-01 09:01,60`, { timeColumn: 'A' }],
  [`Time,Lux,x\n${ONE},40,b\n${ONE},1,a\n${TWO},60,b\n${TWO},oops,a`, { sensor: 'b' }],
  [`${'Note,\n'.repeat(120)}${headed('Time,Lux')}`, { headerRow: 121 }],
])('reads %j', async (text, answers = {}) => {
  const { readings, problems } = await loggerOf(text, answers);
  expect(problems).toEqual([]);
  expect(readings.times[0]).toBe(Date.parse('2026-03-16T13:00Z') / 1000);
  expect(measure(readings).luxHours).toBeCloseTo(100);
});

test.each([
  ['2026-03-16 3:00 вечера,5', /“вечера” beside the date/],
  ['2026-03-16 15:00,5 lxh', /not a light level/],
  ['########,5', /not a date/],
  ['2027-05-02 00:00,5', /after today/],
  ['Time,Foot-candles\n2026-03-16 15:00,5', /other headings/],
])('%j is a problem', async (row, message) => {
  const { problems, counts } = await loggerOf(`${headed('Time,Lux')}\n${row}`);
  expect(problems).toMatchObject([{ row: 4, message: expect.stringMatching(message) }]);
  expect(counts.imported).toBe(2);
});

test.each([
  [timed('1970-01-01 00:00', ONE), {}, /more than a week apart/],
  [headed('Time,Lux'), { sensor: 'Case 4' }, /No sensor in this file/],
  [headed('Time,Lux x10'), {}, /scaled/],
  [headed('Time,lux_hours'), { column: 'lux_hours' }, /does not hold light levels/],
  [`Time,Lux,x\n${ONE},9,a\n2026-03-16 13:30,1,b\n${TWO},9,a\n2026-03-16 14:30,1,b`, {}, /several sensors/],
])('refuses %j', (text, answers, message) => expect(loggerOf(text, answers)).rejects.toThrow(message));

test('a hidden sheet is read only when chosen, and the others are named', () => {
  const sheet = (name, lux, hidden) => {
    const top = [
      ['Time', 'Lux'],
      [ONE, lux],
      [TWO, lux],
    ];
    function* rows(onRow) {
      yield 0;
      top.forEach((cells, index) => onRow(cells, index + 1));
    }
    return { sheet: name, hidden, separator: null, top, rows };
  };
  const tables = [sheet('Old', '1', true), sheet('Case', '2')];
  const read = (some, answers = {}) => finish(readLogger(some, answers, TODAY));
  expect(read(tables).guess).toMatchObject({ table: { sheet: 'Case' }, unusedSheets: ['Old'] });
  expect(read(tables, { sheet: 'Old' }).readings.lux[0]).toBe(1);
  expect(() => read([...tables, sheet('Wall', '3')])).toThrow(/Several sheets/);
});

test('a ledger’s date or number is read whole', () => {
  const dates = settleDates(['46097', '15000', '2026-03-16 ?', '2026-03-16 около', '2026-03-16 25:00'], TODAY);
  expect([...dates]).toEqual([['46097', day('2026-03-16')]]);
  expect([readNumber('9 lux_hours', 'point'), readNumber('8 days', 'point', 'hours')]).toEqual([9, null]);
});

test('each row that is not empty is counted exactly once', () => {
  const time = fc.nat(11).map(half => `2026-10-25 0${half >> 1}:${half % 2 ? 30 : '00'}`);
  const reading = fc.tuple(
    fc.oneof({ arbitrary: time, weight: 5 }, fc.constantFrom('', 'soon', '2099-01-01 10:00', '2026-03-16 25:00')),
    fc.constantFrom('5', '5', '7', '', 'NaN', 'over', '-888', '1,A,2'),
    fc.constantFrom('A', 'A', 'B'),
  );
  const other = fc.constantFrom('', ',,', 'Time,Lux,Sensor', 'Time,fc,Sensor', 'Mean,6', 'End of file');
  const line = fc.oneof({ arbitrary: reading.map(String), weight: 5 }, other);
  return fc.assert(
    fc.asyncProperty(fc.array(line, { maxLength: 40, size: 'max' }), async lines => {
      const all = ['Case 4', '', 'Time,Lux,Sensor', '2026-10-24 23:00,5,A', ...lines];
      const { counts, problems } = await loggerOf(all.join('\n'), { sensor: 'A', headerRow: 3 });
      expect(Object.values(counts).reduce((a, b) => a + b)).toBe(all.filter(each => /[^,]/.test(each)).length);
      expect(new Set(problems.flatMap(({ row }) => row ?? [])).size).toBe(counts.problems);
    }),
    seeded(300),
  );
});
