import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import type { WhiteboardSummary } from '../../services/api/schema';
import { formatClock } from './formatClock';

const CLOCK_INTERVAL_MS = 1000;

export function BoardTitle({
  session,
}: {
  session: WhiteboardSummary;
}): ReactElement {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={styles.title}>
      <Text role="heading" variant="heading" numberOfLines={1}>
        {session.schoolClass.name}
      </Text>
      <Text variant="caption" color="secondaryText">
        {formatClock(nowMs - Date.parse(session.startedAt))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
