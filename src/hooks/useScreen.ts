import { type RouteProp, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { Subject } from '../../domain/subjects';

/** Further state that a screen keeps in its address, so that a reload or a link restores it. */
type Query = { [name: string]: string | undefined };

/** Every screen, with the parameters that it needs. All are strings, since they live in URLs. */
export type ScreenParams = {
  Map: Query | undefined;
  Search: Query | undefined;
  Lists: undefined;
  Alerts: Query | undefined;
  More: undefined;
  Vessel: Query & { id: string };
  History: Query & { id: string };
  CallReport: { id: string; visitAt: string };
  Port: Query & { locode: string };
  Reach: Query & { locode: string };
  Route: (Query & { vesselId?: string; destLocode?: string }) | undefined;
  ListDetail: Query & { id: string };
  SheetImport: (Query & { listId?: string }) | undefined;
  NoteEditor: Query & Subject;
  RuleEditor: (Query & { ruleId?: string; vesselId?: string; listId?: string }) | undefined;
  Regions: undefined;
  RegionEditor: Query | undefined;
  TeamFeed: undefined;
  Tasks: Query | undefined;
  Support: undefined;
  Settings: undefined;
  Teams: undefined;
  TeamSettings: undefined;
  TeamFields: undefined;
  About: undefined;
};
export type ScreenName = keyof ScreenParams;

/** Opens screens in the current tab's stack. */
export const useScreenNavigation = <Name extends ScreenName = ScreenName>() =>
  useNavigation<StackNavigationProp<ScreenParams, Name>>();

export const useScreenParams = <Name extends ScreenName>() =>
  useRoute<RouteProp<ScreenParams, Name>>().params as ScreenParams[Name];

/** Query options that refresh live data, but only while its screen is in view. */
export const useRefreshEvery = (intervalMs: number) => ({
  pollingInterval: useIsFocused() ? intervalMs : 0,
});
