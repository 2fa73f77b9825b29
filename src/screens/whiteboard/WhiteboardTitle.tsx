import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import type { WhiteboardSummary } from '../../services/api/schema';
import { formatClock, joinDetails } from '../../utils/format';

const CLOCK_INTERVAL_MS = 1000;

export function WhiteboardTitle({
  session,
}: {
  session: WhiteboardSummary;
}): ReactElement {
  const { isTablet } = useLayout();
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
      <Text variant="caption" color="secondaryText" numberOfLines={1}>
        {joinDetails(
          formatClock((nowMs - Date.parse(session.startedAt)) / 1000),
          isTablet && session.title,
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
