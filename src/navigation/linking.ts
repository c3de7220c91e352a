import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { SHARED_SCREENS } from './screens';
import { type Tab, tabName, TABS } from './tabs';

const sharedPaths = Object.fromEntries(SHARED_SCREENS.map(([name, , path]) => [name, path]));

const stackPaths = ({ home }: Tab) => ({
  path: home.toLowerCase(),
  initialRouteName: home,
  screens: { [home]: '', ...sharedPaths },
});

/** A screen's address is its tab's and then its own: /app/search/vessels/v12. */
export const linking = {
  prefixes: [],
  config: {
    path: 'app',
    screens: Object.fromEntries(TABS.map(tab => [tabName(tab), stackPaths(tab)])),
  },
} as LinkingOptions<ParamListBase>;
