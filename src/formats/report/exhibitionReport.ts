import { dayCount } from '../../domain/day';
import { dosesOf } from '../../domain/dose/timeline';
import { inHangingOrder, marginsOf, type Member, spanOf, worstFirst } from '../../domain/planning/checklist';
import type { Exhibition } from '../../domain/records/records';
import type { Work } from '../../domain/work';
import {
  basisText,
  checklistVerdict,
  lightDetails,
  lightSummary,
  marginsText,
  memberVerdict,
  readingText,
  STATUS_LABELS,
} from '../wording/entryText';
import type { Show } from '../wording/show';
import { brighterSentences } from '../wording/verdict';
import { type Content, lines, markup, table } from './html';
import { INK, type ReportContext, reportPage, verdictBox } from './page';

export function exhibitionDates({ start, end }: Exhibition, show: Show): string {
  return end === null ? `From ${show.date(start)} until further notice` : show.range({ start, end });
}

function checklistRow(member: Member, { show, today }: ReportContext): Content[] {
  const { object, policy } = member.ledger;
  const margins = marginsOf(member);
  return [
    [markup`<b>${object.accessionNo}</b>`, lines([object.title], '')],
    [
      lines([memberVerdict(member, today, show)], member.obstacle ? 'red' : 'green'),
      lines(brighterSentences(member.brighter, policy, show)),
    ],
    show.dose(member.dose),
    ...(margins ? marginsText(margins, show) : ['–', '–']),
  ];
}

function timeline(exhibition: Exhibition, members: readonly Member[], show: Show): Content {
  const span = spanOf(exhibition, members);
  const share = (days: number): string => ((days / dayCount(span)) * 100).toFixed(2);
  const rows = inHangingOrder(members).map(({ ledger, spot, stays, obstacle }) => [
    [ledger.object.accessionNo, lines([spot])],
    stays.map(show.range).join(', '),
    markup`<div class="track" style="color:${obstacle ? INK.red : INK.accent}">${stays.map(stay => markup`<i style="left:${share(stay.start - span.start)}%;width:${share(dayCount(stay))}%"></i>`)}</div>`,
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

function readingRows({ ledger, entries }: Member, show: Show): Content[][] {
  return entries.map(entry => {
    const totals = dosesOf(ledger, entry).totals();
    return [
      ledger.object.accessionNo,
      [show.range(entry), lines([STATUS_LABELS[entry.status]])],
      [
        lightSummary(entry, show),
        lines([[...lightDetails(entry, show), readingText(entry, show)].filter(Boolean).join('; ')]),
      ],
      [show.dose(totals.total), lines([basisText(totals, show)])],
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
  for (const member of worstFirst(members, today)) yield checklist.push(checklistRow(member, context)) / members.length;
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
        figure('Last safe date', 14),
        figure('Highest level', 13),
      ],
      checklist,
    ),
    markup`<h2>Timeline</h2>`,
    timeline(exhibition, members, show),
    markup`<h2>Readings</h2>`,
    table(
      [
        { heading: 'Object', width: 20 },
        { heading: 'Dates', width: 28 },
        { heading: 'Light', width: 38 },
        figure('Lux-hours', 14),
      ],
      members.flatMap(member => readingRows(member, show)),
    ),
  ];
  const facts = [
    [exhibition.place, exhibitionDates(exhibition, show), show.week(exhibition)].filter(Boolean).join(' · '),
  ];
  return reportPage({ kind: 'Exhibition light report', overline: '', title: exhibition.name, facts, body }, context);
}
