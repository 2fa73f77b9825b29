import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { QueryBoundary } from '../../components/QueryBoundary';
import { createScreenFallback, StackScreen } from '../../components/Screen';
import { useGradebook } from '../../hooks/queries/useGradebook';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { MainScreenProps } from '../../navigation/types';
import type { Gradebook } from '../../services/api/schema';
import { joinDetails } from '../../utils/format';
import { EmptyGradebook } from './EmptyGradebook';
import { GradebookExportButton } from './GradebookExportButton';
import { GradebookPanes } from './GradebookPanes';
import { GradebookSkeleton } from './GradebookSkeleton';
import { getReleaseLabel, hasUnreleasedResults } from './release';
import { ReleaseSheet } from './ReleaseSheet';

interface LoadedGradebookProps {
  gradebook: Gradebook;
  initialAssessmentId: string | undefined;
}

function LoadedGradebook({
  gradebook,
  initialAssessmentId,
}: LoadedGradebookProps): ReactElement {
  const { t } = useTranslation();
  const releaseSheet = useDisclosure();
  const { schoolClass, rows, columns } = gradebook;
  const hasCells = rows.length > 0 && columns.length > 0;

  return (
    <StackScreen
      title={t('gradebook.title')}
      subtitle={joinDetails(
        schoolClass.name,
        t('classes.studentCount', {
          count: rows.filter(row => row.isEnrolled).length,
        }),
      )}
      actions={hasCells && <GradebookExportButton schoolClass={schoolClass} />}
      mainAction={
        columns.some(hasUnreleasedResults) && (
          <Button
            variant="accent"
            label={getReleaseLabel(columns)}
            onPress={releaseSheet.open}
          />
        )
      }
    >
      {hasCells ? (
        <GradebookPanes
          gradebook={gradebook}
          initialAssessmentId={initialAssessmentId}
        />
      ) : (
        <EmptyGradebook gradebook={gradebook} />
      )}
      {releaseSheet.isOpen && (
        <ReleaseSheet gradebook={gradebook} onClose={releaseSheet.close} />
      )}
    </StackScreen>
  );
}

export function GradebookScreen({
  route: { params },
}: MainScreenProps<'Gradebook'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryBoundary
      query={useGradebook(params.classId)}
      skeleton={<GradebookSkeleton />}
      renderFallback={createScreenFallback(t('gradebook.title'))}
    >
      {gradebook => (
        <LoadedGradebook
          gradebook={gradebook}
          initialAssessmentId={params.assessmentId}
        />
      )}
    </QueryBoundary>
  );
}
