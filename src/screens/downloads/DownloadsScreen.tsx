import DownloadIcon from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenList, StackScreen } from '../../components/Screen';
import { TextLink } from '../../components/TextLink';
import { useDownloads } from '../../hooks/queries/useDownloads';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { MainScreenProps } from '../../navigation/types';
import { formatStoredSize } from './describeDownloads';
import { DownloadRow } from './DownloadRow';
import { RemoveDownloadsDialog } from './RemoveDownloadsDialog';

export function DownloadsScreen({
  navigation,
}: MainScreenProps<'Downloads'>): ReactElement {
  const { t } = useTranslation();
  const downloads = useDownloads();
  const removeDialog = useDisclosure();

  return (
    <StackScreen
      title={t('study.downloads.title')}
      subtitle={
        downloads.length > 0
          ? t('study.downloads.total', { size: formatStoredSize(downloads) })
          : undefined
      }
      actions={
        downloads.length > 1 && (
          <TextLink
            label={t('study.downloads.removeAll')}
            onPress={removeDialog.open}
          />
        )
      }
    >
      <ScreenList
        isNarrow
        isRefreshable={false}
        items={downloads}
        getKey={({ assignmentId }) => assignmentId}
        renderRow={download => (
          <DownloadRow
            download={download}
            title={download.title}
            detail={download.schoolClass.name}
            onPress={() =>
              navigation.navigate('Assignment', {
                assignmentId: download.assignmentId,
              })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={DownloadIcon}
            title={t('study.downloads.empty')}
            message={t('study.downloads.emptyMessage')}
          >
            <Button
              label={t('study.downloads.openClasses')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Classes' })}
            />
          </EmptyState>
        }
      />
      <RemoveDownloadsDialog
        downloads={downloads}
        isOpen={removeDialog.isOpen}
        onClose={removeDialog.close}
      />
    </StackScreen>
  );
}
