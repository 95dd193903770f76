import type { ReactElement } from 'react';
import { budgetOf } from '../../domain/limits/budget';
import type { Forecast } from '../../domain/limits/forecast';
import type { Show } from '../../formats/wording/show';
import { BudgetBar } from '../../ui/bars';
import { Inline } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';

/** A period's bar with the same in words, so that colour never speaks alone. */
export function BudgetLine({
  forecast,
  caption,
  show,
}: {
  forecast: Forecast;
  caption?: string;
  show: Show;
}): ReactElement {
  const budget = budgetOf(forecast);
  const { remaining, notYetLogged } = forecast;
  return (
    <>
      <BudgetBar budget={budget} />
      <Inline spread>
        <Text kind="strong" colour={remaining < 0 ? 'red' : 'ink'}>
          {show.remaining(remaining)}
        </Text>
        <Hint>
          {[`${show.percent(budget.used, budget.allowance)} used`, caption, caption && forecast.part]
            .filter(Boolean)
            .join(' · ')}
        </Hint>
      </Inline>
      {notYetLogged > 0 && (
        <Hint colour={budget.receivedState === 'green' ? 'muted' : budget.receivedState}>
          {show.dose(notYetLogged)} received, not yet logged: {show.percent(budget.received, budget.allowance)} in all
        </Hint>
      )}
    </>
  );
}
