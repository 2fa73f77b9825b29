import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ErrorText } from '../ErrorText';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** The control still uses `label` as its accessibility label. */
  isLabelHidden?: boolean;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  isLabelHidden,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="smallLabel">{label}</Text>}
      {children}
      {error ? <ErrorText message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
