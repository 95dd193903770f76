import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type Case, caseKey, type Round, type Stop, upIn } from '../../domain/planning/round';
import { aboveLimitText, lastReadingText, limitText } from '../../formats/wording/round';
import { TextField, type TextFieldProps } from '../../ui/fields';
import { Icon } from '../../ui/Icon';
import { Beside, Columns, Ruled } from '../../ui/layout';
import { Flag } from '../../ui/notices';
import { Tap } from '../../ui/Tap';
import { Hint, Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useCollection } from '../shared/session';
import type { TypedFigures } from './useRoundForm';

/** A line of the round, with a field for one figure. */
export type RoundRow = { readonly key: string; readonly name: string } & (
  | { readonly group: Case; readonly stop?: undefined }
  | { readonly stop: Stop; readonly group?: undefined; readonly firstLoose?: boolean }
);

/** A closed case shows only the objects that have a figure of their own. */
export function rowsOf({ cases, loose }: Round, isShown: (caseKey: string, stop: Stop) => boolean): RoundRow[] {
  const rowOf = (stop: Stop): RoundRow => ({ key: stop.ledger.object.id, name: stop.ledger.object.accessionNo, stop });
  return [
    ...cases.flatMap(group => {
      const key = caseKey(group.name);
      return [{ key, name: group.name, group }, ...group.stops.filter(stop => isShown(key, stop)).map(rowOf)];
    }),
    ...loose.map((stop, index) => ({ ...rowOf(stop), firstLoose: !index && cases.length > 0 })),
  ];
}

interface Props {
  readonly figures: TypedFigures;
  readonly field: TextFieldProps;
}

function FigureLine({
  field,
  stops,
  unread,
  flag,
  children,
}: Pick<Props, 'field'> & {
  stops: readonly Stop[];
  unread: string;
  flag: ReactNode;
  children: ReactNode;
}): ReactElement {
  const { show } = useCollection();
  const last = lastReadingText(stops, show);
  const limit = limitText(stops, show);
  const { error, ...input } = field;
  return (
    <Ruled>
      <Columns least={120}>
        {children}
        <TextField
          caption=""
          unit={show.options.lightUnit}
          inputMode="decimal"
          returnKeyType="next"
          submitBehavior="submit"
          aria-invalid={Boolean(error)}
          {...input}
        />
      </Columns>
      <Hint>{[last ? `Last ${last}` : unread, limit && `Limit ${limit}`].filter(Boolean).join(' · ')}</Hint>
      {error ? <Flag tone="plum" text={error} /> : null}
      <View aria-live="polite">{flag}</View>
    </Ruled>
  );
}

export function CaseLine({
  group,
  figures,
  field,
  open,
  onToggle,
}: Props & { group: Case; open: boolean; onToggle: () => void }): ReactElement {
  const { show } = useCollection();
  const up = upIn(group);
  const lux = figures.get(caseKey(group.name))?.lux;
  const served = up.filter(({ ledger }) => !figures.has(ledger.object.id));
  const above = lux !== undefined && aboveLimitText(served, lux, true, show);
  const away = group.stops.length - up.length;
  return (
    <FigureLine field={field} stops={up} unread="Not read yet" flag={above && <Flag text={above} />}>
      <Tap aria-expanded={open} onPress={onToggle}>
        <Text kind="heading">{group.name}</Text>
        <Beside gap="xs">
          <Text kind="small" colour="accent">
            {`${show.count(up.length, 'object')}${away ? `, ${show.number(away)} not up` : ''}`}
          </Text>
          <Icon name={open ? 'collapse' : 'expand'} colour="accent" size={16} />
        </Beside>
      </Tap>
    </FigureLine>
  );
}

export function StopLine({ stop, figures, field }: Props & { stop: Stop }): ReactElement {
  const { show } = useCollection();
  const { id, accessionNo, title } = stop.ledger.object;
  const lux = figures.get(id)?.lux;
  const above = lux !== undefined && aboveLimitText([stop], lux, false, show);
  const ofCase = stop.caseName && stop.isUp ? figures.get(caseKey(stop.caseName))?.text : undefined;
  return (
    <View style={stop.caseName !== null && { paddingLeft: SPACE.l }}>
      <FigureLine
        field={{ ...field, placeholder: ofCase }}
        stops={[stop]}
        unread={`Not read yet, counted at ${show.level(stop.lux)}`}
        flag={above && <Flag text={above} />}
      >
        <View>
          <Text kind="label" colour="muted">
            {[accessionNo, stop.spot, !stop.isUp && 'Not up on this date'].filter(Boolean).join('  ·  ')}
          </Text>
          <Text kind="title" numberOfLines={2}>
            {title}
          </Text>
        </View>
      </FigureLine>
    </View>
  );
}
