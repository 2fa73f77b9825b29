import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { useChangePoll } from '../../../hooks/queries/usePolls';
import type { PollDetail } from '../../../services/api/schema';
import { WhiteboardConnection } from '../../../services/whiteboard/WhiteboardConnection';
import { PollCard } from './PollCard';

interface TeacherPollCardProps {
  connection: WhiteboardConnection;
  poll: PollDetail;
}

export function TeacherPollCard({
  connection,
  poll,
}: TeacherPollCardProps): ReactElement {
  const { t } = useTranslation();
  const change = useChangePoll(connection, poll.id);
  const endButton = (
    <Chip
      label={t('whiteboard.poll.end')}
      onPress={() => change.mutate({ isOpen: false, isShared: poll.isShared })}
    />
  );

  return (
    <PollCard poll={poll} action={endButton}>
      <ErrorBanner error={change.error} />
      <View style={styles.share}>
        <Chip
          role="switch"
          icon={poll.isShared ? Eye : EyeOff}
          label={t('whiteboard.poll.share')}
          isSelected={poll.isShared}
          onPress={() =>
            change.mutate({ isOpen: true, isShared: !poll.isShared })
          }
        />
      </View>
    </PollCard>
  );
}

const styles = StyleSheet.create({ share: { alignItems: 'flex-start' } });
