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
import { BoardConnection } from '../../services/whiteboard/BoardConnection';
import { spacing, useTheme } from '../../theme';
import { boardSizes } from '../../theme/whiteboard';
import { BoardTitle } from './BoardTitle';
import { ConnectionBadge } from './ConnectionBadge';
import { TOOL_RAIL_WIDTH } from './ToolPanel';
import { useBoardLayout } from './useBoardLayout';

interface BoardFrameProps {
  connection: BoardConnection;
  reconnectingMessage: string;
  /** The page. */
  children: ReactNode;
  mainAction?: ReactNode;
  actions?: ReactNode;
  tools?: ReactNode;
  toolOptions?: ReactNode;
  pageControls: ReactNode;
  /** Shown below the page in an upright window, and beside it otherwise. */
  poll: ReactNode;
  /** Shown only in an upright window without a poll. */
  thumbnails: ReactNode;
}

/** Arranges the controls around a live page. The page keeps its state when the device turns. */
export function BoardFrame({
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
}: BoardFrameProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { KeepAwake } = usePlatform();
  const { colors, isDark } = useTheme();
  const { isTablet } = useLayout();
  const { isUpright, isSideways } = useBoardLayout();
  const insets = useSafeAreaInsets();
  const gap = isTablet && !isSideways ? spacing.md : spacing.sm;

  const headerStart = (
    <>
      <IconButton
        icon={ArrowLeft}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <LiveBadge />
    </>
  );

  return (
    <View
      style={[
        styles.fill,
        isSideways && styles.horizontal,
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
      {isSideways ? (
        <ScrollView style={styles.rail} contentContainerStyle={styles.stack}>
          <View style={styles.railHeader}>{headerStart}</View>
          {tools ?? pageControls}
        </ScrollView>
      ) : (
        <View style={styles.stack}>
          <View style={styles.header}>
            {headerStart}
            <BoardTitle session={connection.session} />
            {isTablet && actions}
            {mainAction}
          </View>
          {!isTablet && actions}
        </View>
      )}
      <View style={[styles.fill, !isUpright && styles.horizontal, { gap }]}>
        <View style={styles.fill}>
          {children}
          <ConnectionBadge
            connection={connection}
            reconnectingMessage={reconnectingMessage}
          />
        </View>
        {poll ? (
          <ScrollView
            style={isUpright ? styles.pollBelow : styles.pollBeside}
            contentContainerStyle={styles.pollContent}
          >
            {poll}
          </ScrollView>
        ) : (
          isUpright && (
            <View style={Boolean(toolOptions) && styles.hidden}>
              {thumbnails}
            </View>
          )
        )}
        {toolOptions}
      </View>
      {isSideways && tools !== undefined && (
        <ScrollView style={styles.rail} contentContainerStyle={styles.stack}>
          {mainAction}
          {actions}
          {pageControls}
        </ScrollView>
      )}
      {!isSideways && (
        <View style={styles.footer}>
          {tools}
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
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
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
  },
  // Removing the thumbnails would move the page under the pen.
  hidden: { opacity: 0, pointerEvents: 'none' },
  pollContent: { flexGrow: 1, justifyContent: 'center' },
  pollBelow: { flexGrow: 0, maxHeight: '55%' },
  pollBeside: { flexGrow: 0, width: boardSizes.pollWidth, maxWidth: '45%' },
});
