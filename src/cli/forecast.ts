import { type Day, toIso } from '../domain/day';
import { lifetimeOf } from '../domain/dose/lifetime';
import { forecast } from '../domain/limits/forecast';
import { breachesOf, LIMIT_NAMES } from '../domain/limits/limits';
import { outlook } from '../domain/limits/outlook';
import { toLuxHours } from '../domain/quantities';
import type { Ledger } from '../domain/records/ledger';
import { chunks } from '../domain/work';
import { verdictOf } from '../formats/wording/verdict';
import { FileCollection } from './collection';
import { type Options, printProblems, printTable, show } from './output';

const TITLE_WIDTH = 32;

function iso(day: Day | null): string | null {
  return day === null ? null : toIso(day);
}

function figuresOf(ledger: Ledger, today: Day): object {
  const breaches = breachesOf(ledger);
  return {
    accessionNo: ledger.object.accessionNo,
    title: ledger.object.title,
    policy: ledger.policy?.name ?? null,
    lifetime: toLuxHours(lifetimeOf(ledger, today).total),
    breaches: Object.fromEntries(
      LIMIT_NAMES.map(name => [name, { logged: iso(breaches[name].logged), planned: iso(breaches[name].planned) }]),
    ),
    periods: ledger.periods.map(period => {
      const figures = forecast(ledger, period, today);
      return {
        label: period.label,
        start: iso(period.start),
        end: iso(period.end),
        allowance: toLuxHours(period.allowance),
        prior: toLuxHours(period.prior),
        logged: toLuxHours(figures.logged),
        remaining: toLuxHours(figures.remaining),
        planned: toLuxHours(figures.planned),
        plannedOpenDays: figures.plannedOpenDays,
        daysThatFit: figures.daysThatFit,
        reachDate: iso(figures.reachDate),
        alreadyReached: figures.alreadyReached,
        planFits: figures.planFits,
        lastSafeDate: iso(figures.lastSafeDate),
        notYetLogged: toLuxHours(figures.notYetLogged),
      };
    }),
  };
}

function rowsOf(ledger: Ledger, today: Day): string[][] {
  const { accessionNo, title } = ledger.object;
  const short = title.length > TITLE_WIDTH ? `${title.slice(0, TITLE_WIDTH - 1)}…` : title;
  if (!ledger.periods.length) return [[accessionNo, short, '', '', '', '', 'No budget period.']];
  return ledger.periods.map(period => {
    const ahead = outlook(ledger, period, today);
    const { remaining, planned } = ahead.forecast;
    return [
      accessionNo,
      short,
      period.label,
      show.dose(period.allowance),
      show.dose(remaining),
      show.dose(planned),
      verdictOf(ahead, ledger.policy, today, show).headline,
    ];
  });
}

export async function forecastCommand(files: readonly string[], options: Options): Promise<void> {
  const collection = new FileCollection();
  for (const file of files) await collection.add(file, options);
  const { ledgers, problems } = collection;
  const unusedColumns = [...collection.unusedColumns];

  if (options.json) {
    process.stdout.write('{"objects":[');
    for (const [index, page] of chunks(ledgers, 200).entries()) {
      process.stdout.write(
        (index ? ',' : '') + JSON.stringify(page.map(ledger => figuresOf(ledger, options.today))).slice(1, -1),
      );
    }
    process.stdout.write(`],${JSON.stringify({ unusedColumns, problems }).slice(1)}\n`);
  } else {
    const header = ['Number', 'Title', 'Period', 'Allowance', 'Remaining', 'Planned', 'Verdict'];
    if (ledgers.length) printTable([header, ...ledgers.flatMap(ledger => rowsOf(ledger, options.today))], 3);
    console.log(`\n${show.count(ledgers.length, 'object')}, as of ${toIso(options.today)}. Figures are lux-hours.`);
    if (unusedColumns.length) printTable([['Columns not used:', unusedColumns.join(', ')]]);
  }
  printProblems(problems, options.json);
}
