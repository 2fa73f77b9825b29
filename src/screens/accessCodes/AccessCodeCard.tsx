import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Text } from '../../components/Text';
import type { AccessCodeDetail } from '../../services/api/schema';
import { useTheme } from '../../theme';
import { radii, spacing } from '../../theme/metrics';

export const QR_CODE_SIZE = 184;

/** The access code on screen, which a student's tablet can scan without a printout. */
export function AccessCodeCard({
  accessCode,
}: {
  accessCode: AccessCodeDetail;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.inverseSurface }]}>
      <View>
        <Text variant="heading" color="onInverse" align="center">
          {accessCode.student.displayName}
        </Text>
        <Text variant="caption" color="secondaryOnInverse" align="center">
          {accessCode.schoolName}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('accessCodes.qrCode')}
        style={styles.qrCode}
      >
        <SvgXml
          xml={accessCode.qrSvg}
          width={QR_CODE_SIZE}
          height={QR_CODE_SIZE}
        />
      </View>
      <Text
        selectable
        variant="subtitle"
        color="accent"
        align="center"
        style={styles.code}
      >
        {accessCode.code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.sheet,
  },
  qrCode: { overflow: 'hidden', borderRadius: radii.control },
  code: { letterSpacing: 2 },
});
