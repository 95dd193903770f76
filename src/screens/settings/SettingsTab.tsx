import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { version } from '../../../package.json';
import { changeSettings } from '../../domain/actions/library';
import { withoutSample } from '../../domain/actions/sample';
import { DATE_FORMATS, type Settings } from '../../domain/records/records';
import { Show } from '../../formats/wording/show';
import { Segmented } from '../../ui/choices';
import { useDialogs } from '../../ui/dialogs';
import { Labelled, Select } from '../../ui/fields';
import { Figure, Row, Section } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { lastBackupText } from '../backup/Backup';
import { useBackUp } from '../backup/useBackUp';
import { useNavigator } from '../routes';
import { useCollection } from '../shared/session';
import { useAction, useUndo } from '../shared/useAction';
import { useAskedEdit } from '../shared/useAsking';
import { useQuery } from '../shared/useQuery';
import { exportChoices } from '../sharing/exportChoices';
import { useSharing } from '../sharing/useSharing';
import { Licences } from './Licences';

const UNITS = [
  { value: 'lux', label: 'Lux' },
  { value: 'fc', label: 'Foot-candles' },
] as const;
const PAPERS = [
  { value: 'A4', label: 'A4' },
  { value: 'Letter', label: 'Letter' },
] as const;

export const SettingsTab = observer(function SettingsTab(): ReactElement {
  const collection = useCollection();
  const { library, show, today, latest, queries } = collection;
  const { settings } = library;
  const { navigate } = useNavigator();
  const { menu } = useDialogs();
  const run = useAction();
  const askedEdit = useAskedEdit();
  const undo = useUndo();
  const sharing = useSharing();
  const samples = useQuery(() => queries.sampleIds()).answer?.value ?? [];
  const set = (changed: Partial<Settings>): void =>
    void run(() => changeSettings(collection.library.settings, changed));
  const formats = DATE_FORMATS.map(dateFormat => ({
    value: dateFormat,
    label: new Show({ ...show.options, dateFormat }).date(today),
    detail: dateFormat,
  }));
  const removeSamples = async (): Promise<void> => {
    const ledgers = await queries.ledgers(samples);
    const edited = ledgers
      .filter(({ object }) => object.sampleEdited)
      .map(({ object }) => `${object.accessionNo} ${object.title}`);
    const action = await askedEdit({
      summary: 'Sample collection removed',
      question: {
        title: 'Remove the sample collection?',
        text: edited.length
          ? `You have changed ${edited.join(', ')}.`
          : `Its ${show.count(ledgers.length, 'object')} will be deleted.`,
        confirm: 'Remove',
        destructive: true,
        ticks: edited.length ? [{ name: 'keepsEdited', label: 'Keep what I have changed', checked: true }] : [],
      },
      ledgers,
      edit: (held, _, { keepsEdited = true }) => withoutSample(held, keepsEdited),
    });
    if (action) await run(action);
  };

  return (
    <Screen title="Settings">
      <Section title="Your records">
        <Row
          icon="backup"
          label="Back up now"
          detail={lastBackupText(collection)}
          trailing={null}
          onPress={useBackUp()}
        />
        <Row icon="history" label="Restore and safety copies" onPress={() => navigate('Backup')} />
        <Row
          icon="upload"
          label="Import a file"
          detail="Object lists, ledgers and policies"
          onPress={() => navigate('ImportTable')}
        />
        <Row
          icon="share"
          label="Export the collection"
          onPress={() => menu('Export', exportChoices(sharing, { name: 'collection', ids: () => queries.ids() }))}
        />
        {latest && (
          <Row
            icon="undo"
            label="Undo the latest action"
            detail={latest.summary}
            trailing={null}
            onPress={() => undo(latest)}
          />
        )}
        {samples.length > 0 && (
          <Row
            icon="trash"
            colour="plum"
            label="Remove the sample collection"
            detail={show.count(samples.length, 'object')}
            trailing={null}
            onPress={removeSamples}
          />
        )}
      </Section>
      <Section title="Collection rules">
        <Row icon="policy" label="Policies" detail="Approved limits over years" onPress={() => navigate('Policies')} />
        <Row
          icon="calendar"
          label="Week patterns"
          detail="Opening days, hours and holidays"
          onPress={() => navigate('WeekPatterns')}
        />
      </Section>
      <Section title="Formats" gap="l">
        <Select
          label="Date format"
          hint="Dates in a CSV are always year-month-day."
          options={formats}
          value={settings.dateFormat}
          onChange={dateFormat => set({ dateFormat })}
        />
        <Labelled label="Light levels" hint="Doses are always in lux-hours.">
          <Segmented
            label="Light levels"
            options={UNITS}
            value={settings.lightUnit}
            onChange={lightUnit => set({ lightUnit })}
          />
        </Labelled>
        <Labelled label="Paper for reports">
          <Segmented
            label="Paper for reports"
            options={PAPERS}
            value={settings.paperSize}
            onChange={paperSize => set({ paperSize })}
          />
        </Labelled>
      </Section>
      <Section title="About" gap="s">
        <Hint>
          Allowances come from a conservator, who sets them and any change to display conditions. This app only
          calculates, from the readings you enter.
        </Hint>
        <Hint>It works offline, has no account and collects no data.</Hint>
        <Figure label="Version" value={version} />
        <Licences />
      </Section>
    </Screen>
  );
});
