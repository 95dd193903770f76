import { expect } from '@playwright/test';
import { act, addPolicy, fillAll, importTable, newExhibition, startAct } from '../test/journeys/steps';
import { test, userOf } from './user';

test('a year of work, from a bare list to a new device', async ({ user, page, browser, baseURL }) => {
  await importTable(user, 'Object Number,Title\n1.1,Fan\n1.2,Shawl\n1.3,Map');
  await addPolicy(user, { Name: 'Textiles', Allowance: '30000', Years: '5', 'Most days on display': '60' });
  await user.tap('Choose all that match');
  await user.tap('Assign to 3 objects');
  await user.see(/^3 objects ·/);
  await user.tap('Back');

  await newExhibition(user, '7 Jun 2027', '31 Oct 2027');
  await user.tap('Actions');
  await user.tap('Plan a rotation');
  await user.tap('Choose all that match');
  await user.tap('Continue with 3 objects');
  await fillAll(user, { Spot: 'Case 1', 'Display lux': '50' });
  await user.see('Every day is covered.');
  await user.tap('Accept this plan');
  await user.see('All 3 objects fit.');

  await user.setToday('2027-06-21');
  await startAct(user, 'Reading round', { 'Reading for 1.1': '40' });
  await user.tap('Save readings');
  await user.see('40 lux · 7 Jun 2027 – 1 Aug 2027 · 19,040 lux-hours');
  await user.setToday('2027-10-20');
  await act(user, 'Extend', { 'New end date': '14 Nov 2027' }, 'Extend');
  await user.see('50 lux · 27 Sep 2027 – 14 Nov 2027 · 19,600 lux-hours');
  await user.setToday('2027-12-10');
  await act(user, 'Log up to a date', {}, 'Log');
  await user.see('Logged, within its limits');
  await user.tap('Export');
  expect(await user.print(/Exhibition report/)).toContain('Read on 21 Jun 2027');
  await user.tap('Back');

  await user.tap('Objects', 'tab');
  await user.tap('More');
  await user.tap(/^Next periods/);
  await user.see('New period 2028: 30,000 lux-hours');
  await user.tap('Add periods');
  await user.see('10,960 lux-hours left');
  const { bytes } = await user.share(/Your latest changes are on this device alone/);

  const newDevice = await browser.newPage({ baseURL, viewport: page.viewportSize() });
  const there = userOf(newDevice);
  await newDevice.clock.setFixedTime(new Date('2028-01-10T10:00:00Z'));
  await newDevice.goto('/');
  await there.tap('Restore a backup');
  await there.pick('Restore from a file', 'kept.mlbackup', bytes);
  await there.tap('Restore');
  await there.see('Restored');
  await there.tap('Back');
  await there.tap(/Fan/);
  await there.see('Nothing is planned. 30,000 lux-hours left.');
  await there.see('Used: 56 days');
});
