import { SignInScreen } from '../../screens/auth/SignInScreen';
import { VerifyCodeScreen } from '../../screens/auth/VerifyCodeScreen';
import { BusinessProfileScreen } from '../../screens/settings/BusinessProfileScreen';
import { PayoutOnboardingScreen } from '../../screens/settings/PayoutOnboardingScreen';
import { PayoutsScreen } from '../../screens/settings/PayoutsScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { BusinessSetupScreen } from '../../screens/setup/BusinessSetupScreen';
import { JoinBusinessScreen } from '../../screens/setup/JoinBusinessScreen';
import { TeamScreen } from '../../screens/team/TeamScreen';

export const signInRoutes = {
  SignIn: SignInScreen,
  VerifyCode: VerifyCodeScreen,
};

export const setupRoutes = {
  JoinBusiness: JoinBusinessScreen,
  BusinessSetup: BusinessSetupScreen,
};

export const settingsRoutes = {
  Settings: SettingsScreen,
  BusinessProfile: BusinessProfileScreen,
  Team: TeamScreen,
  Payouts: PayoutsScreen,
  PayoutOnboarding: PayoutOnboardingScreen,
};
