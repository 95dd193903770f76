import assert from 'node:assert/strict';
import { addBudgetedObject, fillEntry } from './steps';

export async function openBook(user) {
  await addBudgetedObject(user);
  await fillEntry(user, '1 Apr 2027', '9 Jun 2027');
  await user.seeNo('Part');
  await user.tap(/More light/);
  await user.fill('Part', 'f. 12v');
  await user.tap('Save');
  await user.see(/^f\. 12v · 50 lux/);
}

export const parts = {
  async 'two openings of a book each have the allowance to themselves'(user) {
    await openBook(user);
    await user.tap('Forecast', 'tab');
    await user.see('Over at f. 12v on 8 May 2027. Turn the page or take it down by 7 May 2027.');
    await user.tap('Entries', 'tab');
    await user.tap(/^Actions for/);
    await user.tap('Turn the page');
    await user.fill('Part', 'f. 40r');
    await user.fill('From date', '6 May 2027');
    await user.see('This fits.');
    await user.tap('Save');
    await user.see('Page turned');
    await user.tap('Forecast', 'tab');
    await user.see('The plan fits, with 1,000 lux-hours to spare at f. 12v.');
    await user.see(/has been open on 31 days in all, and without a break since 1 Apr 2027/);
    await user.see('14,000 planned, then 1,000 lux-hours left · 0 received in all');
    await user.tap('Export');
    assert.match(await user.print(/report/i), /Parts, in lux-hours.*f\. 12v.*12,400.*f\. 40r.*open on 31 days/s);
  },
  async 'a page-turn plan says when the openings run out, and a turn in the past states its loss'(user) {
    await openBook(user);
    await user.tap(/^Actions for/);
    await user.tap('Plan page turns');
    await user.see('The display will end on 2 May 2027.');
    await user.fill('Parts in order, a line each', 'F.12V\nf. 40r\nf. 41r');
    await user.see('Every day is covered.');
    await user.figure('f. 40r', '3 May 2027 – 6 Jun 2027');
    await user.tap('Accept this plan');
    await user.see(/^f\. 41r · 50 lux/);
    await user.tap(/^Actions for/);
    await user.tap('Turn the page');
    await user.tap('f. 41r', 'checkbox');
    await user.fill('From date', '21 Apr 2027');
    await user.see(/at f\. 12v loses 4,000 lux-hours that it has already received/);
  },
};
