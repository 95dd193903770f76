import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { Reading } from '../../domain/actions/running';
import type { Day } from '../../domain/day';
import { roundDay } from '../../domain/planning/round';
import type { Hundredths } from '../../domain/quantities';
import type { Exhibition } from '../../domain/records/records';
import { VALID } from '../../domain/records/values';
import { warnBeforeClosing } from '../../platform/host';
import { roundDraft, RoundWriter } from '../../state/roundDrafts';
import { READING_TEXT, readingSchema } from '../entries/readingForm';
import { type AppForm, useAppForm } from '../shared/Form';
import type { LevelText } from '../shared/formValues';
import { useCollection } from '../shared/session';

/** What is typed for one case or object. It has its level, or else an error. */
export interface TypedFigure extends LevelText {
  /** The case's name or the object's number. */
  readonly name: string;
  readonly error?: string;
}

export type TypedFigures = ReadonlyMap<string, TypedFigure>;

type RoundText = typeof READING_TEXT & { day: string; spotCheck: boolean };

export interface RoundForm {
  readonly form: AppForm<RoundText, Omit<Reading, 'lux'>>;
  /** The date that is typed, or the usual one while that cannot be read. */
  readonly day: Day;
  readonly spotCheck: boolean;
  readonly figures: TypedFigures;
  readonly type: (key: string, name: string, text: string) => void;
  readonly resumed: boolean;
  /** False while what is typed cannot be written to the device. */
  readonly isKept: boolean;
  /** Forgets what the device holds of this round. */
  readonly forget: () => Promise<void>;
}

/** A round's input, written to the device as it is typed. Figures are outside the form, since few rows are drawn. */
export function useRoundForm(exhibition: Exhibition): RoundForm {
  const collection = useCollection();
  const [draft] = useState(() => roundDraft(collection, exhibition.id));
  const [usualDay] = useState(roundDay(exhibition, collection.today));
  const form = useAppForm<RoundText, Omit<Reading, 'lux'>>(
    read => z.intersection(readingSchema(read), z.object({ day: read.date.required, spotCheck: z.boolean() })),
    text => {
      if (!draft) return { ...READING_TEXT, spotCheck: false, day: text.date(usualDay) };
      const { day, readBy, meter, applyBack, spotCheck } = draft;
      return { readBy, meter, applyBack, spotCheck, day: typeof day === 'string' ? day : text.date(day) };
    },
  );
  const read = (name: string, level: Hundredths | string): TypedFigure => {
    if (typeof level === 'number') return { name, ...form.texts.level(level) };
    const { data, error } = form.readers.level.required.pipe(VALID.lux).safeParse({ text: level });
    return { name, text: level, lux: data, error: error?.issues[0]?.message };
  };
  const [figures, setFigures] = useState<TypedFigures>(
    () => new Map(draft?.figures.map(([key, name, level]) => [key, read(name, level)])),
  );
  const [dayText, readBy, meter, applyBack, spotCheck] = useWatch({
    control: form.control,
    name: ['day', 'readBy', 'meter', 'applyBack', 'spotCheck'],
  });
  const day = form.readers.date.required.safeParse(dayText).data;

  const [isKept, setKept] = useState(true);
  const [writer] = useState(() => new RoundWriter(collection, exhibition.id, setKept));
  useEffect(() => {
    const typed = [...figures].map(([key, { name, lux, text }]) => [key, name, lux ?? text] as const);
    void writer.keep(
      typed.length ? { day: day ?? dayText, readBy, meter, applyBack, spotCheck, figures: typed } : null,
    );
  }, [writer, figures, day, dayText, readBy, meter, applyBack, spotCheck]);

  useEffect(() => (isKept ? undefined : warnBeforeClosing()), [isKept]);

  const type: RoundForm['type'] = (key, name, text) =>
    setFigures(old => {
      const next = new Map(old);
      if (text.trim()) next.set(key, read(name, text));
      else next.delete(key);
      return next;
    });
  const forget = (): Promise<void> => writer.keep(null);
  return { form, day: day ?? usualDay, spotCheck, figures, type, resumed: draft !== null, isKept, forget };
}
