import { aContext, aPolicy } from '../../../test/builders';
import { newStarters, starterMeant } from './starters';

test('the starters are the three classes, cited and not approved', () => {
  const rows = newStarters([], aContext()).map(each => [
    each.source,
    each.maxLux / 100,
    each.periodAllowance / 10_000,
    each.periodMonths,
    each.approvedBy,
  ]);
  expect(rows).toEqual([
    ['CIE 157:2004, high sensitivity', 50, 15_000, 12, null],
    ['CIE 157:2004, medium sensitivity', 50, 150_000, 12, null],
    ['CIE 157:2004, low sensitivity', 200, 600_000, 12, null],
  ]);
});

test('one that was renamed, or whose name is taken, is not added again', () => {
  const [high] = newStarters([], aContext());
  const held = [{ ...high, name: 'Silk' }, aPolicy({ name: 'LOW sensitivity' })];
  expect(newStarters(held, aContext()).map(({ name }) => name)).toEqual(['Medium sensitivity']);
  expect(['High', 'low'].map(word => starterMeant(word, held))).toEqual(['Silk', 'LOW sensitivity']);
});

test.each([
  ['High', 'High sensitivity'],
  [' MEDIUM ', 'Medium sensitivity'],
  ['low light sensitivity', 'Low sensitivity'],
  ['High responsivity', 'High sensitivity'],
  ['Very high', null],
  ['Low to medium', null],
  ['Low light', null],
  ['Low?', null],
  ['None', null],
  ['1', null],
])('“%s” means %s', (words, name) => expect(starterMeant(words, [])).toBe(name));
