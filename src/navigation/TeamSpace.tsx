import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  type DocumentTitleOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AlertDelivery } from '../components/alerts/AlertDelivery';
import { BannerHost } from '../components/BannerHost';
import { FieldWork } from '../components/notes/FieldWork';
import { type Workspace, WorkspaceContext } from '../hooks/useSession';
import { usePlatform } from '../services/platform';
import { type Palette, usePalette, useWide } from '../styles';
import { linking } from './linking';
import { TabBar } from './TabBar';
import { tabName, TABS } from './tabs';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator();
const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const documentTitle: DocumentTitleOptions = {
  formatter: (options, route) => `${options?.title ?? route?.name} · Roadstead`,
};

function navigationTheme({ dark, page }: Palette) {
  const base = dark ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: page } };
}

/** Everything that a signed-in member sees. */
export default function TeamSpace({ user, team }: Pick<Workspace, 'user' | 'team'>) {
  const palette = usePalette();
  const theme = useMemo(() => navigationTheme(palette), [palette]);
  const workspace = useMemo(() => ({ user, team, isAdmin: team.role === 'admin' }), [user, team]);
  const tabBarPosition = useWide() ? 'left' : 'bottom';
  const { keepAppOffline } = usePlatform();
  useEffect(() => keepAppOffline?.(), [keepAppOffline]);

  return (
    <GestureHandlerRootView>
      <WorkspaceContext value={workspace}>
        <NavigationContainer linking={linking} theme={theme} documentTitle={documentTitle}>
          <Tabs.Navigator
            tabBar={renderTabBar}
            backBehavior="fullHistory"
            screenOptions={{ headerShown: false, tabBarPosition }}
          >
            {TABS.map(tab => (
              <Tabs.Screen key={tab.home} name={tabName(tab)}>
                {() => <TabStack tab={tab} />}
              </Tabs.Screen>
            ))}
          </Tabs.Navigator>
          <FieldWork />
          <AlertDelivery />
          <BannerHost />
        </NavigationContainer>
      </WorkspaceContext>
    </GestureHandlerRootView>
  );
}
