import type { ReactElement } from 'react';
import { Refusal } from '../../domain/records/changes';
import { LEDGER_TEMPLATE, POLICY_HEADER } from '../../formats/export/ledgerRows';
import { type ImportChoices, openImport } from '../../formats/import/importTables';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/choices';
import { Figure, Section } from '../../ui/layout';
import { Empty, Notice } from '../../ui/notices';
import { useLeaveGuard } from '../shared/Form';
import { Losses, LossLine } from '../shared/Losses';
import { Page } from '../shared/Page';
import { useCollection } from '../shared/session';
import { useAction } from '../shared/useAction';
import { useSharing } from '../sharing/useSharing';
import { ColumnChoices } from './ColumnChoices';
import { type Preview, previewImport } from './preview';
import { Problems, Stopped } from './readingParts';
import { useReading } from './useReading';

function Summary({
  preview: { changes, problems, tallies, dates, flags, losses },
}: {
  preview: Preview;
}): ReactElement {
  const { show } = useCollection();
  const ready = problems.length ? 'Some rows have problems, and will be left out.' : 'Ready to import.';
  const idle = problems.length ? 'Nothing can be imported yet.' : 'Nothing new: all of this is already recorded.';
  return (
    <>
      <Notice verdict tone={problems.length ? 'plum' : 'accent'} text={changes.length ? ready : idle} details={flags} />
      <Losses losses={losses} />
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
  const { reading, pick, reread } = useReading<ImportChoices, Preview>({
    open: async bytes => ({
      mappings: await openImport(bytes),
      answers: {},
      replace: false,
    }),
    read: (choices, task) => previewImport(choices, collection, task),
  });
  const preview = reading && !(reading.outcome instanceof Refusal) ? reading.outcome : null;
  const leave = useLeaveGuard(Boolean(preview?.changes.length));

  if (!reading) {
    return (
      <Page title="Import a file">
        <Empty
          icon="upload"
          title="Bring your own records"
          text="An object list, a ledger or a table of policies, as CSV, TSV or an Excel workbook. You see a preview before anything is saved."
        >
          <Button kind="primary" label="Choose a file" onPress={pick} />
          <Button label="Share a ledger template" onPress={() => sharing.rows('ledger-template', [LEDGER_TEMPLATE])} />
          <Button label="Share a policy template" onPress={() => sharing.rows('policy-template', [POLICY_HEADER])} />
        </Empty>
      </Page>
    );
  }

  const { name, input, outcome } = reading;
  const commit = async ({ changes, revision, losses, problems }: Preview): Promise<void> => {
    const saved = await run(() => {
      if (revision === collection.revision)
        return { summary: problems.length ? 'The good rows were imported' : 'File imported', changes, stated: losses };
      setTimeout(() => reread({}));
      throw new Refusal('The records have changed, so the preview is made again.');
    });
    if (saved) leave();
  };
  const footer = (
    <>
      <Button grow label="Choose another file" onPress={pick} />
      {preview?.changes.length ? (
        <Button
          grow
          kind="primary"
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
          detail="Where the file gives other values. A blank never erases."
          checked={input.replace}
          onChange={replace => reread({ replace })}
        />
      )}
      {preview?.rejected.map((rows, index) => (
        <Button
          key={index}
          icon="share"
          label={`Save ${collection.show.count(rows.length - 1, 'row')} to mend`}
          onPress={() => sharing.rows('rows-to-mend', rows, input?.mappings[0]?.table.separator ?? ',')}
        />
      ))}
      {input?.mappings.map((mapping, index) => (
        <ColumnChoices
          key={`${name}${index}`}
          mapping={mapping}
          onChange={changed => reread({ mappings: input.mappings.map(each => (each === mapping ? changed : each)) })}
        />
      ))}
      <Problems problems={preview?.problems ?? []} />
    </Page>
  );
}
