import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { FocusedStoreProvider } from './FocusedStoreProvider';

const Stack = createStackNavigator();

// A list measures its rows as it mounts, so the transition must not scale the screen.
const SCREEN_ANIMATION = Platform.OS === 'ios' ? 'default' : 'fade_from_right';

// These read every record of the business, which is wasted work under another screen.
const PAUSED_ROUTE_NAMES = ['Home', 'Estimates', 'Clients'];

const renderPausedLayout = ({ children }) => (
  <FocusedStoreProvider>{children}</FocusedStoreProvider>
);

/** @param {{routes: Record<string, import('react').ComponentType>}} props the first route is the initial one */
export function ScreenStack({ routes }) {
  const animation = useReducedMotion() ? 'none' : SCREEN_ANIMATION;
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, animation }}
    >
      {Object.entries(routes).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          layout={
            PAUSED_ROUTE_NAMES.includes(name) ? renderPausedLayout : undefined
          }
        />
      ))}
    </Stack.Navigator>
  );
}
