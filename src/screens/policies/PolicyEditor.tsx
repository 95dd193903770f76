import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { approvePeriods } from '../../domain/actions/assign';
import { deletePolicy, savePolicy } from '../../domain/actions/library';
import { policyFields } from '../../domain/records/checks';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { Section } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { Hint } from '../../ui/Text';
import type { RouteProps } from '../routes';
import { AllowanceHelp } from '../shared/AllowanceHelp';
import { FormPage, useAppForm } from '../shared/Form';
import { FormCheckbox, FormDose, FormLevel, FormNumber, FormText } from '../shared/formFields';
import { alsoCheck } from '../shared/formValues';
import { useCollection } from '../shared/session';
import { deleteQuestion } from '../shared/useAsking';
import { FormBlueWool } from './policyFields';

export function PolicyEditor({ route: { params } }: RouteProps<'PolicyEditor'>): ReactElement {
  const { policies } = useCollection().library;
  const { confirm } = useDialogs();
  const policy = policies.find(({ id }) => id === params?.policyId);
  const form = useAppForm(
    ({ text, note, dose: { orNull: dose }, count: { orNull: count }, level }) =>
      alsoCheck(
        z.object({
          name: text,
          approvedBy: note,
          periodAllowance: dose,
          periodMonths: count,
          maxLux: level.orNull,
          rollingYears: count,
          rollingDose: dose,
          rollingDays: count,
          restDays: count,
          lifetimeDose: dose,
          blueWool: z.number().nullable(),
          source: note,
          approvesPeriods: z.boolean(),
        }),
        policyFields,
      ),
    ({ dose, count, limit }) => ({
      name: policy?.name ?? '',
      approvedBy: policy?.approvedBy ?? '',
      periodAllowance: dose(policy?.periodAllowance),
      periodMonths: count(policy?.periodMonths),
      maxLux: limit(policy?.maxLux),
      rollingYears: count(policy?.rollingYears),
      rollingDose: dose(policy?.rollingDose),
      rollingDays: count(policy?.rollingDays),
      restDays: count(policy?.restDays),
      lifetimeDose: dose(policy?.lifetimeDose),
      blueWool: policy?.blueWool ?? null,
      source: policy?.source ?? '',
      approvesPeriods: true,
    }),
  );
  const [approver, source] = useWatch({ control: form.control, name: ['approvedBy', 'source'] }).map(text =>
    text.trim(),
  );
  const isFirstApproval = Boolean(approver && policy?.periodAllowance && !policy.approvedBy);
  return (
    <FormPage
      title={policy ? 'Edit policy' : 'New policy'}
      form={form}
      onSave={({ approvesPeriods, ...fields }, { finish }) =>
        finish(async (queries, context, task) => {
          const saved = savePolicy(policies, policy?.id ?? null, fields, context);
          if (!policy || !isFirstApproval || !approvesPeriods) return saved;
          const holders = await queries.ledgers(await queries.idsWithPolicy(policy.id));
          return {
            ...saved,
            changes: [...saved.changes, ...(await task.run(approvePeriods(holders, fields, context)))],
          };
        })
      }
    >
      {({ finish }) => (
        <>
          <FormText name="name" label="Name" />
          <FormText name="approvedBy" label="Approved by" />
          {source && !approver ? (
            <Notice
              text="Not approved"
              details={[`It comes from ${source}. Check that it suits your collection, and name who approves it.`]}
            />
          ) : null}
          {isFirstApproval && (
            <FormCheckbox
              name="approvesPeriods"
              label="Approve its objects’ periods too"
              detail="Those that have this allowance, have not ended and name nobody."
            />
          )}
          <Hint>Every limit is optional. Leave empty what this policy does not set.</Hint>
          <Section title="Offered for new periods" gap="m">
            <FormDose name="periodAllowance" label="Allowance" />
            <FormNumber name="periodMonths" label="Length" unit="months" />
            <AllowanceHelp />
          </Section>
          <Section title="In any run of years" gap="m">
            <FormNumber name="rollingYears" label="Years" unit="years" />
            <FormDose name="rollingDose" label="Most lux-hours" />
            <FormNumber name="rollingDays" label="Most days on display" unit="days" hint="Open or closed." />
          </Section>
          <Section title="At all times" gap="m">
            <FormLevel name="maxLux" label="Highest lux" />
            <FormNumber name="restDays" label="Rest between displays" unit="days" />
            <FormDose name="lifetimeDose" label="Lifetime limit" />
          </Section>
          <Section title="For reference" gap="m">
            <FormBlueWool />
            <FormText name="source" label="Source" hint="The publication that its limits come from." />
          </Section>
          {policy && (
            <Button
              kind="destructive"
              label="Delete policy"
              onPress={async () => {
                const text = 'Its objects keep their periods and entries, but its limits will no longer be checked.';
                if (!(await confirm(deleteQuestion('policy', text)))) return;
                await finish(async (queries, context) => {
                  const holders = await queries.ledgers(await queries.idsWithPolicy(policy.id));
                  return deletePolicy(
                    policy,
                    holders.map(({ object }) => object),
                    context,
                  );
                });
              }}
            />
          )}
        </>
      )}
    </FormPage>
  );
}
