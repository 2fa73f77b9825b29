import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OnChangeStateEvent } from 'react-native-enriched-html';

import { spacing, useTheme } from '../../theme';
import { IconButton } from '../IconButton';

const FORMATS = [
  { name: 'bold', icon: Bold, command: 'toggleBold' },
  { name: 'italic', icon: Italic, command: 'toggleItalic' },
  { name: 'h2', icon: Heading, command: 'toggleH2' },
  { name: 'unorderedList', icon: List, command: 'toggleUnorderedList' },
  { name: 'orderedList', icon: ListOrdered, command: 'toggleOrderedList' },
] as const;

interface FormatToolbarProps {
  /** The formats at the cursor, or undefined while the input is not focused. */
  formatState: OnChangeStateEvent | undefined;
  onCommand: (command: (typeof FORMATS)[number]['command']) => void;
  onEditLink: () => void;
}

export function FormatToolbar({
  formatState,
  onCommand,
  onEditLink,
}: FormatToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.toolbar, { borderColor: colors.border }]}>
      {FORMATS.map(({ name, icon, command }) => (
        <IconButton
          key={name}
          variant="plain"
          icon={icon}
          label={t(`common.richText.${name}`)}
          isSelected={Boolean(formatState?.[name].isActive)}
          onPress={() => onCommand(command)}
        />
      ))}
      <IconButton
        variant="plain"
        icon={Link}
        label={t('common.richText.addLink')}
        onPress={onEditLink}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderBottomWidth: 1,
  },
});
