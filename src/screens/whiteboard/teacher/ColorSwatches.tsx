import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { highlighterColors, penColors } from '../../../theme/whiteboard';
import { Swatch } from './Swatch';
import type { ToolSettingsProps } from './toolSettings';

export function ColorSwatches({
  settings,
  onChangeSettings,
}: ToolSettingsProps): ReactElement[] {
  const { t } = useTranslation();
  const { tool } = settings;
  const field = tool === 'highlighter' ? 'highlighterColor' : 'penColor';
  const palette = tool === 'highlighter' ? highlighterColors : penColors;
  // Choosing a colour while the eraser or the image is selected means "draw in this colour".
  const colouredTool = tool === 'eraser' || tool === 'image' ? 'pen' : tool;

  return palette.map(({ name, value }) => (
    <Swatch
      key={name}
      label={t(`whiteboard.colors.${name}`)}
      color={value}
      isSelected={value === settings[field]}
      onPress={() => onChangeSettings({ [field]: value, tool: colouredTool })}
    />
  ));
}
