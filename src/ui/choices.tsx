import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Beside, Fill } from './layout';
import { Tap } from './Tap';
import { Hint, Text } from './Text';
import { RADIUS, SPACE, useColours } from './theme';

export interface Option<T> {
  readonly value: T;
  readonly label: string;
  readonly detail?: string;
}

export interface ChoiceProps<T> {
  readonly label: string;
  readonly options: readonly Option<T>[];
  readonly value: T;
  readonly onChange: (value: T) => void;
}

interface ChipProps {
  readonly label: string;
  /** What a screen reader says, where the label is short for it. */
  readonly name?: string;
  readonly selected: boolean;
  readonly onPress: () => void;
  readonly role?: 'checkbox' | 'radio';
  readonly grow?: boolean;
}

export function Chip({ label, name, selected, onPress, role = 'checkbox', grow }: ChipProps): ReactElement {
  const { accent, border } = useColours();
  const look = { backgroundColor: selected ? accent : undefined, borderColor: selected ? accent : border };
  return (
    <Tap
      role={role}
      aria-label={name ?? label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, look, grow && styles.grow, name ? styles.short : null]}
    >
      <Text kind="small" colour={selected ? 'onAccent' : 'ink'} style={selected && styles.bold}>
        {label}
      </Text>
    </Tap>
  );
}

export function ChipGroup({
  label,
  role = 'group',
  children,
}: {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}): ReactElement {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

export function Segmented<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement {
  return (
    <ChipGroup role="radiogroup" label={label}>
      {options.map(option => (
        <Chip
          key={option.label}
          grow
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}

export function PageTabs<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement {
  const { accent } = useColours();
  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Tap
            key={option.label}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, { borderColor: selected ? accent : 'transparent' }]}
          >
            <Text kind="strong" colour={selected ? 'accent' : 'muted'} maxFontSizeMultiplier={1.5}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

export function Checkbox({
  label,
  detail,
  checked,
  onChange,
}: {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}): ReactElement {
  return (
    <Tap role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)} style={styles.checkbox}>
      <Beside>
        <Icon name={checked ? 'checked' : 'unchecked'} colour={checked ? 'accent' : 'border'} size={24} />
        <Fill>
          <Text numberOfLines={3}>{label}</Text>
          {detail ? <Hint numberOfLines={4}>{detail}</Hint> : null}
        </Fill>
      </Beside>
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: SPACE.m, borderWidth: 1, borderRadius: RADIUS.control, alignItems: 'center' },
  grow: { flexGrow: 1, paddingHorizontal: SPACE.xs },
  short: { maxWidth: 96 },
  bold: { fontWeight: '600' },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: { flexGrow: 1, alignItems: 'center', borderBottomWidth: 3, paddingHorizontal: SPACE.xs },
  checkbox: { paddingVertical: SPACE.xs },
});
