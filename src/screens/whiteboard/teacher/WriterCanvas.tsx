import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { Badge } from '../../../components/Badge';
import { DrawingView } from '../../../components/DrawingView';
import { DraftLayer } from '../../../components/DrawingView/DraftLayer';
import { ZoomablePage } from '../../../components/ZoomablePage';
import type { PagePointer } from '../../../components/ZoomablePage/usePageGestures';
import type { Point, Sample } from '../../../services/whiteboard/geometry';
import { getPage } from '../../../services/whiteboard/operations';
import { WhiteboardWriter } from '../../../services/whiteboard/WhiteboardWriter';
import { showToast } from '../../../store/toastStore';
import { spacing } from '../../../theme';
import { useEraserInput } from './input/useEraserInput';
import { useImageInput } from './input/useImageInput';
import { useStrokeInput } from './input/useStrokeInput';
import { useTapInput } from './input/useTapInput';
import { SelectedImage } from './SelectedImage';
import { TextSheet } from './TextSheet';
import { getStrokeStyle, type ToolSettingsProps } from './toolSettings';

interface WriterCanvasProps extends ToolSettingsProps {
  writer: WhiteboardWriter;
  onPointerDown: () => void;
}

/** The current page, with the selected tool's input. */
export function WriterCanvas({
  writer,
  settings,
  onChangeSettings,
  onPointerDown,
}: WriterCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { editor } = writer;
  const { tool, isPenOnly } = settings;
  const page = useStore(writer.store, state => getPage(state.whiteboard));
  const style = useMemo(() => getStrokeStyle(settings), [settings]);
  const draftSamples = useSharedValue<Sample[]>([]);
  const [textPosition, setTextPosition] = useState<Point>();

  const strokeInput = useStrokeInput(writer, page, style, draftSamples);
  const imageInput = useImageInput(editor, page.imageFrame);
  const toolHandlers = {
    pen: strokeInput,
    highlighter: strokeInput,
    shape: strokeInput,
    eraser: useEraserInput(editor, style.width / 2, draftSamples),
    text: useTapInput(setTextPosition),
    image: imageInput.handlers,
  }[tool];

  function handlePointerDown(isStylus: boolean): void {
    onPointerDown();
    if (isStylus && !isPenOnly) {
      onChangeSettings({ isPenOnly: true });
      showToast(t('whiteboard.tools.penOnlyEnabled'));
    }
  }

  function takePointer(pointer: PagePointer): boolean {
    'worklet';
    scheduleOnRN(handlePointerDown, pointer.isStylus);
    const isAllowed = pointer.isStylus || !isPenOnly || tool === 'image';
    return isAllowed && toolHandlers.onDown(pointer);
  }

  const selectedImage = tool === 'image' ? page.image : null;

  return (
    <>
      <ZoomablePage
        label={t('whiteboard.title')}
        pointerHandlers={{ ...toolHandlers, onDown: takePointer }}
      >
        {width => (
          <>
            {selectedImage !== null && (
              <SelectedImage image={selectedImage} frame={imageInput.frame} />
            )}
            <DrawingView
              drawing={selectedImage ? { ...page, imageFrame: null } : page}
              width={width}
            />
            <DraftLayer style={style} samples={draftSamples} />
          </>
        )}
      </ZoomablePage>
      {(tool === 'text' || tool === 'image') && (
        <View style={styles.hint}>
          <Badge tone="indigo" label={t(`whiteboard.${tool}.hint`)} />
        </View>
      )}
      {textPosition && (
        <TextSheet
          editor={editor}
          style={style}
          position={textPosition}
          onClose={() => setTextPosition(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    maxWidth: '100%',
    pointerEvents: 'none',
  },
});
