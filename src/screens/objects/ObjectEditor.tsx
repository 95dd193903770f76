import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ledgerChanges } from '../../domain/actions/ledgerEdit';
import { checkAccessionFree, editObject, newLedger } from '../../domain/actions/objects';
import { withPolicyPeriod } from '../../domain/actions/periods';
import { objectFields } from '../../domain/records/checks';
import type { Ledger } from '../../domain/records/ledger';
import type { Detail } from '../../domain/records/values';
import { Button } from '../../ui/Button';
import { Columns, Disclosure } from '../../ui/layout';
import { FormBlueWool, offeredPeriodText, policyOption } from '../policies/policyFields';
import { type RouteProps, useNavigator } from '../routes';
import { FormPage, useAppForm } from '../shared/Form';
import { FormCheckbox, FormChoice, FormText } from '../shared/formFields';
import { alsoCheck } from '../shared/formValues';
import { WithLedger } from '../shared/Page';
import { useCollection } from '../shared/session';
import { deleteQuestion, useAskedEdit } from '../shared/useAsking';

function DetailFields(): ReactElement {
  const { fields, append } = useFieldArray<{ details: Detail[] }>({ name: 'details' });
  return (
    <>
      {fields.map(({ id, name }, index) =>
        name ? (
          <FormText key={id} name={`details.${index}.value`} label={name} />
        ) : (
          <Columns key={id}>
            <FormText name={`details.${index}.name`} label="Name of the detail" placeholder="Artist" />
            <FormText name={`details.${index}.value`} label="Detail" />
          </Columns>
        ),
      )}
      <Button kind="quiet" icon="add" label="Add a detail" onPress={() => append({ name: '', value: '' })} />
    </>
  );
}

function ObjectForm({ ledger }: { ledger: Ledger | null }): ReactElement {
  const { library, show, today } = useCollection();
  const navigator = useNavigator();
  const askedEdit = useAskedEdit();
  const object = ledger?.object ?? null;
  const form = useAppForm(
    read =>
      alsoCheck(
        z.object({
          accessionNo: read.accessionNo,
          title: read.text,
          location: read.note,
          notes: read.note,
          policyId: z.string().nullable(),
          withPeriod: z.boolean(),
          needsNoAllowance: z.boolean(),
          blueWool: z.number().nullable(),
          // Emptying a detail removes it.
          details: z.array(z.object({ name: read.text, value: read.text })).transform((all, context) => {
            all.forEach(
              ({ name, value }, index) =>
                value &&
                !name &&
                context.addIssue({ code: 'custom', message: 'Give it a name', path: [index, 'name'] }),
            );
            return all.filter(({ value }) => value);
          }),
        }),
        objectFields,
      ),
    () => ({
      accessionNo: object?.accessionNo ?? '',
      title: object?.title ?? '',
      location: object?.location ?? '',
      notes: object?.notes ?? '',
      policyId: object?.policyId ?? null,
      withPeriod: true,
      needsNoAllowance: object?.needsNoAllowance ?? false,
      blueWool: object?.blueWool ?? null,
      details: [...(object?.details ?? [])],
    }),
  );
  const policies = [{ value: null, label: 'No policy' }, ...library.policies.map(each => policyOption(each, each.id))];
  const [policyId, needsNoAllowance] = useWatch({ control: form.control, name: ['policyId', 'needsNoAllowance'] });
  const policy = library.policies.find(({ id }) => id === policyId) ?? null;
  const offer =
    policy &&
    policy.id !== object?.policyId &&
    !needsNoAllowance &&
    !ledger?.periods.length &&
    offeredPeriodText(policy, today, show);

  return (
    <FormPage
      title={object ? 'Edit object' : 'New object'}
      form={form}
      onSave={({ withPeriod, ...fields }, { finish }) => {
        let objectId = '';
        return finish(
          async (queries, context) => {
            const [holder] = await queries.ledgersByNumber([fields.accessionNo]);
            checkAccessionFree(holder?.object, object);
            const before = object && (await queries.ledger(object.id));
            const edited = before ? editObject(before, fields, policy, context) : newLedger(fields, policy, context);
            const after = offer && withPeriod ? withPolicyPeriod(edited, context) : edited;
            objectId = after.object.id;
            return { summary: 'Object saved', changes: ledgerChanges(before, after) };
          },
          () => (object ? navigator.goBack() : navigator.replace('ObjectDetail', { objectId })),
        );
      }}
    >
      {({ finish }) => (
        <>
          <FormText name="accessionNo" label="Accession number" autoCapitalize="characters" autoCorrect={false} />
          <FormText name="title" label="Title" />
          <FormText name="location" label="Location" hint="Optional" />
          <FormText multiline name="notes" label="Notes" hint="Optional. They appear in the report." />
          {library.policies.length > 0 && <FormChoice name="policyId" label="Policy" options={policies} />}
          {offer && <FormCheckbox name="withPeriod" label="Give it the policy’s period" detail={offer} />}
          <Disclosure
            label="More about it"
            initiallyOpen={Boolean(object && (object.details.length || object.needsNoAllowance || object.blueWool))}
            open={Boolean(form.formState.errors.details)}
          >
            <FormCheckbox
              name="needsNoAllowance"
              label="Needs no allowance"
              detail="Light does it no harm, as with porcelain or a facsimile. A policy or period that it has still applies."
            />
            <FormBlueWool none={policy?.blueWool ? `As its policy: ${policy.blueWool}` : undefined} />
            <DetailFields />
          </Disclosure>
          {ledger && (
            <Button
              kind="destructive"
              label="Delete object"
              onPress={async () => {
                const text = `Its ${show.count(ledger.periods.length, 'period')}, ${show.count(ledger.entries.length, 'entry', 'entries')} and history will be removed with it.`;
                const asked = {
                  summary: 'Object deleted',
                  question: deleteQuestion('object', text),
                  ledgers: [ledger],
                  edit: () => null,
                };
                await finish(await askedEdit(asked), () => navigator.popTo('Tabs'));
              }}
            />
          )}
        </>
      )}
    </FormPage>
  );
}

export function ObjectEditor({ route: { params } }: RouteProps<'ObjectEditor'>): ReactElement {
  return params?.objectId ? (
    <WithLedger id={params.objectId}>{ledger => <ObjectForm ledger={ledger} />}</WithLedger>
  ) : (
    <ObjectForm ledger={null} />
  );
}
