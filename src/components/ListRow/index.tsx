import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { radii, sizes, spacing, type Tone, useTheme } from '../../theme';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled'
> {
  title: string;
  titleTone?: Tone;
  subtitle?: string;
  /** A decoration before the text. Large text takes its space. */
  leading?: ReactNode;
  /** Shown after the text or, with large text, below it. */
  trailing?: ReactNode;
  /** Content under the subtitle, such as a progress bar. */
  children?: ReactNode;
  /** The state of a checkbox, radio button or switch. It replaces the chevron. */
  indicator?: ReactNode;
  /** A button beside the pressable area. It replaces the chevron. */
  action?: ReactNode;
  /** Marks the row whose detail is open in the pane beside its list. */
  isSelected?: boolean;
  onPress?: () => void;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  leading,
  trailing,
  children,
  indicator,
  action,
  isSelected,
  onPress,
  hasChevron = !indicator && !action,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const maxLineCount = hasLargeText ? 4 : 2;
  const content = (
    <>
      {!hasLargeText && leading}
      <View style={styles.text}>
        <Text variant="label" tone={titleTone} numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="secondaryText"
            numberOfLines={maxLineCount}
          >
            {subtitle}
          </Text>
        ) : null}
        {children}
        {hasLargeText && <View style={styles.row}>{trailing}</View>}
      </View>
      {!hasLargeText && trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {isSelected && (
        <View style={[styles.selection, { backgroundColor: colors.highlight }]}>
          <View
            style={[styles.selectionBar, { backgroundColor: colors.primary }]}
          />
        </View>
      )}
      {onPress ? (
        <Touchable
          onPress={() => onPress()}
          accessibilityState={{ selected: isSelected }}
          style={styles.content}
          {...touchableProps}
        >
          {content}
          {indicator}
          {hasChevron && (
            <ChevronRight size={sizes.icon} color={colors.secondaryText} />
          )}
        </Touchable>
      ) : (
        <View accessible role="group" style={styles.content}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  selection: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: -spacing.md,
    right: -spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  selectionBar: { flex: 1, width: spacing.xs, borderRadius: radii.pill },
  text: { flex: 1, gap: 2 },
  action: { flexDirection: 'row', marginRight: -spacing.md },
});
