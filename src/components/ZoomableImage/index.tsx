import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
  useImageResolution,
} from 'react-native-zoom-toolkit';

import { ZoomFrame } from '../ZoomFrame';

interface ZoomableImageProps {
  uri: string;
  title: string;
  onLoad?: () => void;
  onError: () => void;
}

export function ZoomableImage({
  uri,
  title,
  onLoad,
  onError,
}: ZoomableImageProps): ReactElement {
  const { t } = useTranslation();
  const zoomView = useRef<ResumableZoomRefType>(null);
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const { resolution } = useImageResolution({ uri });
  const imageSize = resolution
    ? fitContainer(resolution.width / resolution.height, frameSize)
    : frameSize;

  return (
    <ZoomFrame
      caption={t('viewer.zoomHint')}
      onZoom={scaleFactor =>
        zoomView.current?.zoom(zoomView.current.getState().scale * scaleFactor)
      }
    >
      <View
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent: { layout } }) =>
          setFrameSize({ width: layout.width, height: layout.height })
        }
      >
        <ResumableZoom ref={zoomView} extendGestures>
          <Image
            accessible
            aria-label={title}
            source={{ uri }}
            resizeMode="contain"
            // Android would otherwise decode the image at the size of the view, which blurs zooming.
            resizeMethod="scale"
            style={imageSize}
            onLoad={onLoad}
            onError={onError}
          />
        </ResumableZoom>
      </View>
    </ZoomFrame>
  );
}
