import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { Day } from '../../domain/day';
import { standing, type Standing } from '../../domain/limits/standing';
import type { Ledger } from '../../domain/records/ledger';
import type { Show } from '../../formats/wording/show';
import { breachSentence } from '../../formats/wording/verdict';
import { Button } from '../../ui/Button';
import { Inline, Ruled, Stack } from '../../ui/layout';
import { Flag } from '../../ui/notices';
import { Tap } from '../../ui/Tap';
import { Hint, Text } from '../../ui/Text';
import { BudgetLine } from '../periods/BudgetLine';
import { useNavigator } from '../routes';
import { ObjectLabel } from '../shared/ObjectLabel';
import { useCollection } from '../shared/session';

const TIMING = { current: '', next: 'next period ', past: 'ended period ' };

function warnings(
  { shown, overPeriod, loggedBreach, plannedBreach }: Standing,
  ledger: Ledger,
  today: Day,
  show: Show,
): string[] {
  const breach = loggedBreach ?? plannedBreach;
  const saidByBar = overPeriod === shown?.forecast && overPeriod?.alreadyReached;
  const over =
    overPeriod &&
    !saidByBar &&
    (overPeriod.overDate === null
      ? `The allowance for ${overPeriod.period.label} is used up.`
      : `${overPeriod.overDate < today ? 'Went over' : 'Due to go over'} on ${show.date(overPeriod.overDate)}.`);
  return [over, breach && breachSentence(breach, ledger.policy, today, show)].filter(text => typeof text === 'string');
}

export const ObjectRow = observer(function ObjectRow({
  ledger,
  askEnded,
}: {
  ledger: Ledger;
  askEnded: boolean;
}): ReactElement {
  const { show, today } = useCollection();
  const { navigate } = useNavigator();
  const objectId = ledger.object.id;
  const stands = standing(ledger, today);
  const { shown } = stands;
  const ended = ledger.entries
    .filter(({ status, end }) => status === 'planned' && end < today)
    .sort((a, b) => b.end - a.end)[0];
  const state = [
    stands.onDisplayNow && 'On display',
    ended && !askEnded && `Ended ${show.date(ended.end)} and not logged`,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Ruled>
      <Tap onPress={() => navigate('ObjectDetail', { objectId })}>
        <Stack gap="xs">
          <ObjectLabel object={ledger.object} />
          {shown ? (
            <BudgetLine
              forecast={shown.forecast}
              caption={TIMING[shown.timing] + shown.forecast.period.label}
              show={show}
            />
          ) : (
            <Hint>No budget period</Hint>
          )}
          {state ? (
            <Text kind="label" colour="accent">
              {state}
            </Text>
          ) : null}
          {warnings(stands, ledger, today, show).map(text => (
            <Flag key={text} text={text} />
          ))}
        </Stack>
      </Tap>
      {ended && askEnded && (
        <>
          <Text>Ended {show.date(ended.end)}: taken down, or still up?</Text>
          <Inline>
            <Button
              grow
              label="Taken down"
              onPress={() => navigate('DisplayStep', { objectId, entryId: ended.id, step: 'takeDown' })}
            />
            <Button
              grow
              label="Still up"
              onPress={() => navigate('DisplayStep', { objectId, entryId: ended.id, step: 'extend' })}
            />
          </Inline>
        </>
      )}
    </Ruled>
  );
});
