import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Beside, Fill } from './layout';
import { Text } from './Text';
import { RADIUS, SCRIM, SPACE, useColours } from './theme';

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
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose} supportedOrientations={['portrait', 'landscape']}>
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
