import type { ComponentType } from 'react';
import type { IconName } from '../components/common';
import type { ScreenName } from '../hooks/useScreen';
import { AlertsScreen } from '../screens/Alerts/AlertsScreen';
import { ListsScreen } from '../screens/Lists/ListsScreen';
import { MoreScreen } from '../screens/More/MoreScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { MapHome } from './MapBeside';

export interface Tab {
  /** The first screen of the tab's stack. */
  home: ScreenName;
  component: ComponentType;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: Tab[] = [
  { home: 'Map', component: MapHome, icon: 'map-outline', activeIcon: 'map' },
  { home: 'Search', component: SearchScreen, icon: 'magnify', activeIcon: 'magnify' },
  { home: 'Lists', component: ListsScreen, icon: 'view-list-outline', activeIcon: 'view-list' },
  { home: 'Alerts', component: AlertsScreen, icon: 'bell-outline', activeIcon: 'bell' },
  { home: 'More', component: MoreScreen, icon: 'dots-horizontal', activeIcon: 'dots-horizontal' },
];

export const tabName = ({ home }: Tab) => `${home}Tab`;
