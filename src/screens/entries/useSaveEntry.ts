import { entriesAfter, saveEntry } from '../../domain/actions/entries';
import { logDays, ongoingDuring } from '../../domain/actions/running';
import { cutBy, type DateRange, isOngoing, overlaps } from '../../domain/day';
import { EntryDoses } from '../../domain/dose/entryDoses';
import { runOf, wholeOf } from '../../domain/dose/split';
import { unbudgetedDays } from '../../domain/limits/outlook';
import { type ActionContext, attempt, Refusal } from '../../domain/records/changes';
import type { Ledger } from '../../domain/records/ledger';
import type { Entry } from '../../domain/records/records';
import { newPeriodsText } from '../../formats/wording/changes';
import type { Show } from '../../formats/wording/show';
import { noAllowanceSentence } from '../../formats/wording/verdict';
import type { Action } from '../../state/collection';
import type { Question, Ticked } from '../../ui/Asking';
import { useCollection } from '../shared/session';
import { editAction } from '../shared/useAction';
import { useAskedEdit } from '../shared/useAsking';
import { type EntryValues, requestOf } from './entryForm';

/** What saving would do about periods, or nothing if the days lie within one that exists. */
export function periodsText(before: Ledger, after: Ledger, dates: DateRange, show: Show): string {
  const touched = isOngoing(dates) ? 1 : cutBy(dates, after.periods).length;
  const added = newPeriodsText(before, after, show);
  return [
    touched > 1 && `This display will be split into ${touched} entries, with the same total.`,
    added && `${added}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Saves the entry form. Everything that must be asked first is asked in one question. */
export function useSaveEntry(
  ledger: Ledger,
  entry: Entry | null,
): (typed: EntryValues, marking: boolean) => Promise<Action | null> {
  const collection = useCollection();
  const askedEdit = useAskedEdit();
  return async (typed, marking) => {
    const { show, today } = collection;
    const run = entry ? runOf(ledger, entry) : [];
    const old = entry && wholeOf(run);
    const request = requestOf(typed, entry);
    // "Mark as logged" on a part that has ended, of days that go on, logs just that part.
    const loggedEnd = typed.end <= today ? typed.end : entry?.end;
    const edit = (held: Ledger, context: ActionContext, ticked: Ticked): Ledger => {
      const saved = saveEntry(held, { ...request, ...ticked }, { ...context, allowance: typed.allowance });
      const marked = saved.entries.filter(each => overlaps(each, typed) && each.sequence === entry?.sequence);
      return marking ? logDays(saved, marked, loggedEnd!, context) : saved;
    };
    const summary = marking ? 'Entry logged' : 'Entry saved';
    const plain = editAction(summary, ledger.object.id, (held, context) => edit(held, context, {}));
    const saved = attempt(() => edit(ledger, collection.context(), {}));
    if (saved instanceof Refusal) return plain;

    const total = (): string =>
      show.luxHours(new EntryDoses(typed, ledger.loggerImports).doseThrough(loggedEnd ?? typed.end));
    const redated = !old || old.start !== typed.start || old.end !== typed.end;
    const ongoing = ongoingDuring(ledger, typed, entry?.displayId);
    const later = old && typed.end < old.end ? entriesAfter(ledger, run) : [];
    const addsPeriods = saved.periods.length > ledger.periods.length;
    const unbudgeted = (after: Ledger): DateRange | null => {
      const days = unbudgetedDays(after, today);
      return days && overlaps(days, typed) ? days : null;
    };
    const asked: (Omit<Question, 'outcome'> | false | null)[] = [
      marking && {
        title: 'Mark as logged?',
        text: `${total()} will count against the allowance. Adjust the readings first if they differed from the plan.`,
        confirm: 'Log it',
        cancel: 'Adjust readings',
      },
      old?.status === 'logged' &&
        typed.status === 'planned' && {
          title: 'Change back to planned?',
          text: 'Its exposure will no longer count as logged. The change goes into the history.',
          confirm: 'Change to planned',
        },
      old &&
        redated &&
        typed.measuredTotal !== null &&
        typed.measuredTotal === old.measuredTotal && {
          title: 'Is the measured total still right?',
          text: `${total()} were measured for ${show.range(old)}, and the dates are now ${show.range(typed)}.`,
          confirm: 'It is right',
          cancel: 'Change it',
        },
      ongoing && {
        title: 'It is on display then',
        text: `It has been planned to stay up since ${show.date(ongoing.start)}. If that goes on, this entry counts for its own days and the clash is flagged.`,
        confirm: 'Save entry',
        ticks: [
          { name: 'endsOngoing', label: `End the ongoing display on ${show.date(typed.start - 1)}`, checked: true },
        ],
      },
      later.length > 0 && {
        title: 'End the whole display here?',
        text: `It will end on ${show.date(typed.end)}, without its later days, ${show.range(wholeOf(later))}.`,
        confirm: 'Save entry',
        ticks: [{ name: 'keepsLater', label: 'Keep the later days, as a display of their own', checked: false }],
      },
      redated &&
        (addsPeriods || periodsText(ledger, saved, typed, show) !== '') && {
          title: 'Save over these periods?',
          text: '',
          confirm: isOngoing(typed) || cutBy(typed, saved.periods).length === 1 ? 'Save entry' : 'Split and save',
          ticks: addsPeriods ? [{ name: 'addsPeriods', label: 'Add the periods that it lacks', checked: true }] : [],
        },
      redated && unbudgeted(saved) !== null && { title: 'Save without an allowance?', text: '', confirm: 'Save entry' },
    ];
    const questions = asked.filter(question => question !== false && question !== null);
    if (!questions.length) return plain;
    return askedEdit({
      summary,
      ledgers: [ledger],
      edit,
      question: {
        ...questions[0]!,
        text: questions
          .map(({ text }) => text)
          .join(' ')
          .trim(),
        ticks: questions.flatMap(({ ticks = [] }) => ticks),
      },
      notes: after => {
        const days = unbudgeted(after);
        return [
          redated ? periodsText(ledger, after, typed, show) : '',
          days ? `${noAllowanceSentence(days, show)} Its light is still counted.` : '',
        ];
      },
    });
  };
}
