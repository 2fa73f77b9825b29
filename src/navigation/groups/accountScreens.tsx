import { SignedInLinkScreen } from '../../screens/auth/SignedInLinkScreen';
import type { DeepLink } from '../deepLinks';
import { Stack } from './Stack';

export type AccountParamList = {
  DeepLink: DeepLink;
};

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="DeepLink" component={SignedInLinkScreen} />
  </Stack.Group>
);
