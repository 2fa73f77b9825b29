import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import type { Media } from '../../services/api/schema';
import { radii, sizes, useTheme } from '../../theme';
import { formatFileSize } from '../../utils/format';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Tile } from '../Tile';

export function AttachedMedia({ media }: { media: Media }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const leading = media.thumbnailUrl ? (
    <Image
      aria-hidden
      source={{ uri: media.thumbnailUrl }}
      style={[styles.thumbnail, { backgroundColor: colors.fill }]}
    />
  ) : (
    <Tile icon={FileCheck} tone="green" />
  );
  return (
    <ListCard>
      <ListRow
        leading={leading}
        title={media.fileName}
        subtitle={t('media.uploaded', {
          size: formatFileSize(media.sizeBytes),
        })}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 2 * sizes.button,
    aspectRatio: 4 / 3,
    borderRadius: radii.control,
  },
});
