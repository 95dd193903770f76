import { type ReactElement, useEffect, useState } from 'react';
import { Button } from './Button';
import { Checkbox } from './choices';
import { Inline, Stack } from './layout';
import { Notice } from './notices';
import { Text } from './Text';

export type Ticked = Readonly<Record<string, boolean>>;

export interface Question {
  readonly title: string;
  readonly text: string;
  readonly confirm: string;
  readonly cancel?: string;
  readonly destructive?: boolean;
  /** Choices that go with the answer. */
  readonly ticks?: readonly { readonly name: string; readonly label: string; readonly checked: boolean }[];
  /** What confirming would do with these ticks. Warnings stand out. */
  readonly outcome?: (ticked: Ticked) => { readonly notes?: readonly string[]; readonly warnings?: readonly string[] };
}

/** The buttons open where Save was, so the second half of a double tap must not answer. */
const DEAF_MS = 500;

export function Asking({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer: (ticked: Ticked | null) => void;
}): ReactElement {
  const { text, confirm, cancel = 'Cancel', destructive, ticks = [], outcome } = question;
  const [ticked, setTicked] = useState<Ticked>(() =>
    Object.fromEntries(ticks.map(({ name, checked }) => [name, checked])),
  );
  const [deaf, setDeaf] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setDeaf(false), DEAF_MS);
    return () => clearTimeout(timer);
  }, []);
  const { notes = [], warnings: [warning, ...more] = [] } = outcome?.(ticked) ?? {};
  return (
    <Stack gap="m">
      {[text, ...notes].filter(Boolean).map(line => (
        <Text key={line}>{line}</Text>
      ))}
      {ticks.map(({ name, label }) => (
        <Checkbox
          key={name}
          label={label}
          checked={ticked[name]!}
          onChange={checked => setTicked({ ...ticked, [name]: checked })}
        />
      ))}
      {warning ? <Notice tone="plum" text={warning} details={more} /> : null}
      <Inline>
        <Button grow disabled={deaf} label={cancel} onPress={() => onAnswer(null)} />
        <Button
          grow
          disabled={deaf}
          kind={destructive ? 'destructive' : 'primary'}
          label={confirm}
          onPress={() => onAnswer(ticked)}
        />
      </Inline>
    </Stack>
  );
}
