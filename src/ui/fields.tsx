import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { IconButton } from './Button';
import type { ChoiceProps } from './choices';
import { useDialogs } from './dialogs';
import { Icon } from './Icon';
import { Fill } from './layout';
import { Flag } from './notices';
import { Tap } from './Tap';
import { Hint, Text } from './Text';
import { RADIUS, SPACE, TOUCH, TYPE, useColours } from './theme';

export type Input = ComponentRef<typeof TextInput>;

interface Labelling {
  readonly label: string;
  readonly hint?: string;
  readonly error?: string;
}

export function Labelled({ label, hint, error, children }: Labelling & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.labelled}>
      {label ? (
        <Text kind="label" colour="muted">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? <Flag tone="plum" text={error} /> : hint ? <Hint>{hint}</Hint> : null}
    </View>
  );
}

export interface TextFieldProps extends Labelling, TextInputProps {
  readonly ref?: Ref<Input>;
  /** What is shown above the field, where that is short for `label`. */
  readonly caption?: string;
  readonly unit?: string;
  readonly before?: ReactNode;
  readonly after?: ReactNode;
}

export function TextField({
  label,
  caption = label,
  hint,
  error,
  unit,
  before,
  after,
  ...props
}: TextFieldProps): ReactElement {
  const colours = useColours();
  return (
    <Labelled label={caption} hint={hint} error={error}>
      <View
        style={[styles.box, { backgroundColor: colours.surface, borderColor: error ? colours.plum : colours.border }]}
      >
        {before}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoComplete="off"
          placeholderTextColor={colours.muted}
          {...props}
          style={[TYPE.body, styles.input, { color: colours.ink }, props.multiline && styles.multiline]}
        />
        {unit ? <Hint style={styles.unit}>{unit}</Hint> : null}
        {after}
      </View>
    </Labelled>
  );
}

export function SearchField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (text: string) => void;
}): ReactElement {
  return (
    <TextField
      label={label}
      caption=""
      placeholder="Number, title or location"
      value={value}
      onChangeText={onChange}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      before={
        <View style={styles.before}>
          <Icon name="search" />
        </View>
      }
      after={value ? <IconButton label="Clear search" icon="close" onPress={() => onChange('')} /> : null}
    />
  );
}

export function Select<T>({
  label,
  options,
  value,
  onChange,
  hint,
  placeholder = 'Choose',
}: ChoiceProps<T> & { hint?: string; placeholder?: string }): ReactElement {
  const colours = useColours();
  const dialogs = useDialogs();
  const chosen = options.find(option => option.value === value)?.label ?? placeholder;
  return (
    <Labelled label={label} hint={hint}>
      <Tap
        aria-label={`${label}: ${chosen}`}
        onPress={() => dialogs.choose({ label, options, value, onChange })}
        style={[styles.box, styles.select, { backgroundColor: colours.surface, borderColor: colours.border }]}
      >
        <Fill>
          <Text>{chosen}</Text>
        </Fill>
        <Icon name="expand" />
      </Tap>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  labelled: { gap: SPACE.xs },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.control },
  input: {
    flex: 1,
    minWidth: 0,
    width: 0,
    minHeight: TOUCH,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.control,
  },
  multiline: { minHeight: TOUCH * 2, textAlignVertical: 'top' },
  unit: { paddingRight: SPACE.m, paddingLeft: SPACE.xs, flexShrink: 0 },
  before: { paddingLeft: SPACE.m },
  select: { paddingHorizontal: SPACE.m },
});
