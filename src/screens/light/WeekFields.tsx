import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { sortedDays } from '../../domain/records/datedLight';
import { opensOn, WEEKDAY_NAMES, WEEKDAYS } from '../../domain/records/light';
import { shortWeekday } from '../../formats/wording/show';
import { Button } from '../../ui/Button';
import { Chip, ChipGroup } from '../../ui/choices';
import { useDialogs } from '../../ui/dialogs';
import { Labelled } from '../../ui/fields';
import { Columns } from '../../ui/layout';
import { FormHours } from '../shared/formFields';
import { FormTexts } from '../shared/formValues';
import { useCollection } from '../shared/session';
import { type SeasonText, weekText } from './lightForm';

export function DisplayHoursField(): ReactElement {
  return (
    <FormHours
      name="displayHours"
      label="Display hours per open day"
      hint="With the lights on, which is often longer than opening hours."
    />
  );
}

/** `hint` shows while no day is chosen. `of` names a season, which tells its days from the usual ones for a screen reader. */
export function WeekdayChips({
  name,
  label,
  hint,
  of,
}: {
  name: string;
  label: string;
  hint?: string;
  of?: string;
}): ReactElement {
  const { field } = useController({ name });
  return (
    <Labelled label={label} hint={field.value ? undefined : hint}>
      <ChipGroup label={label}>
        {WEEKDAYS.map(weekday => (
          <Chip
            key={weekday}
            grow
            label={shortWeekday(weekday)}
            name={[of, WEEKDAY_NAMES[weekday]].filter(Boolean).join(': ')}
            selected={opensOn({ openWeekdays: field.value }, weekday)}
            onPress={() => field.onChange(field.value ^ (1 << weekday))}
          />
        ))}
      </ChipGroup>
    </Labelled>
  );
}

export function OpenDaysField(): ReactElement {
  const seasons: SeasonText[] = useWatch({ name: 'seasons' });
  const opens = seasons.some(({ dark, week }) => !dark && week.openWeekdays);
  const hint = opens ? 'Closed outside its seasons.' : 'Off display, such as in a lit store: it adds dose only.';
  return <WeekdayChips name="openWeekdays" label="Weekly open days" hint={hint} />;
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
