import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import type { StrokeStyle } from '../../../services/api/schema';
import type { Point } from '../../../services/whiteboard/geometry';
import { isStrokeTouched } from '../../../services/whiteboard/hitTesting';
import { PageEditor } from '../../../services/whiteboard/PageEditor';
import {
  createTextStroke,
  listSamples,
  MAX_TEXT_LENGTH,
} from '../../../services/whiteboard/strokes';

interface TextSheetProps {
  editor: PageEditor;
  style: StrokeStyle;
  position: Point;
  onClose: () => void;
}

/** Edits the text at `position`, or adds one there. */
export function TextSheet({
  editor,
  style,
  position,
  onClose,
}: TextSheetProps): ReactElement {
  const { t } = useTranslation();
  const { strokes } = editor.getCurrentPage();
  const existing = strokes.find(
    stroke =>
      stroke.tool === 'text' &&
      isStrokeTouched(stroke, [position, position], 0),
  );
  const [text, setText] = useState(existing?.text ?? '');

  function saveText(): void {
    const [topLeft = { x: position.x, y: position.y - style.width / 2 }] =
      existing ? listSamples(existing) : [];
    const stroke = createTextStroke(existing ?? style, topLeft, text.trim());
    editor.changePage({
      strokes: [...strokes.filter(other => other !== existing), stroke],
    });
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(existing ? 'whiteboard.text.edit' : 'whiteboard.text.add')}
      footer={
        <Button
          label={t('common.done')}
          isDisabled={text.trim() === ''}
          onPress={saveText}
        />
      }
    >
      <TextField
        autoFocus
        multiline
        isLabelHidden
        label={t('whiteboard.tools.text')}
        maxLength={MAX_TEXT_LENGTH}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
