import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import BellRing from 'lucide-react-native/icons/bell-ring';
import BookOpen from 'lucide-react-native/icons/book-open';
import Presentation from 'lucide-react-native/icons/presentation';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';

import type {
  NotificationDetail,
  NotificationKind,
} from '../../services/api/schema';
import type { Tone } from '../../theme';

export const APPEARANCE_BY_KIND: Record<
  NotificationKind,
  { icon: LucideIcon; tone: Tone }
> = {
  planShared: { icon: Share2, tone: 'indigo' },
  workAssigned: { icon: BookOpen, tone: 'indigo' },
  assignmentReminder: { icon: BellRing, tone: 'amber' },
  resultReleased: { icon: Award, tone: 'green' },
  resultChanged: { icon: RefreshCw, tone: 'teal' },
  liveSession: { icon: Presentation, tone: 'coral' },
};

export function buildSubjectAction({
  kind,
  subjectId,
}: NotificationDetail): NavigationAction {
  switch (kind) {
    case 'planShared':
      return CommonActions.navigate('PlanPreview', { planId: subjectId });
    case 'workAssigned':
    case 'assignmentReminder':
      return CommonActions.navigate('Assignment', { assignmentId: subjectId });
    case 'resultReleased':
    case 'resultChanged':
      return CommonActions.navigate('Result', { submissionId: subjectId });
    case 'liveSession':
      return CommonActions.navigate('LiveWhiteboard', {
        classId: subjectId,
        hasStarted: true,
      });
  }
}
