import DownloadIcon from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Tile } from '../../components/Tile';
import {
  useDownloads,
  useStartDownload,
} from '../../hooks/queries/useDownloads';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { StudentAssignment } from '../../services/api/schema';
import { calculateDownloadSize } from '../../services/downloads/assignmentMedia';
import { formatFileSize } from '../../utils/format';
import { DownloadRow } from './DownloadRow';

export function AssignmentDownloadCard({
  assignment,
}: {
  assignment: StudentAssignment;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const start = useStartDownload(assignment.id);
  const download = useDownloads().find(
    ({ assignmentId }) => assignmentId === assignment.id,
  );

  return (
    <ListCard>
      {download ? (
        <DownloadRow
          download={download}
          title={t(`study.downloads.statuses.${download.status}`)}
        />
      ) : (
        <ListRow
          leading={<Tile icon={DownloadIcon} />}
          title={t('study.downloads.start')}
          subtitle={formatFileSize(calculateDownloadSize(assignment))}
          hasChevron={false}
          disabled={!isOnline || start.isPending}
          onPress={start.mutate}
        />
      )}
    </ListCard>
  );
}
