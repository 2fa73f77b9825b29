import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { brandColors, radii } from '../../theme';
import { Banner } from '../Banner';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';
import { ZoomableImage } from '../ZoomableImage';

const HEIGHT = 220;

export function QuestionImageView({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const [failedUrl, setFailedUrl] = useState<string>();
  const zoomSheet = useDisclosure();
  const windowHeight = useWindowDimensions().height;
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
    <>
      <Touchable
        aria-label={t('assessments.enlargeImage')}
        onPress={zoomSheet.open}
      >
        <Image
          alt={t('assessments.image')}
          source={{ uri: url }}
          resizeMode="contain"
          onError={() => setFailedUrl(url)}
          style={styles.image}
        />
      </Touchable>
      <Sheet
        isOpen={zoomSheet.isOpen}
        onClose={zoomSheet.close}
        title={t('assessments.image')}
        isScrollable={false}
      >
        <View style={[styles.zoomArea, { height: windowHeight }]}>
          <ZoomableImage
            uri={url}
            title={t('assessments.image')}
            onError={zoomSheet.close}
          />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  zoomArea: { flexShrink: 1 },
  // Diagrams are often dark lines on a transparent background.
  image: {
    width: '100%',
    height: HEIGHT,
    borderRadius: radii.control,
    backgroundColor: brandColors.white,
  },
});
