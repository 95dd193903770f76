import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Beside } from './layout';
import { Text } from './Text';
import { RADIUS, SPACE, type Tone, useColours } from './theme';

const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'info',
  green: 'ok',
  amber: 'ok',
  red: 'warning',
  plum: 'warning',
};

interface NoticeProps {
  readonly text: string;
  readonly tone?: Tone;
  readonly details?: readonly string[];
  /** Sets the text large, as the answer that the screen leads with. */
  readonly verdict?: boolean;
  readonly children?: ReactNode;
}

export function Notice({ text, tone = 'accent', details = [], verdict, children }: NoticeProps): ReactElement {
  return (
    <View style={[styles.notice, { backgroundColor: useColours()[`${tone}Tint`] }]}>
      <View style={{ paddingTop: verdict ? 4 : 1 }}>
        <Icon name={TONE_ICONS[tone]} colour={tone} />
      </View>
      <View style={styles.words}>
        <Text kind={verdict ? 'verdict' : 'body'} role={tone === 'plum' ? 'alert' : undefined}>
          {text}
        </Text>
        {details.map((detail, index) => (
          <Text key={index} kind="small">
            {detail}
          </Text>
        ))}
        {children}
      </View>
    </View>
  );
}

export function Badge({
  label,
  tone = 'accent',
  solid,
}: {
  label: string;
  tone?: Tone;
  solid?: boolean;
}): ReactElement {
  const colours = useColours();
  return (
    <View style={[styles.badge, { backgroundColor: colours[solid ? tone : (`${tone}Tint` as const)] }]}>
      <Text kind="label" colour={solid ? 'onAccent' : tone}>
        {label}
      </Text>
    </View>
  );
}

/** A short warning in a row or under a field. */
export function Flag({ text, tone = 'red' }: { text: string; tone?: Tone }): ReactElement {
  return (
    <Beside gap="xs">
      <Icon name={TONE_ICONS[tone]} colour={tone} size={16} />
      <Text kind="small" colour={tone} style={styles.shrinks} role={tone === 'plum' ? 'alert' : undefined}>
        {text}
      </Text>
    </Beside>
  );
}

export function Empty({
  icon,
  title,
  text,
  children,
}: {
  icon: IconName;
  title: string;
  text: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.empty}>
      <View style={styles.centre}>
        <Icon name={icon} size={36} colour="accent" />
        <Text kind="verdict" level={2} style={styles.centred}>
          {title}
        </Text>
        <Text colour="muted" style={styles.centred}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function Loading(): ReactElement {
  return <ActivityIndicator aria-label="Loading" color={useColours().accent} style={styles.empty} />;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACE.m, padding: SPACE.m, borderRadius: RADIUS.control },
  words: { flex: 1, minWidth: 0, gap: SPACE.xs },
  shrinks: { flexShrink: 1 },
  badge: { paddingHorizontal: SPACE.s, paddingVertical: 2, borderRadius: RADIUS.bar, flexShrink: 1 },
  empty: { paddingVertical: SPACE.xl * 2, gap: SPACE.m, width: '100%', maxWidth: 360, alignSelf: 'center' },
  centre: { alignItems: 'center', gap: SPACE.m, paddingBottom: SPACE.m },
  centred: { textAlign: 'center' },
});
