import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Budget } from '../domain/limits/budget';
import { type Colour, RADIUS, useColours } from './theme';

const HEIGHT = 8;
const STRIPES = Array.from(
  { length: 125 },
  (_, index) => `M${index * 6 - HEIGHT} ${HEIGHT + 1}l${HEIGHT + 2} ${-HEIGHT - 2}`,
).join('');

export function percent(share: number): DimensionValue {
  return `${Math.max(0, Math.min(1, share)) * 100}%`;
}

export interface Span {
  /** Both from 0 to 1. */
  readonly from: number;
  readonly to: number;
  readonly colour: Colour;
  readonly striped?: boolean;
}

/** The words beside a bar say all that it shows, so screen readers skip it. */
export function Bar({ spans }: { spans: readonly Span[] }): ReactElement {
  const colours = useColours();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colours.rule }]}>
      {spans.map(
        ({ from, to, colour, striped }, index) =>
          to > from && (
            <View
              key={index}
              style={[
                styles.span,
                { left: percent(from), width: percent(Math.min(to, 1) - from) },
                !striped && { backgroundColor: colours[colour] },
              ]}
            >
              {striped && (
                <Svg width="100%" height={HEIGHT}>
                  <Path d={STRIPES} stroke={colours[colour]} strokeWidth={2.5} />
                </Svg>
              )}
            </View>
          ),
      )}
    </View>
  );
}

/** Solid for prior and logged exposure, striped for what is not yet logged. */
export function BudgetBar({
  budget: { allowance, used, usedState, received, receivedState },
}: {
  budget: Budget;
}): ReactElement {
  return (
    <Bar
      spans={[
        { from: 0, to: used / allowance, colour: usedState },
        { from: used / allowance, to: received / allowance, colour: receivedState, striped: true },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  track: { height: HEIGHT, borderRadius: RADIUS.bar, overflow: 'hidden' },
  span: { position: 'absolute', top: 0, bottom: 0, minWidth: 2, overflow: 'hidden' },
});
