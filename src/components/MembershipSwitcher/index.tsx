import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { sizes, spacing, useTheme } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MembershipSheet } from './MembershipSheet';

interface MembershipSwitcherProps {
  label: string;
}

/** The header's control for choosing among the user's schools and roles. */
export function MembershipSwitcher({
  label,
}: MembershipSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sheet = useDisclosure();
  return (
    <>
      <Touchable
        aria-label={t('schools.switcher.label', { label })}
        onPress={sheet.open}
        style={styles.button}
      >
        <Text variant="smallLabel" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <ChevronDown
          size={sizes.smallIcon}
          strokeWidth={3}
          color={colors.text}
        />
      </Touchable>
      <MembershipSheet isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives a full touch target without adding height to the header.
  button: {
    zIndex: 1,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
