import type { LucideIcon } from 'lucide-react-native';
import Eraser from 'lucide-react-native/icons/eraser';
import Highlighter from 'lucide-react-native/icons/highlighter';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Shapes from 'lucide-react-native/icons/shapes';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import Type from 'lucide-react-native/icons/type';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '../../../components/IconButton';
import type { Disclosure } from '../../../hooks/useDisclosure';
import { useLayout } from '../../../hooks/useLayout';
import {
  EMPTY_PAGE,
  getPage,
  hasContent,
} from '../../../services/whiteboard/operations';
import { WhiteboardWriter } from '../../../services/whiteboard/WhiteboardWriter';
import { spacing, useTheme } from '../../../theme';
import { ToolPanel } from '../ToolPanel';
import { useWhiteboardLayout } from '../useWhiteboardLayout';
import { ColorSwatches } from './ColorSwatches';
import type { Tool, ToolSettingsProps } from './toolSettings';

const TOOLS: { tool: Tool; icon: LucideIcon }[] = [
  { tool: 'pen', icon: Pencil },
  { tool: 'highlighter', icon: Highlighter },
  { tool: 'eraser', icon: Eraser },
  { tool: 'shape', icon: Shapes },
  { tool: 'text', icon: Type },
  { tool: 'image', icon: ImagePlus },
];

interface ToolbarProps extends ToolSettingsProps {
  writer: WhiteboardWriter;
  optionsBar: Disclosure;
  onSelectTool: (tool: Tool) => void;
}

export function Toolbar({
  writer,
  optionsBar,
  onSelectTool,
  ...settingsProps
}: ToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const { isPhoneLandscape } = useWhiteboardLayout();
  const { editor } = writer;
  const page = useStore(writer.store, state => getPage(state.whiteboard));

  const toolButtons = (
    <>
      {TOOLS.map(({ tool, icon }) => (
        <IconButton
          key={tool}
          variant="plain"
          icon={icon}
          label={t(`whiteboard.tools.${tool}`)}
          isSelected={tool === settingsProps.settings.tool}
          onPress={() => onSelectTool(tool)}
        />
      ))}
      <IconButton
        variant="plain"
        icon={SlidersHorizontal}
        label={t('whiteboard.tools.options')}
        onPress={optionsBar.isOpen ? optionsBar.close : optionsBar.open}
      />
    </>
  );
  const historyButtons = (
    <>
      <IconButton
        variant="plain"
        icon={Undo2}
        label={t('whiteboard.tools.undo')}
        isDisabled={!editor.canUndo()}
        onPress={() => editor.undoChange()}
      />
      <IconButton
        variant="plain"
        icon={Redo2}
        label={t('whiteboard.tools.redo')}
        isDisabled={!editor.canRedo()}
        onPress={() => editor.redoChange()}
      />
    </>
  );
  const clearButton = (
    <IconButton
      variant="plain"
      icon={Trash}
      label={t('whiteboard.tools.clear')}
      isDisabled={!hasContent(page)}
      onPress={() => editor.changePage(EMPTY_PAGE)}
    />
  );

  if (isPhoneLandscape) {
    return (
      <ToolPanel>
        {toolButtons}
        {clearButton}
        {historyButtons}
      </ToolPanel>
    );
  }

  const groupStyle = [styles.group, !isTablet && styles.fullWidth];
  const divider = (
    <View style={[styles.divider, { backgroundColor: colors.border }]} />
  );
  return (
    <ToolPanel>
      <View style={groupStyle}>{toolButtons}</View>
      {isTablet && divider}
      <View style={groupStyle}>
        <ColorSwatches {...settingsProps} />
        {isTablet && divider}
        {historyButtons}
        {clearButton}
      </View>
    </ToolPanel>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
  },
  fullWidth: { width: '100%' },
  divider: { width: 1, height: spacing.xl, marginHorizontal: spacing.xs },
});
