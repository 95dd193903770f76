import type { DateRange } from '../domain/day';
import type { Id } from '../domain/records';

/** The screens that one feature opens in another. A feature adds its own by augmenting this interface. */
export interface Routes {
  Tabs: { screen: 'Objects' | 'Exhibitions' | 'Settings' } | undefined;
  ObjectDetail: { objectId: Id; periodId?: Id; page?: 'periods' | 'entries' | 'forecast' };
  ObjectEditor: { objectId?: Id };
  PeriodEditor: { objectId: Id; periodId?: Id };
  /** Edits an entry, repeats one as a new plan, or starts a new one. `whatFits` opens with the answers shown. */
  EntryEditor: { objectId: Id; periodId?: Id; entryId?: Id; repeatId?: Id; dates?: DateRange; whatFits?: boolean };
  ExhibitionDetail: { exhibitionId: Id };
  Policies: undefined;
  PolicyEditor: { policyId?: Id };
  WeekPatterns: undefined;
  /** Back up, restore and safety copies. */
  Backup: undefined;
  ImportTable: undefined;
  /** Imports a logger file for these entries. */
  ImportLogger: { entryIds: Id[] };
  /** An entry's logger imports: what they measured, low days to confirm, removal. */
  EntryLoggers: { objectId: Id; entryId: Id };
}
