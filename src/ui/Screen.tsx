import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Fill, Inline } from './layout';
import { Text } from './Text';
import { READABLE, SPACE, useColours } from './theme';

export interface ScreenProps {
  readonly title: string;
  readonly overline?: string;
  readonly onBack?: () => void;
  readonly actions?: ReactNode;
  /** Stays under the title while the body scrolls. */
  readonly top?: ReactNode;
  /** Stays above the keyboard. */
  readonly footer?: ReactNode;
  /** A line above the footer's buttons. */
  readonly aboveFooter?: ReactNode;
  /** The body is a `List` or a `Body` of its own. */
  readonly scrollsItself?: boolean;
  readonly children?: ReactNode;
}

export function Body({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={[READABLE, styles.body]}>
      {children}
    </ScrollView>
  );
}

export function Screen({
  title,
  overline,
  onBack,
  actions,
  top,
  footer,
  aboveFooter,
  scrollsItself,
  children,
}: ScreenProps): ReactElement {
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const bar = { backgroundColor: colours.surface, borderColor: colours.rule };
  // The tab bar keeps the first screens clear of the home bar.
  const bottom = onBack ? insets.bottom : 0;
  return (
    // Android draws edge to edge and no longer resizes the window for the keyboard, so it needs the padding as iOS does.
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={{ flex: 1, backgroundColor: colours.ground, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View style={[bar, { paddingTop: insets.top, borderBottomWidth: 1 }]}>
        <View style={[READABLE, styles.header, !onBack && styles.first]}>
          {onBack && <IconButton label="Back" icon="back" onPress={onBack} />}
          <Fill>
            {overline ? (
              <Text kind="label" colour="muted" numberOfLines={1}>
                {overline}
              </Text>
            ) : null}
            <Text kind={onBack ? 'title' : 'verdict'} level={1} numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
          </Fill>
          {actions}
        </View>
        {top ? <View style={[READABLE, styles.top]}>{top}</View> : null}
      </View>
      <View style={{ flex: 1, paddingBottom: footer ? 0 : bottom }}>
        {scrollsItself ? children : <Body>{children}</Body>}
      </View>
      {footer ? (
        <View style={[bar, { paddingBottom: bottom, borderTopWidth: 1 }]}>
          <View style={[READABLE, styles.footer]}>
            {aboveFooter}
            <Inline>{footer}</Inline>
          </View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

export type ListHandle = LegendListRef;

interface ListProps<T> {
  readonly ref?: Ref<ListHandle>;
  readonly items: readonly T[];
  readonly keyOf: (item: T, index: number) => string;
  readonly render: (item: T) => ReactElement;
  /** Changes whenever rows must be drawn again although their items have not changed. */
  readonly version?: unknown;
  readonly header?: ReactNode;
  readonly footer?: ReactNode;
  readonly onEnd?: () => void;
}

/** Draws only the rows in view. */
export function List<T>({ ref, items, keyOf, render, version, header, footer, onEnd }: ListProps<T>): ReactElement {
  // In a browser, a screen under another is `display: none`. LegendList would measure its rows there as 0 high, and draw
  // more and more to fill the view. It measures in effects, which a hidden Activity does not run.
  const hidden = !useIsFocused() && Platform.OS === 'web';
  const padded = (content: ReactNode): ReactElement => (
    <View style={content ? [READABLE, styles.body, styles.listPart] : null}>{content}</View>
  );
  return (
    <Activity mode={hidden ? 'hidden' : 'visible'}>
      <LegendList
        ref={ref}
        data={items}
        extraData={version}
        keyExtractor={keyOf}
        renderItem={({ item }) => <View style={[READABLE, styles.top]}>{render(item)}</View>}
        estimatedItemSize={96}
        recycleItems={false}
        ListHeaderComponent={padded(header)}
        ListFooterComponent={padded(footer)}
        onEndReached={onEnd}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        testID="list"
        style={styles.list}
      />
    </Activity>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: SPACE.xs },
  first: { paddingLeft: SPACE.l },
  top: { paddingHorizontal: SPACE.l },
  body: { padding: SPACE.l, gap: SPACE.l },
  // In a browser a list's header is in no flex box, so only its margins can centre it.
  listPart: { marginHorizontal: 'auto', paddingTop: SPACE.m, paddingBottom: SPACE.xs, gap: SPACE.m },
  footer: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s, gap: SPACE.s },
  list: { flex: 1 },
});
