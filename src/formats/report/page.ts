import type { Day } from '../../domain/day';
import type { Exhibition, PaperSize } from '../../domain/records/records';
import type { Show } from '../wording/show';
import type { Verdict } from '../wording/verdict';
import { type Content, lines, Markup, markup } from './html';
import { pagination } from './pagination';

export interface ReportContext {
  readonly show: Show;
  readonly today: Day;
  readonly paperSize: PaperSize;
  /** To say where an object hangs. */
  readonly exhibitions?: readonly Exhibition[];
}

export const INK = {
  text: '#141B26',
  muted: '#525C6B',
  rule: '#C9CFD9',
  accent: '#1F4494',
  green: '#1C6E42',
  amber: '#875400',
  red: '#B3261E',
};

const PAPER_MM = { A4: { width: 210, height: 297 }, Letter: { width: 215.9, height: 279.4 } };
const MARGIN_MM = 15;
/** Left empty at the foot of each page, since text is measured on a screen and may come out a little taller on paper. */
const SLACK_MM = 8;

const STYLE = `
html { -webkit-text-size-adjust: none; text-size-adjust: none }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { margin: 0; background: #fff; color: ${INK.text}; font: 9pt/1.4 system-ui, -apple-system, Roboto, sans-serif; font-variant-numeric: tabular-nums; font-variant-ligatures: no-common-ligatures; overflow-wrap: break-word }
header { border-bottom: 2pt solid ${INK.accent}; padding-bottom: 8pt; margin-bottom: 10pt }
.kind { display: flex; justify-content: space-between; color: ${INK.accent}; font-weight: 600; margin-bottom: 10pt }
h1, .verdict p { font-family: Georgia, "Noto Serif", serif; font-weight: 400; margin: 0 }
h1 { font-size: 18pt; line-height: 1.25 }
h2 { font-size: 11pt; margin: 14pt 0 4pt; break-after: avoid }
.note { color: ${INK.muted}; font-size: 8pt; white-space: pre-line }
.verdict { border: 1pt solid; padding: 8pt 10pt; margin: 10pt 0; break-inside: avoid }
.verdict p { font-size: 13pt }
.verdict div { color: ${INK.text} }
.green { color: ${INK.green} } .amber { color: ${INK.amber} } .red { color: ${INK.red} }
table { width: 100%; border-spacing: 0; table-layout: fixed }
tr, .together { break-inside: avoid }
th, td { text-align: left; vertical-align: top; padding: 3pt 8pt 3pt 0; border-bottom: 0.5pt solid ${INK.rule} }
th { font-size: 8pt; color: ${INK.muted}; border-bottom-color: ${INK.text} }
th:last-child, td:last-child { padding-right: 0 }
.figure { text-align: right }
.pair { display: flex; justify-content: space-between }
.figures { display: flex; justify-content: space-between; margin-top: 6pt }
.figures > div { width: 48% }
.figures .pair { padding: 2pt 0; border-bottom: 0.5pt solid ${INK.rule} }
.figures b { font-weight: 500; text-align: right }
.track { position: relative; height: 7pt; margin-top: 3pt; background: #E9ECF1 }
.track i { position: absolute; height: 100%; min-width: 1pt; background: currentColor }
.sign { display: flex; margin-top: 30pt }
.sign div { flex: 1; margin-right: 16pt; border-top: 0.5pt solid ${INK.text}; padding-top: 2pt }
.sign div:last-child { flex: 0.5; margin: 0 }`;

const METHOD =
  'Exposure is light level multiplied by time, in lux-hours. An open day counts the display level for the hours with the lights on, ' +
  'and the background level for the rest of the 24 hours; a closed day counts background alone. Service light takes the place of ' +
  'background for its hours, and daylight and extra light are added. These are estimates from staff readings, unless marked as measured. ' +
  'A day that two entries cover is counted once. A dark season counts extra light only, and each part of a book has the allowance to itself. Allowances and limits are set by a conservator; Museum Light only calculates.';

export function verdictBox({ state, headline, details }: Verdict): Markup {
  return markup`<div class="verdict ${state}"><p>${headline}</p>${lines(details, '')}</div>`;
}

interface Figure {
  readonly label: string;
  readonly value: string;
  readonly over?: boolean;
}

/** Two columns, read downwards. They are two boxes, since WebKit does not print CSS columns. */
export function figureColumns(figures: readonly Figure[]): Markup {
  const pairs = figures.map(
    ({ label, value, over }) =>
      markup`<div class="pair"><span>${label}</span><b class="${over && 'red'}">${value}</b></div>`,
  );
  const half = Math.ceil(pairs.length / 2);
  return markup`<div class="figures"><div>${pairs.slice(0, half)}</div><div>${pairs.slice(half)}</div></div>`;
}

interface Page {
  readonly kind: string;
  readonly overline: string;
  readonly title: string;
  readonly facts: readonly Content[];
  /** Headings, tables and blocks, side by side. A table inside another element is not divided between pages. */
  readonly body: Content;
}

export function reportPage(
  { kind, overline, title, facts, body }: Page,
  { show, today, paperSize }: ReportContext,
): string {
  const { width, height } = PAPER_MM[paperSize];
  const page = new Markup(
    `@page { size: ${paperSize}; margin: ${MARGIN_MM}mm; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif } } body { width: ${width - 2 * MARGIN_MM}mm }${STYLE}`,
  );
  return markup`<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${kind} – ${overline || title}</title><style>${page}</style></head><body>
<header><div class="kind"><span>${kind}</span><span>${show.date(today)}</span></div>${lines([overline], '')}<h1 dir="auto">${title}</h1>${lines(facts)}</header>
${body}
<div class="together"><h2>Method</h2>${lines([METHOD])}<div class="sign note"><div>Name and role</div><div>Signature</div><div>Date</div></div></div>
${pagination(height - 2 * MARGIN_MM - SLACK_MM)}</body></html>`.text;
}
