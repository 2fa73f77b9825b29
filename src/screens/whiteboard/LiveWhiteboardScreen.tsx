import type { ReactElement } from 'react';

import { useMembership } from '../../hooks/useSession';
import type { MainScreenProps } from '../../navigation/types';
import { StudentWhiteboard } from './student/StudentWhiteboard';
import { TeacherWhiteboard } from './teacher/TeacherWhiteboard';

export function LiveWhiteboardScreen({
  route,
}: MainScreenProps<'LiveWhiteboard'>): ReactElement {
  const { classId } = route.params;
  const Whiteboard =
    useMembership().role === 'teacher' ? TeacherWhiteboard : StudentWhiteboard;
  return <Whiteboard key={classId} classId={classId} />;
}
