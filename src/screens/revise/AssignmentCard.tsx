import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityTile } from '../../components/ActivityTile';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import type { ClassSummary, ReviseAssignment } from '../../services/api/schema';
import { getSubjectTone } from '../../theme';
import { describeActivity } from '../../utils/describeActivity';
import { joinDetails } from '../../utils/format';

/** A longer list shows its first activities, and in the last row a button for the others. */
const MAX_COLLAPSED_ROW_COUNT = 3;

interface AssignmentCardProps {
  schoolClass: ClassSummary;
  content: ReviseAssignment;
  /** A search can match any activity, so it expands the card. */
  search: string;
}

export function AssignmentCard({
  schoolClass,
  content: { assignment, activities },
  search,
}: AssignmentCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tone = getSubjectTone(schoolClass.subject);
  const assignmentId = assignment.id;
  const [wasExpanded, setWasExpanded] = useState(false);
  const isCollapsed =
    !wasExpanded &&
    search === '' &&
    activities.length > MAX_COLLAPSED_ROW_COUNT;
  const visibleActivities = isCollapsed
    ? activities.slice(0, MAX_COLLAPSED_ROW_COUNT - 1)
    : activities;

  return (
    <ListCard>
      <ListRow
        title={assignment.title}
        titleTone={tone}
        subtitle={joinDetails(
          schoolClass.name,
          t('revise.activityCount', { count: activities.length }),
        )}
        onPress={() => navigation.navigate('Assignment', { assignmentId })}
      />
      {visibleActivities.map(activity => (
        <ListRow
          key={activity.id}
          leading={<ActivityTile type={activity.type} tone={tone} />}
          title={activity.title}
          subtitle={describeActivity(activity)}
          hasChevron={false}
          onPress={() =>
            navigation.navigate('ActivityViewer', {
              assignmentId,
              activityId: activity.id,
            })
          }
        />
      ))}
      {isCollapsed && (
        <Button
          variant="plain"
          icon={ChevronDown}
          label={t('revise.showMore', {
            count: activities.length - visibleActivities.length,
          })}
          onPress={() => setWasExpanded(true)}
        />
      )}
    </ListCard>
  );
}
