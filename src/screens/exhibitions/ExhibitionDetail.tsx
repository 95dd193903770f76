import { observer } from 'mobx-react-lite';
import { type ReactElement, useMemo, useState } from 'react';
import { dueForPeriods, offeredExhibitionSteps } from '../../domain/actions/exhibitionSteps';
import { inHangingOrder, type Member, memberFits, spanOf, worstFirst } from '../../domain/planning/checklist';
import { spotsOf } from '../../domain/planning/spots';
import { kindOf, kindTitle } from '../../domain/records/exhibitionKind';
import { exhibitionReport } from '../../formats/report/exhibitionReport';
import { checklistVerdict, exhibitionDates, spotSentences } from '../../formats/wording/checklist';
import type { Task } from '../../state/task';
import { Button, IconButton } from '../../ui/Button';
import { Ends } from '../../ui/charts';
import { PageTabs } from '../../ui/choices';
import { useDialogs } from '../../ui/dialogs';
import { Empty, Notice } from '../../ui/notices';
import { List } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { RoundUnderWay } from '../rounds/RoundUnderWay';
import { type RouteProps, type Routes, useNavigator } from '../routes';
import { Page } from '../shared/Page';
import { useCollection } from '../shared/session';
import { exportChoices } from '../sharing/exportChoices';
import { useSharing } from '../sharing/useSharing';
import { ChecklistRow, TimelineRow } from './memberRows';
import { type Hung, readMembers, WithMembers } from './WithMembers';

const TABS = ['Checklist', 'Timeline'].map(label => ({ label, value: label }));

const Detail = observer(function Detail(hung: Hung): ReactElement {
  const { exhibition, members, ledgers } = hung;
  const collection = useCollection();
  const { show, today } = collection;
  const { navigate } = useNavigator();
  const { menu } = useDialogs();
  const sharing = useSharing();
  const [tab, setTab] = useState('Checklist');
  const items = useMemo(
    () => (tab === 'Checklist' ? worstFirst(members, today) : inHangingOrder(members)),
    [tab, members, today],
  );
  const target = { exhibitionId: exhibition.id };
  const step = (name: Routes['ExhibitionStep']['step']) => (): void =>
    navigate('ExhibitionStep', { ...target, step: name });
  const kind = kindOf(exhibition);
  const any = members.length > 0;
  const offered = offeredExhibitionSteps(hung, today);

  const openActions = (): void =>
    menu(exhibition.name, [
      any && { label: 'Reading round', icon: 'reading', onPress: () => navigate('ReadingRound', target) },
      any &&
        exhibition.start <= today && {
          label: 'Record a dosimeter',
          icon: 'logger',
          onPress: () => navigate('Dosimeter', target),
        },
      offered.includes('log') && { label: 'Log up to a date', icon: 'check', onPress: step('log') },
      offered.includes('extend') && { label: 'Extend', icon: 'extend', onPress: step('extend') },
      offered.includes('postpone') && { label: 'Postpone', icon: 'history', onPress: step('postpone') },
      offered.includes('closeEarly') && {
        label: kind === 'room' ? 'Close the room' : 'Close early',
        icon: 'down',
        onPress: step('closeEarly'),
      },
      { label: 'Add a closure day', icon: 'calendar', onPress: step('closure') },
      { label: 'Add an evening event', icon: 'add', onPress: step('event') },
      { label: 'Plan a rotation', icon: 'rotate', onPress: () => navigate('Rotation', target) },
      any && { label: 'Import a logger file', icon: 'upload', onPress: () => navigate('ImportLogger', target) },
      any && {
        label: 'Remove objects',
        icon: 'close',
        onPress: () => navigate('ChooseMembers', { ...target, purpose: 'remove' }),
      },
      { label: `Delete ${kind}`, icon: 'trash', colour: 'plum', onPress: step('delete') },
    ]);
  const current = (task: Task): Promise<Member[]> => readMembers(exhibition, today, collection.queries, task);
  const calendar = async (task: Task): Promise<string> =>
    (await import('../../formats/export/calendar')).calendarFile(
      exhibition,
      await current(task),
      collection.context().now,
    );
  const openExport = (): void =>
    menu('Export', [
      {
        label: `${kindTitle(exhibition)} report`,
        detail: 'A PDF with the checklist, timeline and readings',
        icon: 'file',
        onPress: () =>
          sharing.report(exhibition.name, async (context, task) =>
            task.run(exhibitionReport(exhibition, await current(task), context)),
          ),
      },
      {
        label: 'Report on chosen objects',
        detail: 'So that a lender sees just their own',
        icon: 'file',
        onPress: () => navigate('ChooseMembers', { ...target, purpose: 'report' }),
      },
      ...exportChoices(sharing, {
        ...target,
        name: exhibition.name,
        ids: async () => members.map(({ ledger }) => ledger.object.id),
      }),
      {
        label: 'Calendar file',
        detail: 'Installs, changeovers and take-downs',
        icon: 'calendar',
        onPress: () => sharing.calendar(exhibition.name, calendar),
      },
    ]);

  const verdict = checklistVerdict(members, show);
  const span = spanOf(exhibition, members, today);
  const due = dueForPeriods(hung, today);
  const [spotNote, ...spotNotes] = spotsOf(exhibition, ledgers, today).flatMap(spot => spotSentences(spot, show));
  const header = (
    <>
      <Hint>
        {[exhibition.place, exhibitionDates(exhibition, show), show.week(exhibition)].filter(Boolean).join(' · ')}
      </Hint>
      {any ? (
        <Notice verdict tone={verdict.state} text={verdict.headline} details={verdict.details}>
          {members.filter(member => !memberFits(member)).length > 1 && (
            <Button kind="quiet" label="Make them fit" onPress={() => navigate('Remedy', target)} />
          )}
        </Notice>
      ) : (
        <Empty icon="objects" title="No objects yet" text={`Add objects to see whether they fit in this ${kind}.`} />
      )}
      <RoundUnderWay exhibitionId={exhibition.id} />
      {due.length > 0 && (
        <Notice
          text={`${show.count(due.length, 'object needs its', 'objects need their')} next period. Light is still counted, but has no allowance without one.`}
        >
          <Button kind="quiet" label="Add the next periods" onPress={step('renew')} />
        </Notice>
      )}
      {spotNote ? <Notice text={spotNote} details={spotNotes} /> : null}
      {any && tab === 'Timeline' && <Ends first={show.date(span.start)} last={show.date(span.end)} />}
    </>
  );
  return (
    <Page
      title={exhibition.name}
      scrollsItself
      actions={
        <>
          {any && <IconButton icon="share" label="Export" onPress={openExport} />}
          <IconButton icon="edit" label={`Edit ${kind}`} onPress={() => navigate('ExhibitionEditor', target)} />
        </>
      }
      top={any && <PageTabs label="Pages" options={TABS} value={tab} onChange={setTab} />}
      footer={
        <>
          <Button grow label="Actions" onPress={openActions} />
          <Button grow kind="primary" label="Add objects" onPress={() => navigate('AddObjects', target)} />
        </>
      }
    >
      <List
        key={tab}
        items={items}
        keyOf={({ ledger }) => ledger.object.id}
        header={header}
        version={members}
        render={member =>
          tab === 'Checklist' ? (
            <ChecklistRow member={member} exhibition={exhibition} />
          ) : (
            <TimelineRow member={member} span={span} />
          )
        }
      />
    </Page>
  );
});

export function ExhibitionDetail({ route: { params } }: RouteProps<'ExhibitionDetail'>): ReactElement {
  return <WithMembers id={params.exhibitionId}>{hung => <Detail {...hung} />}</WithMembers>;
}
