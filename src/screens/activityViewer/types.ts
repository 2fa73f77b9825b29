import type { ReportProgress } from '../../hooks/queries/useProgress';
import type {
  ActivityDetail,
  Progress,
  StudentAssignment,
} from '../../services/api/schema';

export interface ActivityViewerProps {
  assignment: StudentAssignment;
  activity: ActivityDetail;
  onOpenActivity: (activityId: string) => void;
}

/** A teacher's preview passes `activity` alone, and so records nothing. */
export interface ActivityContentProps {
  activity: ActivityDetail;
  progress?: Progress;
  onProgress?: ReportProgress;
  /** Completes the activity. It does nothing if the activity is already complete. */
  onComplete?: () => void;
}
