import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import type { BulkPlan } from '../../domain/actions/bulk';
import { type Hanging, readingRound } from '../../domain/actions/exhibitions';
import type { Reading } from '../../domain/actions/running';
import { caseKey, levelsOf, roundOf, upIn } from '../../domain/planning/round';
import type { Refusal } from '../../domain/records/changes';
import { fewOf } from '../../formats/wording/round';
import { Button, IconButton } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { Disclosure, Inline } from '../../ui/layout';
import { Empty, Flag, Notice } from '../../ui/notices';
import { Hint, Text } from '../../ui/Text';
import { ReadingFields } from '../entries/readingForm';
import { type RouteProps, useNavigator } from '../routes';
import { FormCheckbox, FormDate } from '../shared/formFields';
import { Loaded, Page } from '../shared/Page';
import { useCollection } from '../shared/session';
import { SAVE_FAILED, useAction } from '../shared/useAction';
import { useConfirmedPlan } from '../shared/useAsking';
import { useQuery } from '../shared/useQuery';
import { useTask } from '../shared/useTask';
import { Cases } from './Cases';
import { RoundList, type RoundListHandle } from './RoundList';
import { useRoundForm } from './useRoundForm';
import { useRoundSharing } from './useRoundSharing';

function Walk({ hanging }: { hanging: Hanging }): ReactElement {
  const { exhibition, ledgers } = hanging;
  const collection = useCollection();
  const { show } = collection;
  const navigator = useNavigator();
  const { confirm, menu, toast } = useDialogs();
  const start = useTask();
  const run = useAction();
  const confirmPlan = useConfirmedPlan();
  const { form, day, spotCheck, figures, type, resumed, isKept, forget } = useRoundForm(exhibition);
  const round = useMemo(() => roundOf(exhibition, ledgers, day), [exhibition, ledgers, day]);
  const share = useRoundSharing(hanging, round);
  const list = useRef<RoundListHandle>(null);
  const [arranging, setArranging] = useState(false);
  const [refused, setRefused] = useState<string | null>(null);
  const saved = useRef(false);
  // The last action's toast would cover fields. Its undo is still in Settings.
  useEffect(() => toast(null), [toast, arranging]);

  usePreventRemove(arranging || figures.size > 0, ({ data }) => {
    const leave = (): void => navigator.dispatch(data.action);
    if (saved.current) return leave();
    if (arranging) return setArranging(false);
    menu('This round is not saved yet', [
      isKept && {
        label: 'Keep it for later',
        detail: 'Its figures count once you save them.',
        icon: 'save',
        onPress: leave,
      },
      { label: 'Discard', icon: 'trash', colour: 'plum', onPress: () => forget().then(leave) },
    ]);
  });

  if (arranging) return <Cases hanging={hanging} round={round} />;

  const levels = levelsOf(
    round,
    new Map([...figures].flatMap(([key, { lux }]) => (lux === undefined ? [] : [[key, lux]]))),
  );
  const showRefusal = ({ message }: Refusal): boolean => (setRefused(message), true);
  const save = async (reading: Omit<Reading, 'lux'>): Promise<void> => {
    const used = new Set([
      ...round.cases.filter(group => upIn(group).length).map(({ name }) => caseKey(name)),
      ...round.stops.map(({ ledger }) => ledger.object.id),
    ]);
    const mistake = [...figures].find(([key, { error }]) => error && used.has(key));
    setRefused(mistake ? `${mistake[1].name}: ${mistake[1].error}` : null);
    if (mistake) return list.current?.focus(mistake[0]);
    const unused = [...figures].flatMap(([key, { name }]) => (used.has(key) ? [] : name));
    const question = {
      title: `Leave out ${show.count(unused.length, 'figure')}?`,
      text: `Nothing was up on ${show.date(day)} for ${fewOf(unused, show)}.`,
      confirm: 'Save the rest',
    };
    if (unused.length && !(await confirm(question))) return;
    let plan = null as BulkPlan | null;
    await start(async () => (plan = readingRound(exhibition, levels, reading, collection.context())), {
      message: SAVE_FAILED,
      onRefusal: showRefusal,
    });
    const action = plan && (await confirmPlan(plan));
    if (!action || saved.current || !(await run(action, showRefusal))) return;
    saved.current = true;
    await forget();
    navigator.goBack();
  };
  const submit = (): void =>
    void form.handleSubmit(save, ({ day: date }) => setRefused(`Date of the readings: ${date?.message}`))();

  const header = (
    <>
      {resumed && <Notice text="This round was left half-way. It goes on with its own date and figures." />}
      <FormDate name="day" label="Date of the readings" />
      <FormCheckbox name="spotCheck" label="Spot checks" detail="Kept and compared with limits, but no dose changes." />
      <Disclosure label="Reader, meter and earlier days" initiallyOpen={resumed && holdsMore(form.getValues())}>
        <ReadingFields />
      </Disclosure>
      <Inline spread>
        <Text kind="heading" level={2}>
          Readings
        </Text>
        {round.stops.length > 1 && <Button kind="quiet" label="Cases and walls" onPress={() => setArranging(true)} />}
      </Inline>
      {round.stops.length ? (
        <Hint>
          {round.cases.length ? 'One figure serves a case. Open it to give an object its own. ' : ''}
          Return moves on. An empty field changes nothing.
        </Hint>
      ) : (
        <Empty
          icon="reading"
          title="Nothing to read"
          text="Every object had come down by then. Enter an earlier date to correct a level."
        />
      )}
    </>
  );
  return (
    <FormProvider {...form}>
      <Page
        title="Reading round"
        overline={exhibition.name}
        scrollsItself
        actions={<IconButton label="Share the round" icon="share" onPress={share} />}
        aboveFooter={
          <>
            {refused ? <Flag tone="plum" text={refused} /> : null}
            {!isKept && (
              <Flag tone="plum" text="These figures could not be kept on this device. Save before you close the app." />
            )}
            <Hint>{`${show.number(levels.length)} of ${show.count(round.stops.length, 'object')} read`}</Hint>
          </>
        }
        footer={
          <Button grow kind="primary" label={spotCheck ? 'Save spot checks' : 'Save readings'} onPress={submit} />
        }
      >
        <RoundList
          ref={list}
          round={round}
          figures={figures}
          type={(...typed) => (setRefused(null), type(...typed))}
          header={header}
        />
      </Page>
    </FormProvider>
  );
}

function holdsMore({ readBy, meter, applyBack }: { readBy: string; meter: string; applyBack: boolean }): boolean {
  return Boolean(readBy || meter || applyBack);
}

export function ReadingRound({ route: { params } }: RouteProps<'ReadingRound'>): ReactElement {
  const collection = useCollection();
  // It needs no verdicts, which take most of the time that a checklist does.
  const query = useQuery(async queries => {
    const exhibition = collection.library.exhibitions.find(({ id }) => id === params.exhibitionId);
    return exhibition
      ? { exhibition, ledgers: await queries.ledgers(await queries.idsInExhibition(exhibition.id)) }
      : null;
  }, params.exhibitionId);
  return <Loaded query={query}>{hanging => <Walk hanging={hanging} />}</Loaded>;
}
