// Journeys are written once, and run both in Jest and in Chromium. Today is Saturday 1 May 2027.

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export const LEDGER_HEADER =
  'Accession number,Title,Period start,Period end,Allowance (lux-hours),Status,Start date,End date,Display lux,Display hours,Weekly open days,Background lux';

/** The same user, with a count of taps and field entries. */
export function counting(user) {
  const counted = { ...user, steps: 0 };
  for (const name of ['tap', 'fill', 'pick', 'print']) {
    counted[name] = (...args) => {
      counted.steps += 1;
      return user[name](...args);
    };
  }
  return counted;
}

export async function fillAll(user, fields) {
  for (const [label, text] of Object.entries(fields)) await user.fill(label, text);
}

export async function addObject(user, number = 'A-001', title = 'Sampler') {
  await user.tap('Add object');
  await fillAll(user, { 'Accession number': number, Title: title });
  await user.tap('Save');
}

export async function addPeriod(user, fields = {}) {
  await user.tap('Add a budget period');
  await fillAll(user, { Allowance: '15000', ...fields });
  await user.tap('Save');
  await user.see('No entries yet');
}

export async function addBudgetedObject(user, fields = {}) {
  await addObject(user);
  await addPeriod(user, fields);
}

/** 50 lux for 8 hours with no background, unless told otherwise. `closed` toggles weekdays by their first letters. */
export async function fillEntry(user, start, end, { closed = [], ...fields } = {}) {
  await user.tap('Add entry');
  await fillAll(user, {
    'Start date': start,
    'End date': end,
    'Display lux': '50',
    'Display hours per open day': '8',
    'Background lux': '0',
    ...fields,
  });
  for (const day of closed)
    await user.tap(
      WEEKDAYS.find(name => name.startsWith(day)),
      'checkbox',
    );
}

export async function addEntry(user, start, end, fields = {}) {
  await fillEntry(user, start, end, fields);
  await user.tap('Save');
  await user.seeNo('New entry');
}

export async function importTable(user, text) {
  await user.tap('Settings', 'tab');
  await user.tap(/Import a file/);
  await user.pick('Choose a file', 'records.csv', text);
  await user.tap('Import');
  await user.see('File imported');
  await user.tap('Objects', 'tab');
}

export async function addPolicy(user, fields) {
  await user.tap('Settings', 'tab');
  await user.tap(/Policies/);
  await user.tap('New policy');
  await fillAll(user, fields);
  await user.tap('Save');
  await user.tap('Assign to objects');
}

export async function newExhibition(user, start, end) {
  await user.tap('Exhibitions', 'tab');
  await user.tap('New exhibition');
  await fillAll(user, {
    Name: 'Prints',
    'Start date': start,
    ...(end && { 'End date': end }),
    'Display hours per open day': '8',
    'Background lux': '0',
  });
  if (!end) await user.tap(/Until further notice/, 'checkbox');
  await user.tap('Save');
}

export async function addAllObjects(user, count) {
  await user.tap('Add objects');
  await user.tap('Choose all that match');
  await user.tap(`Continue with ${count} objects`);
  await user.fill('Display lux', '50');
  await user.see(/^After this/);
  await user.tap(/^Add to (exhibition|room)$/);
  await user.see('Objects added');
}

/** Objects P.1, P.2 and so on, each with a period for 2027. */
export function printList(allowances) {
  return [
    'Accession number,Title,Period start,Period end,Allowance',
    ...allowances.map((allowance, index) => `P.${index + 1},Print ${index + 1},2027-01-01,2027-12-31,${allowance}`),
  ].join('\n');
}

/** Rows of `[number, year, allowance, status, start, end]`, at 50 lux for 8 hours every day. They may stop early. */
export function ledgerOf(...rows) {
  const lines = rows.map(([number, year, allowance, ...entry]) =>
    [
      number,
      `Print ${number}`,
      year && `${year}-01-01`,
      year && `${year}-12-31`,
      allowance,
      ...(entry.length ? [...entry, 50, 8, 'Mon-Sun', 0] : []),
    ].join(),
  );
  return [LEDGER_HEADER, ...lines].join('\n');
}

export async function openEntries(user, number) {
  await user.tap('Objects', 'tab');
  await user.tap(new RegExp(`Print ${number}`));
  await user.tap('Entries', 'tab');
}

/** A step from the ⋯ menu of the last entry. One with a form is saved once its preview shows `preview`. */
export async function step(user, name, fields, preview) {
  await user.tap(/^Actions for/);
  await user.tap(name);
  if (!fields) return;
  await fillAll(user, fields);
  await user.see(preview);
  await user.tap('Save');
  await user.seeNo(/^Now /);
}

export async function startAct(user, name, fields) {
  await user.tap('Actions');
  await user.tap(name);
  await fillAll(user, fields);
}

/** One of an exhibition's actions, saved once its preview is there. */
export async function act(user, name, fields, save) {
  await startAct(user, name, fields);
  await user.see(/objects? changes?/);
  await user.tap(save);
}

export async function chooseToAdd(user, titles, part) {
  await user.tap('Add objects');
  for (const title of titles) await user.tap(new RegExp(title), 'checkbox');
  await user.tap(/^Continue with/);
  await user.fill('Display lux', '50');
  if (!part) return;
  await user.tap(/^Only for (part of the show|some dates)$/);
  await fillAll(user, part);
}

export async function addChosen(user, titles, part) {
  await chooseToAdd(user, titles, part);
  await user.see(/^After this/);
  await user.tap(/^Add to (exhibition|room)$/);
  await user.see('Objects added');
}

export async function addNextPeriods(user) {
  await user.tap('More');
  await user.tap(/^Next periods/);
  await user.see(/objects? changes?/);
  await user.tap('Add periods');
  await user.see('Next periods added');
}

export async function discard(user) {
  await user.tap('Back');
  await user.tap('Discard');
}
