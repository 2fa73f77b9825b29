import ExternalLink from 'lucide-react-native/icons/external-link';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/Screen';
import { useIsOnline } from '../../hooks/useIsOnline';
import { showErrorToast } from '../../store/toastStore';
import { getHostname } from '../../utils/webUrl';
import type { ActivityContentProps } from './types';

export function LinkContent({
  activity: { linkUrl, title },
  progress,
  onComplete,
}: ActivityContentProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <ScreenScrollView isNarrow isRefreshable={false}>
      <EmptyState
        icon={Link}
        title={linkUrl ? getHostname(linkUrl) : title}
        message={t(isOnline ? 'viewer.linkHint' : 'viewer.linkOffline')}
      >
        {linkUrl && (
          <Button
            variant={progress?.percent === 100 ? 'secondary' : 'accent'}
            icon={ExternalLink}
            label={t('viewer.openLink')}
            isDisabled={!isOnline}
            onPress={() =>
              Linking.openURL(linkUrl).then(onComplete, showErrorToast)
            }
          />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}
