import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: 'text' | 'secondaryText';
}

export function TextLink({
  label,
  onPress,
  color = 'secondaryText',
}: TextLinkProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <Text variant="smallLabel" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives a full touch target without adding height to the layout.
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
    justifyContent: 'center',
  },
});
