import type { Fade, Span } from '../../domain/planning/fade';
import { type Dose, toLuxHours } from '../../domain/quantities';
import type { Show } from './show';

/** Two figures are all that the source has. */
function roughly([least, most]: Span, show: Show, unit = ''): string {
  return [least, most].map(value => show.number(Number(value.toPrecision(2)), 10) + unit).join(' to ');
}

function amountText([least, most]: Span, show: Show): string {
  return most > 1
    ? `${roughly([least, most], show)} just-noticeable fades`
    : `${roughly([least * 100, most * 100], show, '%')} of a just-noticeable fade`;
}

export function fadeText(fade: Fade, show: Show): { title: string; sentences: string[]; source: string } {
  const { blueWool, fromPolicy, dose, received, fades, pace } = fade;
  const millions = (each: Dose): string => show.number(toLuxHours(each) / 1e6);
  return {
    title: `Fade: Blue Wool ${blueWool}${fromPolicy ? ', from its policy' : ''}`,
    sentences: [
      received
        ? `The recorded light, ${show.luxHours(received)}, amounts to ${amountText(fades, show)}.`
        : 'No light is recorded yet.',
      ...(pace
        ? [`At ${show.luxHours(pace.yearly)} a year, a just-noticeable fade takes ${roughly(pace.years, show)} years.`]
        : []),
    ],
    source: `A rough guide, and no part of any verdict. One such fade takes ${millions(dose[0])} million lux-hours with UV, and ${millions(dose[1])} million without. Source: Canadian Conservation Institute (Michalski, “Agent of Deterioration: Light, Ultraviolet and Infrared”).`,
  };
}
