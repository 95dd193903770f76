import { reaction } from 'mobx';
import { type ReactElement, useEffect, useState } from 'react';
import { Refusal } from '../../domain/records/changes';
import { LEDGER_TEMPLATE, POLICY_HEADER } from '../../formats/export/ledgerRows';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/choices';
import { Figure, Section } from '../../ui/layout';
import { Empty, Notice } from '../../ui/notices';
import { Hint } from '../../ui/Text';
import { useLeaveGuard } from '../shared/Form';
import { Losses, LossLine } from '../shared/Losses';
import { Page } from '../shared/Page';
import { useCollection } from '../shared/session';
import { useAction } from '../shared/useAction';
import { useSharing } from '../sharing/useSharing';
import { ColumnChoices } from './ColumnChoices';
import { PolicyChoices } from './PolicyChoices';
import type { Preview } from './preview';
import { Problems, RowAccount, Stopped } from './readingParts';
import { useImport } from './useImport';

function Summary({
  preview: { changes, problems, counts, tallies, dates, flags, losses },
}: {
  preview: Preview;
}): ReactElement {
  const { show } = useCollection();
  const stops = problems.flatMap(({ row, message }) => (row ? [] : message));
  const ready = problems.length ? 'Some rows have problems, and will be left out.' : 'Ready to import.';
  const idle = problems.length ? 'Nothing can be imported yet.' : 'Nothing new: all of this is already recorded.';
  return (
    <>
      <Notice
        verdict
        tone={problems.length ? 'plum' : 'accent'}
        text={changes.length ? ready : idle}
        details={[...stops, ...flags]}
      />
      <Losses losses={losses} />
      {counts.passedOver > 0 && <RowAccount counts={counts} />}
      {Object.keys(tallies).length > 0 && (
        <Section title="What will change">
          {Object.entries(tallies).map(([label, tally]) => (
            <Figure
              key={label}
              label={label}
              value={Object.entries(tally)
                .flatMap(([what, count]) => (count ? `${show.number(count)} ${what}` : []))
                .join(', ')}
            />
          ))}
        </Section>
      )}
      {dates.length > 0 && (
        <Section title="Dates as written and as read">
          {dates.map(([written, day]) => (
            <Figure key={written} label={written} value={show.spelledDate(day)} />
          ))}
        </Section>
      )}
    </>
  );
}

export function ImportTable(): ReactElement {
  const collection = useCollection();
  const sharing = useSharing();
  const run = useAction();
  const { reading, pick, reread, mappings, behind, change, moveHeader, rememberChoices } = useImport();
  const [imported, setImported] = useState<Preview | null>(null);
  // An undo leads back to the preview.
  useEffect(
    () =>
      reaction(
        () => collection.latest,
        done => done ?? setImported(null),
      ),
    [collection],
  );
  const preview = reading && !(reading.outcome instanceof Refusal) ? reading.outcome : null;
  const leave = useLeaveGuard(!imported && Boolean(preview?.changes.length));

  if (!reading) {
    return (
      <Page title="Import a file">
        <Empty
          icon="upload"
          title="Bring your own records"
          text="An object list, a ledger, or a table of readings or policies, as CSV, TSV or an Excel workbook. You see a preview before anything is saved."
        >
          <Button kind="primary" label="Choose a file" onPress={pick} />
          <Button label="Share a ledger template" onPress={() => sharing.rows('ledger-template', [LEDGER_TEMPLATE])} />
          <Button label="Share a policy template" onPress={() => sharing.rows('policy-template', [POLICY_HEADER])} />
        </Empty>
      </Page>
    );
  }

  const { name, input, outcome } = reading;
  const mend = ({ counts, toMend }: Preview): ReactElement | null =>
    counts.problems ? (
      <Button
        icon="share"
        label={`Save ${collection.show.count(counts.problems, 'row')} to mend`}
        onPress={() => sharing.sheets('rows-to-mend', toMend())}
      />
    ) : null;
  if (imported) {
    return (
      <Page
        title="Import a file"
        overline={name}
        footer={<Button grow kind="primary" label="Done" onPress={() => leave()} />}
      >
        <Notice
          verdict
          tone="plum"
          text={`${collection.show.count(imported.counts.problems, 'row was', 'rows were')} left out.`}
          details={['Save them as a workbook, mend them there, and import that.']}
        />
        {mend(imported)}
        <Problems problems={imported.problems} />
      </Page>
    );
  }

  const commit = async (shown: Preview): Promise<void> => {
    const { changes, revision, losses, problems } = shown;
    const saved = await run(() => {
      if (revision === collection.revision)
        return { summary: problems.length ? 'The good rows were imported' : 'File imported', changes, stated: losses };
      setTimeout(() => reread({}));
      throw new Refusal('The records have changed, so the preview is made again.');
    });
    if (!saved) return;
    void rememberChoices();
    if (problems.length) setImported(shown);
    else leave();
  };
  const footer = (
    <>
      <Button grow label="Choose another file" onPress={pick} />
      {preview?.changes.length ? (
        <Button
          grow
          kind="primary"
          disabled={behind}
          label={preview.problems.length ? 'Import the good rows' : 'Import'}
          onPress={() => void commit(preview)}
        />
      ) : null}
    </>
  );
  return (
    <Page
      title="Import a file"
      overline={name}
      aboveFooter={preview && <LossLine losses={preview.losses} />}
      footer={footer}
    >
      {outcome instanceof Refusal ? (
        <Stopped refusal={outcome} onAnswer={answer => reread({ answers: { ...input?.answers, ...answer } })} />
      ) : (
        <Summary preview={outcome} />
      )}
      {input && preview && (preview.replaceable > 0 || input.replace) && (
        <Checkbox
          label="Replace what is already recorded"
          detail="Where the file gives other values, or a reading corrects logged days. A blank never erases."
          checked={Boolean(input.replace)}
          onChange={replace => reread({ replace })}
        />
      )}
      {input && preview && <PolicyChoices preview={preview} choices={input} onChange={reread} />}
      {mappings.length > 1 && (
        <Section title="Sheets">
          {mappings.map((mapping, index) => (
            <Checkbox
              key={index}
              label={mapping.table.sheet!}
              detail={mapping.table.hidden ? 'Hidden in the workbook' : undefined}
              checked={mapping.used}
              onChange={used => change(index, { ...mapping, used })}
            />
          ))}
        </Section>
      )}
      {input?.recalled && <Hint>The columns are read as you chose for an earlier file with these headings.</Hint>}
      {mappings.map(
        (mapping, index) =>
          mapping.used && (
            <ColumnChoices
              key={`${name}${index}`}
              mapping={mapping}
              onChange={(changed, whileTyping) => change(index, changed, whileTyping)}
              onHeaderRow={row => moveHeader(index, row)}
            />
          ),
      )}
      {preview && mend(preview)}
      <Problems problems={preview?.problems.filter(({ row }) => row) ?? []} />
    </Page>
  );
}
