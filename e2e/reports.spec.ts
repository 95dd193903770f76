import { expect } from '@playwright/test';
import { addAllObjects, importTable, LEDGER_HEADER, newExhibition } from '../test/journeys/steps';
import { printed } from './printers';
import { test } from './user';

const TITLES = [
  'Sampler',
  '冨嶽三十六景 神奈川沖浪裏',
  'Уличная сцена',
  'منظر للميناء عند الفجر',
  'Two drawings of frightened figures, probably for an unfinished design. Verso: a sketch of a harbour at dawn with fishing boats and a distant lighthouse',
];

const count = (text, pattern) => text.match(new RegExp(pattern, 'g'))?.length ?? 0;
const numbered = (length, textOf) => Array.from({ length }, (_, index) => textOf(index));

async function choosePaper(user, paper) {
  await user.tap('Settings', 'tab');
  await user.tap(new RegExp(paper), 'radio');
}

for (const paper of ['A4', 'Letter']) {
  test(`${paper}: an exhibition’s report has a header on each page, and cuts and loses no row`, async ({
    page,
    user,
  }) => {
    const rows = numbered(
      200,
      index => `R.${index}x,"${TITLES[index % 5]} End${index}",2027-01-01,2027-12-31,${index % 40 ? 50000 : 15000}`,
    );
    await choosePaper(user, paper);
    await importTable(user, ['Accession number,Title,Period start,Period end,Allowance', ...rows].join('\n'));
    await newExhibition(user, '1 Apr 2027', '30 Jun 2027');
    await addAllObjects(user, 200);
    await user.tap('Export');
    for (const [engine, pages] of await printed(page, await user.print(/Exhibition report/), `exhibition-${paper}`)) {
      // The app's own frame, hidden and of no size, breaks the pages in the same places.
      if (engine === 'chromium')
        await expect(page.frameLocator('#report').locator('body > [style*="break-before"]')).toHaveCount(
          pages.length - 1,
        );
      const whole = pages.join('');
      expect([count(whole, /R\.\d+x/), count(whole, /End\d+/), count(whole, /36,400/)], engine).toEqual([
        600, 200, 400,
      ]);
      expect(whole, engine).toContain('Уличная сцена');
      expect(whole, engine).toContain('神奈川沖浪裏');
      expect(whole.match(/\p{Script=Arabic}/gu).length, engine).toBeGreaterThan(40 * 15);
      for (const text of pages.slice(1, -1)) {
        expect(text, engine).toMatch(/^\s*(Timeline|Readings)?\s*Object +(Verdict|On display|Dates)/);
        expect(count(text, /R\.\d+x/), `${engine} leaves no page half empty`).toBeGreaterThan(12);
      }
      for (const text of pages)
        for (const [, index] of text.matchAll(/End(\d+)/g)) expect(text, engine).toContain(`R.${index}x`);
      for (const text of pages) expect(text, engine).not.toMatch(/(Timeline|Readings)\s*(\d+ \/ \d+)?\s*$/);
    }

    await user.tap('Export');
    await user.tap(/Report on chosen objects/);
    await user.tap(/R\.4x/, 'checkbox');
    for (const [engine, pages] of await printed(page, await user.print('Report on 1 object'), `lender-${paper}`))
      expect(pages, engine).toEqual([expect.stringMatching(/The object fits[^]*Signature/)]);
  });

  test(`${paper}: an object’s report keeps its figures, its entries and a note of several pages`, async ({
    page,
    user,
  }) => {
    const words = numbered(2500, index => `w${index}w`);
    const rows = numbered(60, index => {
      const day = new Date(Date.UTC(2027, 0, 1 + index * 2)).toISOString().slice(0, 10);
      const note = index === 59 ? words.join(' ') : `${TITLES[index % 5]} End${index}`;
      return `A.1,"${TITLES[4]} ${TITLES[1]}",2027-01-01,2027-12-31,50000,Logged,${day},${day},${index + 1},8,Mon-Sun,0,"${note}"`;
    });
    await choosePaper(user, paper);
    await importTable(user, [`${LEDGER_HEADER},Entry note`, ...rows].join('\n'));
    await user.tap(/Two drawings/);
    await user.tap('Export');
    for (const [engine, pages] of await printed(page, await user.print(/Report with history/), `entries-${paper}`)) {
      for (const figure of [
        /Allowance +50,000 lux-hours/,
        /Logged exposure +14,640 lux-hours/,
        /Remaining allowance +35,360 lux-hours/,
        /Lifetime total since 1 Jan 2027 +14,640 lux-hours/,
      ])
        expect(pages[0], engine).toMatch(figure);
      const [entries] = pages.join('\f').split('History of changes');
      expect(entries.match(/w\d+w/g), engine).toEqual(words);
      expect(count(entries, /End\d+/), engine).toBe(59);
      for (const text of entries.split('\f'))
        for (const [, index] of text.matchAll(/End(\d+)/g))
          expect(text, engine).toMatch(new RegExp(` ${+index + 1} lux`));
      for (const text of pages.slice(1))
        expect(text, engine).toMatch(/^\s*(History of changes)?\s*(Dates +Light|When +Change|Method)/);
    }
  });

  test(`${paper}: a usual object’s report fits one page`, async ({ page, user }) => {
    await user.tap('Load a sample collection');
    await user.see('Embroidered sampler');
    await choosePaper(user, paper);
    await user.tap('Objects', 'tab');
    await user.tap(/Embroidered sampler/);
    await user.tap('Export');
    for (const [engine, pages] of await printed(page, await user.print(/Printable report/), `object-${paper}`))
      expect(pages, engine).toEqual([
        expect.stringMatching(/No approval is recorded[^]*Take it down[^]*Remaining allowance[^]*Signature/),
      ]);
    await user.tap('Export');
    expect(await user.print(/Report with history/)).toContain('Allowance: 15,000 lux-hours');
  });
}
