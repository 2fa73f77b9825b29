import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { MediaField } from '../../../components/MediaField';
import { Sheet } from '../../../components/Sheet';
import type { Size } from '../../../components/ZoomablePage/viewport';
import { useMediaUploads } from '../../../hooks/useMediaUploads';
import type { Media } from '../../../services/api/schema';
import { PageEditor } from '../../../services/whiteboard/PageEditor';
import { createImageFrame } from './input/imageFrames';

const UPLOAD_ID = 'pageImage';

interface ImageSheetProps {
  editor: PageEditor;
  onInserted: () => void;
  onClose: () => void;
}

export function ImageSheet({
  editor,
  onInserted,
  onClose,
}: ImageSheetProps): ReactElement {
  const { t } = useTranslation();
  const hasImage = editor.getCurrentPage().image !== null;
  const measurement = useMutation({ mutationFn: measureImage });

  function insertImage(_uploadId: string, media: Media): void {
    measurement.mutate(media.url, {
      onSuccess: size => {
        editor.changePage({
          image: media,
          imageFrame: createImageFrame(size),
        });
        onInserted();
      },
    });
  }

  function removeImage(): void {
    editor.changePage({ image: null, imageFrame: null });
    onClose();
  }

  const { uploads, startUpload, cancelUpload } = useMediaUploads(insertImage);

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(
        hasImage ? 'whiteboard.image.replace' : 'whiteboard.image.insert',
      )}
    >
      <MediaField
        isLabelHidden
        label={t('whiteboard.tools.image')}
        kind="image"
        media={null}
        upload={uploads[UPLOAD_ID]}
        onUpload={file => void startUpload(UPLOAD_ID, file)}
        onCancelUpload={() => cancelUpload(UPLOAD_ID)}
      />
      <ErrorBanner error={measurement.error} />
      {hasImage && (
        <Button
          variant="secondary"
          label={t('whiteboard.image.remove')}
          onPress={removeImage}
        />
      )}
    </Sheet>
  );
}

function measureImage(url: string): Promise<Size> {
  return new Promise((resolve, reject) =>
    Image.getSize(url, (width, height) => resolve({ width, height }), reject),
  );
}
