import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../components/Button';
import {
  findNextActivity,
  isActivityComplete,
} from '../../utils/activityProgress';
import type { ActivityViewerProps } from './types';

/** The button opens the activity after `activity` or, after the last one, closes the viewer. */
export function useNextButtonProps({
  assignment,
  activity,
  onOpenActivity,
}: ActivityViewerProps): ButtonProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextActivity = findNextActivity(assignment, activity.id);
  return {
    variant: isActivityComplete(assignment, activity.id)
      ? 'accent'
      : 'secondary',
    icon: nextActivity && ArrowRight,
    label: t(nextActivity ? 'viewer.next' : 'viewer.finish'),
    onPress: () =>
      nextActivity ? onOpenActivity(nextActivity.id) : navigation.goBack(),
  };
}
