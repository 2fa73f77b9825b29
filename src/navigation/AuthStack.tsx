import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { NoMembershipScreen } from '../screens/auth/NoMembershipScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';

export type AuthStackParamList = {
  SignIn: undefined;
  NoMembership: undefined;
};

const Stack = createNativeStackNavigator<AuthStackParamList>();

/** The screens of a user who is signed out, or signed in without a membership. */
export function AuthStack({
  isSignedIn,
}: {
  isSignedIn: boolean;
}): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        <Stack.Screen name="NoMembership" component={NoMembershipScreen} />
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}
