import { type ReactElement, useState } from 'react';
import type { Refusal } from '../../domain/records/changes';
import { namesOf } from '../../domain/records/field';
import { type Answers, type Problem, Question, type RowCounts } from '../../formats/table/table';
import { Button } from '../../ui/Button';
import { Figure, Row, Ruled, Section, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { Text } from '../../ui/Text';
import { useCollection } from '../shared/session';

const PAGE = 20;

/** Why a file could not be read, with the possible answers if it is a question. */
export function Stopped({
  refusal,
  onAnswer,
}: {
  refusal: Refusal;
  onAnswer: (answer: Answers) => void;
}): ReactElement {
  if (!(refusal instanceof Question)) return <Notice tone="plum" text={refusal.message} />;
  return (
    <Stack gap="xs">
      <Notice text={`${refusal.message} Which is right?`} />
      {refusal.options.map(({ value, label }) => (
        <Row key={value} label={label} onPress={() => onAnswer({ [refusal.about]: value })} />
      ))}
    </Stack>
  );
}

export function Problems({ problems }: { problems: readonly Problem[] }): ReactElement | null {
  const { show } = useCollection();
  const [shown, setShown] = useState(PAGE);
  if (!problems.length) return null;
  return (
    <Section title={show.count(problems.length, 'problem')}>
      {problems.slice(0, shown).map(({ sheet, row, column, message }, index) => (
        <Ruled key={index}>
          <Text kind="label" colour="plum">
            {[sheet, row && `Row ${row}`, column].filter(Boolean).join('  ·  ') || 'Whole file'}
          </Text>
          <Text kind="small">{message}</Text>
        </Ruled>
      ))}
      {problems.length > shown && (
        <Button kind="quiet" label="Show more problems" onPress={() => setShown(shown * 3)} />
      )}
    </Section>
  );
}

const COUNTS: Record<keyof RowCounts, string> = {
  imported: 'To import',
  unchanged: 'Unchanged',
  problems: 'With a problem',
  passedOver: 'Header, or passed over',
};

/** Where every row of the file goes. */
export function RowAccount({ counts }: { counts: RowCounts }): ReactElement {
  const { show } = useCollection();
  const kinds = namesOf(COUNTS).filter(kind => counts[kind]);
  const total = kinds.reduce((sum, kind) => sum + counts[kind], 0);
  return (
    <Section title={`${show.count(total, 'row')} read`}>
      {kinds.map(kind => (
        <Figure key={kind} label={COUNTS[kind]} value={show.number(counts[kind])} />
      ))}
    </Section>
  );
}
