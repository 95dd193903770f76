import type { DateRange, Day } from '../day';
import type { Exhibition } from '../exhibition/exhibition';
import type { Light, Week } from './light';
import type { Dose, Hundredths, LightUnit } from '../quantities';
import type { LoggerImport } from '../readings/loggerImport';

export type Id = string;

/** An ISO 8601 date and time in UTC. */
export type Timestamp = string;

export interface MuseumObject {
  readonly id: Id;
  readonly accessionNo: string;
  readonly title: string;
  readonly location: string | null;
  readonly notes: string | null;
  readonly policyId: Id | null;
  /** Part of the sample collection, which is removed in one step. */
  readonly isSample: boolean;
  readonly createdAt: Timestamp;
  readonly updatedAt: Timestamp;
}

export interface Period extends DateRange {
  readonly id: Id;
  readonly objectId: Id;
  readonly label: string;
  readonly allowance: Dose;
  readonly prior: Dose;
  /** The prior exposure repeats earlier periods kept here, so limits and the lifetime total leave it out. */
  readonly priorCarriedOver: boolean;
  /** The day on which the prior exposure was typed in: it cannot have happened later. */
  readonly priorEnteredOn: Day;
  readonly approvedBy: string | null;
  readonly createdAt: Timestamp;
}

export type EntryStatus = 'planned' | 'logged';

export interface DayDose {
  readonly day: Day;
  readonly dose: Dose;
}

/** A display, or time off display, as a user describes it. It may reach over several periods. */
export interface Display extends DateRange, Light {
  readonly status: EntryStatus;
  /** A total typed in from a dosimeter or a borrower's report. It replaces estimates and logger days. */
  readonly measuredTotal: Dose | null;
  readonly loggerImportIds: readonly Id[];
  /** Open days that a logger measured at under a quarter of their estimate, and that a user has confirmed. */
  readonly confirmedLowDays: readonly Day[];
  /** Logger days that came in a ledger file, without their readings. They count as they stand. */
  readonly importedLoggerDays: readonly DayDose[];
  /** When, by whom and with which meter the display lux was read. */
  readonly readOn: Day | null;
  readonly readBy: string | null;
  readonly meter: string | null;
  readonly note: string | null;
  readonly exhibitionId: Id | null;
  /** The place on the wall that the objects of a rotation share. */
  readonly spot: string | null;
}

/** The part of a display that lies in one period. */
export interface Entry extends Display {
  readonly id: Id;
  readonly objectId: Id;
  readonly periodId: Id;
  /** Order of creation within the object. Both parts of a split keep the original's. */
  readonly sequence: number;
  readonly loggedAt: Timestamp | null;
  readonly updatedAt: Timestamp;
}

export interface Policy {
  readonly id: Id;
  readonly name: string;
  readonly approvedBy: string | null;
  /** The allowance and length to offer for new periods. */
  readonly periodAllowance: Dose | null;
  readonly periodMonths: number | null;
  readonly maxLux: Hundredths | null;
  /** The window of both rolling limits. */
  readonly rollingYears: number | null;
  readonly rollingDose: Dose | null;
  readonly rollingDays: number | null;
  readonly restDays: number | null;
  readonly lifetimeDose: Dose | null;
}

export const NO_LIMITS = {
  approvedBy: null,
  periodAllowance: null,
  periodMonths: null,
  maxLux: null,
  rollingYears: null,
  rollingDose: null,
  rollingDays: null,
  restDays: null,
  lifetimeDose: null,
};

/** Copied into an entry when picked, so editing it changes no entry. */
export interface WeekPattern extends Week {
  readonly id: Id;
  readonly name: string;
}

export const DATE_FORMATS = [
  'D MMM YYYY',
  'MMM D, YYYY',
  'DD/MM/YYYY',
  'MM/DD/YYYY',
  'DD.MM.YYYY',
  'YYYY-MM-DD',
] as const;
export type DateFormat = (typeof DATE_FORMATS)[number];
export type PaperSize = 'A4' | 'Letter';

export interface Settings {
  readonly id: 'settings';
  readonly dateFormat: DateFormat;
  readonly lightUnit: LightUnit;
  readonly paperSize: PaperSize;
}

export interface RecordTypes {
  settings: Settings;
  policies: Policy;
  weekPatterns: WeekPattern;
  exhibitions: Exhibition;
  loggerImports: LoggerImport;
  objects: MuseumObject;
  periods: Period;
  entries: Entry;
}

export type TableName = keyof RecordTypes;

/** All that one object's figures depend on. */
export interface Ledger {
  readonly object: MuseumObject;
  readonly policy: Policy | null;
  /** In date order. */
  readonly periods: readonly Period[];
  /** In order of creation: by sequence, then by start. */
  readonly entries: readonly Entry[];
  /** At least those that the entries link to. */
  readonly loggerImports: readonly LoggerImport[];
}
