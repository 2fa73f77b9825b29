import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { brandColors, radii } from '../../theme';
import { Banner } from '../Banner';

const HEIGHT = 220;

export function QuestionImageView({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const [failedUrl, setFailedUrl] = useState<string>();
  if (url === failedUrl) {
    return (
      <Banner
        tone="amber"
        message={t('assessments.imageFailed')}
        action={{
          label: t('common.retry'),
          onPress: () => setFailedUrl(undefined),
        }}
      />
    );
  }
  return (
    <Image
      alt={t('assessments.image')}
      source={{ uri: url }}
      resizeMode="contain"
      onError={() => setFailedUrl(url)}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  // Diagrams are often dark lines on a transparent background.
  image: {
    width: '100%',
    height: HEIGHT,
    borderRadius: radii.control,
    backgroundColor: brandColors.white,
  },
});
