import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { type DateRange, dayCount } from '../../domain/day';
import { marginsOf, type Member } from '../../domain/planning/checklist';
import { marginsText, memberVerdict } from '../../formats/wording/entryText';
import { brighterSentences } from '../../formats/wording/verdict';
import { Bar } from '../../ui/bars';
import { Checkbox } from '../../ui/choices';
import { Inline, Ruled } from '../../ui/layout';
import { Flag } from '../../ui/notices';
import { Hint, Text } from '../../ui/Text';
import { useNavigator } from '../routes';
import { ObjectLabel } from '../shared/ObjectLabel';
import { useCollection } from '../shared/session';

export const ChecklistRow = observer(function ChecklistRow({ member }: { member: Member }): ReactElement {
  const { show, today } = useCollection();
  const { navigate } = useNavigator();
  const { ledger, entries, obstacle } = member;
  const margins = marginsOf(member);
  const [lastSafeDate, highestLux] = margins ? marginsText(margins, show) : [];
  const { periodId } = entries.find(({ end }) => end >= (obstacle?.day ?? today)) ?? entries[entries.length - 1]!;
  return (
    <Ruled onPress={() => navigate('ObjectDetail', { objectId: ledger.object.id, periodId, page: 'entries' })}>
      <ObjectLabel object={ledger.object} />
      <Flag tone={obstacle ? 'red' : 'green'} text={memberVerdict(member, today, show)} />
      <Hint>
        {show.level(member.lux)} · {show.range(member.dates)} · {show.luxHours(member.dose)}
      </Hint>
      {margins && (
        <Text kind="small">
          Last safe date: {lastSafeDate} · Highest: {highestLux}
        </Text>
      )}
      {brighterSentences(member.brighter, ledger.policy, show).map(text => (
        <Hint key={text}>{text}</Hint>
      ))}
    </Ruled>
  );
});

export function StayBar({
  stays,
  span,
  fits = true,
}: {
  stays: readonly DateRange[];
  span: DateRange;
  fits?: boolean;
}): ReactElement {
  const share = (day: number): number => (day - span.start) / dayCount(span);
  return (
    <Bar
      spans={stays.map(({ start, end }) => ({
        from: share(start),
        to: share(end + 1),
        colour: fits ? 'accent' : 'red',
      }))}
    />
  );
}

export function TimelineRow({
  member: { ledger, spot, stays, obstacle },
  span,
}: {
  member: Member;
  span: DateRange;
}): ReactElement {
  const { show } = useCollection();
  return (
    <Ruled>
      <Text numberOfLines={1}>
        {ledger.object.accessionNo} · {ledger.object.title}
      </Text>
      <StayBar stays={stays} span={span} fits={!obstacle} />
      <Inline spread>
        <Hint>{stays.map(show.range).join(', ')}</Hint>
        <Hint>{[spot, obstacle && 'Does not fit'].filter(Boolean).join(' · ')}</Hint>
      </Inline>
    </Ruled>
  );
}

export function MemberCheckbox({
  member,
  chosen,
  onChange,
}: {
  member: Member;
  chosen: readonly string[];
  onChange: (chosen: string[]) => void;
}): ReactElement {
  const { id, accessionNo, title, location } = member.ledger.object;
  return (
    <Checkbox
      label={title}
      detail={[accessionNo, member.spot ?? location].filter(Boolean).join(' · ')}
      checked={chosen.includes(id)}
      onChange={checked => onChange(checked ? [...chosen, id] : chosen.filter(other => other !== id))}
    />
  );
}
