import type { ReactElement } from 'react';

import { useMembership } from '../../hooks/useSession';
import type { MainScreenProps } from '../../navigation/types';
import { StudentWhiteboard } from './student/StudentWhiteboard';
import { TeacherWhiteboard } from './teacher/TeacherWhiteboard';

export function LiveWhiteboardScreen({
  route,
}: MainScreenProps<'LiveWhiteboard'>): ReactElement {
  const { classId, hasStarted = false } = route.params;
  return useMembership().role === 'teacher' ? (
    <TeacherWhiteboard key={classId} classId={classId} />
  ) : (
    <StudentWhiteboard
      key={classId}
      classId={classId}
      hasStarted={hasStarted}
    />
  );
}
