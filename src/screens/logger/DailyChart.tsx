import type { ReactElement } from 'react';
import { contains } from '../../domain/day';
import type { EntryDoses } from '../../domain/dose/entryDoses';
import type { LoggerDay } from '../../domain/dose/loggerDays';
import { chunks } from '../../domain/work';
import { ColumnChart } from '../../ui/charts';
import { Section } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { useCollection } from '../shared/session';

const KEYS = [
  { label: 'Measured', colour: 'accent' },
  { label: 'Estimated', colour: 'border' },
] as const;
const MOST_COLUMNS = 62;

/** Measured against estimated dose, on the days of these entries that have readings. */
export function DailyChart({
  days,
  entries,
}: {
  days: readonly LoggerDay[];
  entries: readonly EntryDoses[];
}): ReactElement | null {
  const { show } = useCollection();
  const pairs = days.flatMap(({ day, dose }) => {
    const estimate = entries.find(({ entry }) => contains(entry, day))?.estimateOn(day).total;
    return estimate === undefined ? [] : { day, doses: [dose, estimate] };
  });
  if (!pairs.length) return null;
  const size = Math.ceil(pairs.length / MOST_COLUMNS);
  const sums = (some: typeof pairs): number[] =>
    [0, 1].map(index => some.reduce((sum, { doses }) => sum + doses[index]!, 0));
  const [measured = 0, estimated = 0] = sums(pairs);
  const summary = `${show.luxHours(measured)} measured against ${show.dose(estimated)} estimated, on ${show.count(pairs.length, 'day')}.`;
  return (
    <Section title="Daily dose" gap="s">
      <Hint>
        {summary}
        {size > 1 ? ` Each column is the mean of ${size} days.` : ''}
      </Hint>
      <ColumnChart
        paired
        label={summary}
        keys={KEYS}
        columns={chunks(pairs, size).map(some => sums(some).map(sum => Math.round(sum / some.length)))}
        first={show.date(pairs[0]!.day)}
        last={show.date(pairs[pairs.length - 1]!.day)}
        show={show}
      />
    </Section>
  );
}
