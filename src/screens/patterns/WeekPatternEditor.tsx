import type { ReactElement } from 'react';
import { z } from 'zod';
import { deleteWeekPattern, saveWeekPattern } from '../../domain/actions/library';
import { weekPatternFields } from '../../domain/records/checks';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { HolidaysField } from '../light/HolidaysField';
import { weekSchema, weekText } from '../light/lightForm';
import { SeasonFields } from '../light/SeasonFields';
import { DisplayHoursField, OpenDaysField, OwnHoursFields } from '../light/WeekFields';
import type { RouteProps } from '../routes';
import { FormPage, useAppForm } from '../shared/Form';
import { FormText } from '../shared/formFields';
import { alsoCheck } from '../shared/formValues';
import { useCollection } from '../shared/session';
import { deleteQuestion } from '../shared/useAsking';

export function WeekPatternEditor({ route: { params } }: RouteProps<'WeekPatternEditor'>): ReactElement {
  const { weekPatterns } = useCollection().library;
  const { confirm } = useDialogs();
  const pattern = weekPatterns.find(({ id }) => id === params?.patternId);
  const form = useAppForm(
    read => alsoCheck(z.intersection(weekSchema(read), z.object({ name: read.text })), weekPatternFields),
    text => ({ ...weekText(pattern, text), name: pattern?.name ?? '' }),
  );
  return (
    <FormPage
      title={pattern ? 'Edit week pattern' : 'New week pattern'}
      form={form}
      onSave={(fields, { finish }) =>
        finish((_, context) => saveWeekPattern(weekPatterns, pattern?.id ?? null, fields, context))
      }
    >
      {({ finish }) => (
        <>
          <FormText
            name="name"
            label="Name"
            hint="A pattern is copied into an entry, so editing it changes no entry."
          />
          <OpenDaysField />
          <DisplayHoursField />
          <OwnHoursFields />
          <SeasonFields />
          <HolidaysField />
          {pattern && (
            <Button
              kind="destructive"
              label="Delete week pattern"
              onPress={async () =>
                (await confirm(deleteQuestion('week pattern', 'Entries that used it stay as they are.'))) &&
                finish(() => deleteWeekPattern(pattern))
              }
            />
          )}
        </>
      )}
    </FormPage>
  );
}
