import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { createExhibition, reviseExhibition } from '../../domain/actions/exhibitions';
import { sameValue } from '../../domain/records/changes';
import { exhibitionFields } from '../../domain/records/checks';
import { datesOf } from '../../domain/records/display';
import { kindOf, kindTitle } from '../../domain/records/exhibitionKind';
import { WEEKLY_FIELDS } from '../../domain/records/light';
import { Columns } from '../../ui/layout';
import { roomSchema, roomText } from '../light/lightForm';
import { RoomFields } from '../light/RoomFields';
import { DisplayHoursField } from '../light/WeekFields';
import { type RouteProps, useNavigator } from '../routes';
import { BulkPage } from '../shared/BulkPage';
import { useAppForm, useLiveValues } from '../shared/Form';
import { FormCheckbox, FormDate, FormText } from '../shared/formFields';
import { alsoCheck } from '../shared/formValues';
import { useCollection } from '../shared/session';
import { PlanVerdict, RevisionNotes, RowVerdict } from './revision';
import { type Hung, WithMembers } from './WithMembers';

function ExhibitionForm({ hung, isNewRoom = false }: { hung: Hung | null; isNewRoom?: boolean }): ReactElement {
  const navigator = useNavigator();
  const { device, today } = useCollection();
  const [newId] = useState(device.newId);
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
          endsOwnDates: z.boolean(),
          onlyFromToday: z.boolean(),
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
      start: text.date(isNewRoom ? today : exhibition?.start),
      end: text.date(exhibition?.end),
      openEnded: isNewRoom || exhibition?.end === null,
      endsOwnDates: false,
      onlyFromToday: false,
      allowance: '',
    }),
  );
  const live = useLiveValues(form);
  const openEnded = useWatch({ control: form.control, name: 'openEnded' });
  const relights =
    live &&
    exhibition &&
    exhibition.start < today &&
    WEEKLY_FIELDS.some(name => !sameValue(live[name], exhibition[name]));
  return (
    <BulkPage
      title={exhibition ? `Edit ${kindOf(exhibition)}` : openEnded ? 'New room' : 'New exhibition'}
      saveLabel="Save"
      form={form}
      basis={hung}
      plan={async ({ allowance, endsOwnDates, onlyFromToday, ...changed }, _, context, task) =>
        hung
          ? task.run(
              reviseExhibition(
                `${kindTitle(changed)} saved`,
                hung,
                { changed, endsOwnDates, onlyFromToday },
                { ...context, allowance },
              ),
            )
          : createExhibition(newId, changed, context)
      }
      after={hung ? undefined : () => navigator.replace('ExhibitionDetail', { exhibitionId: newId })}
      summary={plan =>
        exhibition && (
          <>
            <RevisionNotes plan={plan} />
            <PlanVerdict plan={plan} exhibition={exhibition} />
          </>
        )
      }
      rowDetail={(row, plan) => exhibition && <RowVerdict row={row} plan={plan} exhibition={exhibition} />}
    >
      <FormText
        name="name"
        label="Name"
        hint={isNewRoom ? 'Objects with this as their location can then be added together.' : undefined}
      />
      <FormText name="place" label="Place" />
      <Columns least={160}>
        <FormDate name="start" label="Start date" />
        {!openEnded && <FormDate name="end" label="End date" />}
      </Columns>
      {!isNewRoom && (
        <FormCheckbox
          name="openEnded"
          label="Until further notice"
          detail="With no end date, it is a permanent room."
        />
      )}
      <DisplayHoursField />
      <RoomFields dates={live && datesOf(live)} />
      {relights && (
        <FormCheckbox
          name="onlyFromToday"
          label="Only from today on"
          detail="Otherwise the new hours and levels reach all planned days, past ones too. Logged days, readings and edits made by hand stay as they are."
        />
      )}
    </BulkPage>
  );
}

export function ExhibitionEditor({ route: { params } }: RouteProps<'ExhibitionEditor'>): ReactElement {
  return params?.exhibitionId ? (
    <WithMembers id={params.exhibitionId}>{hung => <ExhibitionForm hung={hung} />}</WithMembers>
  ) : (
    <ExhibitionForm hung={null} isNewRoom={params?.kind === 'room'} />
  );
}
