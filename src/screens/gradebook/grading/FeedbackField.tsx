import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { TextField } from '../../../components/TextField';
import { spacing } from '../../../theme';

export const MAX_COMMENT_LENGTH = 5000;

interface FeedbackFieldProps {
  value: string;
  /** The teacher's recent feedback. Pressing one appends it. */
  suggestions: string[];
  onChange: (value: string) => void;
}

export function FeedbackField({
  value,
  suggestions,
  onChange,
}: FeedbackFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <TextField
        multiline
        label={t('gradebook.feedback')}
        maxLength={MAX_COMMENT_LENGTH}
        value={value}
        onChangeText={onChange}
      />
      <View style={styles.suggestions}>
        {suggestions
          .filter(suggestion => !value.includes(suggestion))
          .map(suggestion => (
            <View key={suggestion} style={styles.suggestion}>
              <Chip
                label={suggestion}
                onPress={() => onChange(`${value.trim()} ${suggestion}`.trim())}
              />
            </View>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  suggestion: { maxWidth: '100%' },
});
