import { useNavigation } from '@react-navigation/native';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useLiveWhiteboards } from '../../hooks/queries/useWhiteboards';
import { useMembership } from '../../hooks/useSession';

/** A class page's way to its live whiteboard, which a student can open before it starts. */
export function LiveWhiteboardButton({
  classId,
}: {
  classId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTeacher = useMembership().role === 'teacher';
  const isLive = useLiveWhiteboards().data?.some(
    session => session.classId === classId,
  );
  return (
    <Button
      variant={isTeacher || isLive ? 'accent' : 'secondary'}
      icon={Presentation}
      label={t(isTeacher && !isLive ? 'whiteboard.start' : 'whiteboard.open')}
      onPress={() => navigation.navigate('LiveWhiteboard', { classId })}
    />
  );
}
