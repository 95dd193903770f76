import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useMemo } from 'react';
import { Platform } from 'react-native';
import { Backup } from '../screens/backup/Backup';
import { DisplayStep } from '../screens/entries/DisplayStep';
import { EntryEditor } from '../screens/entries/EntryEditor';
import { AddObjects } from '../screens/exhibitions/AddObjects';
import { ChooseMembers } from '../screens/exhibitions/ChooseMembers';
import { ExhibitionDetail } from '../screens/exhibitions/ExhibitionDetail';
import { ExhibitionEditor } from '../screens/exhibitions/ExhibitionEditor';
import { ExhibitionsTab } from '../screens/exhibitions/ExhibitionsTab';
import { ExhibitionStep } from '../screens/exhibitions/ExhibitionStep';
import { Rotation } from '../screens/exhibitions/Rotation';
import { History } from '../screens/history/History';
import { ImportTable } from '../screens/import/ImportTable';
import { EntryLoggers } from '../screens/logger/EntryLoggers';
import { ImportLogger } from '../screens/logger/ImportLogger';
import { ObjectDetail } from '../screens/objects/ObjectDetail';
import { ObjectEditor } from '../screens/objects/ObjectEditor';
import { ObjectsTab } from '../screens/objects/ObjectsTab';
import { Review } from '../screens/objects/Review';
import { PagePlan } from '../screens/parts/PagePlan';
import { TurnPage } from '../screens/parts/TurnPage';
import { WeekPatternEditor } from '../screens/patterns/WeekPatternEditor';
import { WeekPatterns } from '../screens/patterns/WeekPatterns';
import { NextPeriods } from '../screens/periods/NextPeriods';
import { PeriodEditor } from '../screens/periods/PeriodEditor';
import { AssignPolicy } from '../screens/policies/AssignPolicy';
import { MarkObjects } from '../screens/policies/MarkObjects';
import { Policies } from '../screens/policies/Policies';
import { PolicyEditor } from '../screens/policies/PolicyEditor';
import { Readings } from '../screens/readings/Readings';
import { Dosimeter } from '../screens/rooms/Dosimeter';
import { Remedy } from '../screens/rooms/Remedy';
import { ReadingRound } from '../screens/rounds/ReadingRound';
import type { RouteProps, Routes } from '../screens/routes';
import { ROUTES } from '../screens/routeTable';
import { SettingsTab } from '../screens/settings/SettingsTab';
import { WrongAddress } from '../screens/shared/Page';
import { useColours } from '../ui/theme';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Objects" component={ObjectsTab} />
      <Tab.Screen name="Exhibitions" component={ExhibitionsTab} />
      <Tab.Screen name="Settings" component={SettingsTab} />
    </Tab.Navigator>
  );
}

const SCREENS: { [Name in keyof Routes]: ComponentType<RouteProps<Name>> } = {
  Tabs,
  ObjectDetail,
  ObjectEditor,
  PeriodEditor,
  Review,
  NextPeriods,
  History,
  EntryEditor,
  DisplayStep,
  ExhibitionDetail,
  ExhibitionEditor,
  AddObjects,
  ExhibitionStep,
  ReadingRound,
  Rotation,
  PagePlan,
  TurnPage,
  Remedy,
  Dosimeter,
  Readings,
  ChooseMembers,
  Policies,
  PolicyEditor,
  AssignPolicy,
  MarkObjects,
  WeekPatterns,
  WeekPatternEditor,
  Backup,
  ImportLogger,
  EntryLoggers,
  ImportTable,
};

/** A screen gets only the parameters that its route declares, and only if they are sound. */
function Checked({ route: { name, params } }: { route: { name: keyof Routes; params?: object } }): ReactElement {
  const checked = useMemo(() => ROUTES[name].safeParse(params), [name, params]);
  const Shown = SCREENS[name] as ComponentType<RouteProps<keyof Routes>>;
  return checked.success ? <Shown route={{ params: checked.data }} /> : <WrongAddress />;
}

/** In a browser each screen has an address, so that Back, Forward and reload work. */
const LINKING: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      ...Object.fromEntries(Object.keys(SCREENS).map(name => [name, name.replace(/\B[A-Z]/g, '-$&').toLowerCase()])),
      Tabs: { path: '', screens: { Objects: '', Exhibitions: 'exhibitions', Settings: 'settings' } } as never,
    },
  },
};

export function Navigation(): ReactElement {
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: useColours().ground } };
  return (
    <NavigationContainer linking={LINKING} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.keys(SCREENS).map(name => (
          <Stack.Screen key={name} name={name} component={Checked as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
