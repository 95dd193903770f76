import type { ReactElement } from 'react';
import { namesOf } from '../../domain/records/field';
import { type LedgerColumn, READ_ON_COLUMN } from '../../formats/import/columns';
import {
  columnsFor,
  type Mapping,
  mappingAt,
  type Meaning,
  meaningOf,
  missingColumns,
  reassign,
  TABLE_KINDS,
  unusedHeadings,
  unusedPlaces,
  withBlankDate,
  withMeaning,
} from '../../formats/import/mapping';
import { columnLetters } from '../../formats/table/pointing';
import { Checkbox, type Option, Segmented } from '../../ui/choices';
import { Select, TextField } from '../../ui/fields';
import { Disclosure, Section, Stack } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { TablePreview } from './TablePreview';

const ONE_VALUE = -1;

interface Props {
  readonly mapping: Mapping;
  readonly onChange: (mapping: Mapping, whileTyping?: boolean) => void;
}

/** Where one of our columns comes from. */
function SourceChoice({ mapping, column, onChange }: Props & { column: LedgerColumn }): ReactElement {
  const source = mapping.sources.get(column) ?? null;
  const options = [
    { value: null, label: 'Not in this file' },
    { value: ONE_VALUE, label: 'One value for all rows' },
    ...mapping.headings.map((heading, place) => ({ value: place, label: heading || `Column ${columnLetters(place)}` })),
  ];
  return (
    <Stack gap="xs">
      <Select
        label={column.heading}
        options={options}
        value={typeof source === 'string' ? ONE_VALUE : source}
        onChange={chosen => onChange(reassign(mapping, column, chosen === ONE_VALUE ? '' : chosen))}
      />
      {typeof source === 'string' && (
        <TextField
          label={`${column.heading} for all rows`}
          caption=""
          value={source}
          onChangeText={text => onChange(reassign(mapping, column, text), true)}
        />
      )}
    </Stack>
  );
}

/** One table as it is read, with whatever needs an answer first. */
export function ColumnChoices({
  mapping,
  onChange,
  onHeaderRow,
}: Props & { onHeaderRow: (row: number) => void }): ReactElement {
  const { table, headerRow, sources, doubled, details, holds } = mapping;
  const missing = missingColumns(mapping);
  const inView = columnsFor(mapping).filter(
    column => missing.includes(column) || doubled.includes(column.heading) || typeof sources.get(column) === 'string',
  );
  const unused = unusedPlaces(mapping);
  const meanings: Option<Meaning | null>[] = [
    { value: null, label: 'Not used' },
    ...(holds === 'ledger'
      ? [{ value: 'detail' as const, label: 'A detail', detail: 'Kept with the object, such as its artist' }]
      : []),
    ...columnsFor(mapping).map(column => ({ value: column, label: column.heading })),
  ];
  const choice = (column: LedgerColumn): ReactElement => (
    <SourceChoice key={column.heading} mapping={mapping} column={column} onChange={onChange} />
  );
  return (
    <Section title={table.sheet ? `Columns of ${table.sheet}` : 'Columns'} gap="m">
      <TablePreview<Meaning>
        table={table}
        headerRow={headerRow}
        onHeaderRow={onHeaderRow}
        meaning={place => ({
          options: meanings,
          value: meaningOf(mapping, place),
          onChange: meaning => onChange(withMeaning(mapping, place, meaning)),
        })}
      />
      {inView.map(choice)}
      {typeof sources.get(READ_ON_COLUMN) === 'number' && (
        <TextField
          label="Date for rows that have none"
          value={mapping.blankDate ?? ''}
          onChangeText={text => onChange(withBlankDate(mapping, text), true)}
        />
      )}
      {unused.length > 0 && <Hint>Not used: {unusedHeadings(mapping).join(', ')}</Hint>}
      {holds === 'ledger' && unused.length + details.length > 0 && (
        <Checkbox
          label="Keep the other columns as details"
          detail="They are shown with each object, searched and exported."
          checked={!unused.length}
          onChange={all => onChange({ ...mapping, details: all ? [...details, ...unused].sort((a, b) => a - b) : [] })}
        />
      )}
      <Disclosure label="Fill in other columns">
        <Segmented
          label="This table holds"
          options={namesOf(TABLE_KINDS).map(value => ({ value, label: TABLE_KINDS[value] }))}
          value={holds}
          onChange={chosen => onChange(mappingAt(table, headerRow, chosen))}
        />
        {columnsFor(mapping)
          .filter(column => !inView.includes(column))
          .map(choice)}
      </Disclosure>
    </Section>
  );
}
