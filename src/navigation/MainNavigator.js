import { createDrawerNavigator } from '@react-navigation/drawer';
import {
  DrawerActions,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useResumeGenerations } from '../screens/generating/useResumeGenerations';
import { useDevice } from '../store/deviceContext';
import { selectIsNewBusiness } from '../store/session';
import { DrawerMenu } from './DrawerMenu';
import { settingsRoutes } from './routes/accountRoutes';
import { captureRoutes } from './routes/captureRoutes';
import { directoryRoutes } from './routes/directoryRoutes';
import { editorRoutes } from './routes/editorRoutes';
import { paymentRoutes } from './routes/paymentRoutes';
import { ScreenStack } from './ScreenStack';
import { ThemedContainer } from './ThemedContainer';

const Drawer = createDrawerNavigator();

const MAIN_ROUTES = {
  ...directoryRoutes,
  ...captureRoutes,
  ...editorRoutes,
  ...paymentRoutes,
  ...settingsRoutes,
};
const PAYOUT_SETUP_ROUTE = { name: 'Payouts', params: { isSetupStep: true } };

// An edge swipe means Back on iOS and on Android, so only the menu button opens the drawer.
const DRAWER_OPTIONS = {
  headerShown: false,
  drawerType: 'front',
  swipeEdgeWidth: 0,
  overlayAccessibilityLabel: 'Close menu',
  drawerStyle: { width: 288, overflow: 'hidden' },
};

const renderDrawerMenu = props => <DrawerMenu {...props} />;

function MainStack() {
  return <ScreenStack routes={MAIN_ROUTES} />;
}

function openEstimateDetail(navigation, estimateId) {
  const { name, params } = navigation.getCurrentRoute();
  navigation.dispatch(DrawerActions.closeDrawer());
  if (name !== 'EstimateDetail' || params.estimateId !== estimateId) {
    navigation.dispatch(StackActions.push('EstimateDetail', { estimateId }));
  }
}

/** The signed-in app: a drawer around one stack, with Home at its root. */
export function MainNavigator({ initialRoutes = [] }) {
  const { notifications } = useDevice();
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const isNewBusiness = useSelector(selectIsNewBusiness);
  useResumeGenerations();
  const routes = [
    { name: 'Home' },
    ...(isNewBusiness ? [PAYOUT_SETUP_ROUTE] : initialRoutes),
  ];

  // The adapter holds a tap that launched the app until there is a subscriber.
  useEffect(() => {
    if (isReady) {
      return notifications.subscribeToTaps(({ estimateId }) =>
        openEstimateDetail(navigation, estimateId),
      );
    }
  }, [isReady, navigation, notifications]);

  return (
    <ThemedContainer
      ref={navigation}
      initialState={{ routes: [{ name: 'Main', state: { routes } }] }}
      onReady={() => setIsReady(true)}
    >
      <Drawer.Navigator
        drawerContent={renderDrawerMenu}
        screenOptions={DRAWER_OPTIONS}
      >
        <Drawer.Screen name="Main" component={MainStack} />
      </Drawer.Navigator>
    </ThemedContainer>
  );
}
