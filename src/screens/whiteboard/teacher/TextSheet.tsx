import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../../components/FormSheet';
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

/** Edits the text at `position`, or adds one there. An emptied text is removed. */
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
  const initialText = existing?.text ?? '';
  const [text, setText] = useState(initialText);

  function saveText(): void {
    const [topLeft = { x: position.x, y: position.y - style.width / 2 }] =
      existing ? listSamples(existing) : [];
    const otherStrokes = strokes.filter(stroke => stroke !== existing);
    if (text.trim()) {
      const stroke = createTextStroke(existing ?? style, topLeft, text.trim());
      editor.changePage({ strokes: [...otherStrokes, stroke] });
    } else if (existing) {
      editor.changePage({ strokes: otherStrokes });
    }
    onClose();
  }

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={t(existing ? 'whiteboard.text.edit' : 'whiteboard.text.add')}
      submitLabel={t('common.done')}
      isDirty={text !== initialText}
      onSubmit={saveText}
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
    </FormSheet>
  );
}
