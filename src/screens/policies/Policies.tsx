import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { LIMIT_NAMES } from '../../domain/limits/limits';
import { POLICY_HEADER, policyRows } from '../../formats/export/ledgerRows';
import { policyApproval } from '../../formats/wording/approval';
import { describeLimit } from '../../formats/wording/verdict';
import { Button, IconButton } from '../../ui/Button';
import { Inline, Row, Ruled, Section } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { useNavigator } from '../routes';
import { Page } from '../shared/Page';
import { useCollection } from '../shared/session';
import { useQuery } from '../shared/useQuery';
import { useSharing } from '../sharing/useSharing';
import { Starters } from './Starters';

export const Policies = observer(function Policies(): ReactElement {
  const {
    library: { policies },
    show,
  } = useCollection();
  const { navigate } = useNavigator();
  const sharing = useSharing();
  const holders = useQuery(queries => Promise.all(policies.map(({ id }) => queries.idsWithPolicy(id))), policies).answer
    ?.value;
  const marked = useQuery(queries => queries.idsNeedingNoAllowance()).answer?.value.length ?? 0;
  return (
    <Page
      title="Policies"
      actions={
        policies.length > 0 && (
          <IconButton
            icon="share"
            label="Share as CSV"
            onPress={() => sharing.rows('policies', [POLICY_HEADER, ...policyRows(policies)])}
          />
        )
      }
      footer={<Button grow kind="primary" label="New policy" onPress={() => navigate('PolicyEditor')} />}
    >
      {!policies.length && (
        <Section title="No policies yet">
          <Text>
            A policy holds your collection’s approved limits, such as three months on display in any five years.
          </Text>
        </Section>
      )}
      {policies.map((policy, index) => (
        <Ruled key={policy.id}>
          <Text kind="title" level={2}>
            {policy.name}
          </Text>
          <Hint>
            {show.count(holders?.[index]?.length ?? 0, 'object')} · {policyApproval(policy)}
          </Hint>
          {policy.periodAllowance !== null && <Text>{show.luxHours(policy.periodAllowance)} for each new period</Text>}
          {LIMIT_NAMES.flatMap(
            name => describeLimit(name, policy, show)?.replace(/^/, name === 'rest' ? 'At least ' : 'At most ') ?? [],
          ).map(limit => (
            <Text key={limit}>{limit}</Text>
          ))}
          {policy.blueWool !== null && <Text>Blue Wool {policy.blueWool}</Text>}
          <Inline gap="xl">
            <Button kind="quiet" label="Edit" onPress={() => navigate('PolicyEditor', { policyId: policy.id })} />
            <Button
              kind="quiet"
              label="Assign to objects"
              onPress={() => navigate('AssignPolicy', { policyId: policy.id })}
            />
            <Button kind="quiet" label="History" onPress={() => navigate('History', { id: policy.id })} />
          </Inline>
        </Ruled>
      ))}
      <Starters policies={policies} />
      <Row
        label="Objects that need no allowance"
        detail={marked ? show.count(marked, 'object') : 'Such as porcelain or a facsimile'}
        onPress={() => navigate('MarkObjects')}
      />
    </Page>
  );
});
