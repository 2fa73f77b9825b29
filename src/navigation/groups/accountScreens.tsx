import { ClassAccessCodesScreen } from '../../screens/accessCodes/ClassAccessCodesScreen';
import { SignedInLinkScreen } from '../../screens/auth/SignedInLinkScreen';
import type { DeepLink } from '../deepLinks';
import { Stack } from './Stack';

export type AccountParamList = {
  DeepLink: DeepLink;
  ClassAccessCodes: { classId: string; className: string };
};

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="DeepLink" component={SignedInLinkScreen} />
    <Stack.Screen name="ClassAccessCodes" component={ClassAccessCodesScreen} />
  </Stack.Group>
);
