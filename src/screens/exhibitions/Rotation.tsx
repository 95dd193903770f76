import type { ReactElement } from 'react';
import { z } from 'zod';
import { planRotation } from '../../domain/actions/rotation';
import { checkDateOrder } from '../../domain/records/checks';
import { kindOf } from '../../domain/records/exhibitionKind';
import { WEEKDAY_NAMES } from '../../domain/records/light';
import { requiredText } from '../../domain/records/values';
import { Columns } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { Hint, Text } from '../../ui/Text';
import type { RouteProps } from '../routes';
import { BulkPage } from '../shared/BulkPage';
import { useAppForm } from '../shared/Form';
import { FormChoice, FormDate, FormLevel, FormText } from '../shared/formFields';
import { useCollection } from '../shared/session';
import { ChooseThen, type SecondStep } from './Choosing';
import { StayBar } from './memberRows';
import { OwnLevelField, PlanVerdict } from './revision';
import { type Hung, WithMembers } from './WithMembers';

const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((label, value) => ({ label, value }));

function Planner({ hung, step: { ids, kept, goBack } }: { hung: Hung; step: SecondStep }): ReactElement {
  const { exhibition } = hung;
  const { show, today } = useCollection();
  const form = useAppForm(
    read =>
      z
        .object({
          spot: read.text.pipe(requiredText('Spot')),
          changeover: z.number(),
          start: read.date.required,
          end: read.date.required,
          lux: read.level.required,
          levels: z.array(read.level.orNull),
          allowance: read.dose.orNull,
        })
        .superRefine(checkDateOrder),
    text =>
      kept({
        spot: '',
        changeover: 0,
        start: text.date(Math.max(exhibition.start, Math.min(today + 1, exhibition.end ?? Infinity))),
        end: text.date(exhibition.end),
        lux: text.level(null),
        levels: ids.map(() => text.level(null)),
        allowance: '',
      }),
  );
  return (
    <BulkPage
      title="Plan a rotation"
      overline={exhibition.name}
      saveLabel="Accept this plan"
      form={form}
      basis={hung}
      changed
      listAll
      onBack={() => goBack(form.getValues())}
      plan={async ({ lux, levels, allowance, ...request }, queries, context) => {
        const objects = (await queries.ledgers(ids)).map((ledger, index) => ({ ledger, lux: levels[index] ?? lux }));
        return { ...planRotation(hung, { ...request, objects }, { ...context, allowance }), span: request };
      }}
      summary={plan => (
        <>
          {plan.uncovered.length ? (
            <Notice
              text={`Left uncovered: ${plan.uncovered.map(show.range).join(', ')}.`}
              details={['Add objects or lower the light to fill these dates.']}
            />
          ) : (
            <Notice text="Every day is covered." />
          )}
          <PlanVerdict plan={plan} exhibition={exhibition} />
        </>
      )}
      rowDetail={(row, { rows, stays, span }) => {
        const stay = stays.find(({ ledger }) => ledger === row.before);
        return (
          <>
            {stay && <StayBar stays={[stay]} span={span} />}
            {stay && <Text kind="strong">{show.range(stay)}</Text>}
            <OwnLevelField row={row} rows={rows} />
          </>
        );
      }}
    >
      <Hint>
        Each object in turn gets the longest stay that fits. Each that is already in this {kindOf(exhibition)} gives up
        its planned days from the start date.
      </Hint>
      <Columns>
        <FormText name="spot" label="Spot" placeholder="North wall" />
        <FormLevel name="lux" label="Display lux" />
      </Columns>
      <Columns least={160}>
        <FormDate name="start" label="Start date" />
        <FormDate name="end" label="End date" />
      </Columns>
      <FormChoice name="changeover" label="Changeover day" options={WEEKDAY_OPTIONS} />
    </BulkPage>
  );
}

export function Rotation({ route: { params } }: RouteProps<'Rotation'>): ReactElement {
  return (
    <WithMembers id={params.exhibitionId}>
      {hung => (
        <ChooseThen inOrder title="Choose objects in order" overline={hung.exhibition.name}>
          {step => <Planner hung={hung} step={step} />}
        </ChooseThen>
      )}
    </WithMembers>
  );
}
