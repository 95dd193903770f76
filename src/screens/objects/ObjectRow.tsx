import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { offeredSteps } from '../../domain/actions/displaySteps';
import { goesWithoutPeriods } from '../../domain/limits/judge';
import { standing } from '../../domain/limits/standing';
import type { Ledger } from '../../domain/records/ledger';
import { warningsOf } from '../../formats/wording/verdict';
import { whereItHangs } from '../../formats/wording/whereabouts';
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

function withoutPeriodText(ledger: Ledger): string {
  if (ledger.object.needsNoAllowance) return 'Needs no allowance';
  return goesWithoutPeriods(ledger) ? `Limited by its policy, ${ledger.policy!.name}` : 'No budget period';
}

export const ObjectRow = observer(function ObjectRow({
  ledger,
  askEnded,
}: {
  ledger: Ledger;
  askEnded: boolean;
}): ReactElement {
  const { show, today, library } = useCollection();
  const { navigate } = useNavigator();
  const objectId = ledger.object.id;
  const stands = standing(ledger, today);
  const { shown, ended } = stands;
  const step = (name: 'takeDown' | 'stillUp') => (): void =>
    navigate('DisplayStep', { objectId, displayId: ended!.id, step: name });
  const canGoOn = ended && offeredSteps(ledger, ended, today).includes('stillUp');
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
          <ObjectLabel object={ledger.object} place={whereItHangs(ledger, library.exhibitions, today)} />
          {shown ? (
            <BudgetLine
              forecast={shown.forecast}
              caption={TIMING[shown.timing] + shown.forecast.period.label}
              show={show}
            />
          ) : (
            <Hint>{withoutPeriodText(ledger)}</Hint>
          )}
          {state ? (
            <Text kind="label" colour="accent">
              {state}
            </Text>
          ) : null}
          {warningsOf(stands, ledger, today, show).map(text => (
            <Flag key={text} text={text} />
          ))}
        </Stack>
      </Tap>
      {ended && askEnded && (
        <>
          <Text>{`Ended ${show.date(ended.end)}${canGoOn ? ': taken down, or still up?' : ', and another entry follows it.'}`}</Text>
          <Inline>
            <Button grow label="Taken down" onPress={step('takeDown')} />
            {canGoOn && <Button grow label="Still up" onPress={step('stillUp')} />}
          </Inline>
        </>
      )}
    </Ruled>
  );
});
