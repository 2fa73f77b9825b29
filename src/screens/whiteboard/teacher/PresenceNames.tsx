import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { EmptyState } from '../../../components/EmptyState';
import { Grid } from '../../../components/Grid';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { usePresence } from '../../../hooks/queries/useWhiteboards';
import type { MembershipName } from '../../../services/api/schema';
import { spacing, type Tone } from '../../../theme';

const NAME_COLUMN_WIDTH = 140;

export function PresenceNames({
  sessionId,
}: {
  sessionId: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryBoundary query={usePresence(sessionId)} isCompact>
      {({ connected, absent }) => (
        <>
          <NameGroup
            title={t('whiteboard.presence.connected')}
            tone="green"
            students={connected}
          />
          <NameGroup
            title={t('whiteboard.presence.absent')}
            tone="amber"
            students={absent}
          />
          {connected.length + absent.length === 0 && (
            <EmptyState
              isCompact
              icon={Users}
              title={t('whiteboard.presence.empty')}
              message={t('whiteboard.presence.emptyMessage')}
            />
          )}
        </>
      )}
    </QueryBoundary>
  );
}

interface NameGroupProps {
  title: string;
  tone: Tone;
  students: MembershipName[];
}

function NameGroup({
  title,
  tone,
  students,
}: NameGroupProps): ReactElement | null {
  if (students.length === 0) {
    return null;
  }
  return (
    <View role="group" aria-label={title}>
      <Section
        title={title}
        trailing={<Badge tone={tone} label={String(students.length)} />}
      >
        <Grid minColumnWidth={NAME_COLUMN_WIDTH}>
          {students.map(({ id, displayName }) => (
            <View key={id} style={styles.student}>
              <Avatar name={displayName} />
              <Text numberOfLines={2} style={styles.name}>
                {displayName}
              </Text>
            </View>
          ))}
        </Grid>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  student: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1, minWidth: 0 },
});
