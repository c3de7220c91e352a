import { createStackNavigator } from '@react-navigation/stack';
import { MapBeside } from './MapBeside';
import { SHARED_SCREENS } from './screens';
import type { Tab } from './tabs';

const Stack = createStackNavigator();
const screenOptions = { headerShown: false, cardStyle: { flex: 1 } };

/** A tab's own screen, then every screen that can be opened from it. */
export function TabStack({ tab }: { tab: Tab }) {
  return (
    <Stack.Navigator
      screenOptions={screenOptions}
      layout={({ state: { routes }, descriptors, children }) => (
        <MapBeside routes={routes} homeNavigation={descriptors[routes[0].key].navigation}>
          {children}
        </MapBeside>
      )}
    >
      <Stack.Screen name={tab.home} component={tab.component} />
      {SHARED_SCREENS.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
