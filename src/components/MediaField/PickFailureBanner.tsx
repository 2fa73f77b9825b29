import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { formatFileSize } from '../../utils/format';
import { Banner } from '../Banner';
import type { PickFailure } from './useMediaPicker';

export function PickFailureBanner({
  failure,
}: {
  failure: PickFailure;
}): ReactElement {
  const { t } = useTranslation();
  switch (failure.reason) {
    case 'tooLarge':
      return (
        <Banner
          message={t('media.tooLarge', {
            size: formatFileSize(failure.sizeBytes),
            limit: formatFileSize(failure.maxBytes),
          })}
        />
      );
    case 'denied':
      return (
        <Banner
          message={t('media.denied')}
          action={{
            label: t('media.openSettings'),
            onPress: () => void Linking.openSettings(),
          }}
        />
      );
    case 'unavailable':
    case 'failed':
      return <Banner message={t(`media.${failure.reason}`)} />;
  }
}
