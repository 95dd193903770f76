import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { contains, type DateRange, type Day } from '../../domain/day';
import { sortedDays } from '../../domain/records/datedLight';
import { opensOn, WEEKDAY_NAMES, WEEKDAYS } from '../../domain/records/light';
import { typedDate } from '../../formats/typed/typed';
import { shortWeekday } from '../../formats/wording/show';
import { Button, IconButton } from '../../ui/Button';
import { Chip, ChipGroup } from '../../ui/choices';
import { useDialogs } from '../../ui/dialogs';
import { Labelled } from '../../ui/fields';
import { Beside, Columns, Fill, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { FormDate, FormHours } from '../shared/formFields';
import { FormTexts } from '../shared/formValues';
import { useCollection } from '../shared/session';
import { weekText, withDay } from './lightForm';

export function DisplayHoursField(): ReactElement {
  return (
    <FormHours
      name="displayHours"
      label="Display hours per open day"
      hint="With the lights on, which is often longer than opening hours."
    />
  );
}

export function OpenDaysField(): ReactElement {
  const { field } = useController({ name: 'openWeekdays' });
  return (
    <Labelled
      label="Weekly open days"
      hint={field.value ? undefined : 'Off display, such as in a lit store: it adds dose only.'}
    >
      <ChipGroup label="Weekly open days">
        {WEEKDAYS.map(weekday => (
          <Chip
            key={weekday}
            grow
            label={shortWeekday(weekday)}
            name={WEEKDAY_NAMES[weekday]}
            selected={opensOn({ openWeekdays: field.value }, weekday)}
            onPress={() => field.onChange(field.value ^ (1 << weekday))}
          />
        ))}
      </ChipGroup>
    </Labelled>
  );
}

export function PatternButton(): ReactElement | null {
  const { library, show } = useCollection();
  const { setValue, getValues } = useFormContext();
  const { menu } = useDialogs();
  if (!library.weekPatterns.length) return null;
  const choices = library.weekPatterns.map(pattern => ({
    label: pattern.name,
    detail: show.week(pattern),
    onPress: () =>
      Object.entries({
        ...weekText(pattern, new FormTexts(show)),
        holidays: sortedDays([...getValues('holidays'), ...pattern.holidays]),
        newHoliday: getValues('newHoliday'),
      }).forEach(([name, value]) => setValue(name, value, { shouldDirty: true })),
  }));
  return (
    <Button kind="quiet" icon="calendar" label="Use a week pattern" onPress={() => menu('Week patterns', choices)} />
  );
}

/** Holidays outside `dates` are pointed out. */
export function HolidaysField({ dates }: { dates?: DateRange | null }): ReactElement {
  const { show, today } = useCollection();
  const { field } = useController({ name: 'holidays' });
  const { field: pending } = useController({ name: 'newHoliday' });
  const days: Day[] = field.value;
  const add = (text: string): void => {
    const typed = typedDate(text, show, today);
    if (typed.error !== undefined) return;
    field.onChange(withDay(days, typed.value));
    pending.onChange('');
  };
  return (
    <Stack gap="xs">
      <FormDate
        name="newHoliday"
        label="Add a holiday"
        caption="Holiday dates"
        onPick={add}
        onSubmitEditing={() => add(pending.value)}
        submitBehavior="submit"
      />
      {typedDate(pending.value, show, today).error === undefined && (
        <Button kind="quiet" icon="add" label="Add this holiday" onPress={() => add(pending.value)} />
      )}
      {days.map(day => (
        <Beside key={day}>
          <Fill>
            <Text>{show.date(day)}</Text>
            {dates && !contains(dates, day) && <Hint>Outside these dates, so ignored</Hint>}
          </Fill>
          <IconButton
            icon="close"
            label={`Remove ${show.date(day)}`}
            onPress={() => field.onChange(days.filter(other => other !== day))}
          />
        </Beside>
      ))}
    </Stack>
  );
}

export function WeekdayHoursFields({
  name,
  label,
  hint,
  only,
}: {
  name: string;
  label: string;
  hint: string;
  only?: number;
}): ReactElement {
  const typed: string[] = useWatch({ name });
  // A closed weekday stays in sight while it holds text, since that text is still checked.
  const weekdays = WEEKDAYS.filter(
    weekday => only === undefined || typed[weekday] || opensOn({ openWeekdays: only }, weekday),
  );
  return (
    <Labelled label={label} hint={hint}>
      <Columns least={64}>
        {weekdays.map(weekday => (
          <FormHours
            key={weekday}
            name={`${name}.${weekday}`}
            label={`${label}: ${WEEKDAY_NAMES[weekday]}`}
            caption={shortWeekday(weekday)}
            unit=""
          />
        ))}
      </Columns>
    </Labelled>
  );
}

export function OwnHoursFields(): ReactElement {
  const { field } = useController({ name: 'openWeekdays' });
  return (
    <WeekdayHoursFields
      name="hoursByWeekday"
      label="Hours by weekday"
      hint="Only for days that differ, such as a late Friday."
      only={field.value}
    />
  );
}
