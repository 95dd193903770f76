import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { addMonths, ALL_TIME, calendarDate, contains, type Day, weekdayOf } from '../domain/day';
import { WEEKDAY_NAMES, WEEKDAYS } from '../domain/records/light';
import { IconButton } from './Button';
import { Sheet } from './Sheet';
import { Tap } from './Tap';
import { Text } from './Text';
import { RADIUS, TOUCH, useColours } from './theme';

interface Props {
  readonly title: string;
  readonly day: Day;
  readonly today: Day;
  readonly onPick: (day: Day) => void;
  readonly onClose: () => void;
}

interface KeyPress {
  readonly nativeEvent: { readonly key: string; readonly shiftKey?: boolean };
  readonly preventDefault: () => void;
}

const MONTH_NAMES = 'January February March April May June July August September October November December'.split(' ');
/** Always six, so that the buttons above them stay under the thumb from month to month. */
const WEEKS = [0, 1, 2, 3, 4, 5];
const LARGEST_TEXT = 1.5;

const KEYS: Record<string, (day: Day, shift?: boolean) => Day> = {
  ArrowLeft: day => day - 1,
  ArrowRight: day => day + 1,
  ArrowUp: day => day - 7,
  ArrowDown: day => day + 7,
  Home: day => day - weekdayOf(day),
  End: day => day - weekdayOf(day) + 6,
  PageUp: (day, shift) => addMonths(day, shift ? -12 : -1),
  PageDown: (day, shift) => addMonths(day, shift ? 12 : 1),
};

/** A month of plain days, which no time zone can shift. A keyboard moves through it with Tab or with `KEYS`. */
export function Calendar({ title, day: chosen, today, onPick, onClose }: Props): ReactElement {
  const { accent } = useColours();
  const [cursor, setCursor] = useState({ day: chosen, focused: false });
  const cursorCell = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    if (cursor.focused) cursorCell.current?.focus();
  }, [cursor]);

  const { year, month, dayOfMonth } = calendarDate(cursor.day);
  const heading = `${MONTH_NAMES[month - 1]} ${year}`;
  const first = cursor.day - dayOfMonth + 1;
  const shown = { start: first, end: addMonths(first, 1) - 1 };
  const move = (day: Day, focused: boolean): void => {
    if (contains(ALL_TIME, day)) setCursor({ day, focused });
  };
  const step = (months: number) => (): void => move(addMonths(cursor.day, months), false);
  const onKeyDown = (event: KeyPress): void => {
    const next = KEYS[event.nativeEvent.key]?.(cursor.day, event.nativeEvent.shiftKey);
    if (next === undefined) return;
    event.preventDefault();
    move(next, true);
  };

  const cell = (day: Day): ReactElement => {
    if (!contains(shown, day)) return <View key={day} style={styles.cell} />;
    const number = day - first + 1;
    const notes = `${day === today ? ', today' : ''}${day === chosen ? ', chosen' : ''}`;
    return (
      <Tap
        key={day}
        aria-label={`${WEEKDAY_NAMES[weekdayOf(day)]} ${number} ${heading}${notes}`}
        {...(day === cursor.day && { ref: cursorCell })}
        onFocus={() => move(day, false)}
        onPress={() => onPick(day)}
        style={[styles.cell, day === today && { borderColor: accent }, day === chosen && { backgroundColor: accent }]}
      >
        <Text colour={day === chosen ? 'onAccent' : 'ink'} maxFontSizeMultiplier={LARGEST_TEXT}>
          {number}
        </Text>
      </Tap>
    );
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.month}>
        <View style={styles.line}>
          <IconButton label="Previous year" icon="farPrevious" onPress={step(-12)} />
          <IconButton label="Previous month" icon="previous" onPress={step(-1)} />
          <Text kind="strong" aria-live="polite" maxFontSizeMultiplier={LARGEST_TEXT} style={styles.centred}>
            {heading}
          </Text>
          <IconButton label="Next month" icon="next" onPress={step(1)} />
          <IconButton label="Next year" icon="farNext" onPress={step(12)} />
        </View>
        <View aria-hidden style={styles.line}>
          {WEEKDAY_NAMES.map(name => (
            <Text key={name} kind="label" colour="muted" maxFontSizeMultiplier={LARGEST_TEXT} style={styles.centred}>
              {name.slice(0, 3)}
            </Text>
          ))}
        </View>
        <View onKeyDown={onKeyDown}>
          {WEEKS.map(week => (
            <View key={week} style={styles.line}>
              {WEEKDAYS.map(weekday => cell(first - weekdayOf(first) + week * 7 + weekday))}
            </View>
          ))}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need some of the sheet's margins on a phone 320 points wide.
  month: { marginHorizontal: -10 },
  line: { flexDirection: 'row', alignItems: 'center' },
  centred: { flex: 1, textAlign: 'center' },
  cell: {
    flex: 1,
    minHeight: TOUCH,
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
