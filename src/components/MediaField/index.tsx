import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MediaUpload } from '../../hooks/useMediaUploads';
import type { Media, MediaKind } from '../../services/api/schema';
import { spacing } from '../../theme';
import { formatFileSize } from '../../utils/format';
import { Button } from '../Button';
import { Field, type FieldProps } from '../Field';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Tile } from '../Tile';
import { AttachedMedia } from './AttachedMedia';
import { PickFailureBanner } from './PickFailureBanner';
import { UploadActions, type UploadHandlers } from './UploadActions';
import { UploadProgress } from './UploadProgress';
import {
  MAX_BYTES_BY_KIND,
  type MediaSource,
  useMediaPicker,
} from './useMediaPicker';

const SOURCE_ICONS = { library: Images, camera: Camera, files: Folder };

export interface MediaFieldProps extends FieldProps, UploadHandlers {
  kind: MediaKind;
  media: Media | null;
  upload: MediaUpload | undefined;
}

/** Picks a file of `kind`, and shows its upload or the attached `media`. */
export function MediaField({
  kind,
  media,
  upload,
  onUpload,
  onCancelUpload,
  ...fieldProps
}: MediaFieldProps): ReactElement {
  const { t } = useTranslation();
  const { pickFile, failure } = useMediaPicker(kind);
  const sources: MediaSource[] =
    kind === 'pdf' ? ['files'] : ['library', 'camera', 'files'];

  async function pickAndUpload(source: MediaSource): Promise<void> {
    const file = await pickFile(source);
    if (file) {
      onUpload(file);
    }
  }

  return (
    <Field
      hint={t(media ? 'media.replaceHint' : 'media.limitHint', {
        limit: formatFileSize(MAX_BYTES_BY_KIND[kind]),
      })}
      {...fieldProps}
    >
      {upload && (
        <ListCard>
          <ListRow
            leading={<Tile icon={FileUp} tone="teal" />}
            title={upload.file.name}
            action={
              <UploadActions
                upload={upload}
                onUpload={onUpload}
                onCancelUpload={onCancelUpload}
              />
            }
          >
            <UploadProgress upload={upload} />
          </ListRow>
        </ListCard>
      )}
      {media && !upload && <AttachedMedia media={media} />}
      {failure && <PickFailureBanner failure={failure} />}
      <View style={styles.sources}>
        {sources.map(source => (
          <Button
            key={source}
            variant="secondary"
            icon={SOURCE_ICONS[source]}
            label={t(
              kind === 'pdf' ? 'media.choosePdf' : `media.sources.${source}`,
            )}
            onPress={() => pickAndUpload(source)}
            style={styles.source}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  source: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
