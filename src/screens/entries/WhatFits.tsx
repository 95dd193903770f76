import { type ReactElement, useMemo } from 'react';
import { useFormContext } from 'react-hook-form';
import { dayCount } from '../../domain/day';
import { EntryDoses } from '../../domain/dose/entryDoses';
import { FitCheck } from '../../domain/limits/fit';
import { brighterSources } from '../../domain/limits/limits';
import { earliestStart, highestLux, latestEnd, mostHours } from '../../domain/planning/whatFits';
import type { Ledger } from '../../domain/records/ledger';
import type { EntryFields } from '../../domain/records/records';
import type { Id } from '../../domain/records/values';
import { brighterSentences, obstacleSentence } from '../../formats/wording/verdict';
import { Disclosure, Figure, Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { Hint } from '../../ui/Text';
import { FormTexts } from '../shared/formValues';
import { useCollection } from '../shared/session';

function Answers({ check, display }: { check: FitCheck; display: EntryFields }): ReactElement {
  const { show, today } = useCollection();
  const { setValue } = useFormContext();
  const text = new FormTexts(show);
  const answer = (
    label: string,
    value: number | null,
    shown: (value: number) => string,
    fields: (value: number) => object,
  ): ReactElement => {
    if (value === null) return <Figure label={label} value="None" />;
    const use = (): void =>
      Object.entries(fields(value)).forEach(([name, typed]) =>
        setValue(name, typed, { shouldDirty: true, shouldValidate: true }),
      );
    return <Row label={`${label}: ${shown(value)}`} trailing="edit" onPress={use} />;
  };
  const moved = (start: number): object => ({ start: text.date(start), end: text.date(start + dayCount(display) - 1) });
  return (
    <Stack gap="xs">
      <Hint>Each changes one thing and keeps the rest. Tap one to put it into the form.</Hint>
      {answer('Latest end date', latestEnd(check, display), show.date, end => ({ end: text.date(end) }))}
      {answer('Highest light level', highestLux(check, display), show.level, lux => ({ displayLux: text.level(lux) }))}
      {answer('Most hours a day', mostHours(check, display), show.hours, hours => ({
        displayHours: text.hours(hours),
      }))}
      {answer('Earliest start', earliestStart(check, display, Math.min(today, display.start)), show.date, moved)}
    </Stack>
  );
}

interface Props {
  /** With the periods that saving would add. */
  readonly ledger: Ledger;
  readonly display: EntryFields;
  readonly replacedId: Id | null;
  readonly open: boolean;
}

export function WhatFits({ ledger, display, replacedId, open }: Props): ReactElement {
  const { show, today } = useCollection();
  const check = useMemo(() => new FitCheck(ledger, replacedId ? [replacedId] : []), [ledger, replacedId]);
  const [first, ...others] = check
    .obstacles(display)
    .map(obstacle => obstacleSentence(obstacle, ledger.policy, today, show));
  const brighter = brighterSentences(
    brighterSources([new EntryDoses(display, ledger.loggerImports)], ledger.policy),
    ledger.policy,
    show,
  );
  return (
    <Stack gap="xs">
      <Notice
        tone={first ? 'red' : 'green'}
        text={first ? `This does not fit. ${first}` : 'This fits.'}
        details={[...others.slice(0, 4), ...brighter]}
      />
      <Disclosure label="What fits?" initiallyOpen={open}>
        <Answers check={check} display={display} />
      </Disclosure>
    </Stack>
  );
}
