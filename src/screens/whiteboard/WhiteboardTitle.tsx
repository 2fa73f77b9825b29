import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveBadge } from '../../components/LiveBadge';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import type { WhiteboardSummary } from '../../services/api/schema';
import { spacing } from '../../theme';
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

  const heading = (
    <Text
      role="heading"
      variant="heading"
      numberOfLines={1}
      style={styles.heading}
    >
      {session.schoolClass.name}
    </Text>
  );

  return (
    <View style={styles.title}>
      {!isTablet && heading}
      <View style={styles.row}>
        <LiveBadge />
        {isTablet && heading}
        <Text
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          style={styles.details}
        >
          {joinDetails(
            formatClock((nowMs - Date.parse(session.startedAt)) / 1000),
            isTablet && session.title,
          )}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  heading: { flexShrink: 1 },
  details: { flex: 1, minWidth: 2 * spacing.xl },
});
