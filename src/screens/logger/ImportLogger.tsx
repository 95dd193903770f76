import { type ReactElement, useState } from 'react';
import type { BulkPlan } from '../../domain/actions/bulk';
import { importLogger } from '../../domain/actions/loggers';
import { contains, type DateRange, type Day } from '../../domain/day';
import type { EntryDoses } from '../../domain/dose/entryDoses';
import { measure, type Measurement } from '../../domain/dose/loggerDays';
import { packReadings } from '../../domain/dose/readings';
import { countedDoses } from '../../domain/dose/split';
import type { Member } from '../../domain/planning/checklist';
import { toHundredths } from '../../domain/quantities';
import { Refusal } from '../../domain/records/changes';
import type { Ledger } from '../../domain/records/ledger';
import type { Entry } from '../../domain/records/records';
import { type LoggerFile, openLoggerTables, readLogger } from '../../formats/logger/readLogger';
import type { Answers, Table } from '../../formats/table/table';
import { Button } from '../../ui/Button';
import { Figure, Section } from '../../ui/layout';
import { Empty, Notice } from '../../ui/notices';
import { MemberChooser } from '../exhibitions/ChooseMembers';
import { WithMembers } from '../exhibitions/WithMembers';
import { Problems, Stopped } from '../import/readingParts';
import { useReading } from '../import/useReading';
import type { RouteProps } from '../routes';
import { useLeaveGuard } from '../shared/Form';
import { Losses, LossLine } from '../shared/Losses';
import { Page, WithDisplay } from '../shared/Page';
import { useCollection } from '../shared/session';
import { useAction } from '../shared/useAction';
import { DailyChart } from './DailyChart';

type Target = Pick<Member, 'ledger' | 'entries'>;

interface Read extends LoggerFile, Measurement {
  readonly dates: DateRange | null;
  readonly packed: string;
}

const UNITS = { lux: 'lux', klx: 'kilolux', fc: 'foot-candles' };

function dosesIn(ledger: Ledger, entries: readonly Entry[], today: Day): EntryDoses[] {
  return entries.map(entry => countedDoses(ledger, entry, today));
}

function Findings({ read, plan, targets }: { read: Read; plan: BulkPlan; targets: readonly Target[] }): ReactElement {
  const { show, today } = useCollection();
  const after = plan.rows.flatMap((row, index) => dosesIn(row.after, targets[index]!.entries, today));
  const total = (ledger: Ledger, { entries }: Target): string =>
    show.dose(dosesIn(ledger, entries, today).reduce((sum, doses) => sum + doses.total, 0));
  const outside = read.days.filter(({ day }) => !after.some(({ entry }) => contains(entry, day))).length;
  const low = new Set(after.flatMap(doses => doses.unconfirmedLowDays().map(({ day }) => day))).size;
  const details = [
    outside > 0 && `${show.count(outside, 'day lies', 'days lie')} outside the display and will not count.`,
    low > 0 &&
      `${show.count(low, 'open day reads', 'open days read')} under a quarter of the estimate, as with a covered sensor. The estimate stands until you confirm this under “Logger readings”.`,
    after.some(({ entry }) => entry.measuredTotal !== null) &&
      'A measured total that was typed in still replaces logger days.',
  ].filter(text => typeof text === 'string');
  const idle =
    outside === read.days.length
      ? 'No reading falls on a day of this display.'
      : 'These readings have already been imported.';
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
      <Section title="In the file">
        <Figure label="Column" value={read.heading} />
        <Figure label="Unit" value={UNITS[read.unit]} />
        <Figure
          label="Dates"
          value={read.dates ? `${show.spelledDate(read.dates.start)} – ${show.spelledDate(read.dates.end)}` : 'None'}
        />
        <Figure
          label="Readings"
          value={`${show.number(read.readings.times.length)}${read.skipped ? `, and ${show.number(read.skipped)} blank` : ''}`}
        />
        <Figure label="Gaps" value={read.gapHours ? show.count(read.gapHours, 'hour') : 'None'} />
        <Figure label="Peak" value={show.level(toHundredths(read.peakLux))} />
      </Section>
      <Problems problems={read.problems} />
    </>
  );
}

function Importing({ targets }: { targets: readonly Target[] }): ReactElement {
  const collection = useCollection();
  const run = useAction();
  const { reading, pick, reread } = useReading<{ tables: Table[]; answers: Answers }, Read>({
    open: async bytes => ({ tables: await openLoggerTables(bytes, collection.today), answers: {} }),
    read: async ({ tables, answers }, task) => {
      const file = await task.run(readLogger(tables, answers, collection.today));
      const measured = measure(file.readings);
      await task.step(1);
      const { days } = measured;
      return {
        ...file,
        ...measured,
        packed: packReadings(file.readings),
        dates: days.length ? { start: days[0]!.day, end: days[days.length - 1]!.day } : null,
      };
    },
  });
  const [planned, setPlanned] = useState<{ read: Read; plan: BulkPlan } | null>(null);
  const read = reading && !(reading.outcome instanceof Refusal) ? reading.outcome : null;
  if (read && planned?.read !== read) {
    const file = { fileName: reading!.name, column: read.heading, readings: read.packed };
    setPlanned({ read, plan: importLogger(targets, file, read.days, collection.context()) });
  }
  const plan = planned?.read === read ? planned?.plan : null;
  const leave = useLeaveGuard(Boolean(plan?.changes.length));

  const footer = reading && (
    <>
      <Button grow label="Choose another file" onPress={pick} />
      {plan?.changes.length ? (
        <Button
          grow
          kind="primary"
          label={read?.problems.length ? 'Import the good rows' : 'Import'}
          onPress={async () => (await run(() => ({ ...plan, stated: plan.losses }))) && leave()}
        />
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
      {reading?.outcome instanceof Refusal && (
        <Stopped
          refusal={reading.outcome}
          onAnswer={answer => reread({ answers: { ...reading.input?.answers, ...answer } })}
        />
      )}
      {read && plan && <Findings read={read} plan={plan} targets={targets} />}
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
