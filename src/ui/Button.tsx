import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { RADIUS, SPACE, useColours } from './theme';

interface Props {
  readonly label: string;
  readonly onPress: () => void;
  readonly kind?: 'primary' | 'secondary' | 'quiet' | 'destructive';
  readonly icon?: IconName;
  readonly disabled?: boolean;
  /** Takes its share of a line's width. */
  readonly grow?: boolean;
}

export function Button({ label, onPress, kind = 'secondary', icon, disabled, grow }: Props): ReactElement {
  const colours = useColours();
  const colour = ({ primary: 'onAccent', secondary: 'accent', quiet: 'accent', destructive: 'plum' } as const)[kind];
  const look = {
    primary: { backgroundColor: colours.accent, borderColor: colours.accent },
    secondary: { borderColor: colours.border },
    destructive: { borderColor: colours.plum },
    quiet: styles.quiet,
  }[kind];
  return (
    <Tap aria-label={label} onPress={onPress} disabled={disabled} style={[styles.button, look, grow && styles.grow]}>
      {icon && <Icon name={icon} colour={colour} />}
      <Text kind="strong" colour={colour}>
        {label}
      </Text>
    </Tap>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
}: Pick<Props, 'label' | 'onPress'> & { icon: IconName }): ReactElement {
  return (
    <Tap aria-label={label} onPress={onPress} style={styles.icon}>
      <Icon name={icon} colour="accent" size={22} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    maxWidth: '100%',
  },
  quiet: { borderWidth: 0, paddingHorizontal: 0, alignSelf: 'flex-start' },
  grow: { flexGrow: 1 },
  icon: { alignItems: 'center' },
});
