import { ClassAccessCodesScreen } from '../../screens/accessCodes/ClassAccessCodesScreen';
import { ClassEditorScreen } from '../../screens/classEditor/ClassEditorScreen';
import { MemberEditorScreen } from '../../screens/roster/MemberEditorScreen';
import { RosterDetailScreen } from '../../screens/roster/RosterDetailScreen';
import type { RosterSelection } from '../../screens/roster/selection';
import { RosterImportScreen } from '../../screens/rosterImport/RosterImportScreen';
import type { Role } from '../../services/api/schema';
import { Stack } from './Stack';

export type RosterParamList = {
  RosterDetail: RosterSelection;
  RosterImport: undefined;
  /** With `role` it adds a member, whose role starts as that. */
  MemberEditor: { membershipId: string } | { role: Role };
  /** Without parameters it creates a class. */
  ClassEditor: { classId: string } | undefined;
  ClassAccessCodes: { classId: string; className: string };
};

export const rosterScreens = (
  <Stack.Group>
    <Stack.Screen name="RosterDetail" component={RosterDetailScreen} />
    <Stack.Screen name="RosterImport" component={RosterImportScreen} />
    <Stack.Screen name="MemberEditor" component={MemberEditorScreen} />
    <Stack.Screen name="ClassEditor" component={ClassEditorScreen} />
    <Stack.Screen name="ClassAccessCodes" component={ClassAccessCodesScreen} />
  </Stack.Group>
);
