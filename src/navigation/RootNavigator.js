import { useSelector } from 'react-redux';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { useReminderSchedule } from '../screens/followUps/useReminderSchedule';
import { FirstSyncScreen } from '../screens/syncStatus/FirstSyncScreen';
import { selectSessionStatus } from '../store/session';
import { MainNavigator } from './MainNavigator';
import { setupRoutes, signInRoutes } from './routes/accountRoutes';
import { ScreenStack } from './ScreenStack';
import { ThemedContainer } from './ThemedContainer';

const ROUTES_BY_STATUS = {
  signedOut: signInRoutes,
  needsBusiness: setupRoutes,
  firstSync: { FirstSync: FirstSyncScreen },
};

/** Shows the navigator of the session's status, so that no screen outlives its data. */
export function RootNavigator({ initialRoutes }) {
  const status = useSelector(selectSessionStatus);
  useReminderSchedule();

  if (status === 'restoring') {
    return <LaunchScreen />;
  }
  if (status === 'ready') {
    return <MainNavigator initialRoutes={initialRoutes} />;
  }
  return (
    <ThemedContainer key={status}>
      <ScreenStack routes={ROUTES_BY_STATUS[status]} />
    </ThemedContainer>
  );
}
