import { TextDecoder } from '@exodus/bytes/encoding-browser.js';
import fc from 'fast-check';
import Papa from 'papaparse';
import { finish } from '../../domain/work';
import { openTables } from './openTables';

const isKnown = text => /^(Accession|Title|Time|Lux|[\d:,.]+)$/.test(text);

async function rowsOf(content) {
  const [table] = await openTables(Buffer.from(content), isKnown);
  const rows = [];
  finish(table.rows((cells, _, fault) => cells.some(Boolean) && rows.push(fault ?? cells)));
  return rows;
}

const ENCODERS = {
  'UTF-8': text => Buffer.from(text),
  'UTF-8 with a mark': text => Buffer.from(`\ufeff${text}`),
  'Windows-1252': text => Buffer.from(text, 'latin1'),
  'UTF-16LE': text => Buffer.from(text, 'utf16le'),
  'UTF-16BE': text => Buffer.from(text, 'utf16le').swap16(),
  'UTF-16LE with a mark': text => Buffer.from(`\ufeff${text}`, 'utf16le'),
  'UTF-16BE with a mark': text => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
};

describe.each(Object.entries(ENCODERS))('%s', (_, encode) => {
  test.each([0, 3000])('keeps one accent after %i plain rows', async count => {
    for (const title of ['Café', 'Tasse à thé', 'Müller', 'Søren', 'Città', '£5', '20 °C', 'µW', 'Ångström', 'Fan']) {
      const rows = await rowsOf(encode(`Accession;Title\r\n${'1;Vase\r\n'.repeat(count)}2;${title}\r\n`));
      expect(rows.at(-1)).toEqual(['2', title]);
    }
  });

  test('drops NULs after a text and at the end of the file', async () => {
    const rows = await rowsOf(encode(`Accession,Title\0\n1\0\0\0,Café\0\n${'\0'.repeat(500)}`));
    expect(rows).toEqual([
      ['Accession', 'Title'],
      ['1', 'Café'],
    ]);
  });
});

test('UTF-8 is known wherever the sample cuts a character', async () => {
  for (const lead of ['é', 'éa', 'éaa']) {
    const title = lead + '浪'.repeat(2000);
    expect((await rowsOf(`Accession,Title\n1,${title}`))[1]).toEqual(['1', title]);
  }
});

test('a NUL inside a number does not join its halves', async () => {
  expect((await rowsOf('Time,Lux\n10:00,4\x000\n'))[1]).toEqual(['10:00', '4\ufffd0']);
});

test.each([
  ['\t', 'Calibration: 4,8,15,16,23,42,50,60\n', '40', ''],
  ['\t', 'Serial,1,2,3\nRange,4,5,6\nGain;1;2;3\n', '40,5', ''],
  [';', 'Calibration: 4,8,15,16,23\n', '40,5', ''],
  [',', 'Channels\t1\t2\t3\n', '40', ''],
  ['\t', '', '40', 'Limits,4,8,15\n'],
])('notes do not pick the separator %j: %j', async (separator, above, level, below) => {
  const table = `Time|Lux\n10:00|${level}\n11:00|${level}\n`.replaceAll('|', separator);
  expect(await rowsOf(above + table + below)).toContainEqual(['11:00', level]);
});

test('a tab-separated cell may open with a quotation mark', async () => {
  const titles = ['"Ship" poster', '"Unclosed', 'Ruler, 12"', '"A" and "B"', '"', 'Fan'];
  const rows = [['Accession', 'Title'], ...titles.map((title, index) => [`A${index}`, title])];
  expect(await rowsOf(rows.map(cells => cells.join('\t')).join('\r\n'))).toEqual(rows);
});

test('tab-separated text that is properly quoted reads back', async () => {
  const title = fc.string({ unit: fc.constantFrom('"', 'a', ' ', ',', '\n') });
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(title, title)), async titles => {
      const rows = [['Accession', 'Title', 'Notes'], ...titles.map(pair => ['A', ...pair])];
      expect(await rowsOf(Papa.unparse(rows, { delimiter: '\t' }))).toEqual(rows);
    }),
    { seed: 1 },
  );
});

test.each([
  ['windows-1250', 'Widok Łodzi, żółta książka i pejzaż z kościołem'],
  ['windows-1251', 'Портрет неизвестной'],
  ['windows-1253', 'Προσωπογραφία γυναίκας'],
  ['windows-1252', 'Große Straße in Köln, Bäume, Müller, Frühling, Mädchen, Brücke, Häuser'],
  ['windows-1252', 'Tête-à-tête, étagère, théière, éventail à décor doré'],
  ['windows-1252', 'Niño con pájaro, señora, montaña, jardín, canción, España, corazón'],
  ['windows-1252', 'Blåbær og smør på Öland, gård, sjø, fjäll, träd'],
  ['windows-1252', 'São João, coração, irmã, avó, você, praça'],
])('%s is told from “%s”', async (page, title) => {
  const letters = [...new TextDecoder(page).decode(Uint8Array.from({ length: 256 }, (_, byte) => byte))];
  const bytes = Uint8Array.from(`Accession;Title\n1;${title}`, letter => letters.indexOf(letter));
  const [table] = await openTables(bytes, () => false);
  expect(table.top[1].join(',')).toContain(title);
});
