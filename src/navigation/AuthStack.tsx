import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { EmailTokenPurpose } from '../hooks/queries/useSignIn';
import { AccessCodeSignInScreen } from '../screens/auth/AccessCodeSignInScreen';
import { EmailTokenRequestScreen } from '../screens/auth/EmailTokenRequestScreen';
import { NoMembershipScreen } from '../screens/auth/NoMembershipScreen';
import { SignedInLinkScreen } from '../screens/auth/SignedInLinkScreen';
import { SignedOutLinkScreen } from '../screens/auth/SignedOutLinkScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import type { DeepLink } from './deepLinks';

export type AuthStackParamList = {
  SignIn: undefined;
  AccessCodeSignIn: undefined;
  EmailTokenRequest: { purpose: EmailTokenPurpose; email: string };
  NoMembership: undefined;
  Onboarding: undefined;
  DeepLink: DeepLink;
};

export type AuthScreenProps<Name extends keyof AuthStackParamList> =
  NativeStackScreenProps<AuthStackParamList, Name>;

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
        <Stack.Group>
          <Stack.Screen name="NoMembership" component={NoMembershipScreen} />
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          <Stack.Screen name="DeepLink" component={SignedInLinkScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen
            name="AccessCodeSignIn"
            component={AccessCodeSignInScreen}
          />
          <Stack.Screen
            name="EmailTokenRequest"
            component={EmailTokenRequestScreen}
          />
          <Stack.Screen name="DeepLink" component={SignedOutLinkScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
