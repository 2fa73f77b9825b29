import { ClassDetailScreen } from '../../screens/classes/ClassDetailScreen';
import { Stack } from './Stack';

export type ClassParamList = {
  ClassDetail: { classId: string };
};

export const classScreens = (
  <Stack.Group>
    <Stack.Screen name="ClassDetail" component={ClassDetailScreen} />
  </Stack.Group>
);
