import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { budgetState } from '../../domain/limits/budget';
import { curvesOf } from '../../domain/limits/curve';
import { limitUses } from '../../domain/limits/limitUse';
import { outlook } from '../../domain/limits/outlook';
import type { Ledger } from '../../domain/records/ledger';
import type { Period, Policy } from '../../domain/records/records';
import { policyApproval } from '../../formats/wording/approval';
import { breachText, limitUseText } from '../../formats/wording/entryText';
import { describeLimit, forecastFigures, LIMIT_LABELS, outsideFigures, verdictOf } from '../../formats/wording/verdict';
import { Bar } from '../../ui/bars';
import { CumulativeChart } from '../../ui/charts';
import { Figure, Ruled, Section } from '../../ui/layout';
import { Flag, Notice } from '../../ui/notices';
import { Body } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { Parts } from '../parts/Parts';
import { Unbudgeted } from '../periods/Unbudgeted';
import { useCollection } from '../shared/session';

const Limits = observer(function Limits({ ledger, policy }: { ledger: Ledger; policy: Policy }): ReactElement {
  const { show, today } = useCollection();
  return (
    <Section title={`Policy: ${policy.name}`}>
      <Hint>{policyApproval(policy)}</Hint>
      {limitUses(ledger, today).map(use => {
        const { name, limit, now, planned } = use;
        const broken = breachText(use, show);
        const used = now ?? 0;
        const spans = [
          { from: 0, to: used / limit, colour: budgetState(used, limit) },
          { from: used / limit, to: (planned ?? 0) / limit, colour: budgetState(planned ?? 0, limit), striped: true },
        ];
        return (
          <Ruled key={name}>
            <Text kind="label" colour="muted">
              {LIMIT_LABELS[name]}
            </Text>
            <Text>{describeLimit(name, policy, show)}</Text>
            {name !== 'maxLux' && name !== 'rest' && limit > 0 && <Bar spans={spans} />}
            <Hint>{limitUseText(use, show)}</Hint>
            {broken ? <Flag text={broken} /> : <Flag tone="green" text="Within the limit" />}
          </Ruled>
        );
      })}
    </Section>
  );
});

export const ForecastPage = observer(function ForecastPage({
  ledger,
  period,
}: {
  ledger: Ledger;
  period: Period | null;
}): ReactElement {
  const { show, today } = useCollection();
  const ahead = outlook(ledger, period, today);
  const { state, headline, details } = verdictOf(ahead, ledger.policy, today, show);
  return (
    <Body>
      <Notice verdict tone={state} text={headline} details={details} />
      <Unbudgeted ledger={ledger} said={ahead.others.some(({ kind }) => kind === 'noPeriod')} />
      {ahead.forecast && (
        <CumulativeChart
          curves={curvesOf(ledger, ahead.forecast, today)}
          period={ahead.forecast.period}
          show={show}
          label={`Chart of cumulative lux-hours against the allowance. ${headline}`}
        />
      )}
      <View>
        {(ahead.forecast ? forecastFigures(ahead.forecast, show) : outsideFigures(ledger, today, show)).map(
          ({ label, value, over }) => (
            <Figure
              key={label}
              label={label}
              value={value}
              colour={over ? 'red' : undefined}
              strong={label === 'Remaining allowance'}
            />
          ),
        )}
      </View>
      <Parts ledger={ledger} period={period} />
      {ledger.policy && <Limits ledger={ledger} policy={ledger.policy} />}
    </Body>
  );
});
