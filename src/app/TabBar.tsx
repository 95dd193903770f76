import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { READABLE, SPACE, useColours } from '../ui/theme';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { surface, rule } = useColours();
  return (
    <View
      role="navigation"
      style={{ backgroundColor: surface, borderColor: rule, borderTopWidth: 1, paddingBottom: insets.bottom }}
    >
      <View role="tablist" style={[READABLE, styles.tabs]}>
        {state.routes.map(({ name }, index) => {
          const selected = index === state.index;
          const colour = selected ? 'accent' : 'muted';
          return (
            <Tap
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={name.toLowerCase() as IconName} colour={colour} size={24} />
              <Text
                kind="label"
                colour={colour}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                style={selected && styles.selected}
              >
                {name}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: { flexGrow: 1, flexShrink: 1, flexBasis: 100, alignItems: 'center', gap: 2, paddingVertical: SPACE.s },
  selected: { fontWeight: '700' },
});
