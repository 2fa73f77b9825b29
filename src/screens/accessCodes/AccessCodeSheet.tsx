import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/QueryBoundary';
import { Sheet } from '../../components/Sheet';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useAccessCode } from '../../hooks/queries/useAccessCodes';
import { sizes } from '../../theme/metrics';
import { AccessCodeActions } from './AccessCodeActions';
import { AccessCodeCard, QR_CODE_SIZE } from './AccessCodeCard';

interface AccessCodeSheetProps {
  studentId: string;
  onClose: () => void;
}

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={QR_CODE_SIZE + 3 * sizes.touchTarget} />
  </Skeleton>
);

/** Shows, prints and reissues one student's access code. Render it only while it is open. */
export function AccessCodeSheet({
  studentId,
  onClose,
}: AccessCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const query = useAccessCode(studentId);
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('accessCodes.name')}
      footer={query.data && <AccessCodeActions student={query.data.student} />}
    >
      <QueryBoundary query={query} skeleton={skeleton} isCompact>
        {accessCode => <AccessCodeCard accessCode={accessCode} />}
      </QueryBoundary>
    </Sheet>
  );
}
