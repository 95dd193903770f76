import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import Svg, { Line } from 'react-native-svg';
import type { Curves } from '../domain/limits/curve';
import { type Dose, toLuxHours } from '../domain/quantities';
import type { Period } from '../domain/records/records';
import type { Show } from '../formats/wording/show';
import { percent } from './bars';
import { Beside, Inline, Stack } from './layout';
import { Hint } from './Text';
import { type Colour, SANS, useColours } from './theme';

const DASHES = [6, 5];

interface Key {
  readonly label: string;
  readonly colour: Colour;
  readonly dashed?: boolean;
}

function Legend({ keys, thickness }: { keys: readonly Key[]; thickness: number }): ReactElement {
  const colours = useColours();
  return (
    <Inline gap="m">
      {keys.map(({ label, colour, dashed }) => (
        <Beside key={label} gap="xs">
          <Svg aria-hidden width={17} height={10}>
            <Line
              x1={0}
              x2={17}
              y1={5}
              y2={5}
              stroke={colours[colour]}
              strokeWidth={thickness}
              strokeDasharray={dashed ? DASHES : undefined}
            />
          </Svg>
          <Hint>{label}</Hint>
        </Beside>
      ))}
    </Inline>
  );
}

export function Ends({ first, last }: { first: string; last: string }): ReactElement {
  return (
    <Inline spread>
      <Hint>{first}</Hint>
      <Hint>{last === first ? '' : last}</Hint>
    </Inline>
  );
}

export function CumulativeChart({
  curves,
  period,
  label,
  show,
}: {
  curves: Curves;
  period: Period;
  label: string;
  show: Show;
}): ReactElement {
  const colours = useColours();
  const [width, setWidth] = useState(0);
  const points = new Map<number, { day: number; logged?: number; planned?: number }>(
    [period.start - 1, period.end].map(day => [day, { day }]),
  );
  let top: Dose = period.allowance;
  for (const line of ['logged', 'planned'] as const) {
    for (const { day, dose } of curves[line]) {
      points.set(day, { ...points.get(day), day, [line]: toLuxHours(dose) });
      top = Math.max(top, dose);
    }
  }
  return (
    <Stack gap="xs">
      <View
        accessible
        role="img"
        aria-label={label}
        style={styles.lines}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <LineChart
            data={[...points.values()].sort((a, b) => a.day - b.day)}
            xKey="day"
            series={[
              { yKey: 'logged', color: colours.ink, strokeWidth: 2.5 },
              { yKey: 'planned', color: colours.accent, strokeWidth: 2.5, strokeDasharray: DASHES },
            ]}
            width={width}
            height={styles.lines.height}
            connectNulls
            showDots={false}
            legend={false}
            showHorizontalGridLines
            // Without a domain the chart drops an allowance line that lies above the data.
            yDomain={{ min: 0, max: toLuxHours(top) * 1.05, nice: true }}
            referenceLines={[{ y: toLuxHours(period.allowance), color: colours.red, strokeWidth: 1.5, opacity: 1 }]}
            labelStrategy="hide"
            formatXLabel={() => ''}
            formatYLabel={value => show.number(value)}
            theme={{
              background: colours.ground,
              plotBackground: colours.ground,
              grid: colours.rule,
              axis: colours.rule,
              text: colours.ink,
              mutedText: colours.muted,
              typography: { fontFamily: SANS, axisLabelSize: 12 },
            }}
          />
        )}
      </View>
      <Ends first={show.date(period.start)} last={show.date(period.end)} />
      <Legend
        thickness={2.5}
        keys={[
          { label: 'Prior and logged', colour: 'ink' },
          { label: 'Planned', colour: 'accent', dashed: true },
          { label: 'Allowance', colour: 'red' },
        ]}
      />
    </Stack>
  );
}

interface ColumnProps {
  readonly label: string;
  readonly keys: readonly Key[];
  /** For each column, a dose for each key. */
  readonly columns: readonly (readonly Dose[])[];
  /** Side by side, where the doses are compared instead of added. */
  readonly paired?: boolean;
  readonly first: string;
  readonly last: string;
  readonly show: Show;
}

export function ColumnChart({ label, keys, columns, paired, first, last, show }: ColumnProps): ReactElement {
  const colours = useColours();
  const top = Math.max(
    0,
    ...columns.map(doses => (paired ? Math.max(...doses) : doses.reduce((sum, dose) => sum + dose, 0))),
  );
  return (
    <Stack gap="xs">
      <Hint>Highest: {show.luxHours(top)}</Hint>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.columns, { borderColor: colours.rule, gap: columns.length > 24 ? 1 : 8 }]}
      >
        {columns.map((doses, index) => (
          <View key={index} style={[styles.column, paired ? styles.paired : styles.stacked]}>
            {keys.map(({ colour }, at) => (
              <View
                key={at}
                style={[
                  { height: percent(doses[at]! / (top || 1)), backgroundColor: colours[colour] },
                  paired && styles.column,
                ]}
              />
            ))}
          </View>
        ))}
      </View>
      <Ends first={first} last={last} />
      <Legend thickness={10} keys={keys} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  lines: { height: 200 },
  columns: {
    height: 120,
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  column: { flex: 1, maxWidth: 64 },
  stacked: { flexDirection: 'column-reverse' },
  paired: { flexDirection: 'row', alignItems: 'flex-end' },
});
