import { type Round, type Stop, upIn } from '../../domain/planning/round';
import type { Exhibition } from '../../domain/records/records';
import { lastReadingText, limitText } from '../wording/round';
import { type Content, lines, markup, table } from './html';
import { INK, type ReportContext, reportPage } from './page';

const BOX = markup`<div style="height:20pt;border:0.5pt solid ${INK.text}"></div>`;

/** To walk with and write on: the objects that are up, by case, in walking order. */
export function roundSheet(exhibition: Exhibition, { cases, loose }: Round, context: ReportContext): string {
  const { show } = context;
  const row = (name: Content, stops: readonly Stop[]): Content[] => [
    name,
    limitText(stops, show) ?? '–',
    lastReadingText(stops, show) ?? '–',
    BOX,
  ];
  const section = (heading: string, all: readonly Stop[], isCase: boolean): Content => {
    const stops = upIn({ stops: all });
    const rows = stops.map(stop => {
      const { accessionNo, title } = stop.ledger.object;
      return row([markup`<b>${accessionNo}</b>`, lines([title], '')], [stop]);
    });
    const whole = markup`<b>All ${show.count(stops.length, 'object')}</b>${lines(['unless one has its own figure'])}`;
    const columns = [
      { heading: markup`<span dir="auto">${isCase ? `Objects in ${heading}` : 'Object'}</span>`, width: 42 },
      { heading: 'Limit', width: 12 },
      { heading: 'Last reading', width: 28 },
      { heading: `Reading (${show.options.lightUnit})`, width: 18 },
    ];
    return (
      stops.length > 0 && [
        markup`<h2 dir="auto">${heading}</h2>`,
        table(columns, isCase && stops.length > 1 ? [row(whole, stops), ...rows] : rows),
      ]
    );
  };
  const body = [
    markup`<div class="sign note"><div>Read by</div><div>Meter</div><div>Date of the readings</div></div>`,
    cases.map(({ name, stops }) => section(name, stops, true)),
    section(cases.length ? 'In no case' : 'Objects', loose, false),
  ];
  return reportPage(
    { kind: 'Round sheet', overline: '', title: exhibition.name, facts: [exhibition.place], body },
    context,
  );
}
