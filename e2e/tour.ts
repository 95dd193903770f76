import { readFileSync } from 'node:fs';
import { loggerFile } from '../test/journeys/files';
import { addPolicy, fillAll, fillEntry, LEDGER_HEADER, newExhibition, startAct } from '../test/journeys/steps';

/** Walks through every screen, and calls `at` with the name of each once it has its content. */
export async function tour(user, at) {
  const stop = async (name, text) => {
    await user.see(text);
    await at(name);
  };
  await stop('empty', 'No objects yet');
  await user.tap('Load a sample collection');
  await stop('objects', 'Embroidered sampler');
  await user.tap(/Embroidered sampler/);
  await stop('forecast', 'Planned exposure');
  await user.tap('Periods', 'tab');
  await stop('periods', 'Lifetime total');
  await user.tap('Next period');
  await stop('period-editor', 'Prior exposure');
  await user.tap('Pick start date');
  await stop('calendar', '15');
  await user.tap('Close');
  await user.tap('Back');
  await user.tap('Entries', 'tab');
  await stop('entries', 'All');
  await user.tap(/^Actions for/);
  await stop('entry-actions', 'Take down today');
  await user.tap('New reading');
  await user.fill('Display lux', '30');
  await stop('reading', /^This (does not )?fit/);
  await user.tap('Save');
  await fillEntry(user, '1 Sep 2027', '30 Sep 2027', { 'Add a holiday': '6 Sep 2027' });
  await user.tap('Add this holiday');
  await at('entry-editor');
  await user.tap('What fits?');
  await stop('what-fits', /Latest end date/);
  await user.tap('More light');
  await user.tap('Add extra light');
  await user.tap('Save');
  await stop('more-light', 'Enter a date');
  await user.tap('Back');
  await stop('discard', 'Discard changes?');
  await user.tap('Discard');
  await user.tap('History');
  await stop('history', /^Period .* added/);
  await user.tap('Back');
  await user.tap('Edit object');
  await stop('object-editor', 'Delete object');
  await user.tap('Back');
  await user.tap('Back');
  await user.tap('More');
  await user.tap(/^Next periods/);
  await user.fill('Periods that end by', '31 Dec 2027');
  await stop('next-periods', '5 objects change');
  await user.tap('Add periods');

  await newExhibition(user, '1 Mar 2028', '31 May 2028');
  await stop('exhibition-empty', 'No objects yet');
  await user.tap('Add objects');
  await user.tap('Choose all that match');
  await stop('choose-objects', 'Continue with 5 objects');
  await user.tap('Continue with 5 objects');
  await user.fill('Display lux', '50');
  await stop('add-objects', /^After this/);
  await user.tap('Add to exhibition');
  await stop('checklist', /^Latest end/);
  await user.tap('Actions');
  await user.tap('Plan a rotation');
  for (const title of [/sampler/, /dress/, /map/]) await user.tap(title, 'checkbox');
  await user.tap('Continue with 3 objects');
  await fillAll(user, { Spot: 'North wall', 'Display lux': '50' });
  await stop('rotation', /covered/);
  await user.tap('Accept this plan');
  await user.tap('Timeline', 'tab');
  await stop('timeline', 'North wall');
  await user.tap('Actions');
  await user.tap('Reading round');
  await stop('reading-round', 'Readings');
  await user.tap('Back');
  await user.tap('Actions');
  await user.tap('Extend');
  await user.tap('+ 2 weeks');
  await stop('extend', /^After this/);
  await user.tap('Extend');
  await user.tap('Edit exhibition');
  await stop('exhibition-editor', 'Until further notice');
  await user.tap('Back');
  await user.tap('Back');
  await stop('exhibitions', 'Upcoming');

  await addPolicy(user, { Name: 'Textiles', Years: '5', 'Most days on display': '92', 'Highest lux': '50' });
  await user.tap(/sampler/, 'checkbox');
  await stop('assign-policy', 'Assign to 1 object');
  await user.tap('Assign to 1 object');
  await stop('policies', /^1 object ·/);
  await user.tap('Edit');
  await stop('policy-editor', 'In any run of years');
  await user.tap('Back');
  await user.tap('Back');
  await stop('settings', 'Your records');
  await user.tap('Open-source licences');
  await user.tap(/^@babel\/runtime/);
  await stop('licences', /Permission is hereby granted/);
  await user.tap('Close');
  await user.tap(/Week patterns/);
  await stop('week-patterns', 'No week patterns yet');
  await user.tap('New week pattern');
  await stop('week-pattern-editor', 'Hours by weekday');
  await user.tap('Back');
  await user.tap('Back');
  await user.tap('Restore and safety copies');
  await stop('backup', 'Safety copies');
  await user.tap('Back');
  await user.tap(/Import a file/);
  await stop('import', 'Bring your own records');
  const title = 'Уличная сцена 浮世絵 with a title that runs on for longer than any gallery label would allow';
  await user.pick(
    'Choose a file',
    'ledger.csv',
    `${LEDGER_HEADER}\n2001.3,${title},1/1/27,31/12/2027,15000,logged,1/3/27,14/3/27,50,8,Tue-Sun,0\n2001.4,Fan,1/1/27,31/12/27,many`,
  );
  await stop('import-preview', '1 problem');
  await user.tap('Import the good rows');
  await stop('import-left-out', '1 row was left out.');
  await user.tap('Done');
  await user.tap('Objects', 'tab');
  await user.tap(/Уличная/);
  await user.tap('Entries', 'tab');
  await user.tap(/^Actions for/);
  await user.tap('Import a logger file');
  await user.pick(
    'Choose a file',
    'case-4.csv',
    loggerFile(
      Array.from({ length: 336 }, (_, hour) => (hour % 24 < 9 || hour % 24 > 17 || hour > 310 ? 1 : 40 + (hour % 31))),
    ),
  );
  await stop('logger-preview', 'Daily dose');
  await user.tap('Import');
  await user.tap(/^Actions for/);
  await user.tap('Logger readings');
  await stop('logger-readings', 'Low days');
  await user.tap('Back');
  await user.tap(/Tue–Sun/);
  await user.tap('Delete entry');
  await stop('loss-question', /already received/);
  await user.tap('Cancel');
  await user.tap('Back');
  await user.tap('Back');

  await user.tap('Settings', 'tab');
  await user.tap('Restore and safety copies');
  await user.pick('Restore from a file', 'old.mlbackup', readFileSync('test/fixtures/format-1-rooms.mlbackup'));
  await user.tap('Restore');
  await user.see('Restored');
  await user.tap('Back');
  await user.tap('Objects', 'tab');
  await stop('upgraded', /after the upgrade/);
  await user.tap(/after the upgrade/);
  await stop('review', '4 objects change');
  await user.tap('Save');
  await user.tap(/Period lengthened/);
  await stop('ongoing-forecast', 'Planned exposure');
  await user.tap('Entries', 'tab');
  await stop('ongoing-entries', /Counted here/);
  await user.tap(/Every day/);
  await stop('ongoing-editor', /until you take it down/);
  await user.tap('Back');
  await user.tap('Back');
  await user.tap('Exhibitions', 'tab');
  await user.tap(/Long gallery/);
  await stop('room', /^Wall holds both/);
  await startAct(user, 'Close the room', { 'Last open day': '1 Apr 2027' });
  await stop('room-closing', /^After this/);
}
