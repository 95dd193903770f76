import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { readingRound } from '../../domain/actions/exhibitions';
import { datesOf } from '../../domain/records/display';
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
import { useConfirmedPlan } from '../shared/useAsking';
import { MemberCheckbox } from './memberRows';
import { type Hung, WithMembers } from './WithMembers';

function Round({ exhibition, members: all }: Hung): ReactElement {
  const collection = useCollection();
  const { show, today } = collection;
  const confirmPlan = useConfirmedPlan();
  const day = Math.min(today, datesOf(exhibition).end);
  const [members] = useState(() => all.filter(({ allLogged, dates }) => !allLogged || dates.end >= day));
  const [ticked, setTicked] = useState<Id[]>([]);
  const ids = members.map(({ ledger }) => ledger.object.id);
  const form = useAppForm(
    read =>
      z.intersection(
        readingSchema(read),
        z.object({ day: read.date.required, levels: z.array(read.level.orNull.pipe(VALID.lux.nullable())) }),
      ),
    text => ({ ...READING_TEXT, day: text.date(day), levels: members.map(() => text.level(null)) }),
  );
  if (!members.length) {
    return (
      <Page title="Reading round">
        <Empty
          icon="reading"
          title="Nothing to read"
          text="Every object has come down. To correct a level, open the object’s entry."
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
      onSave={async ({ levels, ...reading }, { finish, prepare }) => {
        const plan = await prepare(async () => {
          const typed = new Map(ids.flatMap((id, index) => (levels[index] === null ? [] : [[id, levels[index]!]])));
          const read = (await collection.queries.ledgers([...typed.keys()])).map(ledger => ({
            ledger,
            lux: typed.get(ledger.object.id)!,
          }));
          return readingRound(exhibition, read, reading, collection.context());
        });
        await finish(plan && (await confirmPlan(plan)));
      }}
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
