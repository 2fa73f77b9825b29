import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Tile } from '../../components/Tile';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { AssignmentProgress } from '../../services/api/schema';
import type { Tone } from '../../theme';
import { joinDetails } from '../../utils/format';
import { AssignmentStatusBadge } from '../assignment/AssignmentStatusBadge';

interface AssignmentRowProps {
  progress: AssignmentProgress;
  tone: Tone | undefined;
}

export function AssignmentRow({
  progress,
  tone,
}: AssignmentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormatter();
  const { assignment, completedCount, requiredCount } = progress;
  return (
    <ListRow
      leading={<Tile icon={NotebookPen} tone={tone} />}
      title={assignment.title}
      subtitle={joinDetails(
        dates.formatRelativeDay(assignment.startDate),
        requiredCount > 0 &&
          t('study.doneCount', { completedCount, requiredCount }),
      )}
      trailing={<AssignmentStatusBadge {...progress} />}
      hasChevron={requiredCount === 0}
      onPress={() =>
        navigation.navigate('Assignment', { assignmentId: assignment.id })
      }
    />
  );
}
