import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { answersFor, type Proposal } from '../../domain/actions/proposal';
import type { Day } from '../../domain/day';
import { EntryDoses } from '../../domain/dose/entryDoses';
import { plannedDays } from '../../domain/dose/timeline';
import { brighterSources } from '../../domain/limits/limits';
import type { Answer } from '../../domain/planning/whatFits';
import { moved } from '../../domain/records/entry';
import { answerNote } from '../../formats/wording/checklist';
import { brighterSentences } from '../../formats/wording/verdict';
import { Disclosure, Figure, Row, Stack } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { roomText } from '../light/lightForm';
import { FormTexts } from '../shared/formValues';
import { useCollection } from '../shared/session';
import { FitNotice } from './FitNotice';

function Answers({ proposal }: { proposal: Proposal }): ReactElement {
  const { show, today } = useCollection();
  const { setValue } = useFormContext();
  const { check, fields } = proposal;
  const text = new FormTexts(show);
  const answers = answersFor(proposal, show.options.lightUnit);
  const begun = fields.start < today;
  const answer = (
    label: string,
    found: Answer,
    shown: (value: number) => string,
    typed: (value: number) => object,
  ): ReactElement => {
    const { value } = found;
    const note = answerNote(found, check.ledger.policy, today, show);
    if (value === null) return <Figure label={label} value="None" note={note} />;
    const use = (): void =>
      Object.entries(typed(value)).forEach(([name, each]) =>
        setValue(name, each, { shouldDirty: true, shouldValidate: true }),
      );
    return <Row label={`${label}: ${shown(value)}`} detail={note} trailing="edit" onPress={use} />;
  };
  const fromToday = begun ? ' from today' : '';
  const movedTo = (start: Day): object => {
    const plan = moved(fields, start - fields.start);
    return { start: text.date(start), end: text.date(plan.end), extraLight: roomText(plan, null, text).extraLight };
  };
  return (
    <Stack gap="xs">
      <Hint>Each changes one thing and keeps the rest. Tap one to put it into the form.</Hint>
      {answer('Latest end date', answers.latestEnd, show.date, end => ({ end: text.date(end) }))}
      {answer(`Level that fits${fromToday}`, answers.highestLux, show.limit, lux => ({
        [begun ? 'luxFromToday' : 'displayLux']: text.limit(lux),
      }))}
      {answer(`Most hours a day${fromToday}`, answers.mostHours, show.hours, hours => ({
        [begun ? 'hoursFromToday' : 'displayHours']: text.hours(hours),
      }))}
      {answer('Earliest start', answers.earliestStart, show.date, movedTo)}
    </Stack>
  );
}

export function WhatFits({ proposal, open }: { proposal: Proposal; open: boolean }): ReactElement {
  const { show } = useCollection();
  const { check, parts, endedOngoing } = proposal;
  const { policy, loggerImports } = check.ledger;
  const notes = [
    ...(endedOngoing ? [`This takes the ongoing display to end on ${show.date(proposal.fields.start - 1)}.`] : []),
    ...brighterSentences(
      brighterSources(
        parts.map(part => new EntryDoses(part, loggerImports, [plannedDays(part, check.today)])),
        policy,
        [],
      ),
      policy,
      show,
    ),
  ];
  return (
    <Stack gap="xs">
      <FitNotice fit={check.fit(parts)} policy={policy} notes={notes} />
      <Disclosure label="What fits?" initiallyOpen={open}>
        <Answers proposal={proposal} />
      </Disclosure>
    </Stack>
  );
}
