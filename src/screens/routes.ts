import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { DisplayStepName } from '../domain/actions/displaySteps';
import type { ExhibitionStepName } from '../domain/actions/exhibitionSteps';
import type { Id } from '../domain/records/values';

export const OUTSIDE = 'none';

/** Every screen of the stack. Parameters are text, since in a browser they are part of the address. */
export type Routes = {
  Tabs: undefined;
  /** A `periodId` of `OUTSIDE` shows the days that no period covers. */
  ObjectDetail: { objectId: Id; periodId?: Id; page?: 'periods' | 'entries' | 'forecast' };
  ObjectEditor: { objectId?: Id } | undefined;
  /** A new period is offered for `day`, or else after the last. */
  PeriodEditor: { objectId: Id; periodId?: Id; day?: string };
  Review: undefined;
  NextPeriods: undefined;
  History: { id: Id };
  /** Edits an entry, repeats a display as a new plan, or starts a new one. */
  EntryEditor: { objectId: Id; periodId?: Id; entryId?: Id; repeatId?: Id; ask?: 'whatFits' };
  DisplayStep: { objectId: Id; displayId: Id; step: Exclude<DisplayStepName, 'log' | 'takeDownToday'> };
  ExhibitionDetail: { exhibitionId: Id };
  ExhibitionEditor: { exhibitionId?: Id } | undefined;
  AddObjects: { exhibitionId: Id };
  ExhibitionStep: {
    exhibitionId: Id;
    step: ExhibitionStepName;
  };
  ReadingRound: { exhibitionId: Id };
  Rotation: { exhibitionId: Id };
  ChooseMembers: { exhibitionId: Id; purpose: 'report' | 'remove' };
  Policies: undefined;
  PolicyEditor: { policyId?: Id } | undefined;
  AssignPolicy: { policyId: Id };
  WeekPatterns: undefined;
  WeekPatternEditor: { patternId?: Id } | undefined;
  Backup: undefined;
  ImportTable: undefined;
  ImportLogger: { objectId: Id; displayId: Id } | { exhibitionId: Id };
  EntryLoggers: { objectId: Id; entryId: Id };
};

export interface RouteProps<Name extends keyof Routes> {
  readonly route: { readonly params: Routes[Name] };
}

export type Navigator = NavigationProp<Routes> & {
  readonly replace: <Name extends keyof Routes>(name: Name, params: Routes[Name]) => void;
  readonly popTo: <Name extends keyof Routes>(name: Name, params?: Routes[Name], options?: { merge: boolean }) => void;
};

export function useNavigator(): Navigator {
  return useNavigation() as unknown as Navigator;
}
