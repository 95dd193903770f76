import { dayCount, isOngoing, within } from '../../domain/day';
import { countedDoses } from '../../domain/dose/split';
import {
  inHangingOrder,
  marginsOf,
  type Member,
  memberFits,
  spanOf,
  worstFirst,
} from '../../domain/planning/checklist';
import { kindTitle } from '../../domain/records/exhibitionKind';
import type { Exhibition } from '../../domain/records/records';
import type { Work } from '../../domain/work';
import { checklistVerdict, exhibitionDates, marginsText, memberVerdict } from '../wording/checklist';
import { basisText, lightDetails, lightSummary, readingText, STATUS_LABELS } from '../wording/entryText';
import { brighterSentences } from '../wording/verdict';
import { type Content, lines, markup, table } from './html';
import { INK, type ReportContext, reportPage, verdictBox } from './page';

function checklistRow(member: Member, exhibition: Exhibition, { show, today }: ReportContext): Content[] {
  const { object, policy } = member.ledger;
  const margins = marginsOf(member, exhibition, today, show.options.lightUnit);
  return [
    [markup`<b>${object.accessionNo}</b>`, lines([object.title], '')],
    [
      lines([memberVerdict(member, today, show)], memberFits(member) ? 'green' : 'red'),
      lines(brighterSentences(member.brighter, policy, show)),
    ],
    [show.dose(member.dose), lines([isOngoing(member.dates) && 'up to today'])],
    ...(margins ? marginsText(margins, show) : ['–', '–']),
  ];
}

function timeline(exhibition: Exhibition, members: readonly Member[], { show, today }: ReportContext): Content {
  const span = spanOf(exhibition, members, today);
  const share = (days: number): string => ((days / dayCount(span)) * 100).toFixed(2);
  const rows = inHangingOrder(members).map(member => [
    [member.ledger.object.accessionNo, lines([member.spot])],
    member.displays.map(show.range).join(', '),
    markup`<div class="track" style="color:${memberFits(member) ? INK.accent : INK.red}">${within(member.displays, span).map(stay => markup`<i style="left:${share(stay.start - span.start)}%;width:${share(dayCount(stay))}%"></i>`)}</div>`,
  ]);
  const axis = markup`<div class="pair"><span>${show.date(span.start)}</span><span>${show.date(span.end)}</span></div>`;
  return table(
    [
      { heading: 'Object', width: 20 },
      { heading: 'On display', width: 28 },
      { heading: axis, width: 52 },
    ],
    rows,
  );
}

function readingRows({ ledger, entries }: Member, { show, today }: ReportContext): Content[][] {
  return entries.map(entry => {
    const totals = countedDoses(ledger, entry, today).totals();
    return [
      ledger.object.accessionNo,
      [show.range(entry), lines([STATUS_LABELS[entry.status]])],
      [
        lightSummary(entry, show),
        lines([[...lightDetails(entry, show), readingText(entry, show)].filter(Boolean).join('; ')]),
      ],
      [show.dose(totals.total), lines([basisText(totals, show), isOngoing(entry) && 'up to today'])],
    ];
  });
}

/** It names only `members`, so that a lender sees just their own. */
export function* exhibitionReport(
  exhibition: Exhibition,
  members: readonly Member[],
  context: ReportContext,
): Work<string> {
  const { show, today } = context;
  const checklist: Content[][] = [];
  for (const member of worstFirst(members, today))
    yield checklist.push(checklistRow(member, exhibition, context)) / members.length;
  const figure = (heading: string, width: number): Parameters<typeof table>[0][number] => ({
    heading,
    width,
    figure: true,
  });
  const body = [
    verdictBox(checklistVerdict(members, show)),
    markup`<h2>Checklist</h2>`,
    table(
      [
        { heading: 'Object', width: 33 },
        { heading: 'Verdict', width: 28 },
        figure('Lux-hours', 12),
        figure('Latest end', 14),
        figure('Level that fits', 13),
      ],
      checklist,
    ),
    markup`<h2>Timeline</h2>`,
    timeline(exhibition, members, context),
    markup`<h2>Readings</h2>`,
    table(
      [
        { heading: 'Object', width: 20 },
        { heading: 'Dates', width: 28 },
        { heading: 'Light', width: 38 },
        figure('Lux-hours', 14),
      ],
      members.flatMap(member => readingRows(member, context)),
    ),
  ];
  const facts = [
    [exhibition.place, exhibitionDates(exhibition, show), show.week(exhibition)].filter(Boolean).join(' · '),
  ];
  return reportPage(
    { kind: `${kindTitle(exhibition)} light report`, overline: '', title: exhibition.name, facts, body },
    context,
  );
}
