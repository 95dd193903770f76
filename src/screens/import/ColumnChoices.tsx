import { type ReactElement, useState } from 'react';
import type { LedgerColumn } from '../../formats/import/columns';
import {
  columnsFor,
  type Mapping,
  missingColumns,
  reassign,
  type Source,
  unusedHeadings,
} from '../../formats/import/mapping';
import { Button } from '../../ui/Button';
import { Select, TextField } from '../../ui/fields';
import { Disclosure, Section, Stack } from '../../ui/layout';
import { Hint } from '../../ui/Text';

const ONE_VALUE = -1;

function ColumnChoice({
  mapping,
  column,
  onChange,
}: {
  mapping: Mapping;
  column: LedgerColumn;
  onChange: (source: Source | null) => void;
}): ReactElement {
  const source = mapping.sources.get(column) ?? null;
  const [value, setValue] = useState(typeof source === 'string' ? source : null);
  const options = [
    { value: null, label: 'Not in this file' },
    { value: ONE_VALUE, label: 'One value for all rows' },
    ...mapping.headings.map((heading, place) => ({ value: place, label: heading || `Column ${place + 1}` })),
  ];
  const choose = (chosen: number | null): void => {
    setValue(chosen === ONE_VALUE ? '' : null);
    if (chosen !== ONE_VALUE) onChange(chosen);
  };
  return (
    <Stack gap="xs">
      <Select
        label={column.heading}
        options={options}
        value={value === null ? (source as number | null) : ONE_VALUE}
        onChange={choose}
      />
      {value !== null && (
        <TextField
          label={`${column.heading} for all rows`}
          caption=""
          value={value}
          onChangeText={setValue}
          onSubmitEditing={() => onChange(value.trim() || null)}
        />
      )}
      {value?.trim() && value.trim() !== source ? (
        <Button label="Use this value" onPress={() => onChange(value.trim())} />
      ) : null}
    </Stack>
  );
}

/** Which of the file's columns fills each of ours. Those that need an answer come first. */
export function ColumnChoices({
  mapping,
  onChange,
}: {
  mapping: Mapping;
  onChange: (mapping: Mapping) => void;
}): ReactElement {
  const unclear = [
    ...missingColumns(mapping),
    ...columnsFor(mapping).filter(({ heading }) => mapping.doubled.includes(heading)),
  ];
  const used = [...mapping.sources].map(([{ heading }, source]) => {
    const from = typeof source === 'number' ? mapping.headings[source] : source;
    return from === heading ? heading : `${heading} (${from})`;
  });
  const unused = unusedHeadings(mapping);
  const choice = (column: LedgerColumn): ReactElement => (
    <ColumnChoice
      key={column.heading}
      mapping={mapping}
      column={column}
      onChange={source => onChange(reassign(mapping, column, source))}
    />
  );
  return (
    <Section title={mapping.table.sheet ? `Columns of ${mapping.table.sheet}` : 'Columns'} gap="m">
      {unclear.map(choice)}
      <Hint>Used: {used.join(', ') || 'none'}</Hint>
      {unused.length > 0 && <Hint>Not used: {unused.join(', ')}</Hint>}
      <Disclosure label="Change columns">
        {columnsFor(mapping)
          .filter(column => !unclear.includes(column))
          .map(choice)}
      </Disclosure>
    </Section>
  );
}
