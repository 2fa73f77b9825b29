import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { MediaField } from '../../components/MediaField';
import { QuestionImageView } from '../../components/QuestionImageView';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { QuestionDraft } from './assessmentDraft';
import type { AssessmentEditorState } from './useAssessmentEditor';

interface QuestionImageFieldProps {
  editor: AssessmentEditorState;
  question: QuestionDraft;
}

export function QuestionImageField({
  editor,
  question: { id, image },
}: QuestionImageFieldProps): ReactElement {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const upload = editor.uploads[id];
  if (image) {
    return (
      <>
        <QuestionImageView url={image.url} />
        <Button
          variant="secondary"
          icon={Trash}
          label={t('assessmentBuilder.removeImage')}
          onPress={() => editor.updateQuestion(id, { image: null })}
        />
      </>
    );
  }
  if (!picker.isOpen && !upload) {
    return (
      <Button
        variant="secondary"
        icon={ImagePlus}
        label={t('assessmentBuilder.addImage')}
        onPress={picker.open}
      />
    );
  }
  return (
    <MediaField
      kind="image"
      label={t('common.activityTypes.image')}
      media={null}
      upload={upload}
      onUpload={file => editor.startUpload(id, file)}
      onCancelUpload={() => editor.cancelUpload(id)}
    />
  );
}
