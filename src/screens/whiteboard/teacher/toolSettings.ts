import type {
  StrokeShape,
  StrokeStyle,
  StrokeTool,
} from '../../../services/api/schema';
import {
  highlighterColors,
  pageColors,
  penColors,
} from '../../../theme/whiteboard';

export type Tool = StrokeTool | 'eraser' | 'image';

export const WIDTH_NAMES = ['thin', 'medium', 'thick'] as const;

export type WidthName = (typeof WIDTH_NAMES)[number];

export interface ToolSettings {
  tool: Tool;
  shape: StrokeShape;
  penColor: string;
  highlighterColor: string;
  widthName: WidthName;
  /** Whether fingers only move the page. The first touch of a stylus switches it on. */
  isPenOnly: boolean;
}

export interface ToolSettingsProps {
  settings: ToolSettings;
  onChangeSettings: (changes: Partial<ToolSettings>) => void;
}

export const DEFAULT_TOOL_SETTINGS: ToolSettings = {
  tool: 'pen',
  shape: 'line',
  penColor: penColors[0].value,
  highlighterColor: highlighterColors[0].value,
  widthName: 'medium',
  isPenOnly: false,
};

/** In page units. A text's width is its font size. */
const WIDTHS = {
  pen: { thin: 4, medium: 7, thick: 14 },
  highlighter: { thin: 28, medium: 50, thick: 80 },
  eraser: { thin: 12, medium: 28, thick: 64 },
  text: { thin: 36, medium: 52, thick: 76 },
};

export function getStrokeStyle({
  tool,
  shape,
  penColor,
  highlighterColor,
  widthName,
}: ToolSettings): StrokeStyle {
  switch (tool) {
    case 'highlighter':
      return {
        tool,
        color: highlighterColor,
        width: WIDTHS.highlighter[widthName],
      };
    case 'eraser':
      return {
        tool: 'highlighter',
        color: pageColors.eraserTrail,
        width: WIDTHS.eraser[widthName],
      };
    case 'shape':
      return { tool, shape, color: penColor, width: WIDTHS.pen[widthName] };
    case 'text':
      return { tool, color: penColor, width: WIDTHS.text[widthName] };
    default:
      return { tool: 'pen', color: penColor, width: WIDTHS.pen[widthName] };
  }
}
