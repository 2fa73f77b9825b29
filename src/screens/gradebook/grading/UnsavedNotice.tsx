import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { TextLink } from '../../../components/TextLink';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { spacing } from '../../../theme';

export function UnsavedNotice({
  onDiscard,
}: {
  onDiscard: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  return (
    <>
      <View style={styles.notice}>
        <Badge
          isFilled={false}
          tone="amber"
          icon={PencilLine}
          label={t('gradebook.unsaved')}
        />
        <TextLink
          label={t('common.discardPrompt.confirm')}
          onPress={dialog.open}
        />
      </View>
      <ConfirmDialog
        isDestructive
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={t('common.discardPrompt.title')}
        message={t('gradebook.discardMessage')}
        confirmLabel={t('common.discardPrompt.confirm')}
        cancelLabel={t('common.discardPrompt.cancel')}
        onConfirm={onDiscard}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: spacing.xs,
  },
});
