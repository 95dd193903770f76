import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { Reading } from '../../domain/actions/running';
import type { Ledger } from '../../domain/records/ledger';
import { type LightReading, outrankedBy } from '../../domain/records/reading';
import { Columns } from '../../ui/layout';
import { Flag } from '../../ui/notices';
import { FormCheckbox, FormText } from '../shared/formFields';
import type { FormReaders } from '../shared/formValues';
import { useCollection } from '../shared/session';

/** What a single reading and a reading round both ask. */

export const READING_TEXT = { readBy: '', meter: '', applyBack: false };

export function readingSchema(read: FormReaders): z.ZodType<Omit<Reading, 'day' | 'lux'>, typeof READING_TEXT> {
  return z.object({ readBy: read.note, meter: read.note, applyBack: z.boolean() });
}

export function ReaderFields(): ReactElement {
  return (
    <Columns>
      <FormText name="readBy" label="Read by" />
      <FormText name="meter" label="Meter" />
    </Columns>
  );
}

/** For a form that has a `spotCheck`. */
export function SpotCheckField(): ReactElement {
  return (
    <FormCheckbox
      name="spotCheck"
      label="Spot check"
      detail="It is kept and compared with limits, but changes no dose."
    />
  );
}

export function ReadingFields(): ReactElement {
  const spotCheck = useWatch({ name: 'spotCheck' });
  return (
    <>
      <ReaderFields />
      {!spotCheck && (
        <FormCheckbox
          name="applyBack"
          label="Apply it back to the first unlogged day"
          detail="Otherwise earlier days keep the old level."
        />
      )}
    </>
  );
}

/** What to know about a reading of this display, typed or saved. */
export function ReadingFlags({
  ledger,
  readings,
  reading,
}: {
  ledger: Ledger;
  readings: readonly LightReading[];
  reading: Pick<LightReading, 'day' | 'lux' | 'spotCheck'>;
}): ReactElement {
  const { show } = useCollection();
  const limit = ledger.policy?.maxLux ?? Infinity;
  const higher = outrankedBy(readings, reading);
  return (
    <>
      {reading.lux > limit && <Flag text={`Above the limit of ${show.limit(limit)}`} />}
      {higher && <Flag tone="accent" text={`Does not count: ${show.level(higher.lux)} was read on the same date`} />}
    </>
  );
}
