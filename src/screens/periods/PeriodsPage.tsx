import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { forecast } from '../../domain/limits/forecast';
import { lifetimeOf, yearlyExposure } from '../../domain/limits/lifetime';
import type { Ledger } from '../../domain/records/ledger';
import type { Period } from '../../domain/records/records';
import { periodApproval } from '../../formats/wording/approval';
import { ColumnChart } from '../../ui/charts';
import { Figure, Inline, Ruled, Section } from '../../ui/layout';
import { Badge } from '../../ui/notices';
import { Body } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { AboutObject } from '../objects/AboutObject';
import { FadeSection } from '../objects/FadeSection';
import { useNavigator } from '../routes';
import { useCollection } from '../shared/session';
import { BudgetLine } from './BudgetLine';
import { Unbudgeted } from './Unbudgeted';

const KEYS = [
  { label: 'Prior', colour: 'border' },
  { label: 'Logged', colour: 'ink' },
  { label: 'Planned', colour: 'accent' },
] as const;

export const PeriodsPage = observer(function PeriodsPage({
  ledger,
  period: selected,
}: {
  ledger: Ledger;
  period: Period | null;
}): ReactElement {
  const { show, today } = useCollection();
  const { navigate } = useNavigator();
  const { object, periods } = ledger;
  const { total, notYetLogged, outsidePeriods, recordBegins } = lifetimeOf(ledger, today);
  const years = yearlyExposure(ledger, today);
  const spoken = years
    .map(({ year, prior, logged, planned }) => `${year}: ${show.dose(prior + logged + planned)}`)
    .join(', ');
  return (
    <Body>
      <Unbudgeted ledger={ledger} />
      <Section title="Budget periods">
        {object.needsNoAllowance ? (
          <Hint>This object needs no allowance.</Hint>
        ) : (
          !periods.length && <Hint>None yet.</Hint>
        )}
        {[...periods].reverse().map(period => (
          <Ruled key={period.id} onPress={() => navigate('PeriodEditor', { objectId: object.id, periodId: period.id })}>
            <Inline>
              <Text kind="title">{period.label}</Text>
              {period.id === selected?.id && periods.length > 1 && <Badge label="Selected" />}
            </Inline>
            <Hint>
              {show.range(period)} · {periodApproval(period, ledger.policy)}
            </Hint>
            <BudgetLine
              forecast={forecast(ledger, period, today)}
              caption={`allowance ${show.dose(period.allowance)}`}
              show={show}
            />
          </Ruled>
        ))}
      </Section>
      <Section title="Lifetime" gap="s">
        <Figure strong label="Lifetime total" value={show.luxHours(total)} />
        {notYetLogged > 0 && <Figure label="Received and not yet logged" value={show.luxHours(notYetLogged)} />}
        {outsidePeriods > 0 && <Figure label="Received outside periods" value={show.luxHours(outsidePeriods)} />}
        <Hint>Prior and logged exposure since the record begins, on {show.date(recordBegins ?? today)}.</Hint>
        <ColumnChart
          label={`Lux-hours year by year. ${spoken}`}
          keys={KEYS}
          columns={years.map(({ prior, logged, planned }) => [prior, logged, planned])}
          first={String(years[0]!.year)}
          last={String(years[years.length - 1]!.year)}
          show={show}
        />
      </Section>
      <FadeSection ledger={ledger} period={selected} />
      <AboutObject ledger={ledger} />
    </Body>
  );
});
