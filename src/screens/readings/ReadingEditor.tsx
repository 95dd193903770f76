import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { planReadingChange } from '../../domain/actions/readings';
import { fitOf } from '../../domain/limits/fit';
import { sameValue } from '../../domain/records/changes';
import { displayOf, type WholeDisplay } from '../../domain/records/display';
import type { Ledger } from '../../domain/records/ledger';
import type { LightReading } from '../../domain/records/reading';
import { readingsOf } from '../../domain/records/readingsOf';
import { useDialogs } from '../../ui/dialogs';
import { FitNotice } from '../entries/FitNotice';
import { ReaderFields, ReadingFlags, SpotCheckField } from '../entries/readingForm';
import { BulkPage } from '../shared/BulkPage';
import { DISCARD_QUESTION, useAppForm, useLiveValues } from '../shared/Form';
import { FormDate, FormLevel } from '../shared/formFields';
import { useCollection } from '../shared/session';

interface Props {
  readonly ledger: Ledger;
  readonly display: WholeDisplay;
  readonly reading: LightReading;
  readonly onClose: () => void;
}

/** Corrects a mistaken reading, with a preview of what that changes. */
export const ReadingEditor = observer(function ReadingEditor({
  ledger,
  display,
  reading,
  onClose,
}: Props): ReactElement {
  const { today } = useCollection();
  const { confirm } = useDialogs();
  const form = useAppForm(
    read =>
      z.object({
        day: read.date.required,
        lux: read.level.required,
        readBy: read.note,
        meter: read.note,
        spotCheck: z.boolean(),
      }),
    text => ({
      day: text.date(reading.day),
      lux: text.level(reading.lux),
      readBy: reading.readBy ?? '',
      meter: reading.meter ?? '',
      spotCheck: reading.spotCheck,
    }),
  );
  const typed = useLiveValues(form);
  const { isDirty } = form.formState;
  return (
    <BulkPage
      single
      title="Correct a reading"
      overline={ledger.object.accessionNo}
      saveLabel="Save"
      form={form}
      basis={ledger}
      onBack={async () => (!isDirty || (await confirm(DISCARD_QUESTION))) && onClose()}
      after={onClose}
      plan={async (values, _, context) => planReadingChange(ledger, display.id, reading, values, context)}
      rowDetail={({ after }) => (
        <FitNotice fit={fitOf(after, [displayOf(after, display.id)], today)} policy={after.policy} />
      )}
    >
      <FormDate name="day" label="Read on" />
      <FormLevel name="lux" label="Display lux" />
      {typed && (
        <ReadingFlags
          ledger={ledger}
          readings={readingsOf(display).filter(each => !sameValue(each, reading))}
          reading={typed}
        />
      )}
      <SpotCheckField />
      <ReaderFields />
    </BulkPage>
  );
});
