import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { columnLetters } from '../../formats/table/pointing';
import { isBlank, type Table, textOf } from '../../formats/table/table';
import { Button } from '../../ui/Button';
import type { ChoiceProps } from '../../ui/choices';
import { useDialogs } from '../../ui/dialogs';
import { Select } from '../../ui/fields';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/layout';
import { Tap } from '../../ui/Tap';
import { Hint, Text } from '../../ui/Text';
import { RADIUS, SPACE, useColours } from '../../ui/theme';

const ROWS_ABOVE = 2;
const ROWS_BELOW = 4;
const COLUMNS = 30;
const LONGEST_TEXT = 60;

interface Props<T> {
  readonly table: Table;
  readonly headerRow: number;
  readonly onHeaderRow: (row: number) => void;
  /** What a column can mean, and what it is taken to mean. The value null is for one that is not used. */
  readonly meaning: (place: number) => Omit<ChoiceProps<T | null>, 'label'>;
}

/** A file's first rows, with what was made of each column above it. */
export function TablePreview<T>({ table, headerRow, onHeaderRow, meaning }: Props<T>): ReactElement {
  const colours = useColours();
  const { choose } = useDialogs();
  const [columns, setColumns] = useState(COLUMNS);
  const filled = table.top.flatMap((cells, index) =>
    isBlank(cells) && index + 1 !== headerRow ? [] : { cells, row: index + 1 },
  );
  const header = filled.findIndex(({ row }) => row === headerRow);
  const rows = filled.slice(Math.max(0, header - ROWS_ABOVE), header + 1 + ROWS_BELOW);
  const width = Math.max(0, ...rows.map(({ cells }) => cells.length));
  const places = Array.from({ length: Math.min(width, columns) }, (_, place) => place);
  const rule = { borderColor: colours.rule };

  const columnHead = (place: number): ReactElement => {
    const choice = meaning(place);
    const heading = textOf(filled[header]?.cells[place]).slice(0, LONGEST_TEXT) || `Column ${columnLetters(place)}`;
    const { label } = choice.options.find(({ value }) => value === choice.value)!;
    const colour = choice.value === null ? 'muted' : 'accent';
    return (
      <Tap
        key={place}
        aria-label={`${heading} means: ${label}`}
        style={[styles.cell, styles.head, rule]}
        onPress={() => choose({ ...choice, label: `What “${heading}” means` })}
      >
        <Text kind="label" colour={colour} style={styles.shrinks}>
          {label}
        </Text>
        <Icon name="expand" colour={colour} size={16} />
      </Tap>
    );
  };
  return (
    <Stack>
      <ScrollView
        horizontal
        contentContainerStyle={styles.grows}
        style={[styles.frame, { backgroundColor: colours.surface, borderColor: colours.border }]}
      >
        <View style={styles.grows}>
          <View style={styles.row}>
            <View style={styles.number} />
            {places.map(columnHead)}
          </View>
          {rows.map(({ cells, row }) => (
            <View
              key={row}
              style={[styles.row, styles.ruled, rule, row === headerRow && { backgroundColor: colours.accentTint }]}
            >
              <Hint style={styles.number}>{row}</Hint>
              {places.map(place => (
                <View key={place} style={[styles.cell, rule]}>
                  <Text
                    kind={row === headerRow ? 'label' : 'small'}
                    colour={row < headerRow ? 'muted' : 'ink'}
                    numberOfLines={2}
                  >
                    {textOf(cells[place]).slice(0, LONGEST_TEXT)}
                  </Text>
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
      {width > columns && <Button kind="quiet" label="Show more columns" onPress={() => setColumns(columns * 2)} />}
      <Select
        label={table.sheet ? `Header row of ${table.sheet}` : 'Header row'}
        value={headerRow}
        onChange={onHeaderRow}
        options={filled.map(({ cells, row }) => ({
          value: row,
          label: `Row ${row}`,
          detail: cells
            .slice(0, 8)
            .map(textOf)
            .filter(Boolean)
            .join(' · ')
            .slice(0, LONGEST_TEXT * 2),
        }))}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADIUS.control, flexGrow: 0 },
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1 },
  number: { width: 40, paddingVertical: SPACE.s, textAlign: 'center' },
  grows: { flexGrow: 1 },
  cell: { width: 148, flexGrow: 1, padding: SPACE.s, borderLeftWidth: 1 },
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  shrinks: { flexShrink: 1 },
});
