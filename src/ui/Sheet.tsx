import { type ReactElement, type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Beside, Fill } from './layout';
import { Text } from './Text';
import { RADIUS, SCRIM, SPACE, useColours } from './theme';

const RETRY_MS = 600;

/** iOS drops a modal that is presented while another, such as the file picker, is closing. React Native never retries. */
function usePresenting(): { attempt: number; onShow: () => void } {
  const [attempt, setAttempt] = useState(0);
  const [shown, setShown] = useState<number | null>(null);
  useEffect(() => {
    if (Platform.OS !== 'ios' || shown === attempt) return;
    const timer = setTimeout(() => setAttempt(attempt + 1), RETRY_MS);
    return () => clearTimeout(timer);
  }, [attempt, shown]);
  return { attempt, onShow: () => setShown(attempt) };
}

export function Sheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}): ReactElement {
  const { surface } = useColours();
  const insets = useSafeAreaInsets();
  const { attempt, onShow } = usePresenting();
  // The keyboard would cover the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      key={attempt}
      onShow={onShow}
      transparent
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <View style={[styles.scrim, { paddingTop: insets.top + SPACE.xl }]}>
        <View style={[styles.sheet, { backgroundColor: surface, paddingBottom: insets.bottom }]}>
          <View style={styles.title}>
            <Beside>
              <Fill>
                <Text kind="title" level={2} numberOfLines={3}>
                  {title}
                </Text>
              </Fill>
              <IconButton label="Close" icon="close" onPress={onClose} />
            </Beside>
          </View>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, flexDirection: 'column-reverse', backgroundColor: SCRIM },
  outside: { flexGrow: 1 },
  sheet: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  title: { paddingLeft: SPACE.l, paddingTop: SPACE.s, paddingRight: SPACE.xs },
  content: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.l },
});
