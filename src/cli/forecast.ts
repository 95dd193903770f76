import { type Day, toIso } from '../domain/day';
import { forecast, type Forecast, partForecast } from '../domain/limits/forecast';
import { lifetimeOf } from '../domain/limits/lifetime';
import { breachesOf, LIMIT_NAMES } from '../domain/limits/limits';
import { hasDaysOutside, outlook } from '../domain/limits/outlook';
import { partUses } from '../domain/limits/volume';
import { toLuxHours } from '../domain/quantities';
import type { Ledger } from '../domain/records/ledger';
import { chunks } from '../domain/work';
import { verdictOf } from '../formats/wording/verdict';
import { type FileAccount, FileCollection } from './collection';
import { type Options, printProblems, printTable, show } from './output';

const TITLE_WIDTH = 32;

function iso(day: Day | null): string | null {
  return day === null ? null : toIso(day);
}

function periodFigures(figures: Forecast): object {
  const { period, part } = figures;
  return {
    label: period.label,
    part: part ?? undefined,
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
}

export function commandFigures(ledger: Ledger, today: Day): object {
  const breaches = breachesOf(ledger, today);
  const lifetime = lifetimeOf(ledger, today);
  const parts = partUses(ledger, null, today).map(({ part, lifetime: own }) => ({
    part,
    lifetime: toLuxHours(own.total),
    received: toLuxHours(own.received),
    periods: ledger.periods.map(period => periodFigures(partForecast(ledger, period, today, part))),
  }));
  return {
    accessionNo: ledger.object.accessionNo,
    title: ledger.object.title,
    policy: ledger.policy?.name ?? null,
    lifetime: toLuxHours(lifetime.total),
    received: toLuxHours(lifetime.received),
    outsidePeriods: toLuxHours(lifetime.outsidePeriods),
    breaches: Object.fromEntries(
      LIMIT_NAMES.map(name => [name, { logged: iso(breaches[name].logged), planned: iso(breaches[name].planned) }]),
    ),
    periods: ledger.periods.map(period => periodFigures(forecast(ledger, period, today))),
    parts: parts.length ? parts : undefined,
  };
}

export function commandRows(ledger: Ledger, today: Day): string[][] {
  const { accessionNo, title } = ledger.object;
  const short = title.length > TITLE_WIDTH ? `${title.slice(0, TITLE_WIDTH - 1)}…` : title;
  const periods = hasDaysOutside(ledger, today) ? [...ledger.periods, null] : ledger.periods;
  if (!periods.length) return [[accessionNo, short, '', '', '', '', 'No budget period.']];
  return periods.map(period => {
    const ahead = outlook(ledger, period, today);
    const { forecast: own } = ahead;
    const figures = own ? [own.period.allowance, own.remaining, own.planned].map(show.dose) : ['', '', ''];
    const received = own ? '' : ` ${show.dose(lifetimeOf(ledger, today).outsidePeriods)} received on these days.`;
    return [
      accessionNo,
      short,
      period?.label ?? '(none)',
      ...figures,
      verdictOf(ahead, ledger.policy, today, show).headline + received,
    ];
  });
}

function accountLines({ file, rows, tables, notes }: FileAccount): string[] {
  const { imported, unchanged, problems, passedOver } = rows;
  const guessed = tables.flatMap(({ columns }) =>
    Object.entries(columns).flatMap(([ours, theirs]) => (ours === theirs ? [] : `“${theirs}” as ${ours}`)),
  );
  const total = show.count(imported + unchanged + problems + passedOver, 'row');
  return [
    `${file}: ${total}, of which ${show.number(imported)} imported, ${show.number(unchanged)} unchanged, ${show.number(problems)} with a problem and ${show.number(passedOver)} header or passed over.`,
    ...(guessed.length ? [`Read ${guessed.join(', ')}.`] : []),
    ...notes,
  ];
}

export async function forecastCommand(files: readonly string[], options: Options): Promise<void> {
  const collection = new FileCollection();
  for (const file of files) await collection.add(file, options);
  const { ledgers, problems, files: accounts } = collection;
  const unusedColumns = [...collection.unusedColumns];

  if (options.json) {
    process.stdout.write('{"objects":[');
    for (const [index, page] of chunks(ledgers, 200).entries()) {
      process.stdout.write(
        (index ? ',' : '') + JSON.stringify(page.map(ledger => commandFigures(ledger, options.today))).slice(1, -1),
      );
    }
    process.stdout.write(
      `],${JSON.stringify({ files: accounts, unusedSheets: accounts.flatMap(each => each.unusedSheets), unusedColumns, problems }).slice(1)}\n`,
    );
  } else {
    const header = ['Number', 'Title', 'Period', 'Allowance', 'Remaining', 'Planned', 'Verdict'];
    if (ledgers.length) printTable([header, ...ledgers.flatMap(ledger => commandRows(ledger, options.today))], 3);
    console.log(`\n${show.count(ledgers.length, 'object')}, as of ${toIso(options.today)}. Figures are lux-hours.`);
    for (const line of accounts.flatMap(accountLines)) printTable([[line]]);
    if (unusedColumns.length) printTable([['Columns not used:', unusedColumns.join(', ')]]);
  }
  printProblems(problems, options.json);
}
