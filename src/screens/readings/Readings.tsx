import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { planReadingChange } from '../../domain/actions/readings';
import { displayOf, type WholeDisplay } from '../../domain/records/display';
import type { Ledger } from '../../domain/records/ledger';
import { type LightReading, outrankedBy } from '../../domain/records/reading';
import { readingsOf, setsLevel } from '../../domain/records/readingsOf';
import { cautionsOf, lossSentences } from '../../formats/wording/changes';
import { Button, IconButton } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { Beside, Fill, Ruled } from '../../ui/layout';
import { Empty } from '../../ui/notices';
import { List } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { ReadingFlags } from '../entries/readingForm';
import { type RouteProps, useNavigator } from '../routes';
import { Page, WithDisplay } from '../shared/Page';
import { useCollection } from '../shared/session';
import { useAction } from '../shared/useAction';
import { ReadingEditor } from './ReadingEditor';

const ReadingList = observer(function ReadingList({
  ledger,
  display,
}: {
  ledger: Ledger;
  display: WholeDisplay;
}): ReactElement {
  const collection = useCollection();
  const { show } = collection;
  const { navigate } = useNavigator();
  const { menu, confirm } = useDialogs();
  const run = useAction();
  const [edited, setEdited] = useState<LightReading | null>(null);
  if (edited)
    return <ReadingEditor ledger={ledger} display={display} reading={edited} onClose={() => setEdited(null)} />;

  const readings = readingsOf(display);
  const nameOf = ({ lux, day }: LightReading): string => `${show.level(lux)} on ${show.date(day)}`;
  const remove = async (reading: LightReading): Promise<void> => {
    const plan = planReadingChange(ledger, display.id, reading, null, collection.context());
    const { entries, last } = displayOf(plan.rows[0]!.after, display.id);
    const { displayLux } = entries.find(({ end }) => end >= reading.day) ?? last;
    const agreed = await confirm({
      title: `Remove ${nameOf(reading)}?`,
      text: setsLevel(display, reading) ? `Its days then count at ${show.level(displayLux)}.` : 'No dose changes.',
      confirm: 'Remove',
      destructive: true,
      outcome: () => ({ notes: cautionsOf(plan, show), warnings: lossSentences(plan.losses, show) }),
    });
    if (agreed) await run(() => ({ ...plan, stated: plan.losses }));
  };
  const offer = (reading: LightReading): void =>
    menu(nameOf(reading), [
      { label: 'Correct it', icon: 'edit', onPress: () => setEdited(reading) },
      { label: 'Remove it', icon: 'trash', colour: 'plum', onPress: () => void remove(reading) },
    ]);
  const add = (): void =>
    navigate('DisplayStep', { objectId: ledger.object.id, displayId: display.id, step: 'reading' });
  return (
    <Page
      title="Readings"
      overline={ledger.object.accessionNo}
      scrollsItself
      footer={<Button grow kind="primary" label="New reading" onPress={add} />}
    >
      <List
        items={[...readings].sort((a, b) => b.day - a.day)}
        keyOf={reading => JSON.stringify(reading)}
        version={ledger}
        header={
          readings.length ? (
            <Hint>{show.range(display)}. Each reading sets the level until the next.</Hint>
          ) : (
            <Empty icon="reading" title="No readings" text="Add one when you next measure the light on it." />
          )
        }
        render={reading => {
          const { spotCheck, readBy, meter } = reading;
          const isPassed = !spotCheck && !outrankedBy(readings, reading) && !setsLevel(display, reading);
          const about = [spotCheck && 'Spot check', readBy && `Read by ${readBy}`, meter && `Meter: ${meter}`].filter(
            Boolean,
          );
          return (
            <Ruled>
              <Beside>
                <Fill>
                  <Text kind="strong">{nameOf(reading)}</Text>
                  {about.length > 0 && <Hint>{about.join(' · ')}</Hint>}
                  {isPassed && <Hint>Its days have since been given another level.</Hint>}
                  <ReadingFlags ledger={ledger} readings={readings} reading={reading} />
                </Fill>
                <IconButton label={`Actions for ${nameOf(reading)}`} icon="more" onPress={() => offer(reading)} />
              </Beside>
            </Ruled>
          );
        }}
      />
    </Page>
  );
});

export function Readings({ route: { params } }: RouteProps<'Readings'>): ReactElement {
  return (
    <WithDisplay {...params}>{(ledger, display) => <ReadingList ledger={ledger} display={display} />}</WithDisplay>
  );
}
