import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const ZOOM_STEP = 1.5;

interface ZoomFrameProps {
  caption: string;
  onZoom: (scaleFactor: number) => void;
  children: ReactNode;
}

/** A card that fills its parent with zoomable content, above buttons that replace pinching. */
export function ZoomFrame({
  caption,
  onZoom,
  children,
}: ZoomFrameProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View style={[styles.content, { backgroundColor: colors.fill }]}>
        {children}
      </View>
      <View style={[styles.toolbar, { borderColor: colors.border }]}>
        <Text variant="smallLabel" color="secondaryText" style={styles.caption}>
          {caption}
        </Text>
        <IconButton
          variant="plain"
          icon={ZoomOut}
          label={t('viewer.zoomOut')}
          onPress={() => onZoom(1 / ZOOM_STEP)}
        />
        <IconButton
          variant="plain"
          icon={ZoomIn}
          label={t('viewer.zoomIn')}
          onPress={() => onZoom(ZOOM_STEP)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  content: { flex: 1, overflow: 'hidden' },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderTopWidth: 1,
  },
  caption: { flex: 1 },
});
