import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { bulkPlan } from '../../domain/actions/bulk';
import { LAST_DAY } from '../../domain/day';
import { change } from '../../domain/records/changes';
import { checked, exhibitionFields } from '../../domain/records/checks';
import { Columns } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { roomSchema, roomText } from '../light/lightForm';
import { RoomFields } from '../light/RoomFields';
import { DisplayHoursField } from '../light/WeekFields';
import { type RouteProps, useNavigator } from '../routes';
import { BulkPage } from '../shared/BulkPage';
import { useAppForm, useLiveValues } from '../shared/Form';
import { FormCheckbox, FormDate, FormText } from '../shared/formFields';
import { alsoCheck } from '../shared/formValues';
import { useCollection } from '../shared/session';
import { revisionPlan, RowVerdict } from './revision';
import { type Hung, WithMembers } from './WithMembers';

function ExhibitionForm({ hung }: { hung: Hung | null }): ReactElement {
  const navigator = useNavigator();
  const [newId] = useState(useCollection().device.newId);
  const exhibition = hung?.exhibition;
  const form = useAppForm(
    read => {
      const own = z
        .object({
          name: read.text,
          place: read.note,
          start: read.date.required,
          end: read.date.orNull,
          openEnded: z.boolean(),
          allowance: read.dose.orNull,
        })
        .transform(({ openEnded, ...typed }, context) => {
          if (!openEnded && typed.end === null)
            context.addIssue({
              code: 'custom',
              path: ['end'],
              message: 'Enter a date, or tick “Until further notice”',
            });
          return { ...typed, end: openEnded ? null : typed.end };
        });
      return alsoCheck(z.intersection(roomSchema(read), own), exhibitionFields);
    },
    text => ({
      ...roomText(exhibition, null, text),
      name: exhibition?.name ?? '',
      place: exhibition?.place ?? '',
      start: text.date(exhibition?.start),
      end: text.date(exhibition?.end),
      openEnded: exhibition?.end === null,
      allowance: '',
    }),
  );
  const live = useLiveValues(form);
  const openEnded = useWatch({ control: form.control, name: 'openEnded' });
  return (
    <BulkPage
      title={hung ? 'Edit exhibition' : 'New exhibition'}
      saveLabel="Save"
      form={form}
      basis={hung}
      plan={async ({ allowance, ...fields }, _, context, task) => {
        if (hung) return revisionPlan('Exhibition saved', hung, fields, { ...context, allowance }, task);
        const created = {
          ...checked(exhibitionFields, fields),
          id: newId,
          createdAt: context.now,
          updatedAt: context.now,
        };
        return bulkPlan('Exhibition saved', [], [change('exhibitions', null, created)]);
      }}
      after={hung ? undefined : () => navigator.replace('ExhibitionDetail', { exhibitionId: newId })}
      rowDetail={row => exhibition && <RowVerdict row={row} exhibition={exhibition} />}
    >
      <FormText name="name" label="Name" />
      <FormText name="place" label="Place" />
      <Columns least={160}>
        <FormDate name="start" label="Start date" />
        {!openEnded && <FormDate name="end" label="End date" />}
      </Columns>
      <FormCheckbox name="openEnded" label="Until further notice" detail="For a permanent room." />
      <DisplayHoursField />
      <RoomFields dates={live && { start: live.start, end: live.end ?? LAST_DAY }} />
      {hung && (
        <Hint>
          Changes reach all planned days, past ones too. Logged days, readings and edits made by hand stay as they are.
        </Hint>
      )}
    </BulkPage>
  );
}

export function ExhibitionEditor({ route: { params } }: RouteProps<'ExhibitionEditor'>): ReactElement {
  return params?.exhibitionId ? (
    <WithMembers id={params.exhibitionId}>{hung => <ExhibitionForm hung={hung} />}</WithMembers>
  ) : (
    <ExhibitionForm hung={null} />
  );
}
