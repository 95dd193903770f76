import { user, withFreshInstall } from '../../test/phone/user';

// .ci/run also runs this in several time zones.

withFreshInstall();

test('the calendar enters the day that is tapped, across clock changes, leap days and years', async () => {
  await user.tap('Load a sample collection');
  await user.tap(/Embroidered sampler/);
  await user.tap('Add entry');
  await user.fill('Start date', '1 Mar 2027');
  for (const [steps, day, entered] of [
    [[], 'Monday 15 March 2027', '15 Mar 2027'],
    [[], 'Sunday 28 March 2027', '28 Mar 2027'],
    [[], 'Wednesday 31 March 2027', '31 Mar 2027'],
    [['Next year', 'Previous month'], 'Tuesday 29 February 2028', '29 Feb 2028'],
    [['Previous month', 'Previous month'], 'Friday 31 December 2027', '31 Dec 2027'],
    [['Next month', 'Previous year'], 'Friday 1 January 2027', '1 Jan 2027'],
    [Array(4).fill('Next month'), 'Saturday 1 May 2027, today', '1 May 2027'],
    [[], 'Monday 31 May 2027', '31 May 2027'],
  ]) {
    await user.tap('Pick start date');
    for (const step of steps) await user.tap(step);
    await user.tap(day);
    await user.holds('Start date', entered);
  }
});
