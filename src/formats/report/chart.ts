import { type Day, dayCount } from '../../domain/day';
import type { Curves } from '../../domain/limits/curve';
import { type Dose, toDose } from '../../domain/quantities';
import type { Period } from '../../domain/records/records';
import type { DayDose } from '../../domain/records/values';
import type { Show } from '../wording/show';
import { type Markup, markup } from './html';
import { INK } from './page';

const PLOT = { left: 66, right: 676, top: 10, bottom: 150 };

/** 1, 2 or 5 times a power of ten, giving at most five steps. */
function axisStep(top: Dose): Dose {
  const power = Math.max(toDose(0.01), 10 ** Math.floor(Math.log10(top / 5)));
  return power * ([1, 2, 5].find(factor => top / (power * factor) <= 5) ?? 10);
}

export function cumulativeChart(curves: Curves, period: Period, show: Show): Markup {
  const highest = Math.max(period.allowance, ...[...curves.logged, ...curves.planned].map(({ dose }) => dose));
  const step = axisStep(highest);
  const ticks = Array.from({ length: Math.ceil(highest / step) + 1 }, (_, index) => index * step);
  const x = (day: Day): number => PLOT.left + ((day - period.start + 1) / dayCount(period)) * (PLOT.right - PLOT.left);
  const y = (dose: Dose): number => PLOT.bottom - (dose / ticks[ticks.length - 1]!) * (PLOT.bottom - PLOT.top);
  const points = (line: readonly DayDose[]): string =>
    line.map(({ day, dose }) => `${x(day).toFixed(1)},${y(dose).toFixed(1)}`).join(' ');
  const level = (dose: Dose): string => `${PLOT.left},${y(dose)} ${PLOT.right},${y(dose)}`;
  const stroke = (path: string, colour: string, width: number, dashes = 'none'): Markup =>
    markup`<polyline points="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-dasharray="${dashes}"/>`;
  const label = (text: string, left: number, top: number, anchor: string): Markup =>
    markup`<text x="${left}" y="${top}" text-anchor="${anchor}">${text}</text>`;

  const drawn: [string, string, string, number, string?][] = [
    ['Prior and logged', points(curves.logged), INK.text, 2.2],
    ['Planned', points(curves.planned), INK.accent, 2.2, '6 4'],
    ['Allowance', level(period.allowance), INK.red, 1.2],
  ];
  return markup`<svg viewBox="0 0 680 190" width="100%" role="img" aria-label="Cumulative exposure in lux-hours" font-size="10.5" fill="${INK.muted}">
${ticks.map(tick => [stroke(level(tick), INK.rule, 0.6), label(show.dose(tick), PLOT.left - 6, y(tick) + 3, 'end')])}
${label(show.date(period.start), PLOT.left, 165, 'start')}${label(show.date(period.end), PLOT.right, 165, 'end')}
${drawn.map(([name, path, ...look], index) => [stroke(path, ...look), stroke(`${200 + index * 125},180 ${222 + index * 125},180`, ...look), label(name, 227 + index * 125, 184, 'start')])}
</svg>`;
}
