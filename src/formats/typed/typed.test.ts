import { day, TODAY } from '../../../test/builders';
import { searchKey, sortKey } from '../../domain/accession';
import { fileName } from '../export/fileName';
import { readObjectLines } from './objectLines';
import { PLAIN_OPTIONS, Show } from '../wording/show';
import { typedDate, typedHours, typedNumber } from './typed';

const MARKS = { English: PLAIN_OPTIONS, German: { decimalMark: ',', groupMark: '.' } };
const show = new Show({ ...PLAIN_OPTIONS, dateFormat: 'DD/MM/YYYY' });

test.each([
  ['English', '7.5', 7.5],
  ['English', '7,5', 7.5],
  ['English', '15 000', 15_000],
  ['English', '15,000', 15_000],
  ['English', '1,234.5', 1234.5],
  ['English', '1,50,000', 150_000],
  ['English', '.5', 0.5],
  ['German', '15.000', 15_000],
  ['German', '1.234,5', 1234.5],
  ['German', '7.5', 7.5],
])('on an %s phone, %s is %d', (phone, text, value) => {
  expect(typedNumber(text, MARKS[phone])).toEqual({ value });
});

test.each([
  ['English', '15.000', /15000 or 15\./],
  ['German', '15,000', /15000 or 15\./],
  ['English', '0.125', /2 decimals/],
  ['English', 'fifty', /Enter a number/],
  ['English', '1.2.3', /Enter a number/],
])('on an %s phone, %s is refused', (phone, text, message) => {
  expect(typedNumber(text, MARKS[phone]).error).toMatch(message);
});

test('hours can be typed as on a clock', () => {
  expect(typedHours('7:30', PLAIN_OPTIONS)).toEqual({ value: 7.5 });
});

test.each(['1/3/27', '01.03.2027', '2027-03-01', '1 March 2027', 'Mar 1st, 2027'])('%s is 1 March', text => {
  expect(typedDate(text, show, TODAY)).toEqual({ value: day('2027-03-01') });
});

test('rounding never changes a verdict', () => {
  expect([show.remaining(-1), show.percent(149_999_999, 150_000_000), show.percent(749_999, 1_000_000)]).toEqual([
    'over by 0.0001 lux-hours',
    '99%',
    '74%',
  ]);
});

test('accession numbers sort naturally, and search ignores case and accents', () => {
  expect(['2.10', '10.1', '2.9'].sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1))).toEqual(['2.9', '2.10', '10.1']);
  expect(searchKey('Étude BLÅ Ørsted')).toBe('etude bla orsted');
});

test('a file name keeps no path or markup', () => {
  expect(fileName('../1998/10 <b>#')).toBe('1998-10-b-');
});

test.each([
  ['1.1, Bowl, glazed, 50', 'Bowl, glazed', 5000],
  ['1.1\tBowl, 1850\t7,5', 'Bowl, 1850', 750],
  ['1.1, Bowl', 'Bowl', null],
  ['1.1; 1984; 50 lux', '1984', 5000],
])('the line “%s” is an object', (line, title, lux) => {
  expect(readObjectLines(line, show)).toEqual([{ accessionNo: '1.1', title, lux }]);
});
