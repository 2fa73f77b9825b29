import type { ReportProgress } from '../../hooks/queries/useProgress';
import type { ActivityDetail, Progress } from '../../services/api/schema';

export interface ActivityContentProps {
  activity: ActivityDetail;
  progress: Progress | undefined;
  onProgress: ReportProgress;
}
