import { curvesOf } from '../../domain/limits/curve';
import { lifetimeOf } from '../../domain/limits/lifetime';
import { limitUses } from '../../domain/limits/limitUse';
import { outlook } from '../../domain/limits/outlook';
import { partUses } from '../../domain/limits/volume';
import { fadeOf } from '../../domain/planning/fade';
import { overlapping } from '../../domain/records/display';
import type { HistoryEvent } from '../../domain/records/history';
import type { Ledger } from '../../domain/records/ledger';
import type { Period } from '../../domain/records/records';
import { periodApproval, policyApproval } from '../wording/approval';
import {
  basisText,
  breachText,
  lightDetails,
  lightSummary,
  limitUseText,
  listedEntries,
  partFigures,
  readingText,
  STATUS_LABELS,
} from '../wording/entryText';
import { fadeText } from '../wording/fade';
import { historyText } from '../wording/history';
import { timeOpenSentence } from '../wording/parts';
import type { Show } from '../wording/show';
import { describeLimit, forecastFigures, outsideFigures, verdictOf } from '../wording/verdict';
import { whereaboutsLines } from '../wording/whereabouts';
import { cumulativeChart } from './chart';
import { type Content, lines, markup, table } from './html';
import { figureColumns, type ReportContext, reportPage, verdictBox } from './page';

function entriesTable(ledger: Ledger, period: Period | null, { show, today }: ReportContext): Content {
  const rows = listedEntries(ledger, period, today, show).map(({ entry, doses, dates, counted }) => {
    const totals = doses.totals();
    const overlap = overlapping(ledger, entry).length > 0 && 'Overlaps another entry; shared days count once';
    return [
      [
        dates,
        lines([
          counted,
          `${STATUS_LABELS[entry.status]} · ${show.number(totals.openDays)} open, ${show.number(totals.closedDays)} closed`,
        ]),
        lines([overlap], 'note red'),
      ],
      [lightSummary(entry, show), lines([...lightDetails(entry, show), readingText(entry, show), entry.note])],
      partFigures(totals, show).map(
        ([label, figure]) => markup`<div class="pair note"><span>${label}</span><span>${figure}</span></div>`,
      ),
      [markup`<b>${show.dose(totals.total)}</b>`, lines([basisText(totals, show)])],
    ];
  });
  const columns = [
    { heading: 'Dates', width: 28 },
    { heading: 'Light', width: 34 },
    { heading: 'Estimate', width: 23 },
    { heading: 'Lux-hours', width: 15, figure: true },
  ];
  return rows.length ? table(columns, rows) : lines(['This period has no entries.']);
}

function limitsSection(ledger: Ledger, { show, today }: ReportContext): Content {
  const { policy } = ledger;
  if (!policy) return null;
  const rows = limitUses(ledger, today).map(use => [
    describeLimit(use.name, policy, show),
    limitUseText(use, show),
    breachText(use, show) ? lines([breachText(use, show)], 'red') : 'Within the limit',
  ]);
  const columns = [
    { heading: 'Limit', width: 33 },
    { heading: 'Use', width: 40 },
    { heading: 'State', width: 27 },
  ];
  return markup`<div class="together"><h2>Policy: ${policy.name}</h2>${lines([policyApproval(policy)])}${rows.length > 0 && table(columns, rows)}</div>`;
}

function fadeSection(ledger: Ledger, period: Period | null, { show, today }: ReportContext): Content {
  const fade = fadeOf(ledger, period, today);
  if (!fade) return null;
  const { title, sentences, source } = fadeText(fade, show);
  return markup`<div class="together"><h2>${title}</h2>${lines(sentences, '')}${lines([source])}</div>`;
}

function partsSection(ledger: Ledger, period: Period | null, { show, today }: ReportContext): Content[] {
  const rows = partUses(ledger, period, today).map(({ part, lifetime, forecast }) => [
    part,
    ...(forecast ? [forecast.logged, forecast.planned, forecast.remaining - forecast.planned].map(show.dose) : []),
    show.dose(lifetime.received),
  ]);
  const figures = [...(period ? ['Logged', 'Planned', 'Left after the plan'] : []), 'Received in all'];
  const columns = [
    { heading: 'Part', width: 100 - 18 * figures.length },
    ...figures.map(heading => ({ heading, width: 18, figure: true })),
  ];
  return rows.length
    ? [markup`<h2>Parts, in lux-hours</h2>`, table(columns, rows), lines([timeOpenSentence(ledger, today, show)])]
    : [];
}

function historySection(history: readonly HistoryEvent[], show: Show): Content {
  const rows = history
    .map(event => historyText(event, show))
    .map(text => [text.when, [text.title, lines([text.lines.join('; ')])]]);
  return markup`<h2>History of changes</h2>${table(
    [
      { heading: 'When', width: 20 },
      { heading: 'Change', width: 80 },
    ],
    rows,
  )}`;
}

export function objectReport(
  ledger: Ledger,
  period: Period | null,
  history: readonly HistoryEvent[] | null,
  context: ReportContext,
): string {
  const { show, today } = context;
  const { object } = ledger;
  const ahead = outlook(ledger, period, today);
  const lifetime = lifetimeOf(ledger, today);
  const figures = [
    ...(ahead.forecast ? forecastFigures(ahead.forecast, show) : outsideFigures(ledger, today, show)),
    ...(period && lifetime.outsidePeriods ? outsideFigures(ledger, today, show).slice(0, 1) : []),
    {
      label: `Lifetime total since ${show.date(lifetime.recordBegins ?? today)}`,
      value: show.luxHours(lifetime.total),
    },
  ];
  const body = [
    period
      ? markup`<div><b>Budget period ${period.label}</b>, ${show.range(period)}. ${periodApproval(period, ledger.policy)}.</div>`
      : markup`<div><b>Days outside any budget period</b></div>`,
    verdictBox(verdictOf(ahead, ledger.policy, today, show)),
    ahead.forecast && cumulativeChart(curvesOf(ledger, ahead.forecast, today), ahead.forecast.period, show),
    figureColumns(figures),
    ...partsSection(ledger, period, context),
    markup`<h2>Entries</h2>`,
    entriesTable(ledger, period, context),
    limitsSection(ledger, context),
    fadeSection(ledger, period, context),
    history && historySection(history, show),
  ];
  const facts = [
    ...whereaboutsLines(ledger, context.exhibitions ?? [], today),
    ...object.details.map(({ name, value }) => `${name}: ${value}`),
    object.notes,
  ];
  return reportPage(
    { kind: 'Light exposure report', overline: object.accessionNo, title: object.title, facts, body },
    context,
  );
}
