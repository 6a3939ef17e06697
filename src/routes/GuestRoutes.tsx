import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { SignInScreen } from '../pages/auth/SignInScreen';
import { NavigationFrame } from './NavigationFrame';

const GuestStack = createNativeStackNavigator();

/** The screens of someone who is not signed in, or has no team yet. */
export function GuestRoutes(): ReactNode {
  return (
    <NavigationFrame>
      <GuestStack.Navigator screenOptions={{ headerShown: false }}>
        <GuestStack.Screen name="SignIn" component={SignInScreen} />
      </GuestStack.Navigator>
    </NavigationFrame>
  );
}
