import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Hint, Text } from './Text';
import { type Colour, SPACE, useColours } from './theme';

interface Children {
  readonly children?: ReactNode;
  readonly gap?: keyof typeof SPACE;
}

export function Stack({ children, gap = 'm' }: Children): ReactElement {
  return <View style={{ gap: SPACE[gap], flexShrink: 1 }}>{children}</View>;
}

/** Side by side, and on to the next line when there is no room. */
export function Inline({ children, gap = 's', spread }: Children & { spread?: boolean }): ReactElement {
  return <View style={[styles.inline, { gap: SPACE[gap] }, spread && styles.spread]}>{children}</View>;
}

/** Fields of equal width, side by side where they fit. */
export function Columns({ children, least = 130 }: { children: readonly ReactNode[]; least?: number }): ReactElement {
  return (
    <View style={styles.columns}>
      {children.map(
        (child, index) =>
          child && (
            <View key={index} style={{ flexGrow: 1, flexBasis: least }}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

export function Section({ title, children, gap }: Children & { title: string }): ReactElement {
  return (
    <View style={styles.section}>
      <Text kind="heading" level={2}>
        {title}
      </Text>
      <View style={gap && { gap: SPACE[gap] }}>{children}</View>
    </View>
  );
}

/** One ruled line of a register. */
export function Ruled({ children, onPress }: Children & { onPress?: () => void }): ReactElement {
  const style = [styles.ruled, { borderColor: useColours().rule }];
  return onPress ? (
    <Tap onPress={onPress} style={style}>
      {children}
    </Tap>
  ) : (
    <View style={style}>{children}</View>
  );
}

export interface RowProps {
  readonly label: string;
  readonly detail?: string | null;
  readonly icon?: IconName;
  readonly colour?: Colour;
  readonly trailing?: IconName | null;
  readonly onPress: () => void;
}

export function Row({ label, detail, icon, colour, trailing = 'next', onPress }: RowProps): ReactElement {
  return (
    <Ruled onPress={onPress}>
      <Beside>
        {icon && <Icon name={icon} colour={colour ?? 'accent'} />}
        <Fill>
          <Text colour={colour}>{label}</Text>
          {detail ? <Hint>{detail}</Hint> : null}
        </Fill>
        {trailing && <Icon name={trailing} />}
      </Beside>
    </Ruled>
  );
}

export function Beside({ children, gap = 'm' }: Children): ReactElement {
  return <View style={[styles.beside, { gap: SPACE[gap] }]}>{children}</View>;
}

export function Fill({ children }: Children): ReactElement {
  return <View style={styles.fill}>{children}</View>;
}

export function Figure({
  label,
  value,
  colour,
  strong,
  note,
}: {
  label: string;
  value: string;
  colour?: Colour;
  strong?: boolean;
  note?: string;
}): ReactElement {
  return (
    <View
      accessible
      accessibilityHint={note}
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.figure, { borderColor: useColours().rule }]}
    >
      <Text colour={strong ? 'ink' : 'muted'} kind={strong ? 'strong' : 'body'}>
        {label}
      </Text>
      <Text kind={strong ? 'strong' : 'body'} colour={colour} style={styles.value}>
        {value}
      </Text>
      {note ? <Hint style={styles.note}>{note}</Hint> : null}
    </View>
  );
}

/** `open` forces it open, such as when it holds an error. It also opens whenever `content` changes to some text. */
export function Disclosure({
  label,
  children,
  initiallyOpen = false,
  open: forced,
  content = '',
}: Children & { label: string; initiallyOpen?: boolean; open?: boolean; content?: string }): ReactElement {
  const [opened, setOpened] = useState(initiallyOpen);
  const [seen, setSeen] = useState(content);
  if (content !== seen) setSeen(content);
  if (!opened && (forced || (content && content !== seen))) setOpened(true);
  return (
    <View>
      <Tap aria-expanded={opened} onPress={() => setOpened(!opened)}>
        <Beside gap="xs">
          <Text kind="strong" colour="accent">
            {label}
          </Text>
          <Icon name={opened ? 'collapse' : 'expand'} colour="accent" />
        </Beside>
      </Tap>
      {opened && <Stack gap="l">{children}</Stack>}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  spread: { justifyContent: 'space-between', rowGap: 0 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
  section: { gap: SPACE.s, paddingTop: SPACE.s },
  ruled: { paddingVertical: SPACE.m, gap: SPACE.xs, borderBottomWidth: 1 },
  beside: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, minWidth: 0 },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.m,
    paddingVertical: SPACE.s,
    borderBottomWidth: 1,
  },
  note: { width: '100%' },
  value: { flexGrow: 1, textAlign: 'right' },
});
