import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/QueryBoundary';
import { createScreenFallback } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { useGradebook } from '../../hooks/queries/useGradebook';
import type { Gradebook } from '../../services/api/schema';

interface GradebookBoundaryProps {
  classId: string;
  children: (gradebook: Gradebook) => ReactNode;
}

export function GradebookBoundary({
  classId,
  children,
}: GradebookBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryBoundary
      query={useGradebook(classId)}
      skeleton={<ListSkeleton rowCount={8} />}
      renderFallback={createScreenFallback(t('gradebook.title'))}
    >
      {children}
    </QueryBoundary>
  );
}
