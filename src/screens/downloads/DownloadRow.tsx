import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import DownloadIcon from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Tile } from '../../components/Tile';
import { useStartDownload } from '../../hooks/queries/useDownloads';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSession } from '../../hooks/useSession';
import type { Download } from '../../services/downloads/DownloadManager';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/format';
import { describeDownloadSize } from './describeDownloads';
import { RemoveDownloadsDialog } from './RemoveDownloadsDialog';

const TILE_BY_STATUS = {
  downloading: { icon: DownloadIcon, tone: 'indigo' },
  incomplete: { icon: CircleAlert, tone: 'amber' },
  complete: { icon: CircleCheck, tone: 'green' },
} as const;

interface DownloadRowProps {
  download: Download;
  title: string;
  /** Shown before the size. */
  detail?: string;
  onPress?: () => void;
}

export function DownloadRow({
  download,
  title,
  detail,
  onPress,
}: DownloadRowProps): ReactElement {
  const { t } = useTranslation();
  const { assignmentId, status, storedBytes, sizeBytes } = download;
  const { downloads } = useSession().services;
  const start = useStartDownload(assignmentId);
  const removeDialog = useDisclosure();

  const actions =
    status === 'downloading' ? (
      <IconButton
        variant="plain"
        icon={X}
        label={t('study.downloads.cancel', { title: download.title })}
        onPress={() => downloads.cancelDownload(assignmentId)}
      />
    ) : (
      <>
        {status === 'incomplete' && (
          <IconButton
            variant="plain"
            icon={DownloadIcon}
            label={t('study.downloads.resume', { title: download.title })}
            isDisabled={start.isPending}
            onPress={start.mutate}
          />
        )}
        <IconButton
          variant="plain"
          icon={Trash}
          label={t('study.downloads.remove', { title: download.title })}
          onPress={removeDialog.open}
        />
      </>
    );

  return (
    <>
      <ListRow
        leading={<Tile {...TILE_BY_STATUS[status]} />}
        title={title}
        subtitle={joinDetails(detail, describeDownloadSize(download))}
        action={actions}
        onPress={onPress}
      >
        {status === 'downloading' && (
          <ProgressBar
            label={t('study.downloads.statuses.downloading')}
            percent={(100 * storedBytes) / sizeBytes}
            style={styles.progress}
          />
        )}
      </ListRow>
      <RemoveDownloadsDialog
        downloads={[download]}
        isOpen={removeDialog.isOpen}
        onClose={removeDialog.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginVertical: spacing.xs },
});
