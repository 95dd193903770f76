import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { editLedgers } from '../../domain/actions/ledgerEdit';
import { applyReading } from '../../domain/actions/running';
import { stayIds } from '../../domain/actions/stay';
import { Refusal } from '../../domain/records/changes';
import { type Id, VALID } from '../../domain/records/values';
import { Button } from '../../ui/Button';
import { Columns, Ruled, Section } from '../../ui/layout';
import { Empty } from '../../ui/notices';
import { Hint } from '../../ui/Text';
import { READING_TEXT, ReadingFields, readingSchema } from '../entries/readingForm';
import type { RouteProps } from '../routes';
import { FormPage, useAppForm } from '../shared/Form';
import { FormDate, FormLevel } from '../shared/formFields';
import { Page } from '../shared/Page';
import { useCollection } from '../shared/session';
import { MemberCheckbox } from './memberRows';
import { type Hung, WithMembers } from './WithMembers';

function Round({ exhibition, members: all }: Hung): ReactElement {
  const { show, today } = useCollection();
  const [members] = useState(() => all.filter(({ allLogged }) => !allLogged));
  const [ticked, setTicked] = useState<Id[]>([]);
  const ids = members.map(({ ledger }) => ledger.object.id);
  const form = useAppForm(
    read =>
      z.intersection(
        readingSchema(read),
        z.object({ day: read.date.required, levels: z.array(read.level.orNull.pipe(VALID.lux.nullable())) }),
      ),
    text => ({ ...READING_TEXT, day: text.date(today), levels: members.map(() => text.level(null)) }),
  );
  if (!members.length) {
    return (
      <Page title="Reading round">
        <Empty
          icon="reading"
          title="Nothing to read"
          text="Every day of this exhibition is logged. Extend it to take new readings."
        />
      </Page>
    );
  }

  const type = (index: number, text: string): void => {
    const together = ticked.includes(ids[index]!) ? ticked.map(id => ids.indexOf(id)) : [index];
    for (const each of together) form.setValue(`levels.${each}`, { text }, { shouldDirty: true });
  };
  const moveOn = (index: number): void => {
    const done = ticked.includes(ids[index]!) ? ticked : [];
    const next = ids.findIndex((id, at) => at > index && !done.includes(id));
    if (done.length) setTicked([]);
    if (next >= 0) form.setFocus(`levels.${next}`);
  };
  return (
    <FormPage
      title="Reading round"
      overline={exhibition.name}
      saveLabel="Save readings"
      form={form}
      besideSave={() =>
        ticked.length > 0 && <Button label={`Untick ${show.number(ticked.length)}`} onPress={() => setTicked([])} />
      }
      onSave={({ levels, ...reading }, { finish }) =>
        finish(async (queries, context) => {
          const read = ids.filter((_, index) => levels[index] !== null);
          if (!read.length) throw new Refusal('Enter at least one reading');
          return editLedgers(`${show.count(read.length, 'reading')} saved`, await queries.ledgers(read), ledger => {
            const after = applyReading(
              ledger,
              stayIds(ledger, exhibition),
              { ...reading, lux: levels[ids.indexOf(ledger.object.id)]! },
              context,
            );
            if (after.entries.every(entry => ledger.entries.includes(entry)))
              throw new Refusal(
                `${ledger.object.accessionNo} has no planned day that this reading could apply to`,
                'day',
              );
            return after;
          });
        })
      }
    >
      <FormDate name="day" label="Date of the readings" />
      <ReadingFields />
      <Section title="Readings">
        <Hint>
          Return moves to the next object. Tick those that share a case, and one figure fills them all. An empty field
          changes nothing.
        </Hint>
        {members.map((member, index) => (
          <Ruled key={ids[index]}>
            <Columns least={120}>
              <MemberCheckbox member={member} chosen={ticked} onChange={setTicked} />
              <FormLevel
                name={`levels.${index}`}
                label={`Reading for ${member.ledger.object.accessionNo}`}
                caption={`Now ${show.level(member.lux)}`}
                returnKeyType="next"
                submitBehavior="submit"
                onChangeText={text => type(index, text)}
                onSubmitEditing={() => moveOn(index)}
              />
            </Columns>
          </Ruled>
        ))}
      </Section>
    </FormPage>
  );
}

export function ReadingRound({ route: { params } }: RouteProps<'ReadingRound'>): ReactElement {
  return <WithMembers id={params.exhibitionId}>{hung => <Round {...hung} />}</WithMembers>;
}
