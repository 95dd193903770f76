import type { ReactElement } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { typedMonthDay } from '../../formats/typed/typed';
import { Button, IconButton } from '../../ui/Button';
import { Beside, Columns, Fill, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { FormChoice, FormHours, FormText } from '../shared/formFields';
import { useCollection } from '../shared/session';
import type { SeasonText } from './lightForm';
import { WeekdayChips } from './WeekFields';

const KINDS = [
  { value: true, label: 'Dark' },
  { value: false, label: 'Other days or hours' },
];

function OneSeason({ index, onRemove }: { index: number; onRemove: () => void }): ReactElement | null {
  const { show } = useCollection();
  const name = `seasons.${index}`;
  const typed: SeasonText | undefined = useWatch({ name });
  if (!typed) return null;
  const title = index ? `Season ${index + 1}` : 'Season';
  const from = typedMonthDay(typed.from, show, 'start');
  const to = typedMonthDay(typed.to, show, 'end');
  const dates =
    from.error === undefined && to.error === undefined
      ? `${show.monthDay(from.value)} – ${show.monthDay(to.value)}, every year`
      : 'A month or a day, the same every year';
  return (
    <Stack gap="s">
      <Beside>
        <Fill>
          <Text kind="strong">{title}</Text>
          <Hint>{dates}</Hint>
        </Fill>
        <IconButton icon="close" label={`Remove ${title.toLowerCase()}`} onPress={onRemove} />
      </Beside>
      <Columns>
        <FormText
          name={`${name}.from`}
          label={`${title} from`}
          caption="From"
          placeholder="Such as Nov"
          autoCorrect={false}
        />
        <FormText
          name={`${name}.to`}
          label={`${title} to`}
          caption="To"
          placeholder={`Such as ${show.monthDay(315)}`}
          autoCorrect={false}
        />
      </Columns>
      <FormChoice segmented name={`${name}.dark`} label={`${title}: light`} options={KINDS} />
      {typed.dark ? (
        <Hint>Shuttered or covered: only extra light counts, with no background, service light or daylight.</Hint>
      ) : (
        <WeekdayChips
          name={`${name}.week.openWeekdays`}
          label="Open days in this season"
          hint="Closed but not dark: background, service light and daylight still count."
          of={title}
        />
      )}
      {!typed.dark && typed.week.openWeekdays !== 0 && (
        <FormHours name={`${name}.week.displayHours`} label={`${title} hours`} caption="Display hours in this season" />
      )}
    </Stack>
  );
}

/** Just one button until there is a season. */
export function SeasonFields(): ReactElement {
  const { getValues } = useFormContext();
  const { fields, append, remove } = useFieldArray({ name: 'seasons' });
  const add = (): void => {
    const week = { openWeekdays: getValues('openWeekdays'), displayHours: getValues('displayHours') };
    append({ from: '', to: '', dark: true, week } satisfies SeasonText);
  };
  return (
    <Stack gap="m">
      {fields.map(({ id }, index) => (
        <OneSeason key={id} index={index} onRemove={() => remove(index)} />
      ))}
      <Button kind="quiet" icon="add" label="Add a season" onPress={add} />
    </Stack>
  );
}
