import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { LiveBadge } from '../../components/LiveBadge';
import { useLayout } from '../../hooks/useLayout';
import { usePlatform } from '../../platform/context';
import { WhiteboardConnection } from '../../services/whiteboard/WhiteboardConnection';
import { sizes, spacing, useTheme } from '../../theme';
import { whiteboardSizes } from '../../theme/whiteboard';
import { ConnectionBadge } from './ConnectionBadge';
import { TOOL_RAIL_WIDTH } from './ToolPanel';
import { useWhiteboardLayout } from './useWhiteboardLayout';
import { WhiteboardTitle } from './WhiteboardTitle';

interface WhiteboardFrameProps {
  connection: WhiteboardConnection;
  reconnectingMessage: string;
  /** The page. */
  children: ReactNode;
  mainAction?: ReactNode;
  actions?: ReactNode;
  tools?: ReactNode;
  toolOptions?: ReactNode;
  pageControls: ReactNode;
  /** Shown below the page in a portrait window, and beside it otherwise. */
  poll: ReactNode;
  /** Shown only in a portrait window without a poll. */
  thumbnails: ReactNode;
}

/** Arranges the controls around a live page. The page keeps its state when the device turns. */
export function WhiteboardFrame({
  connection,
  reconnectingMessage,
  children,
  mainAction,
  actions,
  tools,
  toolOptions,
  pageControls,
  poll,
  thumbnails,
}: WhiteboardFrameProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { KeepAwake } = usePlatform();
  const { colors, isDark } = useTheme();
  const { isTablet } = useLayout();
  const { isPortrait, isPhoneLandscape } = useWhiteboardLayout();
  const insets = useSafeAreaInsets();
  const gap = isTablet && !isPhoneLandscape ? spacing.md : spacing.sm;

  const backButton = (
    <IconButton
      icon={ArrowLeft}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );

  return (
    <View
      style={[
        styles.fill,
        isPhoneLandscape && styles.horizontal,
        {
          gap,
          backgroundColor: isDark ? colors.background : colors.fill,
          paddingTop: insets.top + gap,
          paddingBottom: Math.max(insets.bottom, gap),
          paddingLeft: Math.max(insets.left, gap),
          paddingRight: Math.max(insets.right, gap),
        },
      ]}
    >
      <KeepAwake />
      {isPhoneLandscape ? (
        <ScrollView style={styles.rail} contentContainerStyle={styles.stack}>
          <View style={styles.railHeader}>
            {backButton}
            <LiveBadge />
          </View>
          {tools ?? pageControls}
        </ScrollView>
      ) : (
        <View style={styles.stack}>
          <View style={styles.header}>
            {backButton}
            <WhiteboardTitle session={connection.session} />
            {isTablet && actions}
            {mainAction}
          </View>
          {!isTablet && actions}
        </View>
      )}
      <View style={[styles.fill, !isPortrait && styles.horizontal, { gap }]}>
        <View style={styles.fill}>
          {children}
          <ConnectionBadge
            connection={connection}
            reconnectingMessage={reconnectingMessage}
          />
        </View>
        {poll ? (
          <ScrollView
            style={isPortrait ? styles.pollBelow : styles.pollBeside}
            contentContainerStyle={styles.pollContent}
          >
            {poll}
          </ScrollView>
        ) : (
          isPortrait && (
            <View style={Boolean(toolOptions) && styles.hidden}>
              {thumbnails}
            </View>
          )
        )}
        {toolOptions}
      </View>
      {isPhoneLandscape && tools !== undefined && (
        <ScrollView style={styles.rail} contentContainerStyle={styles.stack}>
          {mainAction}
          {actions}
          {pageControls}
        </ScrollView>
      )}
      {!isPhoneLandscape && (
        <View style={styles.footer}>
          {tools !== undefined && (
            <View style={!isTablet && styles.fullWidth}>{tools}</View>
          )}
          {pageControls}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  horizontal: { flexDirection: 'row' },
  stack: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fullWidth: { width: '100%' },
  footer: {
    flexDirection: 'row',
    // The page controls wrap upwards, to below the thumbnails.
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  rail: { width: TOOL_RAIL_WIDTH, flexGrow: 0 },
  railHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  // Removing the thumbnails would move the page under the pen.
  hidden: { opacity: 0, pointerEvents: 'none' },
  pollContent: { flexGrow: 1, justifyContent: 'center' },
  pollBelow: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.dialogWidth,
    maxHeight: '62%',
  },
  pollBeside: {
    flexGrow: 0,
    width: whiteboardSizes.pollWidth,
    maxWidth: '45%',
  },
});
