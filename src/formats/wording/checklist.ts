import { type DateRange, type Day, intersection, isOngoing } from '../../domain/day';
import { isUnlimited } from '../../domain/limits/unlimited';
import { type Margins, type Member, memberFits } from '../../domain/planning/checklist';
import type { SpotState } from '../../domain/planning/spots';
import type { Answer, NoAnswer } from '../../domain/planning/whatFits';
import type { Exhibition, Policy } from '../../domain/records/records';
import { unapprovedSentences } from './approval';
import type { Show } from './show';
import { obstacleSentence, untilText, type Verdict } from './verdict';

/** Exhibitions and "What fits?" in words, for screens and reports alike. */

const NO_ANSWER: Record<NoAnswer, string> = {
  ended: 'It has ended, so nothing is left to plan.',
  begun: 'It is already up.',
  goesOn: 'The display goes on in a later entry. Open that one.',
  offDisplay: 'It is off display.',
  ownHours: 'Its hours are set by weekday or season.',
};

export function exhibitionDates({ start, end }: Exhibition, show: Show): string {
  return end === null ? `From ${show.date(start)} until further notice` : show.range({ start, end });
}

/** Why there is no answer, or that the latest end is only as far as can be told. */
export function answerNote({ value, reason }: Answer, policy: Policy | null, today: Day, show: Show): string {
  if (reason === null) return '';
  if (typeof reason === 'string') return NO_ANSWER[reason];
  if (value === null && reason.kind === 'allowance')
    return `No change to this alone keeps it within the allowance for ${reason.period.label}.`;
  if (value === null) return obstacleSentence(reason, policy, today, show);
  if (reason.kind === 'noPeriod') return 'Its periods end there. With the next one it may go on.';
  return reason.kind === 'tooLong' ? 'No limit is reached in ten years.' : '';
}

export function memberVerdict(member: Member, today: Day, show: Show): string {
  const {
    obstacles: [obstacle],
    leftBehind,
    allLogged,
    until,
    ledger,
    kind,
  } = member;
  const behind = leftBehind && `It could not follow the ${kind}’s dates, and still has ${show.range(leftBehind)}.`;
  if (obstacle || behind)
    return [behind, obstacle && obstacleSentence(obstacle, ledger.policy, today, show)].filter(Boolean).join(' ');
  if (isUnlimited(ledger)) return allLogged ? 'Logged. Needs no allowance' : 'Needs no allowance';
  return allLogged ? 'Logged, within its limits' : `Fits${untilText(until, show)}`;
}

export function marginsText({ latestEnd, highestLux }: Margins, show: Show): [latestEnd: string, highestLux: string] {
  const endsPeriods = typeof latestEnd.reason === 'object' && latestEnd.reason?.kind === 'noPeriod';
  return [
    latestEnd.value === null ? 'none' : `${show.date(latestEnd.value)}${endsPeriods ? ' (its periods end)' : ''}`,
    highestLux.value === null ? 'none' : show.limit(highestLux.value),
  ];
}

/** "Can this show open?" */
export function checklistVerdict(members: readonly Member[], show: Show): Verdict {
  const failing = members.filter(member => !memberFits(member)).length;
  const [until = null] = members.flatMap(member => member.until ?? []).sort((a, b) => a.day - b.day);
  const all = members.length === 1 ? 'The object fits' : `All ${show.number(members.length)} objects fit`;
  const headline = failing
    ? `${show.number(failing)} of ${show.count(members.length, 'object')} ${failing === 1 ? 'does' : 'do'} not fit.`
    : `${all}${untilText(until, show)}.`;
  return {
    state: failing ? 'red' : 'green',
    headline,
    details: unapprovedSentences(members.map(({ ledger }) => ledger)),
  };
}

export function spotSentences({ spot, empty, shared }: SpotState, show: Show): string[] {
  const when = (days: DateRange): string => (isOngoing(days) ? `from ${show.date(days.start)}` : show.range(days));
  const both = shared && intersection(...shared);
  return [
    both ? `${spot} holds both ${shared.map(({ object }) => object.accessionNo).join(' and ')}: ${when(both)}.` : '',
    empty.length ? `${spot} is empty: ${empty.map(when).join(', ')}.` : '',
  ].filter(Boolean);
}
