import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

const Stack = createStackNavigator();

// These filter every record of the business, which is wasted work under another screen.
const FROZEN_ROUTE_NAMES = ['Estimates', 'Clients'];

/** @param {{routes: Record<string, import('react').ComponentType>}} props the first route is the initial one */
export function ScreenStack({ routes }) {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, animation }}
    >
      {Object.entries(routes).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={{ freezeOnBlur: FROZEN_ROUTE_NAMES.includes(name) }}
        />
      ))}
    </Stack.Navigator>
  );
}
