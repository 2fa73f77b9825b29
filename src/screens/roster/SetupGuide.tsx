import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Tile } from '../../components/Tile';
import type { SetupProgress } from './useSetupProgress';

interface SetupGuideProps {
  progress: SetupProgress;
  onOpenInvitations: () => void;
}

export function SetupGuide({
  progress: { classCount, memberCount, joinedCount },
  onOpenInvitations,
}: SetupGuideProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const steps = [
    {
      title: t('roster.setup.classes'),
      subtitle: classCount
        ? t('roster.tabs.classes.count', { count: classCount })
        : t('roster.setup.classesHint'),
      isDone: classCount > 0,
      onPress: () => navigation.navigate('ClassEditor'),
    },
    {
      title: t('roster.setup.members'),
      subtitle: memberCount
        ? t('roster.memberCount', { count: memberCount })
        : t('roster.setup.membersHint'),
      isDone: memberCount > 0,
      onPress: () => navigation.navigate('RosterImport'),
    },
    {
      title: t('roster.setup.invitations'),
      subtitle: memberCount
        ? t('roster.setup.joined', { joinedCount, memberCount })
        : t('roster.setup.invitationsHint'),
      isDone: false,
      onPress: onOpenInvitations,
    },
  ];

  return (
    <Section title={t('roster.setup.title')}>
      <ListCard>
        {steps.map(({ isDone, ...rowProps }, index) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            leading={
              isDone ? (
                <Tile isRound icon={Check} tone="green" />
              ) : (
                <Tile isRound label={String(index + 1)} tone="amber" />
              )
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
