import type { ComponentType } from 'react';
import type { ScreenName } from '../hooks/useScreen';
import { AboutScreen } from '../screens/About/AboutScreen';
import { CallReportScreen } from '../screens/CallReport/CallReportScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { ListDetailScreen } from '../screens/ListDetail/ListDetailScreen';
import { NoteEditorScreen } from '../screens/NoteEditor/NoteEditorScreen';
import { PortScreen } from '../screens/Port/PortScreen';
import { ReachScreen } from '../screens/Reach/ReachScreen';
import { RegionEditorScreen } from '../screens/RegionEditor/RegionEditorScreen';
import { RegionsScreen } from '../screens/Regions/RegionsScreen';
import { RouteScreen } from '../screens/Route/RouteScreen';
import { RuleEditorScreen } from '../screens/RuleEditor/RuleEditorScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SheetImportScreen } from '../screens/SheetImport/SheetImportScreen';
import { SupportScreen } from '../screens/Support/SupportScreen';
import { TasksScreen } from '../screens/Tasks/TasksScreen';
import { TeamFeedScreen } from '../screens/TeamFeed/TeamFeedScreen';
import { TeamFieldsScreen } from '../screens/TeamFields/TeamFieldsScreen';
import { TeamSettingsScreen } from '../screens/TeamSettings/TeamSettingsScreen';
import { TeamsScreen } from '../screens/Teams/TeamsScreen';
import { VesselScreen } from '../screens/Vessel/VesselScreen';

/** The screens that open inside any tab. */
export const SHARED_SCREENS: [name: ScreenName, component: ComponentType, path: string][] = [
  ['Vessel', VesselScreen, 'vessels/:id'],
  ['History', HistoryScreen, 'vessels/:id/history'],
  ['CallReport', CallReportScreen, 'vessels/:id/visits/:visitAt'],
  ['Port', PortScreen, 'ports/:locode'],
  ['Reach', ReachScreen, 'ports/:locode/reach'],
  ['Route', RouteScreen, 'route'],
  ['ListDetail', ListDetailScreen, 'list/:id'],
  ['SheetImport', SheetImportScreen, 'import'],
  ['NoteEditor', NoteEditorScreen, 'note/:subjectType/:subjectId'],
  ['RuleEditor', RuleEditorScreen, 'rule'],
  ['Regions', RegionsScreen, 'regions'],
  ['RegionEditor', RegionEditorScreen, 'region'],
  ['TeamFeed', TeamFeedScreen, 'feed'],
  ['Tasks', TasksScreen, 'tasks'],
  ['Support', SupportScreen, 'support'],
  ['Settings', SettingsScreen, 'settings'],
  ['Teams', TeamsScreen, 'teams'],
  ['TeamSettings', TeamSettingsScreen, 'team'],
  ['TeamFields', TeamFieldsScreen, 'fields'],
  ['About', AboutScreen, 'about'],
];
