import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { contains, type DateRange, dayCount, isOngoing, within } from '../../domain/day';
import { marginsOf, type Member, memberFits } from '../../domain/planning/checklist';
import type { Exhibition } from '../../domain/records/records';
import { marginsText, memberVerdict } from '../../formats/wording/checklist';
import { brighterSentences, unsureSentence } from '../../formats/wording/verdict';
import { Bar } from '../../ui/bars';
import { Checkbox } from '../../ui/choices';
import { Inline, Ruled, Stack } from '../../ui/layout';
import { Flag } from '../../ui/notices';
import { Tap } from '../../ui/Tap';
import { Hint, Text } from '../../ui/Text';
import { RemedyButtons } from '../rooms/RemedyButtons';
import { OUTSIDE, useNavigator } from '../routes';
import { ObjectLabel } from '../shared/ObjectLabel';
import { useCollection } from '../shared/session';

/** Its case and spot. The page already names the room. */
function placeOf({ displays, spot }: Member): string {
  return [...new Set([displays[displays.length - 1]!.caseName, spot])].filter(Boolean).join(', ');
}

export const ChecklistRow = observer(function ChecklistRow({
  member,
  exhibition,
}: {
  member: Member;
  exhibition: Exhibition;
}): ReactElement {
  const { show, today } = useCollection();
  const { navigate } = useNavigator();
  const { ledger, dates, obstacles } = member;
  const margins = marginsOf(member, exhibition, today, show.options.lightUnit);
  const unsure = unsureSentence(member.displays, show);
  const [latest, level] = margins ? marginsText(margins, show) : [];
  const day = obstacles[0]?.day ?? Math.min(Math.max(today, dates.start), dates.end);
  const periodId = ledger.periods.find(period => contains(period, day))?.id ?? OUTSIDE;
  return (
    <Ruled>
      <Tap onPress={() => navigate('ObjectDetail', { objectId: ledger.object.id, periodId, page: 'entries' })}>
        <Stack gap="xs">
          <ObjectLabel object={ledger.object} place={placeOf(member)} />
          <Flag tone={memberFits(member) ? 'green' : 'red'} text={memberVerdict(member, today, show)} />
          <Hint>
            {`${show.level(member.lux)} · ${show.range(dates)} · ${show.luxHours(member.dose)}${isOngoing(dates) ? ' so far' : ''}`}
          </Hint>
          {unsure ? <Flag text={unsure} /> : null}
          {margins && (
            <Text kind="small">
              {`Latest end: ${latest} · Level that fits${dates.start < today ? ' from today' : ''}: ${level}`}
            </Text>
          )}
          {brighterSentences(member.brighter, ledger.policy, show).map(text => (
            <Hint key={text}>{text}</Hint>
          ))}
        </Stack>
      </Tap>
      {!memberFits(member) && <RemedyButtons member={member} exhibition={exhibition} />}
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
      spans={within(stays, span).map(({ start, end }) => ({
        from: share(start),
        to: share(end + 1),
        colour: fits ? 'accent' : 'red',
      }))}
    />
  );
}

export function TimelineRow({ member, span }: { member: Member; span: DateRange }): ReactElement {
  const { show } = useCollection();
  const { ledger, spot, displays } = member;
  const fits = memberFits(member);
  return (
    <Ruled>
      <Text numberOfLines={1}>
        {ledger.object.accessionNo} · {ledger.object.title}
      </Text>
      <StayBar stays={displays} span={span} fits={fits} />
      <Inline spread>
        <Hint>{displays.map(show.range).join(', ')}</Hint>
        <Hint>{[spot, !fits && 'Does not fit'].filter(Boolean).join(' · ')}</Hint>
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
  const { id, accessionNo, title } = member.ledger.object;
  return (
    <Checkbox
      label={title}
      detail={[accessionNo, placeOf(member)].filter(Boolean).join(' · ')}
      checked={chosen.includes(id)}
      onChange={checked => onChange(checked ? [...chosen, id] : chosen.filter(other => other !== id))}
    />
  );
}
