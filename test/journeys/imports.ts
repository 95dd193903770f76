import assert from 'node:assert/strict';
import { addPolicy } from './steps';

const OWN_HEADINGS = 'Ref,What it is,Where,Maker\nG1,Fan,Store,Duvelleroy\nG2,Shawl,Store,\nG3,Map,Gallery,Speed';

export async function means(user, heading, meaning) {
  await user.tap(new RegExp(`^${heading} means`));
  await user.tap(meaning);
}

async function open(user, content) {
  await user.tap('Settings', 'tab');
  await user.tap(/Import a file/);
  await user.pick('Choose a file', 'list.csv', content);
}

export const imports = {
  async 'a user points at columns, keeps the rest as details, and is not asked again'(user) {
    await open(user, OWN_HEADINGS);
    await user.see(/No column was recognised as “Accession number”. The header, in row 1/);
    await means(user, 'Ref', 'Accession number');
    await means(user, 'What it is', 'Title');
    await user.figure('To import', '3');
    await user.tap(/Keep the other columns as details/, 'checkbox');
    await user.seeNo(/^Not used:/);
    await user.tap('Import');
    await user.see('File imported');

    await open(user, `Spring list\n\n${OWN_HEADINGS}\nG4,Print,Store,Hollar`);
    await user.see('6 rows read');
    await user.figure('To import', '1');
    await user.figure('Unchanged', '3');
    await user.figure('Header, or passed over', '2');
    await user.tap('Import');
    await user.see('File imported');
    await user.tap('Objects', 'tab');
    await user.fill('Search objects', 'hollar');
    await user.seeNo('Shawl');
    await user.tap(/G4/);
    await user.tap('Edit object');
    await user.fill('Where', '');
    await user.tap('Add a detail');
    await user.fill('Detail', 'Etching');
    await user.tap('Save');
    await user.see('Give it a name');
    await user.fill('Name of the detail', 'Medium');
    await user.tap('Save');
    await user.see('Medium: Etching');
    await user.tap('Back');
    await user.tap('More');
    const { text } = await user.share(/Share CSV/);
    assert.match(text, /Detail: Where,Detail: Maker,Detail: Medium\r\nG4,Print,.*,,Hollar,Etching\r\n$/);
  },
  async 'a header can be moved, and a file with no rows says so'(user) {
    await open(user, 'Accession,Title');
    await user.see('This file has no rows under its header.');
    await user.pick('Choose another file', 'two.csv', 'Accession,Title\nOld,List\nRef,Name\nA1,Fan');
    await user.figure('To import', '3');
    await user.tap(/^Header row/);
    await user.tap(/^Row 3/);
    await means(user, 'Ref', 'Accession number');
    await user.figure('To import', '1');
    await user.see('Row 3 is taken as the header, and the rows above it are passed over.');
  },
  async 'a file’s own policy names are mapped, and their periods given in the same step'(user) {
    await addPolicy(user, { Name: 'Paper', Allowance: '15000' });
    await user.tap('Back');
    await user.tap('Back');
    await open(user, 'Accession,Title,Policy\nA1,Print,High\nA2,Bowl,n/a');
    await user.figure('With a problem', '2');
    await user.tap(/^Policy for “High”/);
    await user.tap('Paper');
    await user.tap(/^Policy for “n\/a”/);
    await user.tap('No policy');
    await user.figure('To import', '2');
    await user.tap(/Give objects their policy’s period/, 'checkbox');
    await user.figure('Periods', '1 added');
    await user.tap('Import');
    await user.tap('Objects', 'tab');
    await user.see('15,000 lux-hours left');
  },
};
