import ICAL from 'ical.js';
import { aContext, aLedger, anExhibition, day, TODAY } from '../../../test/builders';
import { reviseExhibition } from '../../domain/actions/exhibitions';
import { addStay } from '../../domain/actions/stay';
import { memberOf } from '../../domain/planning/checklist';
import { finish } from '../../domain/work';
import { calendarFile } from './calendar';

const context = { ...aContext(), allowance: null };
const NAME = 'Prints; 浮世絵, \\new\nEND:VEVENT';

function eventsOf(show, ledgers, now) {
  const text = calendarFile(
    show,
    ledgers.map(ledger => memberOf(ledger, show, TODAY)),
    now,
  );
  return new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map(event => new ICAL.Event(event));
}

test('an independent library reads the events, and a later file moves them', () => {
  const show = anExhibition({ name: NAME });
  const stay = (accessionNo, start, end) =>
    addStay(
      aLedger({ object: { accessionNo, title: '😀'.repeat(60) } }),
      show,
      { lux: 5000, start, end, spot: 'Wall' },
      context,
    );
  const ledgers = [stay('A', null, day('2027-07-04')), stay('B', day('2027-07-05'), null)];
  const first = eventsOf(show, ledgers, '2027-05-01T09:00:00Z');
  const plain = NAME.replace('\n', ' ');
  expect(first.map(event => [event.summary, String(event.startDate)])).toEqual([
    [`Install: ${plain}`, '2027-06-01'],
    [`Changeover: Wall, ${plain}`, '2027-07-05'],
    [`Take down: ${plain}`, '2027-08-31'],
  ]);
  expect(first[1].description).toBe(`Down: A ${'😀'.repeat(60)}\nUp: B ${'😀'.repeat(60)}`);

  const longer = { ...show, end: day('2027-09-14') };
  const second = eventsOf(
    longer,
    finish(reviseExhibition('', { exhibition: show, ledgers }, { changed: longer }, context)).rows.map(
      ({ after }) => after,
    ),
    '2027-05-02T09:00:00Z',
  );
  expect(second.map(({ uid }) => uid)).toEqual(first.map(({ uid }) => uid));
  expect([String(second[2].startDate), second[2].sequence > first[2].sequence]).toEqual(['2027-09-14', true]);
});
