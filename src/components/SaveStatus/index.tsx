import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AutosaveStatus } from '../../services/sync/Autosave';
import { spacing, useTheme } from '../../theme';
import { Text } from '../Text';

const APPEARANCE_BY_STATUS = {
  saved: {
    icon: CloudCheck,
    tone: 'neutral',
    labelKey: 'common.autosave.saved',
  },
  pending: {
    icon: CloudUpload,
    tone: 'neutral',
    labelKey: 'common.autosave.saving',
  },
  retrying: {
    icon: CloudOff,
    tone: 'amber',
    labelKey: 'common.autosave.savedOnDevice',
  },
  failed: {
    icon: CloudAlert,
    tone: 'red',
    labelKey: 'common.autosave.notSaved',
  },
  conflict: {
    icon: CloudAlert,
    tone: 'red',
    labelKey: 'common.autosave.notSaved',
  },
} as const;

export function SaveStatus({
  status,
}: {
  status: AutosaveStatus;
}): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { icon: Icon, tone, labelKey } = APPEARANCE_BY_STATUS[status];
  return (
    <View style={styles.status}>
      <Icon size={spacing.lg} color={tones[tone].foreground} />
      <Text variant="caption" tone={tone}>
        {t(labelKey)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
