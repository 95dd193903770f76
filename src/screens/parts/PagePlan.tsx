import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { planPages } from '../../domain/actions/pages';
import { samePart } from '../../domain/dose/parts';
import type { WholeDisplay } from '../../domain/records/display';
import type { Ledger } from '../../domain/records/ledger';
import { WEEKDAY_NAMES } from '../../domain/records/light';
import { Columns, Figure } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { Hint } from '../../ui/Text';
import type { RouteProps } from '../routes';
import { BulkPage } from '../shared/BulkPage';
import { useAppForm } from '../shared/Form';
import { FormChoice, FormDate, FormText } from '../shared/formFields';
import { WithDisplay } from '../shared/Page';
import { useCollection } from '../shared/session';
import { KnownParts } from './PartField';

const linesOf = (text: string): string[] =>
  text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);

function Planner({ ledger, display }: { ledger: Ledger; display: WholeDisplay }): ReactElement {
  const { show, today } = useCollection();
  const start = Math.max(today, display.start);
  const form = useAppForm(
    read =>
      z.object({
        parts: read.text
          .transform(linesOf)
          .pipe(z.array(z.string()).min(1, 'Name at least one part').max(200, 'Name at most 200 parts')),
        start: read.date.required,
        changeover: z.number(),
      }),
    text => ({
      parts: display.entries.find(({ end }) => end >= start)?.part ?? '',
      start: text.date(start),
      changeover: 0,
    }),
  );
  const typed = linesOf(useWatch({ control: form.control, name: 'parts' }));
  const isChosen = (part: string): boolean => typed.some(line => samePart(line, part));
  const choose = (part: string): void =>
    form.setValue(
      'parts',
      (isChosen(part) ? typed.filter(line => !samePart(line, part)) : [...typed, part]).join('\n'),
      { shouldDirty: true },
    );
  return (
    <BulkPage
      single
      title="Plan page turns"
      overline={ledger.object.accessionNo}
      saveLabel="Accept this plan"
      form={form}
      basis={ledger}
      plan={async (request, _, context) => planPages(ledger, display.id, request, { ...context, allowance: null })}
      summary={({ stays, closes }) => (
        <>
          {closes === null ? (
            <Notice text="Every day is covered." />
          ) : (
            <Notice
              text={`The display will end on ${show.date(closes)}.`}
              details={['Add parts or lower the light to keep it open for longer.']}
            />
          )}
          <View>
            {stays.map(stay => (
              <Figure key={stay.start} label={stay.part} value={show.range(stay)} />
            ))}
          </View>
        </>
      )}
    >
      <Hint>Each part in turn gets the longest stay that fits, within {show.range(display)}.</Hint>
      <FormText multiline name="parts" label="Parts in order, a line each" autoCapitalize="none" autoCorrect={false} />
      <KnownParts ledger={ledger} isChosen={isChosen} onChoose={choose} />
      <Columns least={160}>
        <FormDate name="start" label="From date" />
        <FormChoice
          name="changeover"
          label="Turning day"
          options={WEEKDAY_NAMES.map((label, value) => ({ label, value }))}
        />
      </Columns>
    </BulkPage>
  );
}

export function PagePlan({ route: { params } }: RouteProps<'PagePlan'>): ReactElement {
  return <WithDisplay {...params}>{(ledger, display) => <Planner ledger={ledger} display={display} />}</WithDisplay>;
}
