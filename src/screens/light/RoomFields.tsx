import type { ReactElement, ReactNode } from 'react';
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { contains, type DateRange } from '../../domain/day';
import { typedDate } from '../../formats/typed/typed';
import { Button } from '../../ui/Button';
import { Columns, Disclosure, Section, Stack } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { FormDate, FormHours, FormLevel } from '../shared/formFields';
import { holdsText } from '../shared/formValues';
import { useCollection } from '../shared/session';
import { HolidaysField } from './HolidaysField';
import { MORE_LIGHT_FIELDS, type RoomText, type SeasonText } from './lightForm';
import { SeasonFields } from './SeasonFields';
import { OpenDaysField, OwnHoursFields, PatternButton, WeekdayHoursFields } from './WeekFields';

function ExtraLightFields({ dates }: { dates: DateRange | null }): ReactElement {
  const { show, today } = useCollection();
  const { fields, append, remove } = useFieldArray({ name: 'extraLight' });
  const typed: RoomText['extraLight'] = useWatch({ name: 'extraLight' });
  const isOutside = (index: number): boolean => {
    const day = typedDate(typed[index]?.day ?? '', show, today);
    return day.error === undefined && dates !== null && !contains(dates, day.value);
  };
  return (
    <Section title="Extra light" gap="m">
      <Hint>An evening event or photography, added on top of its day.</Hint>
      {fields.map(({ id }, index) => (
        <Stack key={id} gap="s">
          <FormDate
            name={`extraLight.${index}.day`}
            label="Extra light date"
            hint={isOutside(index) ? 'Outside these dates, so ignored' : undefined}
          />
          <Columns>
            <FormLevel name={`extraLight.${index}.lux`} label="Extra lux" />
            <FormHours name={`extraLight.${index}.hours`} label="Extra hours" />
          </Columns>
          <Button kind="quiet" icon="close" label="Remove extra light" onPress={() => remove(index)} />
        </Stack>
      ))}
      <Button
        kind="quiet"
        icon="add"
        label="Add extra light"
        onPress={() => append({ day: '', lux: { text: '' }, hours: '' })}
      />
    </Section>
  );
}

interface Props {
  readonly dates: DateRange | null;
  /** An entry's further fields for "More light", and their names. Its seasons go there too, where a room's are in sight. */
  readonly more?: ReactNode;
  readonly moreNames?: readonly string[];
}

/** The room's week and background, and behind "More light" all that most displays do without. */
export function RoomFields({ dates, more, moreNames = [] }: Props): ReactElement {
  const { getValues } = useFormContext();
  const { errors } = useFormState();
  // A week pattern can fill these while they are out of sight.
  const ownHours = (useWatch({ name: 'hoursByWeekday' }) as string[]).join('');
  const seasons = (useWatch({ name: 'seasons' }) as SeasonText[]).map(({ from, to }) => from + to).join('');
  const names = [...Object.keys(MORE_LIGHT_FIELDS).filter(name => more || name !== 'seasons'), ...moreNames];
  return (
    <>
      <OpenDaysField />
      <PatternButton />
      {!more && <SeasonFields />}
      <HolidaysField dates={dates} />
      <FormLevel
        name="backgroundLux"
        label="Background lux"
        hint="Overnight and on closed days. Enter 0 only if it is fully dark."
      />
      <Disclosure
        label="More light"
        initiallyOpen={holdsText(getValues(names))}
        open={names.some(name => name in errors)}
        content={more ? ownHours + seasons : ownHours}
      >
        <OwnHoursFields />
        {more ? <SeasonFields /> : null}
        <Section title="Service light" gap="m">
          <Hint>Cleaning, security and staff, open or closed, but not on holidays.</Hint>
          <Columns>
            <FormLevel name="serviceLux" label="Service lux" />
            <FormHours name="serviceHours" label="Service hours a day" />
          </Columns>
          <Disclosure
            label="Differs by weekday"
            initiallyOpen={holdsText(getValues('serviceByWeekday'))}
            open={'serviceByWeekday' in errors}
          >
            <WeekdayHoursFields
              name="serviceByWeekday"
              label="Service hours"
              hint="A day left empty has the hours above."
            />
          </Disclosure>
        </Section>
        <Section title="Daylight on closed days">
          <Columns>
            <FormLevel name="daylightLux" label="Daylight lux" />
            <FormHours name="daylightHours" label="Daylight hours" />
          </Columns>
        </Section>
        <ExtraLightFields dates={dates} />
        {more}
      </Disclosure>
    </>
  );
}
