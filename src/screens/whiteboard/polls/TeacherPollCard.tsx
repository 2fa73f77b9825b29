import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { SwitchRow } from '../../../components/SwitchRow';
import { useChangePoll } from '../../../hooks/queries/usePolls';
import type { PollDetail } from '../../../services/api/schema';
import { BoardConnection } from '../../../services/whiteboard/BoardConnection';
import { PollCard } from './PollCard';

interface TeacherPollCardProps {
  connection: BoardConnection;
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
      <SwitchRow
        title={t('whiteboard.poll.share')}
        subtitle={t('whiteboard.poll.shareHint')}
        isOn={poll.isShared}
        onChange={isShared => change.mutate({ isOpen: true, isShared })}
      />
    </PollCard>
  );
}
