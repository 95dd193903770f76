import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { Id } from '../domain/records/values';

/** Every screen of the stack. Parameters are text, since in a browser they are part of the address. */
export type Routes = {
  Tabs: undefined;
  ObjectDetail: { objectId: Id; periodId?: Id; page?: 'periods' | 'entries' | 'forecast' };
  ObjectEditor: { objectId?: Id } | undefined;
  PeriodEditor: { objectId: Id; periodId?: Id };
  NextPeriods: undefined;
  History: { id: Id };
  /** Edits an entry, repeats one as a new plan, or starts a new one. */
  EntryEditor: { objectId: Id; periodId?: Id; entryId?: Id; repeatId?: Id; ask?: 'whatFits' };
  DisplayStep: { objectId: Id; entryId: Id; step: 'reading' | 'extend' | 'takeDown' };
  ExhibitionDetail: { exhibitionId: Id };
  ExhibitionEditor: { exhibitionId?: Id } | undefined;
  AddObjects: { exhibitionId: Id };
  ExhibitionStep: {
    exhibitionId: Id;
    step: 'extend' | 'closeEarly' | 'closure' | 'event' | 'log' | 'renew' | 'delete';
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
  ImportLogger: { objectId: Id; entryId: Id } | { exhibitionId: Id };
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
