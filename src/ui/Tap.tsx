import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH } from './theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** All that can be tapped: large enough for a thumb, and visibly pressed. */
export function Tap({ role = 'button', style, onPress, disabled, ...props }: Props): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center', opacity: disabled ? 0.45 : pressed ? 0.6 : 1 },
        style,
      ]}
    />
  );
}
