import { type ReactElement, type ReactNode, useState } from 'react';
import type { BulkPlan } from '../../domain/actions/bulk';
import { importLogger } from '../../domain/actions/loggers';
import { contains, type Day } from '../../domain/day';
import type { EntryDoses } from '../../domain/dose/entryDoses';
import { countedDoses } from '../../domain/dose/split';
import type { Member } from '../../domain/planning/checklist';
import { toHundredths } from '../../domain/quantities';
import { Refusal } from '../../domain/records/changes';
import type { Ledger } from '../../domain/records/ledger';
import type { Entry } from '../../domain/records/records';
import { describeGuess } from '../../formats/logger/describeGuess';
import { ALL_ROWS } from '../../formats/logger/sensors';
import { Button } from '../../ui/Button';
import { Figure, Section } from '../../ui/layout';
import { Empty, Notice } from '../../ui/notices';
import { MemberChooser } from '../exhibitions/ChooseMembers';
import { WithMembers } from '../exhibitions/WithMembers';
import { Problems, RowAccount, Stopped } from '../import/readingParts';
import type { RouteProps } from '../routes';
import { useLeaveGuard } from '../shared/Form';
import { Losses, LossLine } from '../shared/Losses';
import { Page, WithDisplay } from '../shared/Page';
import { useCollection } from '../shared/session';
import { useAction } from '../shared/useAction';
import { DailyChart } from './DailyChart';
import { LoggerChoices } from './LoggerChoices';
import { type ReadLogger, rememberChoices, useLoggerReading } from './useLoggerReading';

type Target = Pick<Member, 'ledger' | 'entries'>;

function dosesIn(ledger: Ledger, entries: readonly Entry[], today: Day): EntryDoses[] {
  return entries.map(entry => countedDoses(ledger, entry, today));
}

interface FindingsProps {
  readonly read: ReadLogger;
  readonly plan: BulkPlan;
  readonly targets: readonly Target[];
  readonly usesEarlier: boolean;
  /** How the file is read. */
  readonly children: ReactNode;
}

function Findings({ read, plan, targets, usesEarlier, children }: FindingsProps): ReactElement {
  const { show, today } = useCollection();
  const after = plan.rows.flatMap((row, index) => dosesIn(row.after, targets[index]!.entries, today));
  const total = (ledger: Ledger, { entries }: Target): string =>
    show.dose(dosesIn(ledger, entries, today).reduce((sum, doses) => sum + doses.total, 0));
  const outside = read.days.filter(({ day }) => !after.some(({ entry }) => contains(entry, day))).length;
  const low = new Set(after.flatMap(doses => doses.unconfirmedLowDays().map(({ day }) => day))).size;
  const { guess, counts } = read;
  const source = [read.heading, guess.sensor !== ALL_ROWS && guess.sensor].filter(Boolean).join(', ');
  const details = [
    usesEarlier && `Read as you chose for the last file with these headings: ${source}.`,
    counts.problems > 0 &&
      `${show.count(counts.problems, 'row has a problem', 'rows have problems')} and will be left out.`,
    guess.unusedSheets.length > 0 && `Only the sheet ${guess.table.sheet} is read.`,
    outside > 0 && `${show.count(outside, 'day lies', 'days lie')} outside the display and will not count.`,
    low > 0 &&
      `${show.count(low, 'open day reads', 'open days read')} under a quarter of the estimate, as with a covered sensor. The estimate stands until you confirm this under “Logger readings”.`,
    after.some(({ entry }) => entry.measuredTotal !== null) &&
      'A measured total that was typed in still replaces logger days.',
  ].filter(text => typeof text === 'string');
  const misses = outside === read.days.length;
  const idle = !read.days.length
    ? 'There are too few readings to import.'
    : misses
      ? 'No reading falls on a day of this display.'
      : 'These readings have already been imported.';
  const unused = misses ? { passedOver: counts.passedOver + counts.imported } : { unchanged: counts.imported };
  return (
    <>
      <Notice
        verdict
        tone={plan.changes.length ? 'accent' : 'plum'}
        text={plan.changes.length ? 'Ready to import.' : idle}
        details={details}
      />
      <Losses losses={plan.losses} />
      <Section title="Lux-hours, before and after">
        {targets.map((target, index) => (
          <Figure
            key={target.ledger.object.id}
            label={target.ledger.object.accessionNo}
            value={`${total(target.ledger, target)} → ${total(plan.rows[index]!.after, target)}`}
          />
        ))}
      </Section>
      <DailyChart days={read.days} entries={dosesIn(targets[0]!.ledger, targets[0]!.entries, today)} />
      <Problems problems={read.problems} />
      {children}
      <Section title="In the file">
        {describeGuess(guess).map(([label, value]) =>
          ['Time', 'Light'].includes(label) ? <Figure key={label} label={label} value={value} /> : null,
        )}
        <Figure
          label="Dates"
          value={read.dates ? `${show.spelledDate(read.dates.start)} – ${show.spelledDate(read.dates.end)}` : 'None'}
        />
        <Figure
          label="Readings"
          value={`${show.number(counts.imported)}${read.skipped ? `, and ${show.number(read.skipped)} with no value` : ''}`}
        />
        <Figure label="Gaps" value={read.gapHours ? show.count(read.gapHours, 'hour') : 'None'} />
        <Figure label="Peak" value={show.level(toHundredths(read.peakLux))} />
      </Section>
      <RowAccount counts={plan.changes.length ? counts : { ...counts, imported: 0, ...unused }} />
    </>
  );
}

function Importing({ targets }: { targets: readonly Target[] }): ReactElement {
  const collection = useCollection();
  const run = useAction();
  const { reading, pick, reread } = useLoggerReading();
  const [planned, setPlanned] = useState<{ read: ReadLogger; plan: BulkPlan } | null>(null);
  const outcome = reading?.outcome instanceof Refusal ? null : reading?.outcome;
  const result = outcome?.result ?? reading?.outcome;
  const read = outcome && !(outcome.result instanceof Refusal) ? outcome.result : null;
  if (read && planned?.read !== read) {
    const file = { fileName: reading!.name, column: read.heading, readings: read.packed };
    setPlanned({ read, plan: importLogger(targets, file, read.days, collection.context()) });
  }
  const plan = planned?.read === read ? planned?.plan : null;
  const leave = useLeaveGuard(Boolean(plan?.changes.length));

  const save = async (): Promise<void> => {
    if (!(await run(() => ({ ...plan!, stated: plan!.losses })))) return;
    await rememberChoices(collection, read!.guess, outcome!.answers);
    leave();
  };

  const choices = outcome?.guess && (
    <LoggerChoices
      tables={reading!.input!.tables}
      guess={outcome.guess}
      answers={outcome.answers}
      onChange={answers => reread({ answers })}
      onReset={() => reread({ answers: {}, earlier: {} })}
    />
  );
  const footer = reading && (
    <>
      <Button grow label="Choose another file" onPress={pick} />
      {plan?.changes.length ? (
        <Button grow kind="primary" label={read?.problems.length ? 'Import the good rows' : 'Import'} onPress={save} />
      ) : null}
    </>
  );
  return (
    <Page
      title="Import a logger file"
      overline={reading?.name}
      aboveFooter={plan && <LossLine losses={plan.losses} />}
      footer={footer}
    >
      {!reading && (
        <Empty
          icon="logger"
          title="Count what was measured"
          text="An export from HOBO, T&D or Meaco, or any table of times and light levels, as CSV or an Excel workbook."
        >
          <Button kind="primary" label="Choose a file" onPress={pick} />
        </Empty>
      )}
      {result instanceof Refusal && (
        <>
          <Stopped refusal={result} onAnswer={answer => reread({ answers: { ...outcome?.answers, ...answer } })} />
          {choices}
        </>
      )}
      {read && plan && (
        <Findings read={read} plan={plan} targets={targets} usesEarlier={outcome!.usesEarlier}>
          {choices}
        </Findings>
      )}
    </Page>
  );
}

export function ImportLogger({ route: { params } }: RouteProps<'ImportLogger'>): ReactElement {
  const [chosen, setChosen] = useState<Member[] | null>(null);
  if (chosen) return <Importing targets={chosen} />;
  if ('exhibitionId' in params) {
    return (
      <WithMembers id={params.exhibitionId}>
        {hung => (
          <MemberChooser hung={hung} title="Which objects did it measure?" verb="Continue with" onDone={setChosen} />
        )}
      </WithMembers>
    );
  }
  return (
    <WithDisplay {...params}>{(ledger, { entries }) => <Importing targets={[{ ledger, entries }]} />}</WithDisplay>
  );
}
