import { execFileSync } from 'node:child_process';
import { expect } from '@playwright/test';
import { addAllObjects, importTable, newExhibition } from '../test/journeys/steps';
import { test } from './user';

const TITLES = [
  'Sampler',
  '冨嶽三十六景 神奈川沖浪裏',
  'Уличная сцена',
  'منظر للميناء عند الفجر',
  'Two drawings of frightened figures, probably for an unfinished design. Verso: a sketch of a harbour at dawn with fishing boats and a distant lighthouse',
];

/** The text of each page, as Chromium prints it. The file stays in test-results, to be looked at. */
async function pagesOf(page, html, name) {
  const path = `test-results/reports/${name}.pdf`;
  const printer = await page.context().newPage();
  await printer.setContent(html);
  await printer.pdf({ path, preferCSSPageSize: true });
  return execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' }).split('\f').slice(0, -1);
}

test('the reports of 200 objects and of one have a header on each page and lose no row', async ({ page, user }) => {
  const rows = Array.from(
    { length: 200 },
    (_, index) => `R.${index}x,"${TITLES[index % 5]}",2027-01-01,2027-12-31,${index % 40 ? 50000 : 15000}`,
  );
  await importTable(user, ['Accession number,Title,Period start,Period end,Allowance', ...rows].join('\n'));
  await newExhibition(user, '1 Apr 2027', '30 Jun 2027');
  await addAllObjects(user, 200);
  await user.tap('Export');
  const pages = await pagesOf(page, await user.print(/Exhibition report/), 'exhibition-200');
  expect(pages.join('').match(/R\.\d+x/g)).toHaveLength(600);
  expect(pages.filter(text => /R\.\d+x/.test(text) && !/Object +(Verdict|On display|Dates)/.test(text))).toEqual([]);

  await user.tap('Export');
  await user.tap(/Report on chosen objects/);
  await user.tap(/R\.4x/, 'checkbox');
  expect(await pagesOf(page, await user.print('Report on 1 object'), 'exhibition-1')).toEqual([
    expect.stringMatching(/The object fits[^]*Signature/),
  ]);
});

test('an object’s report fits one page', async ({ page, user }) => {
  await user.tap('Load a sample collection');
  await user.tap(/Embroidered sampler/);
  await user.tap('Export');
  expect(await pagesOf(page, await user.print(/Printable report/), 'object')).toEqual([
    expect.stringMatching(/No approval is recorded[^]*Take it down[^]*Signature/),
  ]);
  await user.tap('Export');
  expect(await user.print(/Report with history/)).toContain('Allowance: 15,000 lux-hours');
});
