import type { ReactElement } from 'react';
import { removeImportedLoggerDays, setConfirmedLowDays, unlinkLogger } from '../../domain/actions/loggers';
import type { Day } from '../../domain/day';
import { isSuspectlyLow } from '../../domain/dose/dayDose';
import { countedDoses } from '../../domain/dose/split';
import type { Ledger } from '../../domain/records/ledger';
import type { Entry } from '../../domain/records/records';
import type { Id } from '../../domain/records/values';
import { basisText } from '../../formats/wording/entryText';
import { showMoment } from '../../formats/wording/history';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/choices';
import { Figure, Ruled, Section } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import type { RouteProps } from '../routes';
import { Page, WithEntry } from '../shared/Page';
import { useCollection } from '../shared/session';
import { editAction, useAction } from '../shared/useAction';
import { useAskedEdit } from '../shared/useAsking';
import { DailyChart } from './DailyChart';

function Loggers({ ledger, entry }: { ledger: Ledger; entry: Entry }): ReactElement {
  const { show, today, queries } = useCollection();
  const askedEdit = useAskedEdit();
  const run = useAction();
  const doses = countedDoses(ledger, entry, today);
  const totals = doses.totals();
  const imports = ledger.loggerImports.filter(({ id }) => entry.loggerImportIds.includes(id));
  const low = doses.loggerDays.filter(measured => isSuspectlyLow(doses.estimateOn(measured.day), measured));
  const confirmDays = (days: readonly Day[]): void =>
    void run(
      editAction('Low days saved', ledger.object.id, (held, context) =>
        setConfirmedLowDays(held, entry.id, days, context),
      ),
    );
  const remove = async (id: Id): Promise<void> => {
    const ids = await queries.idsWithLogger(id);
    const text = `Its days go back to the estimate, for ${show.count(ids.length, 'object')}.`;
    const action = await askedEdit({
      summary: 'Logger import removed',
      question: { title: 'Remove this import?', text, confirm: 'Remove', destructive: true },
      ledgers: await queries.ledgers(ids),
      edit: (held, context) => unlinkLogger(held, id, context),
    });
    if (action) await run(action);
  };
  const brought = entry.importedLoggerDays;
  const removeBrought = async (): Promise<void> => {
    const action = await askedEdit({
      summary: 'Logger days removed',
      question: {
        title: 'Remove these logger days?',
        text: 'Days that no logger file covers go back to the estimate.',
        confirm: 'Remove',
        destructive: true,
      },
      ledgers: [ledger],
      edit: (held, context) => removeImportedLoggerDays(held, entry.id, context),
    });
    if (action) await run(action);
  };
  return (
    <Page title="Logger readings" overline={`${ledger.object.accessionNo} · ${show.range(entry)}`}>
      <Section title="Lux-hours">
        <Figure label="Estimate" value={show.dose(totals.estimate)} />
        <Figure strong label={basisText(totals, show) || 'Total'} value={show.dose(totals.total)} />
      </Section>
      <DailyChart days={doses.loggerDays} entries={[doses]} />
      {low.length > 0 && (
        <Section title="Low days">
          <Hint>
            These open days read under a quarter of their estimate. Tick those that really were that dark; the others
            keep the estimate.
          </Hint>
          <Button kind="quiet" label="Confirm all" onPress={() => confirmDays(low.map(({ day }) => day))} />
          {low.map(({ day, dose }) => (
            <Checkbox
              key={day}
              label={show.date(day)}
              detail={`${show.dose(dose)} measured, ${show.dose(doses.estimateOn(day).total)} estimated`}
              checked={entry.confirmedLowDays.includes(day)}
              onChange={checked =>
                confirmDays([...entry.confirmedLowDays.filter(other => other !== day), ...(checked ? [day] : [])])
              }
            />
          ))}
        </Section>
      )}
      <Section title="Imports">
        {!imports.length && <Hint>No logger file is linked to this entry.</Hint>}
        {imports.map(({ id, fileName, column, importedAt }) => (
          <Ruled key={id}>
            <Text>{fileName}</Text>
            <Hint>
              {column} · imported {showMoment(importedAt, show)}
            </Hint>
            <Button kind="quiet" icon="trash" label="Remove this import" onPress={() => void remove(id)} />
          </Ruled>
        ))}
        {brought.length > 0 && (
          <Ruled>
            <Text>{show.count(brought.length, 'logger day')} from an imported table</Text>
            <Hint>Daily figures without their readings. A logger file that covers a day replaces its figure.</Hint>
            <Button kind="quiet" icon="trash" label="Remove these days" onPress={() => void removeBrought()} />
          </Ruled>
        )}
      </Section>
    </Page>
  );
}

export function EntryLoggers({ route: { params } }: RouteProps<'EntryLoggers'>): ReactElement {
  return <WithEntry {...params}>{(ledger, entry) => <Loggers ledger={ledger} entry={entry} />}</WithEntry>;
}
