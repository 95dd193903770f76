import { z } from 'zod';
import { tidyAccessionNo } from '../../domain/accession';
import { type Day, NO_END } from '../../domain/day';
import {
  type Dose,
  fromHundredths,
  type Hundredths,
  levelToLux,
  levelWithin,
  luxToLevel,
  toDose,
  toHundredths,
  toLuxHours,
} from '../../domain/quantities';
import type { MonthDay } from '../../domain/records/seasons';
import {
  meansNoEnd,
  numberForField,
  type Typed,
  typedClosure,
  typedDate,
  typedHours,
  typedMonthDay,
  typedNumber,
} from '../../formats/typed/typed';
import type { Show } from '../../formats/wording/show';

/** A light level keeps its exact lux until it is edited, so foot-candles are never converted back. */
export interface LevelText {
  readonly text: string;
  readonly lux?: Hundredths;
}

/** Reads one field's text. `orNull` lets it be left empty. */
interface Reader<T, In = string> {
  readonly required: z.ZodType<T, In>;
  readonly orNull: z.ZodType<T | null, In>;
}

function reader<T, In extends string | LevelText = string>(
  missing: string,
  read: (text: string, input: In) => Typed<T>,
): Reader<T, In> {
  const schema = (optional: boolean): z.ZodType<T | null, In> =>
    z.custom<In>().transform((input, context) => {
      const text = (typeof input === 'string' ? input : input.text).trim();
      const result: Typed<T | null> = text ? read(text, input) : optional ? { value: null } : { error: missing };
      if (result.error === undefined) return result.value;
      context.addIssue({ code: 'custom', message: result.error });
      return z.NEVER;
    });
  return { required: schema(false) as z.ZodType<T, In>, orNull: schema(true) };
}

function converted(typed: Typed<number>, convert: (value: number) => number): Typed<number> {
  return typed.error === undefined ? { value: convert(typed.value) } : typed;
}

/** Text as typed into values in the records' units. The domain's schemas then check their ranges. */
export class FormReaders {
  readonly text = z.string().transform(text => text.trim());
  readonly accessionNo = z.string().transform(tidyAccessionNo);
  readonly note = z.string().transform(text => text.trim() || null);
  readonly date: Reader<Day>;
  /** A date, or `NO_END` for words such as “ongoing”. */
  readonly lastDay: Reader<Day>;
  /** One day, or each day of a range. */
  readonly closure: Reader<Day[]>;
  readonly firstOfSeason: Reader<MonthDay>;
  readonly lastOfSeason: Reader<MonthDay>;
  readonly hours: Reader<Hundredths>;
  readonly level: Reader<Hundredths, LevelText>;
  readonly dose: Reader<Dose>;
  readonly exactDose: Reader<Dose>;
  readonly count: Reader<number>;

  constructor(show: Show, today: Day) {
    const { options } = show;
    this.date = reader('Enter a date', text => typedDate(text, show, today));
    this.lastDay = reader('Enter a date', text =>
      meansNoEnd(text) ? { value: NO_END } : typedDate(text, show, today),
    );
    this.closure = reader('Enter a date', text => typedClosure(text, show, today));
    this.firstOfSeason = reader('Enter a month or a day', text => typedMonthDay(text, show, 'start'));
    this.lastOfSeason = reader('Enter a month or a day', text => typedMonthDay(text, show, 'end'));
    this.hours = reader('Enter the hours', text => converted(typedHours(text, options), toHundredths));
    this.level = reader('Enter the light level', (text, { lux }: LevelText) =>
      lux === undefined
        ? converted(typedNumber(text, options), level => levelToLux(level, options.lightUnit))
        : { value: lux },
    );
    this.dose = reader('Enter the lux-hours', text => converted(typedNumber(text, options), toDose));
    this.exactDose = reader('Enter the lux-hours', text => converted(typedNumber(text, options, 4), toDose));
    this.count = reader('Enter a number', text => typedNumber(text, options, 0));
  }
}

type Blank = null | undefined;

/** Values as a field shows them for editing. */
export class FormTexts {
  private readonly show: Show;

  constructor(show: Show) {
    this.show = show;
  }

  readonly count = (value: number | Blank): string =>
    typeof value === 'number' ? numberForField(value, this.show.options) : '';
  readonly date = (day: Day | Blank): string =>
    day === NO_END ? 'Ongoing' : typeof day === 'number' ? this.show.date(day) : '';
  readonly monthDay = (monthDay: MonthDay): string => this.show.monthDay(monthDay);
  readonly hours = (hours: Hundredths | Blank): string => this.count(hours && fromHundredths(hours));
  readonly dose = (dose: Dose | Blank): string => this.count(dose && toLuxHours(dose));
  readonly level = (lux: Hundredths | Blank): LevelText =>
    typeof lux === 'number' ? { text: this.count(luxToLevel(lux, this.show.options.lightUnit)), lux } : { text: '' };
  readonly limit = (lux: Hundredths | Blank): LevelText =>
    typeof lux === 'number' ? { text: this.count(levelWithin(lux, this.show.options.lightUnit)), lux } : { text: '' };
}

/** Anything is typed in this field, or in these fields. */
export function holdsText(value: unknown): boolean {
  return typeof value === 'object' && value !== null
    ? Object.values(value).some(holdsText)
    : typeof value === 'string' && value !== '';
}

/** Puts what a form has read through one of the domain's schemas, and shows its complaints on the fields. */
export function alsoCheck<Out, In>(form: z.ZodType<Out, In>, rules: z.ZodType): z.ZodType<Out, In> {
  return form.transform((values, context) => {
    for (const { path, message } of rules.safeParse(values).error?.issues ?? []) {
      context.addIssue({ code: 'custom', message, path: path[0] === 'serviceHours' ? ['serviceHours'] : path });
    }
    return values;
  });
}
