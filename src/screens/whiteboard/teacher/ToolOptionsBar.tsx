import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Slash from 'lucide-react-native/icons/slash';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import type { StrokeShape } from '../../../services/api/schema';
import { spacing, useTheme } from '../../../theme';
import { ToolPanel } from '../ToolPanel';
import { useWhiteboardLayout } from '../useWhiteboardLayout';
import { ColorSwatches } from './ColorSwatches';
import { Swatch } from './Swatch';
import {
  type ToolSettingsProps,
  WIDTH_NAMES,
  type WidthName,
} from './toolSettings';

const SHAPES: { shape: StrokeShape; icon: LucideIcon }[] = [
  { shape: 'line', icon: Slash },
  { shape: 'arrow', icon: MoveUpRight },
  { shape: 'rectangle', icon: Square },
  { shape: 'ellipse', icon: Circle },
];

const DOT_DIAMETERS: Record<WidthName, number> = {
  thin: 6,
  medium: 11,
  thick: 18,
};

/** Floats over the bottom of its parent. */
export function ToolOptionsBar({
  settings,
  onChangeSettings,
}: ToolSettingsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isPhoneLandscape } = useWhiteboardLayout();
  const PenOnlySwitch = isPhoneLandscape ? IconButton : Chip;

  return (
    <View style={styles.bar}>
      {settings.tool === 'shape' && (
        <ToolPanel>
          {SHAPES.map(({ shape, icon }) => (
            <IconButton
              key={shape}
              variant="plain"
              icon={icon}
              label={t(`whiteboard.shapes.${shape}`)}
              isSelected={shape === settings.shape}
              onPress={() => onChangeSettings({ shape })}
            />
          ))}
        </ToolPanel>
      )}
      {isPhoneLandscape && (
        <ToolPanel>
          <ColorSwatches
            settings={settings}
            onChangeSettings={onChangeSettings}
          />
        </ToolPanel>
      )}
      <ToolPanel>
        {WIDTH_NAMES.map(widthName => (
          <Swatch
            key={widthName}
            label={t(`whiteboard.widths.${widthName}`)}
            color={colors.text}
            diameter={DOT_DIAMETERS[widthName]}
            isSelected={widthName === settings.widthName}
            onPress={() => onChangeSettings({ widthName })}
          />
        ))}
      </ToolPanel>
      <PenOnlySwitch
        role="switch"
        icon={PenTool}
        label={t('whiteboard.tools.penOnly')}
        isSelected={settings.isPenOnly}
        onPress={() => onChangeSettings({ isPenOnly: !settings.isPenOnly })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
