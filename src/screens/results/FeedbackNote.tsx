import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { radii, sizes, spacing, useTheme } from '../../theme';

interface FeedbackNoteProps {
  /** Nothing is rendered while it is empty. */
  text: string;
  numberOfLines?: number;
}

export function FeedbackNote({
  text,
  numberOfLines,
}: FeedbackNoteProps): ReactElement | null {
  const { colors } = useTheme();
  if (!text) {
    return null;
  }
  return (
    <View style={[styles.note, { backgroundColor: colors.fill }]}>
      <MessageSquareText size={sizes.icon} color={colors.text} />
      <Text numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  text: { flex: 1 },
});
