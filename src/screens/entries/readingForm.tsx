import type { ReactElement } from 'react';
import { z } from 'zod';
import type { Reading } from '../../domain/actions/running';
import { Columns } from '../../ui/layout';
import { FormCheckbox, FormText } from '../shared/formFields';
import type { FormReaders } from '../shared/formValues';

/** What a single reading and a reading round both ask. */

export const READING_TEXT = { readBy: '', meter: '', applyBack: false };

export function readingSchema(read: FormReaders): z.ZodType<Omit<Reading, 'day' | 'lux'>, typeof READING_TEXT> {
  return z.object({ readBy: read.note, meter: read.note, applyBack: z.boolean() });
}

export function ReadingFields(): ReactElement {
  return (
    <>
      <Columns>
        <FormText name="readBy" label="Read by" />
        <FormText name="meter" label="Meter" />
      </Columns>
      <FormCheckbox
        name="applyBack"
        label="Apply it back to the first unlogged day"
        detail="Otherwise earlier days keep the old level."
      />
    </>
  );
}
