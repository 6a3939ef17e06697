import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ScreenBackground } from '../components/ScreenBackground';
import { CreateTeamScreen } from '../pages/auth/CreateTeamScreen';
import { AuthContext, useAuthState } from '../pages/auth/authContext';
import type { GuestParams } from '../pages/auth/navigation';
import { ForgotPasswordScreen } from '../pages/auth/ForgotPasswordScreen';
import { JoinTeamScreen } from '../pages/auth/JoinTeamScreen';
import { ServerScreen } from '../pages/auth/ServerAddressForm';
import { SignInScreen } from '../pages/auth/SignInScreen';
import { SignUpScreen } from '../pages/auth/SignUpScreen';
import { useStoreState } from '../redux/storeHooks';
import { GUEST_PATHS, linking, removeBasePath } from './linking';
import { NavigationFrame } from './NavigationFrame';

const GuestStack = createNativeStackNavigator<GuestParams>();

/** A separate linking config also resets the URL that the previous user's session left. */
const SIGNED_OUT_LINKING: LinkingOptions<GuestParams> = {
  ...linking,
  getStateFromPath: (path, config) => getStateFromPath(removeBasePath(path), config),
  config: {
    initialRouteName: 'SignIn',
    screens: { SignIn: '', SignUp: GUEST_PATHS.SignUp, ForgotPassword: GUEST_PATHS.ForgotPassword },
  },
};

const TEAM_SETUP_LINKING: LinkingOptions<GuestParams> = {
  ...SIGNED_OUT_LINKING,
  config: {
    initialRouteName: 'JoinTeam',
    screens: { JoinTeam: '', CreateTeam: GUEST_PATHS.CreateTeam },
  },
};

/** Routes for a user who is signed out or has no team. */
export function GuestRoutes(): ReactNode {
  const isSignedIn = useStoreState(({ session }) => session.current !== null);
  return isSignedIn ? <TeamSetupRoutes /> : <SignedOutRoutes />;
}

function SignedOutRoutes(): ReactNode {
  const auth = useAuthState();
  if (!auth) return <ScreenBackground />;
  return (
    <AuthContext value={auth}>
      <NavigationFrame linking={SIGNED_OUT_LINKING}>
        <GuestStack.Navigator screenOptions={{ headerShown: false }}>
          {auth.serverUrl ? (
            <>
              <GuestStack.Screen name="SignIn" component={SignInScreen} />
              <GuestStack.Screen name="SignUp" component={SignUpScreen} />
              <GuestStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
            </>
          ) : (
            <GuestStack.Screen name="Server" component={ServerScreen} />
          )}
        </GuestStack.Navigator>
      </NavigationFrame>
    </AuthContext>
  );
}

function TeamSetupRoutes(): ReactNode {
  return (
    <NavigationFrame linking={TEAM_SETUP_LINKING}>
      <GuestStack.Navigator screenOptions={{ headerShown: false }}>
        <GuestStack.Screen name="JoinTeam" component={JoinTeamScreen} />
        <GuestStack.Screen name="CreateTeam" component={CreateTeamScreen} />
      </GuestStack.Navigator>
    </NavigationFrame>
  );
}
