import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Fill } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';
import { RADIUS, SPACE, TOUCH, useColours } from './theme';

export interface ToastMessage {
  readonly text: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

const SHOWN_MS = 6000;
/** Clear of the tab bar and of a form's Save button. */
const ABOVE_FOOTER = 72;

export function Toast({ message, onDone }: { message: ToastMessage; onDone: (none: null) => void }): ReactElement {
  const { ink } = useColours();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => onDone(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message, onDone]);

  const { text, action } = message;
  return (
    <View style={[styles.place, { bottom: bottom + ABOVE_FOOTER }]}>
      <View role="status" style={[styles.toast, { backgroundColor: ink }]}>
        <Fill>
          <Tap accessibilityHint="Dismisses this message" onPress={() => onDone(null)}>
            <Text colour="ground" maxFontSizeMultiplier={1.5}>
              {text}
            </Text>
          </Tap>
        </Fill>
        {action && (
          <Tap
            onPress={() => {
              onDone(null);
              action.onPress();
            }}
          >
            <Text kind="strong" colour="accentTint" maxFontSizeMultiplier={1.5}>
              {action.label}
            </Text>
          </Tap>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: SPACE.l, right: SPACE.l, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.l,
    width: '100%',
    maxWidth: 480,
    minHeight: TOUCH,
    paddingHorizontal: SPACE.l,
    borderRadius: RADIUS.control,
  },
});
