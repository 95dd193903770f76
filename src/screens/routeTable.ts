import { z } from 'zod';
import type { DisplayStepName } from '../domain/actions/displaySteps';
import type { ExhibitionStepName } from '../domain/actions/exhibitionSteps';

const id = z.string();
const maybe = id.optional();
const none = z.object({}).optional();
const ofExhibition = z.object({ exhibitionId: id });
const ofDisplay = z.object({ objectId: id, displayId: id });

const DISPLAY_STEPS = ['reading', 'takeDown', 'end', 'extend', 'stillUp'] satisfies DisplayStepName[];
const EXHIBITION_STEPS = [
  'log',
  'extend',
  'postpone',
  'closeEarly',
  'closure',
  'event',
  'renew',
  'delete',
] satisfies ExhibitionStepName[];

/**
 * Every screen of the stack, with its parameters. In a browser they are part of the address, so they are text,
 * and a screen opens only once they have passed this check.
 */
export const ROUTES = {
  Tabs: none,
  /** A `periodId` of `OUTSIDE` shows the days that no period covers. */
  ObjectDetail: z.object({
    objectId: id,
    periodId: maybe,
    page: z.enum(['periods', 'entries', 'forecast']).optional(),
  }),
  ObjectEditor: z.object({ objectId: maybe }).optional(),
  /** A new period is offered for `day`, or else after the last. */
  PeriodEditor: z.object({ objectId: id, periodId: maybe, day: z.string().optional() }),
  Review: none,
  NextPeriods: none,
  History: z.object({ id }),
  /** Edits an entry, repeats a display as a new plan, or starts a new one. */
  EntryEditor: z.object({
    objectId: id,
    periodId: maybe,
    entryId: maybe,
    repeatId: maybe,
    ask: z.literal('whatFits').optional(),
  }),
  DisplayStep: ofDisplay.extend({ step: z.enum(DISPLAY_STEPS) }),
  ExhibitionDetail: ofExhibition,
  ExhibitionEditor: z.object({ exhibitionId: maybe, kind: z.literal('room').optional() }).optional(),
  AddObjects: ofExhibition,
  ExhibitionStep: ofExhibition.extend({ step: z.enum(EXHIBITION_STEPS) }),
  ReadingRound: ofExhibition,
  Rotation: ofExhibition,
  PagePlan: ofDisplay,
  TurnPage: ofDisplay,
  Remedy: ofExhibition.extend({ objectId: maybe, how: z.enum(['end', 'dim', 'swap']).optional() }),
  Dosimeter: ofExhibition,
  Readings: ofDisplay,
  ChooseMembers: ofExhibition.extend({ purpose: z.enum(['report', 'remove']) }),
  Policies: none,
  PolicyEditor: z.object({ policyId: maybe }).optional(),
  AssignPolicy: z.object({ policyId: id }),
  MarkObjects: none,
  WeekPatterns: none,
  WeekPatternEditor: z.object({ patternId: maybe }).optional(),
  Backup: none,
  ImportTable: none,
  ImportLogger: z.union([ofDisplay, ofExhibition]),
  EntryLoggers: z.object({ objectId: id, entryId: id }),
};
